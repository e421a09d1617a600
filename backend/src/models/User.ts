import { model, Schema, type Types } from 'mongoose'
import { USER_STATUSES, type UserStatus } from '@latchkey/contract/choices'
import { PLAIN, timeNow } from './fields'

export interface StoredUser {
  _id: Types.ObjectId
  /** Erased when the account closes. */
  email?: string
  /** The email's key, which leads from a suspension or a report to whoever now has that email. Erased with it. */
  emailKey?: string
  displayName?: string
  /** The name less what would give away any of their homes. Read it through `publicName`. */
  maskedName?: string
  createdAt: Date
  status: UserStatus
  suspensionReason?: string
  moderator: boolean
  pushTokens: string[]
  pushMessages: boolean
  emailMessages: boolean
  demo: boolean
  /** Raised by each write made as this user, so that the write and a closing cannot both commit. */
  writes: number
}

// Small enough not to shard: one short record for each account, always read by id, email or email key.
const schema = new Schema<StoredUser>({
  email: { type: String, unique: true, sparse: true },
  emailKey: { type: String, index: true, sparse: true },
  displayName: String,
  maskedName: String,
  createdAt: timeNow,
  status: { type: String, enum: USER_STATUSES, default: 'active', index: true },
  suspensionReason: String,
  moderator: { type: Boolean, default: false },
  pushTokens: [String],
  pushMessages: { type: Boolean, default: true },
  emailMessages: { type: Boolean, default: true },
  demo: { type: Boolean, default: false },
  writes: { type: Number, default: 0 },
}, PLAIN)

// A token names one device. Of two accounts that claim it at once, one transaction starts again and takes it from the other.
schema.index({ pushTokens: 1 }, { name: 'onePushTokenOwner', unique: true, partialFilterExpression: { pushTokens: { $gt: '' } } })

export const User = model('User', schema, 'users')
