import * as z from 'zod'
import { idSchema, pageOf, pageQuerySchema } from '../schemas/common'
import { blockSchema, reportInputSchema, reportSchema } from '../schemas/safety'
import type { RouteTable } from './spec'

export const reportRoutes = {
  'GET /blocks': { summary: 'The people you have blocked, newest first', access: 'member', query: pageQuerySchema, reply: pageOf(blockSchema) },
  'POST /blocks': { summary: 'Blocks someone, without telling them', access: 'member', body: z.object({ userId: idSchema }) },
  'DELETE /blocks/:userId': { summary: 'Unblocks someone', access: 'member' },
  'POST /reports': {
    summary: 'Reports a home, or a conversation that you are in. Gives your open report if there is one',
    access: 'member',
    body: reportInputSchema,
    reply: reportSchema,
  },
  'GET /reports/mine': { summary: 'Your reports, newest first', access: 'member', query: pageQuerySchema, reply: pageOf(reportSchema) },
} as const satisfies RouteTable
