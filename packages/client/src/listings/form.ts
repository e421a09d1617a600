// A listing as it is typed, and the way from there to what the server takes.
import type * as z from 'zod'
import { MATERIAL_FIELDS, type Advertiser, type MaterialField, type Nation, type QuestionKind } from '@latchkey/contract/choices'
import { formatMoney, ukToday } from '@latchkey/contract/lang/format'
import type { Point } from '@latchkey/contract/rules/geometry'
import { faultsOf } from '@latchkey/contract/rules/listingRules'
import { checkInput, type Checked, type FieldErrors } from '@latchkey/contract/schemas/checkInput'
import { daySchema } from '@latchkey/contract/schemas/common'
import type { PostcodeLocation } from '@latchkey/contract/schemas/listingDesk'
import { newListingSchema } from '@latchkey/contract/schemas/listingInput'
import type { Listing, Photo } from '@latchkey/contract/schemas/listingViews'
import { displayNameSchema } from '@latchkey/contract/schemas/users'
import { parseMoney } from './money'
import { formWords } from './words'

/** `options` holds one answer on each line. */
export interface TypedQuestion { id?: string, text: string, kind: QuestionKind, options: string, required: boolean }

export interface TypedListing {
  displayName: string
  advertiser: Advertiser
  addressFull: string
  postcode: string
  /** Null until the landlord moves it from the postcode. */
  pin: Point | null
  /** Blank until the landlord corrects it. */
  nation: Nation | ''
  propertyType: string
  bedrooms: string
  furnished: string
  petsAllowed: boolean
  studentsSuitable: boolean
  title: string
  description: string
  features: string[]
  rentPcm: string
  deposit: string
  availableFrom: string
  inclusions: string[]
  photos: Photo[]
  material: Record<MaterialField, string>
  landlordRegistration: string
  questions: TypedQuestion[]
}

export type ListingBody = Omit<z.input<typeof newListingSchema>, 'status'>

export const BLANK_QUESTION: TypedQuestion = { text: '', kind: 'text', options: '', required: false }

/** The form for a listing, or an empty one. */
export const typedListingOf = (listing?: Listing): TypedListing => ({
  displayName: '',
  advertiser: listing?.advertiser ?? 'landlord',
  addressFull: listing?.addressFull ?? '',
  postcode: listing?.postcode ?? '',
  pin: listing ? { lat: listing.approxLat, lng: listing.approxLng } : null,
  nation: listing?.nation ?? '',
  propertyType: listing?.propertyType ?? '',
  bedrooms: String(listing?.bedrooms ?? ''),
  furnished: listing?.furnished ?? '',
  petsAllowed: listing?.petsAllowed ?? false,
  studentsSuitable: listing?.studentsSuitable ?? false,
  title: listing?.title ?? '',
  description: listing?.description ?? '',
  features: listing?.features ?? [],
  rentPcm: listing ? formatMoney(listing.rentPcm) : '',
  deposit: listing ? formatMoney(listing.deposit) : '',
  availableFrom: listing?.availableFrom ?? ukToday(),
  inclusions: listing?.inclusions ?? [],
  photos: listing?.photos ?? [],
  material: Object.fromEntries(MATERIAL_FIELDS.map((field) => [field, listing?.material[field] ?? ''])) as TypedListing['material'],
  landlordRegistration: listing?.landlordRegistration ?? '',
  questions: listing?.questions.map((question) => ({ ...question, options: question.options.join('\n') })) ?? [],
})

/** Faults that have plainer words for a person at a form than for a program. */
const typingFaults = (typed: TypedListing, location: PostcodeLocation | undefined): FieldErrors => {
  const name = checkInput(displayNameSchema, typed.displayName)
  return Object.fromEntries([
    ...(['propertyType', 'bedrooms', 'furnished'] as const).filter((field) => !typed[field]).map((field) => [field, formWords('choose')]),
    ...parseMoney(typed.rentPcm) === undefined ? [['rentPcm', formWords('badRent')]] : [],
    ...parseMoney(typed.deposit) === undefined ? [['deposit', formWords('badDeposit')]] : [],
    ...daySchema.safeParse(typed.availableFrom).success ? [] : [['availableFrom', formWords('badDate')]],
    ...location && !location.exact && !typed.pin ? [['pin', formWords('needsPin')]] : [],
    ...name.ok ? [] : [['displayName', name.fields.body]],
  ])
}

/** A fault in one of a list's lines is shown on the field that holds the list. */
export const byFormField = (faults: FieldErrors): FieldErrors =>
  Object.fromEntries(Object.entries(faults).map(([path, fault]) => [path.replace(/^(features|inclusions|questions\.\d+\.options)\.\d+$/, '$1'), fault]))

/** Judges a form by the server's own schema and rules. `location` is where its postcode is, once that is known. */
export const readListing = (typed: TypedListing, status: Listing['status'], location?: PostcodeLocation): Checked<ListingBody> => {
  const [rentPcm, deposit] = [parseMoney(typed.rentPcm), parseMoney(typed.deposit)]
  const checked = checkInput(newListingSchema.omit({ status: true }), {
    ...typed,
    rentPcm,
    deposit,
    bedrooms: Number(typed.bedrooms),
    nation: typed.nation || undefined,
    questions: typed.questions.map((question) => ({ ...question, options: question.kind === 'choice' ? question.options.split('\n') : [] })),
  })
  const fields = {
    ...faultsOf({ status, nation: typed.nation || location?.nation, rentPcm, deposit, material: typed.material, photos: typed.photos }),
    ...!checked.ok && byFormField(checked.fields),
    ...typingFaults(typed, location),
  }
  return checked.ok && Object.keys(fields).length === 0 ? checked : { ok: false, fields }
}
