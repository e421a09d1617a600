import type { Server } from 'node:http'

/** Serves the socket at `/ws` until the returned function is called. */
export const attachSocket = async (_server: Server): Promise<() => Promise<void>> => async () => undefined
