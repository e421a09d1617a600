import { model, Schema, type Types } from 'mongoose'
import { expiry, PLAIN, timeNow, userRef } from './fields'

/** How often someone has run into the enquiry limit. It is kept under the email's key, so that rejoining does not shed it. */
export interface StoredEnquiryRefusals {
  _id: string
  /** Removed when the account closes. */
  userId?: Types.ObjectId
  count: number
  /** Often enough for a moderator to look. */
  marked: boolean
  lastAt: Date
  expiresAt: Date
}

const schema = new Schema<StoredEnquiryRefusals>({
  _id: String,
  userId: { ...userRef, required: false, index: true },
  count: { type: Number, default: 0 },
  marked: { type: Boolean, default: false },
  lastAt: timeNow,
  expiresAt: expiry,
}, PLAIN)
schema.index({ marked: 1, lastAt: -1, _id: -1 })

export const EnquiryRefusals = model('EnquiryRefusals', schema, 'enquiryRefusals')
