import type { searchRoutes } from '@latchkey/contract/routes/searchRoutes'
import type { Controller } from '@/routes/controller'
import { findHomes, findPins } from '@/services/search/findHomes'
import { popularPlaces } from '@/services/search/popularPlaces'

export const searchController: Controller<typeof searchRoutes> = {
  'GET /listings': ({ caller, query }) => findHomes(caller?.user, query),
  'GET /listings/pins': ({ query }) => findPins(query),
  'GET /listings/popular': () => ({ items: popularPlaces(), nextCursor: null }),
}
