import type { RouteTable } from './spec'

export const messagingRoutes = {} as const satisfies RouteTable
