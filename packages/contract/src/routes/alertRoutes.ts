import * as z from 'zod'
import { alertChangesSchema, alertSchema, newAlertSchema } from '../schemas/alerts'
import { pageOf } from '../schemas/common'
import type { RouteTable } from './spec'

const unsubscribeLink = { access: 'public', query: z.object({ token: z.string().max(200).default('') }), media: 'text/html' } as const

export const alertRoutes = {
  'GET /alerts': { summary: 'The caller\'s alerts, newest first', access: 'member', reply: pageOf(alertSchema) },
  'POST /alerts': { summary: 'Saves a search as an alert', access: 'member', body: newAlertSchema, reply: alertSchema },
  'PATCH /alerts/:id': { summary: 'Renames an alert, changes it, or turns it on or off', access: 'member', body: alertChangesSchema, reply: alertSchema },
  'DELETE /alerts/:id': { summary: 'Deletes an alert', access: 'member' },
  'GET /alerts/:id/unsubscribe': { ...unsubscribeLink, summary: 'The page behind an email\'s unsubscribe link, which changes nothing' },
  'POST /alerts/:id/unsubscribe': { ...unsubscribeLink, summary: 'Turns an alert off in one click (RFC 8058)' },
} as const satisfies RouteTable
