import { api } from '../api/api'
import { currentUserId, lastUserId, leaveSession, setUser } from './session'

/** Asks the server who this device is, and acts on an ended, closed or suspended account. With no connection it changes nothing. */
export const checkSession = async (): Promise<void> => {
  const asked = currentUserId()
  // The session may have ended before the account did, or another tab may have used up the cookie that would have told of the closing.
  const last = lastUserId() ?? undefined
  const reply = await api('GET /auth/session', { query: { lastUserId: last } }).catch(() => undefined)
  if (reply?.closed && (currentUserId() ?? last) === last) {
    leaveSession('account_closed')
  } else if (reply && asked === currentUserId()) {
    if (reply.user) {
      setUser(reply.user)
    } else if (asked) {
      leaveSession('session_ended')
    }
  }
}
