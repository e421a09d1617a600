import { createServer, type Server } from 'node:http'
import { collectDefaultMetrics, Histogram, register } from 'prom-client'

export const requestSeconds = new Histogram({
  name: 'latchkey_request_seconds',
  help: 'Time taken to answer an HTTP request.',
  labelNames: ['route', 'status'],
})

/** Prometheus metrics get a port of their own, so that the public one can never serve them. */
export const createMetricsServer = (): Server => {
  collectDefaultMetrics()
  return createServer(async (_request, response) => {
    response.setHeader('Content-Type', register.contentType).end(await register.metrics())
  })
}
