import { model, Schema, type Types } from 'mongoose'
import { listingRef, PLAIN, timeNow, userRef } from './fields'

export interface StoredConversation {
  _id: Types.ObjectId
  listingId: Types.ObjectId
  renterId: Types.ObjectId
  landlordId: Types.ObjectId
  createdAt: Date
  lastMessageAt: Date
  unreadRenter: number
  unreadLandlord: number
  status: 'open' | 'closed'
}

const schema = new Schema<StoredConversation>({
  listingId: listingRef,
  renterId: userRef,
  landlordId: userRef,
  createdAt: timeNow,
  lastMessageAt: timeNow,
  unreadRenter: { type: Number, default: 0 },
  unreadLandlord: { type: Number, default: 0 },
  status: { type: String, enum: ['open', 'closed'], default: 'open' },
}, PLAIN)
schema.index({ listingId: 1, renterId: 1 }, { unique: true })

export const Conversation = model('Conversation', schema, 'conversations')
