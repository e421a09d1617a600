import { api } from '../api/api'
import { toApiError, type ApiError } from '../api/ApiError'
import { isOnline } from '../device/online'
import { closingWords } from './closingWords'

export type ClosingOutcome = { closed: true } | { closed: false, message: string }

const failureOf = (call: Promise<unknown>): Promise<ApiError | undefined> => call.then(() => undefined, toApiError)

const refused = (failure: ApiError): ClosingOutcome =>
  failure.code === 'account_closed' ? { closed: true } : { closed: false, message: closingWords('failed', { cause: failure.message }) }

/** Closes the account, and says "nothing was closed" only when that is known. */
export const requestClosing = async (): Promise<ClosingOutcome> => {
  if (!isOnline()) {
    return { closed: false, message: closingWords('offline') }
  }
  // A read goes first, since a server that cannot be reached at all has certainly closed nothing.
  const unreachable = await failureOf(api('GET /me'))
  if (unreachable) {
    return refused(unreachable)
  }
  const failure = await failureOf(api('DELETE /account'))
  if (!failure) {
    return { closed: true }
  }
  if (failure.status > 0 && failure.status < 500) {
    return refused(failure)
  }
  // Only the reply may have been lost, so the account is asked after.
  const probe = await failureOf(api('GET /me'))
  if (!probe) {
    return refused(failure)
  }
  return probe.code === 'account_closed' ? { closed: true } : { closed: false, message: closingWords('unsure') }
}
