import type { IncomingMessage } from 'node:http'
import type { CookieOptions, Request, Response } from 'express'
import { publicUrl, servesHttps } from '@/config/settings'
import { forbidden, notSignedIn, Refusal } from '@/errors'
import { refusals } from '@/lang/refusals'
import type { StoredSession } from '@/models/Session'
import type { Caller } from '@/services/accounts/caller'
import { identify } from '@/services/accounts/sessions'
import { signToken } from '@/services/accounts/tokens'

/** The most that browsers allow. The session in the database is what really expires. */
const COOKIE_MS = 400 * 24 * 60 * 60 * 1000

/** Browsers let no other host, and no plain HTTP page, set a cookie with the `__Host-` prefix. */
export const sessionCookieName = (): string => servesHttps() ? '__Host-latchkey' : 'latchkey'

const cookieOptions = (): CookieOptions => ({ httpOnly: true, sameSite: 'lax', secure: servesHttps(), path: '/' })

export const setSessionCookie = async (response: Response, session: StoredSession): Promise<void> => {
  response.cookie(sessionCookieName(), await signToken('cookie', session), { ...cookieOptions(), maxAge: COOKIE_MS })
}

/** A bearer token's session is not the cookie's, even in the same browser. */
export const clearSessionCookie = (request: Request, response: Response): void => {
  if (!request.headers.authorization) {
    response.clearCookie(sessionCookieName(), cookieOptions())
  }
}

/** Browsers attach cookies to other sites' requests too, so a cookie counts for a write or a socket only from our own pages. */
export const requireOwnOrigin = ({ headers: { origin = '', host } }: IncomingMessage): void => {
  if (origin !== publicUrl() && origin !== `${new URL(publicUrl()).protocol}//${host}`) {
    throw forbidden('wrong_origin', refusals('wrongOrigin'))
  }
}

/** Who sent a request, by bearer token or cookie. Credentials that no longer work are a 401, never a silent guest. */
export const readCaller = async (request: Request, response: Response): Promise<Caller | undefined> => {
  const { authorization } = request.headers
  if (authorization !== undefined) {
    const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1]
    return token ? identify('access', token) : Promise.reject(notSignedIn('signed_out'))
  }
  const cookie: unknown = request.cookies[sessionCookieName()]
  if (typeof cookie !== 'string') {
    return undefined
  }
  if (!['GET', 'HEAD'].includes(request.method)) {
    requireOwnOrigin(request)
  }
  return identify('cookie', cookie).catch((error: unknown) => {
    if (error instanceof Refusal) {
      clearSessionCookie(request, response)
    }
    throw error
  })
}
