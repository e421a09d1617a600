import type { RouteTable } from './spec'

export const adminRoutes = {} as const satisfies RouteTable
