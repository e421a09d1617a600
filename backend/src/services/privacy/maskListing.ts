import { MATERIAL_FIELDS } from '@latchkey/contract/choices'
import { createMasker, type HomeAddress } from '@latchkey/masking/masker'
import type { ListingText } from '@/models/Listing'

/** Applies a change to every free-text field, in the order in which a page shows them. */
const mapText = (listing: ListingText, change: (text: string) => string): ListingText => ({
  title: change(listing.title),
  description: change(listing.description),
  inclusions: listing.inclusions.map(change),
  features: listing.features.map(change),
  material: Object.fromEntries(MATERIAL_FIELDS.flatMap((field) => {
    const text = listing.material[field]
    return text === undefined ? [] : [[field, change(text)]]
  })),
  landlordRegistration: listing.landlordRegistration && change(listing.landlordRegistration),
  questions: listing.questions.map((question) => ({ ...question, text: change(question.text), options: question.options.map(change) })),
})

/** Masking can make two options read alike, and a renter must still be able to choose between them. */
const keepDistinct = (options: string[]): string[] =>
  options.map((option, index) => options.indexOf(option) === options.lastIndexOf(option) ? option : `${option} (${index + 1})`)

/** A listing's free text as a stranger sees it. Store it as `masked` whenever the text, address or area changes. */
export const maskListing = (listing: ListingText & HomeAddress): ListingText => {
  const texts: string[] = []
  mapText(listing, (text) => {
    texts.push(text)
    return text
  })
  const hidden = createMasker(listing).maskTogether(texts).values()
  const masked = mapText(listing, () => hidden.next().value ?? '')
  return { ...masked, questions: masked.questions.map((question) => ({ ...question, options: keepDistinct(question.options) })) }
}
