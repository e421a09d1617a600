/** Sizes that the forms and the server both hold to. Rates and byte sizes are settings of the server. */
export const LIMITS = {
  displayName: 60,
  placeQuery: 100,
  title: 120,
  description: 10_000,
  questions: 10,
  photosPerListing: 30,
  message: 2_000,
  alerts: 10,
  alertName: 40,
  reportDetails: 1_000,
  pageSize: 20,
  maxPageSize: 100,
  /** The top of the rent filter, in pence. */
  filterRent: 2_000_000,
  /** The top of the bedrooms filter, which means "or more". */
  filterBeds: 6,
} as const

/** The rules of sign-in by emailed code. */
export const SIGN_IN = {
  codeLength: 6,
  codeMinutes: 10,
  wrongTries: 5,
  lockMinutes: 15,
  resendSeconds: 60,
} as const
