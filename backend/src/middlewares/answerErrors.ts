import type { ErrorRequestHandler } from 'express'
import { settings } from '@/config/settings'
import { isDatabaseAway } from '@/database/faults'
import { badInput, notFound, Refusal, tooLarge, unavailable } from '@/errors'
import { refusals } from '@/lang/refusals'
import { describeError, logger } from '@/logger'

/** What Express and its body parser throw at a malformed request. */
interface HttpFault { status?: number, type?: string, name?: string }

/** What to tell the caller about any error. One that is our own fault is logged, and its text kept from them. */
export const toRefusal = (error: unknown, context: object = {}): Refusal => {
  if (error instanceof Refusal) {
    return error
  }
  if (isDatabaseAway(error)) {
    return unavailable()
  }
  const { status = 500, type, name } = error as HttpFault
  if (status === 413) {
    return tooLarge(refusals('bodyTooLarge', { kilobytes: settings.MAX_BODY_BYTES / 1024 }))
  }
  if (status === 404) {
    return notFound()
  }
  if (type === 'entity.parse.failed') {
    return badInput({ body: refusals('badJson') })
  }
  if (status < 500) {
    return new Refusal(400, { code: 'bad_input', message: refusals('badRequest', { cause: type ?? name ?? status }) })
  }
  logger.error('unexpected error', { ...context, ...describeError(error) })
  return new Refusal(500, { code: 'internal', message: refusals('internal') })
}

export const answerErrors: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, body } = toRefusal(error, { requestId: response.locals.requestId, route: response.locals.route })
  if (response.headersSent) {
    // Cutting the connection is the only way left to say that a download is incomplete.
    response.destroy()
    return
  }
  if (body.retryAfterSeconds) {
    response.set('Retry-After', String(body.retryAfterSeconds))
  }
  response.status(status).set('Cache-Control', 'no-store').type('json').json(body)
}
