import { model, Schema } from 'mongoose'
import { expiry, PLAIN } from './fields'

/** The record that rate-limiter-flexible keeps, declared here for its indexes. Keys hold hashes and ids, never addresses. */
export interface StoredRateCounter { key: string, points: number, expire: Date }

export const RateCounter = model('RateCounter', new Schema<StoredRateCounter>({
  key: { type: String, required: true, unique: true },
  points: Number,
  expire: expiry,
}, PLAIN), 'rateCounters')
