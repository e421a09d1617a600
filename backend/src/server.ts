import { once } from 'node:events'
import { createServer, type RequestListener, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { RequestHandler } from 'express'
import { createApp } from '@/app'
import { settings } from '@/config/settings'
import { OperatorError, unavailable } from '@/errors'
import { jobs } from '@/jobs'
import { startScheduler } from '@/jobs/scheduler'
import { startMailDelivery } from '@/mail/delivery'
import { createMetricsServer } from '@/metrics'
import { startPlaces } from '@/services/places'
import { startSearch } from '@/services/search'
import { lockDataFolder } from '@/setup/database/dataFolderLock'
import { openDatabase } from '@/setup/database/openDatabase'
import { ensureDemoData } from '@/setup/demo'
import { createTeardown, type Stop } from '@/setup/teardown'
import { attachSocket } from '@/socket'

export interface ServerOptions {
  /** The stand-in's fault switch. */
  beforeApi?: RequestHandler[]
  /** False lets a test run each job itself. */
  schedule?: boolean
}

export interface RunningServer { stop: Stop, notes: string[] }

const FINISH_REQUESTS_MS = 5_000
/** Longer than nginx keeps an idle connection, so that it is never the one to find it closed. */
const KEEP_ALIVE_MS = 65_000

const listen = async (server: Server, port: number, setting: string): Promise<Stop> => {
  await once(server.listen(port, settings.HOST), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(code === 'EADDRINUSE'
      ? `Port ${port} is taken. Stop what is using it, or set ${setting} to another.`
      : `Cannot listen on ${settings.HOST}:${port} (${code}). Check LATCHKEY_HOST and ${setting}.`)
  })
  return async () => {
    const idle = setInterval(() => server.closeIdleConnections(), 50)
    const cutOff = setTimeout(() => server.closeAllConnections(), FINISH_REQUESTS_MS)
    await new Promise((resolve) => server.close(resolve))
    clearInterval(idle)
    clearTimeout(cutOff)
  }
}

const notReady: RequestListener = (_request, response) => {
  response.writeHead(503, { 'Content-Type': 'application/json', 'Retry-After': 2 }).end(JSON.stringify(unavailable().body))
}

/** Starts everything, or stops what it had started and throws. */
export const startServer = async ({ beforeApi, schedule = true }: ServerOptions = {}): Promise<RunningServer> => {
  if (settings.PUBLIC_URL && !settings.SMTP_URL) {
    throw new OperatorError('LATCHKEY_SMTP_URL is needed with LATCHKEY_PUBLIC_URL: without mail, nobody could sign in.')
  }
  const front = createTeardown()
  const back = createTeardown()
  // Callers are turned away first, so that requests in flight still have everything behind them.
  const stop: Stop = () => front.run().finally(back.run)
  try {
    let answer = notReady
    const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => answer(request, response))
    // The port comes first, so that a taken one is known before any slow work.
    front.add(await listen(server, settings.PORT, 'LATCHKEY_PORT'))
    settings.PORT = (server.address() as AddressInfo).port
    if (settings.METRICS_PORT) {
      front.add(await listen(createMetricsServer(), settings.METRICS_PORT, 'LATCHKEY_METRICS_PORT'))
    }
    if (!settings.DB_URI) {
      back.add(await lockDataFolder())
    }
    back.add(await openDatabase())
    back.add(await startPlaces())
    const notes = settings.DEMO ? await ensureDemoData() : []
    back.add(await startSearch())
    back.add(startMailDelivery())
    if (schedule) {
      back.add(await startScheduler(jobs))
    }
    front.add(await attachSocket(server))
    answer = createApp(beforeApi)
    return { stop, notes }
  } catch (error) {
    await stop()
    throw error
  }
}
