import { defineWords } from './defineWords'

/** What the landlord's form and the server both say about a listing that cannot be saved. */
export const listingFaults = defineWords({
  weeks: { one: '1 week\'s rent', other: '%{count} weeks\' rent' },
  months: { one: '1 month\'s rent', other: '%{count} months\' rent' },
  depositCap: 'In %{nation} the deposit can be at most %{length}, which is %{cap}.',
  band: 'Council tax bands in %{nation} run from %{first} to %{last}.',
  rates: '%{nation} has domestic rates, not council tax bands. Give the yearly rates, or leave this out.',
  epc: 'Give the EPC rating as one letter from A to G. The certificate itself would show the address.',
  rent: 'Enter a monthly rent above £0 and up to %{most}.',
  deposit: 'Enter a deposit from £0 to %{most}.',
  postcode: 'Enter a full UK postcode, like LS6 2QT.',
  needsPhoto: 'Add at least one photo to publish this home.',
  needsOptions: 'Give at least two different answers to choose from.',
  pinTooFar: 'The pin must be within %{miles} miles of the postcode.',
  photoTooLarge: 'This photo is larger than the limit of %{size}.',
  megabytes: '%{megabytes} MB',
})

const MEGABYTE = 1024 * 1024

/** A limit on a file's size, as people are told it. */
export const formatFileSize = (bytes: number): string => listingFaults('megabytes', { megabytes: Number((bytes / MEGABYTE).toPrecision(3)) })
