import { createMasker, type HomeAddress } from '@latchkey/masking/masker'
import type { ListingText } from '@/models/Listing'

/** A listing's free text as a stranger sees it. Store it as `masked` whenever the text, address or area changes. */
export const maskListing = (listing: ListingText & HomeAddress): ListingText => {
  const { mask } = createMasker(listing)
  return {
    title: mask(listing.title),
    description: mask(listing.description),
    inclusions: listing.inclusions.map(mask),
    features: listing.features.map(mask),
    material: Object.fromEntries(Object.entries(listing.material).map(([field, text]) => [field, text && mask(text)])),
    questions: listing.questions.map((question) => ({ ...question, text: mask(question.text), options: question.options.map(mask) })),
    landlordRegistration: listing.landlordRegistration && mask(listing.landlordRegistration),
  }
}
