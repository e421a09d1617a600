import { defineWords } from '@latchkey/contract/lang/defineWords'

/** What any route may say when it declines. Each subject keeps its own words beside these. */
export const refusals = defineWords({
  signed_out: 'Sign in to continue.',
  token_expired: 'Your session needs refreshing.',
  session_ended: 'You have been signed out. Sign in again to continue.',
  account_closed: 'This account has been closed.',
  suspended: 'Your account is suspended. You can still download your data or close the account.',
  moderatorsOnly: 'Only moderators can do this.',
  wrongOrigin: 'This request came from another website, so it was refused.',
  notFound: 'We couldn\'t find that.',
  badJson: 'This must be valid JSON.',
  badRequest: 'We couldn\'t read this request: %{cause}.',
  badCursor: 'This is not a cursor from this list.',
  bodyTooLarge: 'The request is larger than the limit of %{kilobytes} KB.',
  tooManyRequests: 'Your network has reached the limit of %{limit} requests a minute.',
  tryAgainIn: '%{reason} Try again in %{wait}.',
  unavailable: 'We can\'t reach our database just now. Try again in a moment.',
  internal: 'Something went wrong on our side. Try again in a moment.',
  standInRefused: 'You are not allowed to do that.',
  standInTooOften: 'That was too many requests.',
})
