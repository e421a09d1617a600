import { formatWait } from '@latchkey/contract/lang/format'
import type { FieldErrors } from '@latchkey/contract/schemas/checkInput'
import type { ErrorBody } from '@latchkey/contract/schemas/common'
import { refusals } from '@/lang/refusals'

/** A request that we decline, with a message fit to show its sender. */
export class Refusal extends Error {
  constructor(readonly status: number, readonly body: ErrorBody) {
    super(body.message)
  }
}

/** Something that the operator has to put right. The command line prints it as one line. */
export class OperatorError extends Error {}

export const badInput = (fields: FieldErrors): Refusal => {
  const [field, fault] = Object.entries(fields)[0] ?? []
  return new Refusal(400, { code: 'bad_input', message: `${field}: ${fault}`, fields })
}

export const notSignedIn = (code: 'signed_out' | 'token_expired' | 'session_ended' | 'account_closed'): Refusal =>
  new Refusal(401, { code, message: refusals(code) })

export const forbidden = (code: string, message: string): Refusal => new Refusal(403, { code, message })

/** Also the answer for a record that is someone else's, so that its existence stays private. */
export const notFound = (message: string = refusals('notFound'), code: string = 'not_found'): Refusal => new Refusal(404, { code, message })

export const conflict = (code: string, message: string): Refusal => new Refusal(409, { code, message })

export const tooLarge = (message: string): Refusal => new Refusal(413, { code: 'too_large', message })

/** `reason` names the limit; the wait is added to it. */
export const tooOften = (reason: string, waitMs: number, code: string = 'too_often'): Refusal => {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000))
  return new Refusal(429, { code, message: refusals('tryAgainIn', { reason, wait: formatWait(retryAfterSeconds) }), retryAfterSeconds })
}

export const unavailable = (): Refusal => new Refusal(503, { code: 'unavailable', message: refusals('unavailable'), retryAfterSeconds: 2 })
