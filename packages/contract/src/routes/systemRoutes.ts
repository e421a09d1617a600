import * as z from 'zod'
import type { RouteTable } from './spec'

export const systemRoutes = {
  'GET /health': { summary: 'Answers once the server has started', access: 'public', reply: z.object({ ok: z.literal(true) }) },
  'GET /ready': { summary: 'Answers while the database can be reached', access: 'public', reply: z.object({ ok: z.literal(true) }) },
  'GET /site': {
    summary: 'How this server is set up, as far as its screens need to know',
    access: 'public',
    reply: z.object({ publicUrl: z.string(), operator: z.string().optional(), demo: z.boolean(), mailToOutbox: z.boolean(), maxPhotoBytes: z.int() }),
  },
  'GET /openapi.json': { summary: 'This document', access: 'public', reply: z.record(z.string(), z.unknown()) },
} as const satisfies RouteTable
