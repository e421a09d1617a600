import { model, Schema, type Types } from 'mongoose'
import { expiry, PLAIN, timeNow, userRef } from './fields'

/** One signed-in device. Deleting it ends the session at once, on every node. */
export interface StoredSession {
  _id: Types.ObjectId
  userId: Types.ObjectId
  /** Counts refreshes, so that an old refresh token is known for what it is. */
  generation: number
  userAgent: string
  /** The device's push token, which leaves the user's list when this session ends. */
  pushToken?: string
  createdAt: Date
  lastSeenAt: Date
  expiresAt: Date
}

export const Session = model('Session', new Schema<StoredSession>({
  userId: { ...userRef, index: true },
  generation: { type: Number, default: 0 },
  userAgent: { type: String, default: '' },
  pushToken: { type: String, index: true, sparse: true },
  createdAt: timeNow,
  lastSeenAt: timeNow,
  expiresAt: expiry,
}, PLAIN), 'sessions')
