import type { placeRoutes } from '@latchkey/contract/routes/placeRoutes'
import type { Controller } from '@/routes/controller'
import { describePostcode, suggestPlaces } from '@/services/places'

export const placeController: Controller<typeof placeRoutes> = {
  'GET /places': async ({ query }) => ({ items: suggestPlaces(query.q) }),
  'GET /places/postcode': async ({ query }) => describePostcode(query.postcode),
}
