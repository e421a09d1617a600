import { placeQuerySchema, placesSchema } from '../schemas/places'
import type { RouteTable } from './spec'

export const placeRoutes = {
  'GET /places': { summary: 'UK places for what has been typed, best first', access: 'public', query: placeQuerySchema, reply: placesSchema },
} as const satisfies RouteTable
