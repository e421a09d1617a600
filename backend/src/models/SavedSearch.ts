import { model, Schema, type Types } from 'mongoose'
import { FREQUENCIES, PLACE_KINDS, SORTS, type PlaceKind } from '@latchkey/contract/choices'
import type { Bounds } from '@latchkey/contract/rules/geometry'
import type { NewAlert } from '@latchkey/contract/schemas/alerts'
import { PLAIN, timeNow, userRef } from './fields'

export interface StoredSavedSearch extends NewAlert {
  _id: Types.ObjectId
  userId: Types.ObjectId
  kind?: PlaceKind
  bounds?: Bounds
  /** The tiles that its area touches, by which a new home finds it. */
  tiles: number[]
  /** Homes announced before this are not news to it. Read from the database's clock, as an announcement's time is. */
  startsAt: Date
  /** The last round of publications that it has been told of. */
  toldThrough: number
  /** Its next 08:00. An instant alert has one only while it has yet to catch up on its time as a daily or weekly one. */
  dueAt?: Date
  lastSentAt?: Date
  createdAt: Date
}

/** Runs name these indexes, since a plan cached for a flood of homes would read every alert for a single one. */
export const BY_TILE = { tiles: 1 } as const
export const BY_DUE = { frequency: 1, dueAt: 1 } as const

const schema = new Schema<StoredSavedSearch>({
  userId: userRef,
  name: { type: String, required: true },
  placeId: String,
  placeLabel: { type: String, required: true },
  kind: { type: String, enum: PLACE_KINDS },
  lat: Number,
  lng: Number,
  bounds: Schema.Types.Mixed,
  radiusMiles: Number,
  filters: Schema.Types.Mixed,
  sort: { type: String, enum: SORTS },
  frequency: { type: String, enum: FREQUENCIES },
  active: Boolean,
  tiles: [Number],
  startsAt: Date,
  toldThrough: Number,
  dueAt: Date,
  lastSentAt: Date,
  createdAt: timeNow,
}, PLAIN)
schema.index({ userId: 1, createdAt: -1, _id: -1 })
schema.index(BY_TILE, { partialFilterExpression: { active: true, frequency: 'instant' } })
schema.index(BY_DUE, { partialFilterExpression: { active: true } })

export const SavedSearch = model('SavedSearch', schema, 'savedSearches')
