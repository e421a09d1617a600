import { model, Schema, type Types } from 'mongoose'
import { PLAIN, timeNow } from './fields'

/** An account that is closed and not yet fully erased. The closing transaction writes it, and the last step of erasing deletes it. */
export interface StoredClosure {
  /** The closed user's id. */
  _id: Types.ObjectId
  emailKey: string
  /** The queue id of the mail that confirms it. Any mail to that address from then on is to be left alone. A closing that a restore repeats has none. */
  confirmationId?: Types.ObjectId
  createdAt: Date
}

// Small: a record lasts a few seconds.
export const Closure = model('Closure', new Schema<StoredClosure>({
  emailKey: { type: String, required: true },
  confirmationId: Schema.Types.ObjectId,
  createdAt: { ...timeNow, index: true },
}, PLAIN), 'closures')
