import { pageOf, pageQuerySchema } from '../schemas/common'
import { cardOrWithheldSchema } from '../schemas/listingViews'
import type { RouteTable } from './spec'

export const shortlistRoutes = {
  'GET /shortlist': { summary: 'Saved homes, newest first', access: 'member', query: pageQuerySchema, reply: pageOf(cardOrWithheldSchema) },
  'PUT /shortlist/:listingId': { summary: 'Saves a home', access: 'member' },
  'DELETE /shortlist/:listingId': { summary: 'Removes a saved home', access: 'member' },
} as const satisfies RouteTable
