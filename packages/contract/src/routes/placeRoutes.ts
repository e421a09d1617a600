import type { RouteTable } from './spec'

export const placeRoutes = {} as const satisfies RouteTable
