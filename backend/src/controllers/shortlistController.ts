import type { shortlistRoutes } from '@latchkey/contract/routes/shortlistRoutes'
import type { Controller } from '@/routes/controller'
import { listShortlist, saveHome, unsaveHome } from '@/services/shortlist/shortlist'

export const shortlistController: Controller<typeof shortlistRoutes> = {
  'GET /shortlist': ({ caller, query }) => listShortlist(caller.user, query),
  'PUT /shortlist/:listingId': ({ caller, params }) => saveHome(caller.user, params.listingId),
  'DELETE /shortlist/:listingId': ({ caller, params }) => unsaveHome(caller.user, params.listingId),
}
