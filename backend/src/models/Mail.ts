import { model, Schema, type Types } from 'mongoose'
import { expiry, PLAIN, timeNow } from './fields'

/** An email waiting to go. It is deleted once sent. */
export interface StoredMail {
  _id: Types.ObjectId
  emailKey: string
  /** The recipient and the content, encrypted, since they may hold a sign-in code. */
  sealed: string
  /** Lower goes first. */
  priority: number
  attempts: number
  /** Also the lease: a node that takes a mail pushes this ahead, so a crash only delays it. */
  dueAt: Date
  expiresAt: Date
}

const schema = new Schema<StoredMail>({
  emailKey: { type: String, required: true, index: true },
  sealed: { type: String, required: true },
  priority: { type: Number, required: true },
  attempts: { type: Number, default: 0 },
  dueAt: timeNow,
  expiresAt: expiry,
}, PLAIN)
schema.index({ priority: 1, dueAt: 1 })

export const Mail = model('Mail', schema, 'mail')
