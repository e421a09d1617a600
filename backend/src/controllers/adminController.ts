import type { adminRoutes } from '@latchkey/contract/routes/adminRoutes'
import type { Controller } from '@/routes/controller'
import { findAccountFile, listListingsOf, readAccountFile, reinstate, suspend } from '@/services/moderation/accounts'
import { readAuditLog } from '@/services/moderation/auditLog'
import { hideListing, readListingFile, restoreListing } from '@/services/moderation/listings'
import { clearMark, listMarks } from '@/services/moderation/marks'
import { changeReport, listReportQueue, readReportedMessages, readReportFile } from '@/services/moderation/reports'

export const adminController: Controller<typeof adminRoutes> = {
  'GET /admin/reports': ({ query }) => listReportQueue(query),
  'GET /admin/reports/:id': ({ caller, params }) => readReportFile(caller, params.id),
  'GET /admin/reports/:id/messages': ({ caller, params, query }) => readReportedMessages(caller, params.id, query),
  'PATCH /admin/reports/:id': ({ caller, params, body }) => changeReport(caller, params.id, body),
  'GET /admin/listings/:id': ({ params }) => readListingFile(params.id),
  'POST /admin/listings/:id/hide': ({ caller, params, body }) => hideListing(caller, params.id, body),
  'POST /admin/listings/:id/restore': ({ caller, params, body }) => restoreListing(caller, params.id, body),
  'POST /admin/accounts/find': ({ body }) => findAccountFile(body.email),
  'GET /admin/accounts/:ref': ({ params }) => readAccountFile(params.ref),
  'GET /admin/accounts/:ref/listings': ({ params, query }) => listListingsOf(params.ref, query),
  'POST /admin/accounts/:ref/suspend': ({ caller, params, body }) => suspend(caller, params.ref, body),
  'POST /admin/accounts/:ref/reinstate': ({ caller, params, body }) => reinstate(caller, params.ref, body),
  'POST /admin/accounts/:ref/clear-mark': ({ caller, params, body }) => clearMark(caller, params.ref, body),
  'GET /admin/marks': ({ query }) => listMarks(query),
  'GET /admin/audit': ({ query }) => readAuditLog(query),
}
