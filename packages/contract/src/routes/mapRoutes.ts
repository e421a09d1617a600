import * as z from 'zod'
import { mapNameSchema } from '../schemas/mapNames'
import type { RouteTable } from './spec'

export const mapRoutes = {
  'GET /map/tiles/:z/:x/:y': { summary: 'One 512-pixel tile of the base map, for z from 4 to 13', access: 'public', media: 'image/svg+xml' },
  'GET /map/names/:z/:x/:y': { summary: 'The places to name on that tile', access: 'public', reply: z.object({ items: z.array(mapNameSchema) }) },
} as const satisfies RouteTable
