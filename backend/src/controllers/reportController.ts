import type { reportRoutes } from '@latchkey/contract/routes/reportRoutes'
import type { Controller } from '@/routes/controller'
import { blockUser, listBlocks, unblockUser } from '@/services/safety/blocks'
import { fileReport, listReports } from '@/services/safety/reports'

export const reportController: Controller<typeof reportRoutes> = {
  'GET /blocks': ({ caller, query }) => listBlocks(caller.user, query),
  'POST /blocks': ({ caller, body }) => blockUser(caller.user, body.userId),
  'DELETE /blocks/:userId': ({ caller, params }) => unblockUser(caller.user, params.userId),
  'POST /reports': ({ caller, body }) => fileReport(caller.user, body),
  'GET /reports/mine': ({ caller, query }) => listReports(caller.user, query),
}
