import * as z from 'zod'
import { ADVERTISERS, FURNISHINGS, NATIONS, PROPERTY_TYPES, QUESTION_KINDS } from '../choices'
import { formatMoney } from '../lang/format'
import { listingFaults } from '../lang/listingFaults'
import { LIMITS } from '../limits'
import { EPC_RATINGS } from '../rules/lettingLaw'
import { OWNER_STATUSES } from '../rules/listingRules'
import { daySchema, idSchema, line, pointSchema, prose } from './common'
import type { Material } from './listingViews'

/** Sizes within a listing, beyond those in `LIMITS`. Money is in pence. */
export const LISTING_LIMITS = {
  address: 300,
  bedrooms: 10,
  rent: 25_000_000,
  deposit: 100_000_000,
  tags: 50,
  tag: 200,
  material: 1_000,
  registration: 60,
  question: 300,
  options: 20,
  option: 100,
} as const

const present = <Value>(values: Value[]): Value[] => [...new Set(values.filter(Boolean))]

/** Short lines, less blanks and repeats. */
const lines = (most: number, length: number): z.ZodArray<z.ZodString> => z.array(line(0, length)).max(most).overwrite(present)

/** "c", "Band C" and "EPC rating: C" all mean "C". Anything else is left as it is. */
const letter = line(0, LISTING_LIMITS.material).overwrite((text) => /^(?:(?:council|tax|band|epc|rating)[ :]+)*([a-z])$/i.exec(text)?.[1]?.toUpperCase() ?? text)

const detail = prose(0, LISTING_LIMITS.material).nullish()

const materialInputSchema = z.object({
  councilTaxBand: letter.nullish(),
  epcRating: letter.refine((rating) => !rating || EPC_RATINGS.includes(rating), listingFaults('epc')).nullish(),
  bills: detail,
  broadband: detail,
  mobileCoverage: detail,
  parking: detail,
  floodRisk: detail,
  restrictions: detail,
  accessibility: detail,
}).transform((material): Material => Object.fromEntries(Object.entries(material).filter(([, text]) => text)))

const questionInputSchema = z.object({
  id: z.string().max(40).optional().describe('The id of the question that this one rewords.'),
  text: line(1, LISTING_LIMITS.question),
  kind: z.enum(QUESTION_KINDS),
  options: lines(LISTING_LIMITS.options, LISTING_LIMITS.option).default([]),
  required: z.boolean().default(false),
}).refine(({ kind, options }) => kind !== 'choice' || options.length >= 2, { path: ['options'], error: listingFaults('needsOptions') })
export type QuestionInput = z.output<typeof questionInputSchema>

/** The shape alone, in any case and spacing. Only the server knows which postcodes exist. */
export const postcodeSchema = line(1, 20).regex(/^(?:[^a-z\d]*[a-z\d]){5,7}[^a-z\d]*$/i, listingFaults('postcode'))

const rentFault = listingFaults('rent', { most: formatMoney(LISTING_LIMITS.rent) })
const depositFault = listingFaults('deposit', { most: formatMoney(LISTING_LIMITS.deposit) })

const fields = z.object({
  title: line(1, LIMITS.title),
  description: prose(0, LIMITS.description),
  advertiser: z.enum(ADVERTISERS),
  propertyType: z.enum(PROPERTY_TYPES),
  bedrooms: z.int().min(0).max(LISTING_LIMITS.bedrooms),
  rentPcm: z.int().min(1, rentFault).max(LISTING_LIMITS.rent, rentFault),
  deposit: z.int().min(0, depositFault).max(LISTING_LIMITS.deposit, depositFault),
  availableFrom: daySchema,
  furnished: z.enum(FURNISHINGS),
  petsAllowed: z.boolean(),
  studentsSuitable: z.boolean(),
  inclusions: lines(LISTING_LIMITS.tags, LISTING_LIMITS.tag),
  features: lines(LISTING_LIMITS.tags, LISTING_LIMITS.tag),
  photos: z.array(z.object({ url: z.string().max(200) })).max(LIMITS.photosPerListing),
  addressFull: prose(1, LISTING_LIMITS.address).overwrite((address) => present(address.split('\n').map((part) => part.trim().replace(/,$/, ''))).join(', ')),
  postcode: postcodeSchema,
  pin: pointSchema.nullish().describe('Where the home is, if not at its postcode. It is rounded before it is stored.'),
  nation: z.enum(NATIONS).optional().describe('Corrects the nation of a postcode near a border.'),
  material: materialInputSchema,
  landlordRegistration: line(0, LISTING_LIMITS.registration).nullish(),
  questions: z.array(questionInputSchema).max(LIMITS.questions),
  status: z.enum(OWNER_STATUSES),
})

export const listingEditSchema = fields.partial().extend({
  ifUpdatedAt: z.iso.datetime({ offset: true }).optional().describe('The `updatedAt` of the copy that was edited. If the listing has changed since, the answer is 409 and nothing is saved.'),
})
export type ListingEdit = z.output<typeof listingEditSchema>
export type ListingChanges = Omit<ListingEdit, 'ifUpdatedAt'>

export const newListingSchema = fields.extend({
  advertiser: fields.shape.advertiser.default('landlord'),
  petsAllowed: fields.shape.petsAllowed.default(false),
  studentsSuitable: fields.shape.studentsSuitable.default(false),
  inclusions: fields.shape.inclusions.default([]),
  features: fields.shape.features.default([]),
  photos: fields.shape.photos.default([]),
  material: fields.shape.material.default({}),
  questions: fields.shape.questions.default([]),
  status: z.enum(['draft', 'live']).default('draft'),
  clientId: z.string().min(1).max(64).optional().describe('Sending the same one again edits the first listing, so a retry makes no second. After any other edit it gets 409.'),
})
export type NewListing = z.output<typeof newListingSchema>

export const listingPreviewSchema = newListingSchema.extend({ id: idSchema.optional().describe('The listing that these fields would replace.') })
