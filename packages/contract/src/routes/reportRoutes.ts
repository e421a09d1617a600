import type { RouteTable } from './spec'

export const reportRoutes = {} as const satisfies RouteTable
