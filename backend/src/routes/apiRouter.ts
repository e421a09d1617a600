import express, { Router, type RequestHandler } from 'express'
import type * as z from 'zod'
import type { Method, RouteSpec } from '@latchkey/contract/routes/spec'
import { splitRoute } from '@latchkey/contract/routes/splitRoute'
import { routes, type RouteKey } from '@latchkey/contract/routes/table'
import { checkInput } from '@latchkey/contract/schemas/checkInput'
import { ID_PATTERN } from '@latchkey/contract/schemas/common'
import { settings } from '@/config/settings'
import { badInput, notFound } from '@/errors'
import { readCaller } from '@/middlewares/credentials'
import { admit } from '@/services/accounts/caller'
import { controllers } from './controllers'

const read = (schema: z.ZodType | undefined, input: unknown): unknown => {
  const checked = schema && checkInput(schema, input)
  if (checked && !checked.ok) {
    throw badInput(checked.fields)
  }
  return checked?.value
}

const guard = (key: RouteKey, spec: RouteSpec): RequestHandler => async (request, response, next) => {
  response.locals.route = key
  response.locals.caller = admit(spec.access, spec.access === 'public' ? undefined : await readCaller(request, response))
  if (Object.entries(request.params).some(([name, value]) => /^id$|Id$/.test(name) && !ID_PATTERN.test(String(value)))) {
    throw notFound()
  }
  next()
}

const answer = (key: RouteKey, spec: RouteSpec): RequestHandler => async (request, response) => {
  // The controller's own type ties each handler to its route; here all routes are alike.
  const handle = controllers[key] as (call: object) => unknown
  const result = await handle({
    caller: response.locals.caller,
    params: request.params,
    query: read(spec.query, request.query),
    body: read(spec.body, request.body),
    request,
    response,
  })
  if (spec.reply) {
    response.json(spec.reply.parse(result))
  } else if (!spec.media) {
    response.status(204).end()
  }
}

/** The route table as an Express router: access first, then input, the controller and the reply's schema. */
export const apiRouter = (): Router => {
  const router = Router()
  const readJson = express.json({ limit: settings.MAX_BODY_BYTES })
  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store')
    next()
  })
  for (const [key, spec] of Object.entries(routes) as [RouteKey, RouteSpec][]) {
    const { method, path } = splitRoute(key)
    router[method.toLowerCase() as Lowercase<Method>](path, guard(key, spec), spec.body ? readJson : [], answer(key, spec))
  }
  router.use(() => {
    throw notFound()
  })
  return router
}
