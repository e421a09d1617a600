import type { IncomingMessage } from 'node:http'
import { RateLimiterMemory } from 'rate-limiter-flexible'
import { WebSocket } from 'ws'
import { settings } from '@/config/settings'
import { MINUTE } from '@/database/rateLimit'
import { answerFrame } from './frames'
import { closePeer, type Peer } from './peer'
import type { Presence } from './presence'

const SIGN_IN_MS = 10_000
/** Room for pings and replays, and for a sender to be told of the message limit before being cut off. */
const FRAMES_PER_MESSAGE = 5
const FEWEST_FRAMES_PER_MINUTE = 600

/** Gives the function that serves each new socket, and resolves when the socket has closed and its last frame is done. */
export const connectionServer = (presence: Presence): (socket: WebSocket, request: IncomingMessage) => Promise<void> => {
  const frameLimiter = new RateLimiterMemory({ points: Math.max(FEWEST_FRAMES_PER_MINUTE, settings.MESSAGES_PER_MINUTE * FRAMES_PER_MESSAGE), duration: MINUTE })
  let opened = 0

  return (socket, request) => {
    const key = ++opened
    const peer: Peer = { socket, ready: false }
    const deadline = setTimeout(() => peer.claims ?? closePeer(peer, 'sessionEnded', 'signed_out'), SIGN_IN_MS)
    const countFrame = (): void => void frameLimiter.consume(key).catch(() => closePeer(peer, 'tooOften', 'too_often'))

    // Frames are answered one at a time, which keeps a sender's order. Pausing leaves a backlog in the network and not in our memory.
    let answered = Promise.resolve()
    socket.on('message', (data) => {
      if (socket.readyState !== WebSocket.OPEN) {
        return
      }
      countFrame()
      socket.pause()
      const turn = answered = answered.then(async () => {
        if (socket.readyState === WebSocket.OPEN) {
          await answerFrame(peer, String(data), request, presence)
        }
        if (turn === answered) {
          socket.resume()
        }
      })
    })
    socket.on('ping', countFrame)
    // ws has already closed the socket with the right code, such as 1009 for a frame that is too large.
    socket.on('error', () => undefined)

    return new Promise((resolve) => socket.once('close', () => {
      clearTimeout(deadline)
      presence.remove(peer)
      resolve(answered)
    }))
  }
}
