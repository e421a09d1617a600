import { defineWords } from '@latchkey/contract/lang/defineWords'

/** What the server says when it declines a listing or a photo. */
export const listingWords = defineWords({
  unknownPostcode: 'We don\'t know that postcode. Check that it is a full UK postcode, like LS6 2QT.',
  wrongNation: 'This postcode is in %{nation}.',
  movedDistrict: 'Renters have enquired about this home, so it must stay in the same postcode district. List another home separately.',
  hidden: 'A moderator has hidden this listing, so only a moderator can change its status.',
  backToDraft: 'A home that has been live cannot go back to being a draft. Withdraw it instead.',
  neverLive: 'This draft has never been live. Publish it or delete it.',
  notADraft: 'Only a draft can be deleted. Withdraw this home instead.',
  editedElsewhere: 'This listing has changed since you read it. Read it again, and then make your change.',
  editedSinceListed: 'This home is already listed, and has been changed since. Edit it from your listings.',
  tooManyListings: 'You have reached the limit of %{limit} new listings a day.',
  unknownPhoto: 'This photo is not one of your uploads, or went unused for too long. Remove it and add it again.',
  noPhoto: 'Send one file, as multipart form data in the field "photo".',
  notAPhoto: 'This file is not a JPEG, PNG, WebP, AVIF or HEIC photo.',
  damagedPhoto: 'This photo is damaged or cut off. Save it again, or choose another.',
  tooManyPixels: 'This photo is larger than the limit of %{limit} megapixels.',
  outOfMemory: 'This photo takes too much memory to open. Save it as a JPEG, or at a smaller size.',
  tooManyPhotos: 'You have reached the limit of %{limit} photos a day.',
  tooManyAtOnce: 'You already have %{limit} photos uploading.',
})
