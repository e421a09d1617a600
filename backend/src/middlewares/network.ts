import type { IncomingMessage } from 'node:http'
import type { RequestHandler } from 'express'
import ipaddr from 'ipaddr.js'
import proxyAddress from 'proxy-addr'
import { RateLimiterMemory } from 'rate-limiter-flexible'
import { settings } from '@/config/settings'
import { asTooOften, MINUTE } from '@/database/rateLimit'
import { keyedHash } from '@/database/secret'
import { refusals } from '@/lang/refusals'

/** The sender's network address. Forwarded addresses count only from trusted proxies, and an IPv6 user holds a whole /64. */
export const networkOf = (request: IncomingMessage): string => {
  const address = proxyAddress(request, settings.TRUSTED_PROXIES) ?? ''
  if (!ipaddr.IPv6.isValid(address)) {
    return address
  }
  const parsed = ipaddr.process(address)
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString()
}

/** Stands for the sender's network address in stored counters. */
export const networkKeyOf = (request: IncomingMessage): string => keyedHash('network', networkOf(request))

/** Counted in this node's memory, since a database round trip for every request would cost more than most requests do. */
export const limitRequests = (): RequestHandler => {
  const limit = settings.REQUESTS_PER_MINUTE_PER_ADDRESS
  const limiter = new RateLimiterMemory({ points: limit, duration: MINUTE })
  return (request, _response, next) => {
    limiter.consume(networkOf(request)).then(() => next(), (rejection: unknown) => next(asTooOften(rejection, refusals('tooManyRequests', { limit }))))
  }
}
