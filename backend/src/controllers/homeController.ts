import type { homeRoutes } from '@latchkey/contract/routes/homeRoutes'
import type { Controller } from '@/routes/controller'
import { viewHome } from '@/services/privacy/viewHome'

export const homeController: Controller<typeof homeRoutes> = {
  'GET /listings/:id': ({ caller, params, query }) => viewHome(params.id, caller?.user, query.as),
}
