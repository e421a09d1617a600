import { model, Schema } from 'mongoose'
import { PLAIN, timeNow } from './fields'

/** Kept under the email's key and not the account, so that closing and rejoining does not shed it. */
export interface StoredSuspension { _id: string, reason: string, createdAt: Date }

export const Suspension = model('Suspension', new Schema<StoredSuspension>({
  _id: String,
  reason: { type: String, required: true },
  createdAt: timeNow,
}, PLAIN), 'suspensions')
