import { api } from '../api/api'
import { toApiError } from '../api/ApiError'
import { common } from '../lang/common'
import { platform } from '../platform'
import { leaveSession } from './session'

/** Signs out and wipes the device. Only the server can remove a cookie, so a browser that cannot reach it stays signed in, and says so. */
export const signOut = async (): Promise<void> => {
  const failure = await api('POST /auth/sign-out').then(() => undefined, toApiError)
  if (failure?.passing && !platform.vault) {
    platform.notify(common('stillSignedIn', { cause: failure.message }), 'error')
    return
  }
  leaveSession()
}
