/** The product's name, as every screen, mail and document shows it. */
export const PRODUCT_NAME = 'Latchkey'

/** A home's page on the website, and its deep link in the app. */
export const homePath = (id: string): string => `/homes/${id}`

/** A conversation's page on the website, and its deep link in the app. */
export const conversationPath = (id: string): string => `/messages/${id}`

/** The app's id in the stores, until its owner sets their own. */
export const DEFAULT_APP_ID = 'example.latchkey.app'

/** Website paths that open in the app where it is installed. */
export const APP_LINK_PATHS = ['/homes/', '/search', '/messages/']
