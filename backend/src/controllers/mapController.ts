import type { mapRoutes } from '@latchkey/contract/routes/mapRoutes'
import type { Controller } from '@/routes/controller'
import { DAY } from '@/database/rateLimit'
import { drawTile, namesOn } from '@/services/basemap/atlas'
import { readTile } from '@/services/basemap/tile'

const FOR_ANYONE = { 'Cache-Control': `public, max-age=${DAY}, stale-while-revalidate=${30 * DAY}` }

export const mapController: Controller<typeof mapRoutes> = {
  'GET /map/tiles/:z/:x/:y': ({ params, response }) => {
    const svg = drawTile(readTile(params))
    response.type('svg').set(FOR_ANYONE).send(svg)
  },
  'GET /map/names/:z/:x/:y': ({ params, response }) => {
    const items = namesOn(readTile(params))
    response.set(FOR_ANYONE)
    return { items }
  },
}
