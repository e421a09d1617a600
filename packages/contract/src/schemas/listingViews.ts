import * as z from 'zod'
import { ADVERTISERS, FURNISHINGS, LISTING_STATUSES, MATERIAL_FIELDS, NATIONS, PROPERTY_TYPES, QUESTION_KINDS } from '../choices'
import { idSchema, timeSchema } from './common'
import { personSchema } from './users'

export const photoSchema = z.object({ url: z.string(), width: z.int(), height: z.int() })
export type Photo = z.output<typeof photoSchema>

export const questionSchema = z.object({
  id: z.string(),
  text: z.string(),
  kind: z.enum(QUESTION_KINDS),
  options: z.array(z.string()),
  required: z.boolean(),
})
export type Question = z.output<typeof questionSchema>

export const materialSchema = z.partialRecord(z.enum(MATERIAL_FIELDS), z.string())
export type Material = z.output<typeof materialSchema>

const summary = {
  id: idSchema,
  withheld: z.literal(false),
  available: z.boolean(),
  title: z.string(),
  rentPcm: z.int(),
  rentPw: z.int(),
  bedrooms: z.int(),
  propertyType: z.enum(PROPERTY_TYPES),
  approxArea: z.string(),
  approxLat: z.number(),
  approxLng: z.number(),
  availableFrom: z.string(),
  publishedAt: timeSchema.nullable(),
  saved: z.boolean(),
  demo: z.boolean(),
}

/** A home in a list. It is the same for everyone, and never holds an address. */
export const cardSchema = z.object({ ...summary, photo: photoSchema.nullable(), distanceMiles: z.number().optional() })
export type Card = z.output<typeof cardSchema>

/** A home that a moderator hid, or whose owner is suspended or gone: it shows "No longer available" and nothing else. */
export const withheldSchema = z.object({
  id: idSchema,
  withheld: z.literal(true),
  available: z.literal(false),
  status: z.enum(['hidden', 'withdrawn']),
  saved: z.boolean(),
})
export type Withheld = z.output<typeof withheldSchema>

export const cardOrWithheldSchema = z.discriminatedUnion('withheld', [cardSchema, withheldSchema])
export type CardOrWithheld = z.output<typeof cardOrWithheldSchema>

/** A home's own page. `view` says who is looking, and only a contact or the owner gets the address. */
export const listingSchema = z.object({
  ...summary,
  view: z.enum(['public', 'contact', 'owner']),
  status: z.enum(LISTING_STATUSES),
  ownerId: idSchema,
  owner: personSchema,
  advertiser: z.enum(ADVERTISERS),
  nation: z.enum(NATIONS),
  description: z.string(),
  deposit: z.int(),
  furnished: z.enum(FURNISHINGS),
  petsAllowed: z.boolean(),
  studentsSuitable: z.boolean(),
  inclusions: z.array(z.string()),
  features: z.array(z.string()),
  photos: z.array(photoSchema),
  material: materialSchema,
  landlordRegistration: z.string().optional(),
  questions: z.array(questionSchema),
  updatedAt: timeSchema,
  conversationId: idSchema.optional(),
  addressFull: z.string().optional(),
  postcode: z.string().optional(),
})
export type Listing = z.output<typeof listingSchema>

export const listingOrWithheldSchema = z.discriminatedUnion('withheld', [listingSchema, withheldSchema])
export type ListingOrWithheld = z.output<typeof listingOrWithheldSchema>
