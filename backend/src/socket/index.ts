import type { IncomingMessage, Server } from 'node:http'
import type { Duplex } from 'node:stream'
import { RateLimiterMemory } from 'rate-limiter-flexible'
import { WebSocketServer } from 'ws'
import { CLOSE_CODES, SOCKET_PATH } from '@latchkey/contract/socket'
import { settings } from '@/config/settings'
import { MINUTE } from '@/database/rateLimit'
import { networkOf } from '@/middlewares/network'
import { connectionServer } from './connection'
import { startHeartbeat } from './heartbeat'
import { Presence } from './presence'
import { startRelay } from './relay'

/** How long a client gets to answer a close before it is cut off. */
const CLOSE_MS = 2_000

/** Serves the socket at `/ws` until the returned function is called. */
export const attachSocket = async (server: Server): Promise<() => Promise<void>> => {
  const openings = new RateLimiterMemory({ points: settings.REQUESTS_PER_MINUTE_PER_ADDRESS, duration: MINUTE })
  // Not written inline, since the library's types lack `closeTimeout`.
  const options = { noServer: true, path: SOCKET_PATH, maxPayload: settings.MAX_FRAME_BYTES, closeTimeout: CLOSE_MS }
  const sockets = new WebSocketServer({
    ...options,
    verifyClient: ({ req }, done) => void openings.consume(networkOf(req)).then(() => done(true), () => done(false, 429)),
  })
  const restartAll = (): void => sockets.clients.forEach((socket) => socket.close(CLOSE_CODES.restart, 'restart'))

  const presence = new Presence()
  const stopRelay = await startRelay(presence, restartAll)
  const stopHeartbeat = startHeartbeat(sockets)
  const serve = connectionServer(presence)
  const serving = new Set<Promise<unknown>>()

  server.on('upgrade', (request: IncomingMessage, stream: Duplex, head: Buffer) => sockets.handleUpgrade(request, stream, head, (socket) => {
    const served: Promise<unknown> = serve(socket, request).then(() => serving.delete(served))
    serving.add(served)
  }))

  return async () => {
    sockets.close()
    stopHeartbeat()
    restartAll()
    await Promise.all([...serving, stopRelay()])
  }
}
