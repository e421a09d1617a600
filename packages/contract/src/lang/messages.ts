import { defineWords } from './defineWords'

/** Sentences that the server and the screens must say alike. */
export const messages = defineWords({
  placeNotFound: 'We couldn\'t find that place. Try a town or full postcode.',
  cannotContact: 'You can\'t contact this landlord.',
  noLongerAvailable: 'No longer available',
  notProvided: 'Not provided',
  formerUser: 'Former user',
  unnamedLandlord: 'Landlord',
  unnamedRenter: 'Renter',
  minRentAboveMax: 'The minimum rent is higher than the maximum.',
  minBedsAboveMax: 'The minimum bedrooms is higher than the maximum.',
  badEmail: 'Enter an email address, like name@example.com.',
})
