import type { RouteTable } from './spec'

export const listingRoutes = {} as const satisfies RouteTable
