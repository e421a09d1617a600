import * as z from 'zod'
import { pageOf, pageQuerySchema } from '../schemas/common'
import {
  accountFileSchema,
  actionSchema,
  auditEntrySchema,
  auditQuerySchema,
  listingFileSchema,
  listingRowSchema,
  markSchema,
  reportChangeSchema,
  reportedMessageSchema,
  reportFileSchema,
  reportQuerySchema,
  reportRowSchema,
} from '../schemas/moderation'
import { emailSchema } from '../schemas/users'
import type { RouteTable } from './spec'

const access = 'moderator'

export const adminRoutes = {
  'GET /admin/reports': { summary: 'Reports of one status, newest first', access, query: reportQuerySchema, reply: pageOf(reportRowSchema) },
  'GET /admin/reports/:id': { summary: 'A report, with its listing and the people concerned', access, reply: reportFileSchema },
  'GET /admin/reports/:id/messages': { summary: 'A reported conversation, newest first, with addresses masked', access, query: pageQuerySchema, reply: pageOf(reportedMessageSchema) },
  'PATCH /admin/reports/:id': { summary: 'Changes a report\'s status', access, body: reportChangeSchema },
  'GET /admin/listings/:id': { summary: 'A listing as a stranger would see it, even if it is hidden', access, reply: listingFileSchema },
  'POST /admin/listings/:id/hide': { summary: 'Hides a listing', access, body: actionSchema },
  'POST /admin/listings/:id/restore': { summary: 'Undoes a hiding', access, body: actionSchema },
  // A POST, to keep the email out of URLs, which proxies log.
  'POST /admin/accounts/find': { summary: 'Finds someone by their exact email', access, body: z.object({ email: emailSchema }), reply: accountFileSchema },
  'GET /admin/accounts/:ref': { summary: 'Someone, by their account\'s id or their email\'s key', access, reply: accountFileSchema },
  'GET /admin/accounts/:ref/listings': { summary: 'Someone\'s listings, less their drafts', access, query: pageQuerySchema, reply: pageOf(listingRowSchema) },
  'POST /admin/accounts/:ref/suspend': { summary: 'Suspends someone, even if they have closed their account', access, body: actionSchema },
  'POST /admin/accounts/:ref/reinstate': { summary: 'Ends a suspension', access, body: actionSchema },
  'POST /admin/accounts/:ref/clear-mark': { summary: 'Clears the mark for gathering addresses', access, body: actionSchema },
  'GET /admin/marks': { summary: 'The accounts that keep reaching the enquiry limit, latest first', access, query: pageQuerySchema, reply: pageOf(markSchema) },
  'GET /admin/audit': { summary: 'What moderators have done, newest first', access, query: auditQuerySchema, reply: pageOf(auditEntrySchema) },
} as const satisfies RouteTable
