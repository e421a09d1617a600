import { model, Schema } from 'mongoose'
import { expiry, PLAIN } from './fields'

/** The state of signing in for one email address, under that address's key. */
export interface StoredSignInCode {
  _id: string
  codeHash?: string
  sentAt?: Date
  wrongTries?: number
  lockedUntil?: Date
  /** The verdict on the latest try, which is judged inside the database. */
  accepted?: boolean
  /** Counted only so that transactions take turns: see `holdStanding`. */
  writes?: number
  expiresAt: Date
}

export const SignInCode = model('SignInCode', new Schema<StoredSignInCode>({
  _id: String,
  codeHash: String,
  sentAt: Date,
  wrongTries: Number,
  lockedUntil: Date,
  accepted: Boolean,
  writes: Number,
  expiresAt: expiry,
}, PLAIN), 'signInCodes')
