import type { RouteTable } from './spec'

export const mapRoutes = {
  'GET /map/tiles/:z/:x/:y': { summary: 'One 512-pixel tile of the base map, for z from 4 to 13', access: 'public', media: 'image/svg+xml' },
} as const satisfies RouteTable
