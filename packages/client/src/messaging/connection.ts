import type { ClientFrame, MessageStatus, Outgoing, ServerFrame } from '@latchkey/contract/schemas/socket'
import { CLOSE_CODES } from '@latchkey/contract/socket'
import { backoffMs } from './backoff'

/** As much of a WebSocket as is used here, so that the fake one can stand in. */
export interface SocketLike {
  onopen: ((event: never) => void) | null
  onmessage: ((event: { data: unknown }) => void) | null
  onclose: ((event: { code: number, reason: string }) => void) | null
  send: (text: string) => void
  close: () => void
}

export interface ConnectionOptions {
  open: () => SocketLike
  /** The access token, or nothing where a cookie does the job. */
  token: () => string | undefined
  /** The server refused the session. Renew it or sign out; the connection tries again afterwards unless it is stopped. */
  onRefused: () => Promise<unknown>
  /** Signed in, for the first time or after a gap in which events were missed. */
  onReady: () => void
  onFrame: (frame: ServerFrame) => void
  backoff?: (failures: number) => number
}

export interface Connection {
  isReady: () => boolean
  /** Gives the server's verdict, or rejects if the line is lost first, when the message may or may not have arrived. */
  send: (message: Outgoing) => Promise<MessageStatus>
  /** The network or the app has just come back: connect now, or check that the line still works. */
  wake: () => void
  stop: () => void
}

const PING_EVERY_MS = 30_000
/** A line that owes an answer for this long is dead, whatever the system says. */
const ANSWER_MS = 10_000

interface Waiter { resolve: (status: MessageStatus) => void, reject: (error: Error) => void }

/** Keeps a signed-in socket open until it is stopped. */
export const connect = ({ open, token, onRefused, onReady, onFrame, backoff = backoffMs }: ConnectionOptions): Connection => {
  const waiters = new Map<string, Waiter>()
  let socket: SocketLike | undefined
  let ready = false
  let stopped = false
  let failures = 0
  let retry: ReturnType<typeof setTimeout> | undefined
  let deadline: ReturnType<typeof setTimeout> | undefined

  const clearDeadline = (): void => {
    clearTimeout(deadline)
    deadline = undefined
  }

  const hangUp = (): void => {
    clearTimeout(retry)
    clearDeadline()
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null
      socket.close()
    }
    socket = undefined
    ready = false
    waiters.forEach(({ reject }) => reject(new Error('The socket closed.')))
    waiters.clear()
  }

  const redial = (): void => {
    if (!stopped) {
      hangUp()
      retry = setTimeout(dial, backoff(failures++))
    }
  }

  const expectAnswer = (): void => {
    deadline ??= setTimeout(redial, ANSWER_MS)
  }

  const ask = (frame: ClientFrame): void => {
    expectAnswer()
    socket?.send(JSON.stringify(frame))
  }

  const hear = (frame: ServerFrame): void => {
    if (frame.type === 'message.status') {
      waiters.get(frame.data.clientId)?.resolve(frame.data)
      waiters.delete(frame.data.clientId)
    }
    if (waiters.size === 0) {
      clearDeadline()
    }
    if (frame.type === 'ready') {
      ready = true
      failures = 0
      onReady()
    }
    onFrame(frame)
  }

  const dial = (): void => {
    hangUp()
    socket = open()
    expectAnswer()
    socket.onopen = () => ask({ type: 'auth', data: { token: token() } })
    socket.onmessage = ({ data }) => hear(JSON.parse(String(data)))
    socket.onclose = ({ code }) => {
      hangUp()
      const settled = code === CLOSE_CODES.sessionEnded ? onRefused().catch(() => undefined) : Promise.resolve()
      void settled.then(() => socket ?? redial())
    }
  }

  const ping = (): void => {
    if (ready) {
      ask({ type: 'ping' })
    }
  }

  const pinging = setInterval(ping, PING_EVERY_MS)
  dial()

  return {
    isReady: () => ready,
    send: (data) => new Promise((resolve, reject) => {
      if (!ready) {
        throw new Error('The socket is not ready.')
      }
      waiters.set(data.clientId, { resolve, reject })
      ask({ type: 'message.send', data })
    }),
    wake: () => socket || stopped ? ping() : dial(),
    stop: () => {
      stopped = true
      clearInterval(pinging)
      hangUp()
    },
  }
}
