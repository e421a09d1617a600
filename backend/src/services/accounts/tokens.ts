import { errors, jwtVerify, SignJWT } from 'jose'
import { keyFor } from '@/database/secret'
import { notSignedIn } from '@/errors'
import type { StoredSession } from '@/models/Session'

/** Each kind is signed with its own key, so one cannot pass for another. */
export type TokenKind = 'access' | 'refresh' | 'cookie'

export interface Claims { userId: string, sessionId: string, generation: number }

const ACCESS_LIFETIME = '15 minutes'

/** A token only names a session: every use is checked against the database. */
export const signToken = (kind: TokenKind, session: StoredSession): Promise<string> => {
  const claims: Claims = { userId: String(session.userId), sessionId: String(session._id), generation: session.generation }
  const token = new SignJWT({ ...claims }).setProtectedHeader({ alg: 'HS256' })
  return (kind === 'access' ? token.setExpirationTime(ACCESS_LIFETIME) : token).sign(keyFor(kind))
}

export const readToken = async (kind: TokenKind, token: string): Promise<Claims> => {
  try {
    return (await jwtVerify<Claims>(token, keyFor(kind), { algorithms: ['HS256'] })).payload
  } catch (error) {
    throw notSignedIn(error instanceof errors.JWTExpired ? 'token_expired' : 'session_ended')
  }
}
