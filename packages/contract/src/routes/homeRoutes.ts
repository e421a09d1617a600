import * as z from 'zod'
import { listingOrWithheldSchema } from '../schemas/listingViews'
import type { RouteTable } from './spec'

export const homeRoutes = {
  'GET /listings/:id': {
    summary: 'A home, with its address only for a contact or its owner. With `as=stranger` its owner gets the public view',
    access: 'optional',
    query: z.object({ as: z.literal('stranger').optional() }),
    reply: listingOrWithheldSchema,
  },
} as const satisfies RouteTable
