import { model, Schema, type Types } from 'mongoose'
import { listingRef, PLAIN, timeNow, userRef } from './fields'

export interface StoredShortlistItem { _id: Types.ObjectId, userId: Types.ObjectId, listingId: Types.ObjectId, createdAt: Date }

const schema = new Schema<StoredShortlistItem>({ userId: userRef, listingId: listingRef, createdAt: timeNow }, PLAIN)
schema.index({ userId: 1, listingId: 1 }, { unique: true })
schema.index({ userId: 1, createdAt: -1, _id: -1 })

export const ShortlistItem = model('ShortlistItem', schema, 'shortlistItems')
