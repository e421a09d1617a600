import compression from 'compression'
import cookieParser from 'cookie-parser'
import express, { type Express, type RequestHandler } from 'express'
import { notFound } from '@/errors'
import { answerErrors } from '@/middlewares/answerErrors'
import { limitRequests } from '@/middlewares/network'
import { observeRequests } from '@/middlewares/observeRequests'
import { securityHeaders } from '@/middlewares/securityHeaders'
import { sites } from '@/middlewares/sites'
import { apiRouter } from '@/routes/apiRouter'
import { appLinksRouter } from '@/routes/appLinksRouter'
import { photoRouter } from '@/routes/photoRouter'

/** A reply that fits a few packets is sent sooner than it is compressed. */
const COMPRESS_ABOVE = '4kb'

/** The whole HTTP side, apart from listening. Only the stand-in passes `beforeApi`. */
export const createApp = (beforeApi: RequestHandler[] = []): Express => express()
  .disable('etag')
  .use(observeRequests, securityHeaders(), limitRequests(), compression({ threshold: COMPRESS_ABOVE }))
  .use('/api', cookieParser(), beforeApi, apiRouter())
  .use('/photos', photoRouter())
  .use('/.well-known', appLinksRouter())
  .use(sites())
  .use(() => {
    throw notFound()
  })
  .use(answerErrors)
