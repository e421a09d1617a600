import { api } from '../api/api'
import { currentUserId, leaveSession, setUser } from './session'

/** Asks the server who this device is, and acts on an ended, closed or suspended account. With no connection it changes nothing. */
export const checkSession = async (): Promise<void> => {
  const asked = currentUserId()
  const reply = await api('GET /auth/session').catch(() => undefined)
  if (reply && asked === currentUserId()) {
    if (reply.user) {
      setUser(reply.user)
    } else if (asked) {
      leaveSession('session_ended')
    }
  }
}
