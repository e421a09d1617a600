import { isAxiosError } from 'axios'
import type { FieldErrors } from '@latchkey/contract/schemas/checkInput'
import type { ErrorBody } from '@latchkey/contract/schemas/common'
import { common } from '../lang/common'

/** Any failed call, with a message fit to show. Status 0 means that no answer came. */
export class ApiError extends Error {
  readonly status: number
  readonly code: string
  readonly fields: FieldErrors
  readonly retryAfterSeconds?: number

  constructor(status: number, { code, message, fields = {}, retryAfterSeconds }: ErrorBody) {
    super(message)
    this.status = status
    this.code = code
    this.fields = fields
    this.retryAfterSeconds = retryAfterSeconds
  }

  /** The same call may work later, so queued work should wait and not be dropped. */
  get passing(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500
  }
}

export const toApiError = (error: unknown): ApiError => {
  if (error instanceof ApiError) {
    return error
  }
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) {
    return new ApiError(0, { code: 'unexpected', message: common('unexpected') })
  }
  if (error.response) {
    // A proxy's error page has no body of ours.
    const { code = 'unexpected', message = common('unexpected'), fields, retryAfterSeconds } = error.response.data ?? {}
    return new ApiError(error.response.status, { code, message, fields, retryAfterSeconds })
  }
  return error.code === 'ETIMEDOUT'
    ? new ApiError(0, { code: 'timeout', message: common('timedOut') })
    : new ApiError(0, { code: 'no_connection', message: common('noConnection') })
}

/** What to show a user for anything that was thrown. */
export const messageOf = (error: unknown): string => toApiError(error).message
