import type { RouteTable } from './spec'

export const mapRoutes = {} as const satisfies RouteTable
