import type { RouteTable } from './spec'

export const alertRoutes = {} as const satisfies RouteTable
