import { model, Schema, type Types } from 'mongoose'
import { listingRef, PLAIN, timeNow, userRef } from './fields'

/** What one of the two has of a conversation. The sides differ across a block, where only the sender sees a message. */
export interface StoredSide {
  lastMessageId?: Types.ObjectId
  lastMessageAt: Date
  /** When to email them about what they have not read. */
  remindAt?: Date
}

export interface StoredConversation {
  _id: Types.ObjectId
  listingId: Types.ObjectId
  renterId: Types.ObjectId
  landlordId: Types.ObjectId
  createdAt: Date
  /** The latest message of all, delivered or not. Replies carry the caller's own side instead. */
  lastMessageAt: Date
  unreadRenter: number
  unreadLandlord: number
  status: 'open' | 'closed'
  renter: StoredSide
  landlord: StoredSide
}

/** The fields that belong to each side. */
export const FIELDS_OF = {
  renter: { user: 'renterId', unread: 'unreadRenter' },
  landlord: { user: 'landlordId', unread: 'unreadLandlord' },
} as const

const sideFields = (): object => ({ lastMessageId: Schema.Types.ObjectId, lastMessageAt: timeNow, remindAt: Date })

const schema = new Schema<StoredConversation>({
  listingId: listingRef,
  renterId: userRef,
  landlordId: userRef,
  createdAt: timeNow,
  lastMessageAt: timeNow,
  unreadRenter: { type: Number, default: 0 },
  unreadLandlord: { type: Number, default: 0 },
  status: { type: String, enum: ['open', 'closed'], default: 'open' },
  renter: sideFields(),
  landlord: sideFields(),
}, PLAIN)
schema.index({ listingId: 1, renterId: 1 }, { unique: true })
schema.index({ listingId: 1, createdAt: -1, _id: -1 })
schema.index({ 'listingId': 1, 'landlordId': 1, 'landlord.lastMessageAt': -1, '_id': -1 })
for (const [side, { user, unread }] of Object.entries(FIELDS_OF)) {
  schema.index({ [user]: 1, [`${side}.lastMessageAt`]: -1, _id: -1 })
  schema.index({ [user]: 1, status: 1 })
  schema.index({ [user]: 1, [unread]: 1 }, { partialFilterExpression: { [unread]: { $gt: 0 } } })
  schema.index({ [`${side}.remindAt`]: 1 }, { sparse: true })
}

export const Conversation = model('Conversation', schema, 'conversations')
