import { model, Schema, type Types } from 'mongoose'
import {
  ADVERTISERS,
  FURNISHINGS,
  LISTING_STATUSES,
  MATERIAL_FIELDS,
  NATIONS,
  PROPERTY_TYPES,
  QUESTION_KINDS,
  type Advertiser,
  type ListingStatus,
  type Nation,
} from '@latchkey/contract/choices'
import type { HomeFacts } from '@latchkey/contract/rules/matching'
import type { Material, Photo, Question } from '@latchkey/contract/schemas/listingViews'
import { PLAIN, timeNow, userRef } from './fields'

/** Every field that the owner writes freely, and so might hold the address. */
export interface ListingText {
  title: string
  description: string
  inclusions: string[]
  features: string[]
  material: Material
  questions: Question[]
  landlordRegistration?: string
}

export interface StoredListing extends ListingText, HomeFacts {
  _id: Types.ObjectId
  ownerId: Types.ObjectId
  advertiser: Advertiser
  deposit: number
  availableFrom: string
  photos: Photo[]
  approxArea: string
  approxLat: number
  approxLng: number
  nation: Nation
  addressFull: string
  postcode: string
  /** The text as a stranger sees it, worked out when the listing is saved. */
  masked: ListingText
  status: ListingStatus
  /** What a moderator's restore goes back to. */
  statusBeforeHiding?: ListingStatus
  /** When it first went live. A draft has none. */
  publishedAt?: Date
  /** When its owner last took it off the market. */
  unlistedAt?: Date
  /** Lets a retried save find the listing that the first try made. */
  clientId?: string
  /** Set by its first edit, which a retry of the first save must not undo. */
  edited?: boolean
  createdAt: Date
  updatedAt: Date
  demo: boolean
}

const PART = { ...PLAIN, _id: false } as const

const text = {
  title: String,
  description: String,
  inclusions: [String],
  features: [String],
  material: new Schema(Object.fromEntries(MATERIAL_FIELDS.map((field) => [field, String])), PART),
  questions: [new Schema<Question>({ id: String, text: String, kind: { type: String, enum: QUESTION_KINDS }, options: [String], required: Boolean }, PART)],
  landlordRegistration: String,
}

const schema = new Schema<StoredListing>({
  ...text,
  ownerId: userRef,
  advertiser: { type: String, enum: ADVERTISERS, default: 'landlord' },
  propertyType: { type: String, enum: PROPERTY_TYPES },
  bedrooms: Number,
  rentPcm: Number,
  deposit: Number,
  availableFrom: String,
  furnished: { type: String, enum: FURNISHINGS },
  petsAllowed: Boolean,
  studentsSuitable: Boolean,
  photos: [new Schema<Photo>({ url: String, width: Number, height: Number }, PART)],
  approxArea: String,
  approxLat: Number,
  approxLng: Number,
  nation: { type: String, enum: NATIONS },
  addressFull: String,
  postcode: String,
  masked: new Schema<ListingText>(text, PART),
  status: { type: String, enum: LISTING_STATUSES, required: true },
  statusBeforeHiding: { type: String, enum: LISTING_STATUSES },
  publishedAt: Date,
  unlistedAt: Date,
  clientId: String,
  edited: Boolean,
  createdAt: timeNow,
  updatedAt: timeNow,
  demo: { type: Boolean, default: false },
}, PLAIN)
schema.index({ ownerId: 1, createdAt: -1, _id: -1 })
schema.index({ ownerId: 1, status: 1, createdAt: -1, _id: -1 })
schema.index({ ownerId: 1, clientId: 1 }, { partialFilterExpression: { clientId: { $exists: true } } })
// Building the search index reads live homes in this order, so that each batch has few owners to look up.
schema.index({ status: 1, ownerId: 1 })
schema.index({ demo: 1 }, { partialFilterExpression: { demo: true } })

export const Listing = model('Listing', schema, 'listings')
