import { defineWords } from '@latchkey/contract/lang/defineWords'

export const shellWords = defineWords({
  skip: 'Skip to the content',
  mainMenu: 'Main menu',
  menu: 'Menu',
  myListings: 'My listings',
  listHome: 'List a home',
  promise: 'Rent directly from the landlord, with no fees.',
  about: 'About this site',
  privacy: 'Privacy',
  closeAccount: 'Close your account',
  credits: 'Credits',
  notFound: 'We couldn\'t find that page',
  notFoundHint: 'The link may be old, or mistyped.',
})
