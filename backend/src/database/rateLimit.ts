import { RateLimiterMongo, RateLimiterRes } from 'rate-limiter-flexible'
import { tooOften } from '@/errors'
import { RateCounter } from '@/models/RateCounter'
import { database } from './connection'

export const MINUTE = 60
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export interface RateLimit {
  name: string
  limit: number
  seconds: number
  /** Names the limit to whoever reaches it. */
  reason: string
}

const limiterFor = ({ name, limit, seconds }: RateLimit): RateLimiterMongo => new RateLimiterMongo({
  storeClient: database(),
  tableName: RateCounter.collection.name,
  disableIndexesCreation: true,
  keyPrefix: name,
  points: limit,
  duration: seconds,
})

/** Turns the limiter's rejection into a 429. */
export const asTooOften = (rejection: unknown, reason: string): unknown =>
  rejection instanceof RateLimiterRes ? tooOften(reason, rejection.msBeforeNext) : rejection

/** Counts one use by `key`, across all nodes, and throws a 429 past the limit. Call it outside a transaction. */
export const spend = async (rate: RateLimit, key: string): Promise<void> => {
  await limiterFor(rate).consume(key).catch((rejection: unknown) => Promise.reject(asTooOften(rejection, rate.reason)))
}

/** Gives back a use that came to nothing. */
export const refund = async (rate: RateLimit, key: string): Promise<void> => {
  await limiterFor(rate).reward(key)
}
