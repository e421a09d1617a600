import type { Furnishing, PropertyType } from '@latchkey/contract/choices'
import { formatBeds, formatDate, formatMoney } from '@latchkey/contract/lang/format'
import { advertiserLabel, furnishingLabel, materialLabel, nationLabel, propertyTypeLabel } from '@latchkey/contract/lang/labels'
import type { TypedQuestion } from './form'
import { isMaterial, type Part, type Parts } from './merge'
import { parseMoney } from './money'
import { clashWords, formWords } from './words'

const LABELS = { displayName: 'name', addressFull: 'address', place: 'postcode', rentPcm: 'rent', landlordRegistration: 'registration' } as const
const hasOtherLabel = (part: Part): part is keyof typeof LABELS => part in LABELS

/** What the form calls one of its parts. */
export const partLabel = (part: Part): string => isMaterial(part) ? materialLabel(part) : formWords(hasOtherLabel(part) ? LABELS[part] : part)

const money = (typed: string): string => formatMoney(parseMoney(typed) ?? 0)
const tick = (ticked: boolean): string => clashWords(ticked ? 'yes' : 'no')
const question = ({ text, kind, options, required }: TypedQuestion): string =>
  `${text} (${[kind === 'choice' ? options.trim().split(/\n+/).join(' / ') : formWords(kind), ...required ? [formWords('required')] : []].join('; ')})`

const DESCRIPTIONS: { [Name in Part]?: (value: Parts[Name]) => string } = {
  advertiser: advertiserLabel,
  place: ({ postcode, pin, nation }) => [postcode, nation && nationLabel(nation), pin && clashWords('pin', { lat: pin.lat.toFixed(2), lng: pin.lng.toFixed(2) })].filter(Boolean).join(', '),
  propertyType: (type) => propertyTypeLabel(type as PropertyType),
  bedrooms: (count) => formatBeds(Number(count)),
  furnished: (furnishing) => furnishingLabel(furnishing as Furnishing),
  petsAllowed: tick,
  studentsSuitable: tick,
  rentPcm: money,
  deposit: money,
  availableFrom: (day) => formatDate(day),
  features: (tags) => tags.join(', '),
  inclusions: (tags) => tags.join(', '),
  photos: ({ length: count }) => clashWords('photos', { count }),
  questions: (questions) => questions.map(question).join('\n'),
}

/** One part of a valid form, in words. */
export const describePart = <Name extends Part>(parts: Parts, part: Name): string => (DESCRIPTIONS[part] ?? String)(parts[part]).trim() || clashWords('empty')
