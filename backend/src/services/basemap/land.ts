import { readFileSync } from 'node:fs'
import type { Position } from 'geojson'
import geojsonvt from 'geojson-vt'
import { MAP_ZOOM, TILE_PIXELS } from '@latchkey/contract/rules/mapProjection'
import { shippedPath } from '@/config/paths'
import { outline, UNITS_A_PIXEL, type Layer } from './tile'

const COLOURS = { abroad: '#ededea', home: '#dcebd0' }

const EXTENT = TILE_PIXELS * UNITS_A_PIXEL

/** The coast, with the larger lakes and the Thames. */
export const loadLand = (): Layer => {
  const land: Record<keyof typeof COLOURS, Position[][][]> = JSON.parse(readFileSync(shippedPath('backend/assets/map/land.json'), 'utf8'))
  const index = geojsonvt({
    type: 'FeatureCollection',
    features: (['abroad', 'home'] as const).flatMap((part) =>
      land[part].map((coordinates) => ({ type: 'Feature' as const, properties: { part }, geometry: { type: 'Polygon' as const, coordinates } }))),
  }, { maxZoom: MAP_ZOOM.most - 1, extent: EXTENT, tolerance: 2, buffer: 16 })

  return ({ z, x, y }) => {
    const features = index.getTile(z, x, y)?.features ?? []
    return Object.entries(COLOURS).map(([part, colour]) => {
      // A polygon's geometry is its rings, though the library's types know only of points.
      const rings = features.filter(({ tags }) => tags?.part === part).flatMap(({ geometry }) => geometry as unknown as [number, number][][])
      return `<path id="${part}" fill="${colour}" d="${rings.map(outline).join('')}"/>`
    }).join('')
  }
}
