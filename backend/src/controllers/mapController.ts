import type { mapRoutes } from '@latchkey/contract/routes/mapRoutes'
import type { Controller } from '@/routes/controller'
import { DAY } from '@/database/rateLimit'
import { drawTile } from '@/services/basemap/drawTile'
import { readTile } from '@/services/basemap/tile'

export const mapController: Controller<typeof mapRoutes> = {
  'GET /map/tiles/:z/:x/:y': ({ params, response }) => {
    const svg = drawTile(readTile(params))
    response.type('svg').set('Cache-Control', `public, max-age=${DAY}, stale-while-revalidate=${30 * DAY}`).send(svg)
  },
}
