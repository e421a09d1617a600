import { listingOrWithheldSchema } from '../schemas/listingViews'
import type { RouteTable } from './spec'

export const homeRoutes = {
  'GET /listings/:id': { summary: 'A home, with its address only for a contact or its owner', access: 'optional', reply: listingOrWithheldSchema },
} as const satisfies RouteTable
