import { MAP_ZOOM, TILE_PIXELS } from '@latchkey/contract/rules/mapProjection'
import { notFound } from '@/errors'

/** A tile by its address, with the map's zoom and the pixel at its top left. */
export interface Tile { z: number, x: number, y: number, zoom: number, left: number, top: number }

/** The tile that a URL names. */
export const readTile = (address: Record<'z' | 'x' | 'y', string>): Tile => {
  const [z, x, y] = [address.z, address.x, address.y].map((text) => /^\d{1,4}$/.test(text) ? Number(text) : NaN) as [number, number, number]
  const zoom = z + 1
  if (!(zoom >= MAP_ZOOM.least && zoom <= MAP_ZOOM.most && x < 2 ** z && y < 2 ** z)) {
    throw notFound()
  }
  return { z, x, y, zoom, left: x * TILE_PIXELS, top: y * TILE_PIXELS }
}

/** Draws one layer of a tile as SVG. */
export type Layer = (tile: Tile) => string

/** Paths are written in whole units, of which this many make a pixel. */
export const UNITS_A_PIXEL = 4

/** A closed path through corners given in those units, each measured from the last to keep it short. */
export const outline = (corners: [number, number][]): string => `M0 0m${corners.map(([x, y], index) => {
  const [lastX, lastY] = corners[index - 1] ?? [0, 0]
  return `${x - lastX} ${y - lastY}`
}).join(' ')}z`.replaceAll(' -', '-')
