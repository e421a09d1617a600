import { WebSocket } from 'ws'
import type * as z from 'zod'
import { serverFrameSchema } from '@latchkey/contract/schemas/socket'
import { CLOSE_CODES } from '@latchkey/contract/socket'
import type { Claims } from '@/services/accounts/tokens'

export type Frame = z.input<typeof serverFrameSchema>

/** One open socket. */
export interface Peer {
  socket: WebSocket
  /** Who it says it is. It hears nothing until `ready`. */
  claims?: Claims
  ready: boolean
}

/** A reader this far behind has stopped reading. It loses nothing by being dropped, since it catches up over HTTP. */
const MOST_BUFFERED_BYTES = 1024 * 1024

/** A frame passes through its schema, so a field that is not listed cannot leave. */
export const sendFrame = (peers: Iterable<Peer>, frame: Frame): void => {
  const text = JSON.stringify(serverFrameSchema.parse(frame))
  for (const { socket } of peers) {
    if (socket.bufferedAmount > MOST_BUFFERED_BYTES) {
      socket.terminate()
    } else if (socket.readyState === WebSocket.OPEN) {
      socket.send(text)
    }
  }
}

export const closePeer = ({ socket }: Peer, why: keyof typeof CLOSE_CODES, reason: string): void => {
  socket.close(CLOSE_CODES[why], reason)
  // A paused socket would never read the answer to its close.
  socket.resume()
}
