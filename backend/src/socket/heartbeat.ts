import type { WebSocket, WebSocketServer } from 'ws'

/** Under the minute after which proxies drop a quiet connection. */
const HEARTBEAT_MS = 25_000

/** Pings every socket, and drops one that has not answered by the next beat. One timer serves them all. */
export const startHeartbeat = (sockets: WebSocketServer, everyMs: number = HEARTBEAT_MS): (() => void) => {
  const unanswered = new WeakSet<WebSocket>()
  const timer = setInterval(() => {
    for (const socket of sockets.clients) {
      if (unanswered.has(socket)) {
        socket.terminate()
      } else if (!socket.isPaused) {
        unanswered.add(socket)
        socket.once('pong', () => unanswered.delete(socket)).ping()
      }
    }
  }, everyMs)
  return () => clearInterval(timer)
}
