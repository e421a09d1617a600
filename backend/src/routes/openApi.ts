import * as z from 'zod'
import { PRODUCT_NAME } from '@latchkey/contract/product'
import type { RouteSpec } from '@latchkey/contract/routes/spec'
import { splitRoute } from '@latchkey/contract/routes/splitRoute'
import { routes } from '@latchkey/contract/routes/table'
import { errorSchema } from '@latchkey/contract/schemas/common'

const describe = (schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema =>
  ({ ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }), $schema: undefined })

const json = (schema: object): object => ({ 'application/json': { schema } })

const parametersOf = (path: string, { query }: RouteSpec): object[] => {
  const { properties = {}, required = [] } = query ? describe(query, 'input') : {}
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({ name, in: 'path', required: true, schema: { type: 'string' } })),
    ...Object.entries(properties).map(([name, schema]) => ({ name, in: 'query', required: required.includes(name), schema })),
  ]
}

const requestBodyOf = ({ body, upload }: RouteSpec): object | undefined => {
  if (upload) {
    const schema = { type: 'object', required: [upload], properties: { [upload]: { type: 'string', format: 'binary' } } }
    return { required: true, content: { 'multipart/form-data': { schema } } }
  }
  return body && { required: true, content: json(describe(body, 'input')) }
}

const responsesOf = ({ reply, media }: RouteSpec): object => {
  const content = reply ? json(describe(reply, 'output')) : media && { [media]: {} }
  return {
    [content ? 200 : 204]: { description: 'Done', content },
    default: { description: 'Refused', content: json({ $ref: '#/components/schemas/Error' }) },
  }
}

const securityOf = ({ access }: RouteSpec): object[] => access === 'public' ? [] : [{ bearer: [] }, ...access === 'optional' ? [{}] : []]

/** The route table as an OpenAPI 3.1 document. */
export const describeApi = (): Record<string, unknown> => {
  const paths: Record<string, Record<string, object>> = {}
  for (const [key, spec] of Object.entries<RouteSpec>(routes)) {
    const { method, path } = splitRoute(key)
    const operations = paths[path.replace(/:(\w+)/g, '{$1}')] ??= {}
    operations[method.toLowerCase()] = {
      'summary': spec.summary,
      'x-access': spec.access,
      'security': securityOf(spec),
      'parameters': parametersOf(path, spec),
      'requestBody': requestBodyOf(spec),
      'responses': responsesOf(spec),
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: `${PRODUCT_NAME} API`, version: '1' },
    servers: [{ url: '/api' }],
    paths,
    components: { schemas: { Error: describe(errorSchema, 'output') }, securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  }
}
