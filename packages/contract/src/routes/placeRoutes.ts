import { placeQuerySchema, placesSchema, postcodeQuerySchema, postcodeSiteSchema } from '../schemas/places'
import type { RouteTable } from './spec'

export const placeRoutes = {
  'GET /places': { summary: 'UK places for what has been typed, best first', access: 'public', query: placeQuerySchema, reply: placesSchema },
  'GET /places/postcode': { summary: 'Where a full postcode falls, and the places near it', access: 'public', query: postcodeQuerySchema, reply: postcodeSiteSchema },
} as const satisfies RouteTable
