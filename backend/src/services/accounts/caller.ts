import type { Access } from '@latchkey/contract/routes/spec'
import { forbidden, notSignedIn } from '@/errors'
import { refusals } from '@/lang/refusals'
import type { StoredSession } from '@/models/Session'
import type { StoredUser } from '@/models/User'

/** A user whose account is open, and so still has an email. */
export type OpenUser = StoredUser & { email: string }

/** Who is behind a request or a socket. */
export interface Caller { user: OpenUser, session: StoredSession }

export const suspended = (): Error => forbidden('suspended', refusals('suspended'))

/** Applies an access rule, and gives the caller as that rule sees them. */
export const admit = (access: Access, caller: Caller | undefined): Caller | undefined => {
  if (access === 'public' || access === 'optional') {
    return caller?.user.status === 'active' ? caller : undefined
  }
  if (!caller) {
    throw notSignedIn('signed_out')
  }
  if (access !== 'account' && caller.user.status !== 'active') {
    throw suspended()
  }
  if (access === 'moderator' && !caller.user.moderator) {
    throw forbidden('moderators_only', refusals('moderatorsOnly'))
  }
  return caller
}
