export const SOCKET_PATH = '/ws'

/** Why the server closes a socket. The close reason is an error's `code`. */
export const CLOSE_CODES = {
  /** The node is stopping, missed events or cannot reach the database: connect again and catch up. */
  restart: 1012,
  sessionEnded: 4401,
  tooOften: 4429,
} as const
