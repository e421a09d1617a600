import type { RouteTable } from './spec'

export const searchRoutes = {} as const satisfies RouteTable
