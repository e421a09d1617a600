import { addDays, differenceInMinutes } from 'date-fns'
import type { Types } from 'mongoose'
import { RETENTION } from '@latchkey/contract/rules/retention'
import { settings } from '@/config/settings'
import { readerById } from '@/database/readerById'
import { inTransaction } from '@/database/transaction'
import { notSignedIn } from '@/errors'
import { Session, type StoredSession } from '@/models/Session'
import { User } from '@/models/User'
import type { Caller, OpenUser } from './caller'
import { readToken, type Claims, type TokenKind } from './tokens'
import { writeAs } from './writeAs'

const NOTE_ACTIVITY_MINUTES = 10
const USER_AGENT_LENGTH = 300

const seenNow = (): Pick<StoredSession, 'lastSeenAt' | 'expiresAt'> => ({ lastSeenAt: new Date(), expiresAt: addDays(new Date(), RETENTION.idleSessionDays) })

export const startSession = (userId: Types.ObjectId, userAgent: string): Promise<Caller> =>
  writeAs(userId, async (user) => ({
    user,
    session: (await Session.create({ userId, userAgent: userAgent.slice(0, USER_AGENT_LENGTH), ...seenNow() })).toObject(),
  }))

const readUsers = readerById((ids) => User.find({ _id: { $in: ids } }).lean<OpenUser[]>())
const readSessions = readerById((ids) => Session.find({ _id: { $in: ids } }).lean<StoredSession[]>())

/** The caller behind a session, or a 401 that says whether the session or the whole account has gone. */
export const callerOf = async ({ userId, sessionId }: Omit<Claims, 'generation'>): Promise<Caller> => {
  const [[user], [session]] = await Promise.all([readUsers([userId]), readSessions([sessionId])])
  if (user?.status === 'closed') {
    throw notSignedIn('account_closed')
  }
  if (!user || !session || session.expiresAt <= new Date() || (user.demo && !settings.DEMO)) {
    throw notSignedIn('session_ended')
  }
  if (differenceInMinutes(new Date(), session.lastSeenAt) >= NOTE_ACTIVITY_MINUTES) {
    await Session.updateOne({ _id: session._id }, seenNow())
  }
  return { user, session }
}

/** For a device that has lost its session and may still hold unsent work. It is no secret: others see "Former user". */
export const hasClosed = async (userId: string): Promise<boolean> => await User.exists({ _id: userId, status: 'closed' }) !== null

export const identify = async (kind: TokenKind, token: string): Promise<Caller> => callerOf(await readToken(kind, token))

/** Signs a device out, and takes its push token with it. */
export const endSession = (userId: Types.ObjectId, sessionId: Types.ObjectId | string): Promise<boolean> =>
  inTransaction(async () => {
    const session = await Session.findOneAndDelete({ _id: sessionId, userId }).lean()
    if (session?.pushToken) {
      await User.updateOne({ _id: userId }, { $pull: { pushTokens: session.pushToken } })
    }
    return session !== null
  })

/** Rotates the refresh token. The one before still works, as its reply may have been lost; an older one means a copy is in use. */
export const refreshSession = async (refreshToken: string): Promise<Caller> => {
  const claims = await readToken('refresh', refreshToken)
  await Session.updateOne({ _id: claims.sessionId, generation: claims.generation }, { $inc: { generation: 1 } })
  const caller = await callerOf(claims)
  if (caller.session.generation !== claims.generation + 1) {
    await endSession(caller.user._id, caller.session._id)
    throw notSignedIn('session_ended')
  }
  return caller
}
