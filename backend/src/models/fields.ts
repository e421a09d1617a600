import { Schema } from 'mongoose'

/** Options that every schema shares. Records are read lean, so they have no version key and no virtual id. */
export const PLAIN = { versionKey: false, id: false, minimize: false } as const

/** A reference to a user. A model that has one must declare what closing an account does to it. */
export const userRef = { type: Schema.Types.ObjectId, ref: 'User', required: true } as const

export const listingRef = { type: Schema.Types.ObjectId, ref: 'Listing', required: true } as const

export const timeNow = { type: Date, default: (): Date => new Date() } as const

/** MongoDB deletes the record once this time has passed. */
export const expiry = { type: Date, required: true, index: { expireAfterSeconds: 0 } } as const
