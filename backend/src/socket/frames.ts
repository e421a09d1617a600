import type { IncomingMessage } from 'node:http'
import { parse as parseCookies } from 'cookie'
import { WebSocket } from 'ws'
import * as z from 'zod'
import { checkInput } from '@latchkey/contract/schemas/checkInput'
import { clientFrameSchema } from '@latchkey/contract/schemas/socket'
import { badInput, conflict, notSignedIn } from '@/errors'
import { messagingWords } from '@/lang/messaging'
import { refusals } from '@/lang/refusals'
import { toRefusal } from '@/middlewares/answerErrors'
import { requireOwnOrigin, sessionCookieName } from '@/middlewares/credentials'
import { admit } from '@/services/accounts/caller'
import { callerOf } from '@/services/accounts/sessions'
import { readToken, type Claims } from '@/services/accounts/tokens'
import { sendMessage } from '@/services/messaging/sending'
import { closePeer, sendFrame, type Peer } from './peer'
import type { Presence } from './presence'

/** As much of a faulty frame as is needed to say which message failed. */
const namesMessage = z.object({ type: z.literal('message.send'), data: z.object({ clientId: z.string() }) })

const readJson = (text: string): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    throw badInput({ frame: refusals('badJson') })
  }
}

const claimsFrom = (request: IncomingMessage, token: string | undefined): Promise<Claims> => {
  if (token !== undefined) {
    return readToken('access', token)
  }
  const cookie = parseCookies(request.headers.cookie ?? '')[sessionCookieName()]
  if (!cookie) {
    throw notSignedIn('signed_out')
  }
  requireOwnOrigin(request)
  return readToken('cookie', cookie)
}

const signIn = async (peer: Peer, claims: Claims, presence: Presence): Promise<void> => {
  if (peer.socket.readyState !== WebSocket.OPEN) {
    return
  }
  // Present before the session is checked, so that an ending in between is not missed.
  peer.claims = claims
  presence.add(peer)
  admit('member', await callerOf(claims))
  peer.ready = true
  sendFrame([peer], { type: 'ready' })
}

const act = async (peer: Peer, json: unknown, request: IncomingMessage, presence: Presence): Promise<void> => {
  const checked = checkInput(clientFrameSchema, json)
  if (!checked.ok) {
    throw badInput(checked.fields)
  }
  const frame = checked.value
  if (frame.type === 'auth') {
    if (peer.claims) {
      throw conflict('signed_in', messagingWords('signedInAlready'))
    }
    await signIn(peer, await claimsFrom(request, frame.data?.token), presence)
  } else if (!peer.claims) {
    throw notSignedIn('signed_out')
  } else if (frame.type === 'ping') {
    sendFrame([peer], { type: 'pong' })
  } else {
    // Checked afresh, since news of an ended session may still be on its way to this node.
    const { user } = await callerOf(peer.claims)
    const { clientId, id, sentAt } = await sendMessage(user._id, frame.data.conversationId, frame.data)
    sendFrame([peer], { type: 'message.status', data: { clientId, id, sentAt, status: 'sent' } })
  }
}

const refuse = (peer: Peer, json: unknown, error: unknown): void => {
  const { status, body } = toRefusal(error, { route: 'socket' })
  if (status >= 500) {
    // Frames behind this one must not overtake it, so the client starts again from here.
    closePeer(peer, 'restart', body.code)
  } else if (!peer.ready || status === 401 || body.code === 'suspended') {
    closePeer(peer, 'sessionEnded', body.code)
  } else {
    const clientId = namesMessage.safeParse(json).data?.data.clientId
    sendFrame([peer], clientId === undefined ? { type: 'error', data: body } : { type: 'message.status', data: { ...body, clientId, status: 'failed' } })
  }
}

/** Answers one frame from a client, and never throws. */
export const answerFrame = async (peer: Peer, text: string, request: IncomingMessage, presence: Presence): Promise<void> => {
  let json: unknown
  try {
    json = readJson(text)
    await act(peer, json, request, presence)
  } catch (error) {
    refuse(peer, json, error)
  }
}
