import type { placeRoutes } from '@latchkey/contract/routes/placeRoutes'
import type { Controller } from '@/routes/controller'
import { suggestPlaces } from '@/services/places'

export const placeController: Controller<typeof placeRoutes> = {
  'GET /places': ({ query }) => ({ items: suggestPlaces(query.q) }),
}
