/** The product's name, as every screen, mail and document shows it. */
export const PRODUCT_NAME = 'Latchkey'

/** A home's page on the website, and its deep link in the app. */
export const homePath = (id: string): string => `/homes/${id}`

/** A conversation's page on the website, and its deep link in the app. */
export const conversationPath = (id: string): string => `/messages/${id}`
