import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose'
import { LRUCache } from 'lru-cache'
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

/** A device sends the same token many times, and checking its signature is a large part of a request's cost. */
const verified = new LRUCache<string, Claims & JWTPayload>({ max: 10_000 })

export const readToken = async (kind: TokenKind, token: string): Promise<Claims> => {
  const key = `${kind} ${token}`
  const known = verified.get(key)
  if (known && (known.exp ?? Infinity) * 1000 > Date.now()) {
    return known
  }
  try {
    const { payload } = await jwtVerify<Claims>(token, keyFor(kind), { algorithms: ['HS256'] })
    verified.set(key, payload)
    return payload
  } catch (error) {
    throw notSignedIn(error instanceof errors.JWTExpired ? 'token_expired' : 'session_ended')
  }
}
