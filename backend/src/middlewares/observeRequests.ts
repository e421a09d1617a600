import type { RequestHandler } from 'express'
import { nanoid } from 'nanoid'
import { logger } from '@/logger'
import { requestSeconds } from '@/metrics'

/** Gives each request an id, and logs and times it under its route's name: a URL could hold a postcode or a token. */
export const observeRequests: RequestHandler = (_request, response, next) => {
  const requestId = nanoid(12)
  const stopTimer = requestSeconds.startTimer()
  response.locals.requestId = requestId
  response.set('X-Request-Id', requestId)
  response.once('finish', () => {
    const labels = { route: String(response.locals.route ?? 'other'), status: response.statusCode }
    const seconds = stopTimer(labels)
    if (logger.isLevelEnabled('http')) {
      logger.http('request', { requestId, ...labels, ms: Math.round(seconds * 1000) })
    }
  })
  next()
}
