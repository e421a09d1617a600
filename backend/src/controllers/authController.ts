import type { authRoutes } from '@latchkey/contract/routes/authRoutes'
import type { Controller } from '@/routes/controller'
import { clearSessionCookie, readCaller, requireOwnOrigin, setSessionCookie } from '@/middlewares/credentials'
import { networkKeyOf } from '@/middlewares/network'
import type { Caller } from '@/services/accounts/caller'
import { endSession, hasClosed, refreshSession } from '@/services/accounts/sessions'
import { signIn } from '@/services/accounts/signIn'
import { sendCode } from '@/services/accounts/signInCodes'
import { signToken } from '@/services/accounts/tokens'
import { selfView } from '@/services/accounts/userViews'

const withTokens = async ({ user, session }: Caller): Promise<{ accessToken: string, refreshToken: string, user: ReturnType<typeof selfView> }> =>
  ({ accessToken: await signToken('access', session), refreshToken: await signToken('refresh', session), user: selfView(user) })

export const authController: Controller<typeof authRoutes> = {
  'POST /auth/code': ({ body, request }) => sendCode(body.email, networkKeyOf(request)),
  'POST /auth/verify': async ({ body, request, response }) => {
    if (body.cookie) {
      requireOwnOrigin(request)
    }
    const caller = await signIn(body, request.get('User-Agent') ?? '')
    if (!body.cookie) {
      return withTokens(caller)
    }
    await setSessionCookie(response, caller.session)
    return { user: selfView(caller.user) }
  },
  'POST /auth/refresh': async ({ body }) => withTokens(await refreshSession(body.refreshToken)),
  // No access rule fits: a guest gets an answer, and a suspended user must not pass for one.
  'GET /auth/session': async ({ query, request, response }) => {
    const caller = await readCaller(request, response)
    if (caller) {
      return { user: selfView(caller.user) }
    }
    return query.lastUserId && await hasClosed(query.lastUserId) ? { user: null, closed: true as const } : { user: null }
  },
  'POST /auth/sign-out': async ({ caller, request, response }) => {
    await endSession(caller.user._id, caller.session._id)
    clearSessionCookie(request, response)
  },
}
