import { LRUCache } from 'lru-cache'
import { TILE_PIXELS } from '@latchkey/contract/rules/mapProjection'
import type { MapName } from '@latchkey/contract/schemas/mapNames'
import { placesVersion } from '@/services/places'
import { loadBuiltUp } from './builtUp'
import { loadLand } from './land'
import { loadNames } from './names'
import { UNITS_A_PIXEL, type Layer, type Tile } from './tile'

const WATER = '#a9d3ec'
const KEPT_BYTES = 16 * 1024 * 1024

interface Atlas { version: string, land: Layer, builtUp: Layer, names: (tile: Tile) => MapName[], drawn: LRUCache<string, Buffer> }

let atlas: Atlas | undefined

/** Loaded when the first tile is asked for, and again after an import of places. */
const currentAtlas = (): Atlas => {
  const version = placesVersion()
  if (atlas?.version !== version) {
    const drawn = new LRUCache<string, Buffer>({ maxSize: KEPT_BYTES, sizeCalculation: (svg) => svg.length })
    atlas = { version, land: loadLand(), builtUp: loadBuiltUp(), names: loadNames(), drawn }
  }
  return atlas
}

export const namesOn = (tile: Tile): MapName[] => currentAtlas().names(tile)

/** A tile of the base map as SVG, which stays sharp on any screen. It holds nothing about any home. */
export const drawTile = (tile: Tile): Buffer => {
  const { land, builtUp, drawn } = currentAtlas()
  const key = [tile.z, tile.x, tile.y].join('/')
  const svg = drawn.get(key) ?? Buffer.from([
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${TILE_PIXELS} ${TILE_PIXELS}" width="${TILE_PIXELS}" height="${TILE_PIXELS}" fill-rule="evenodd" clip-rule="evenodd">`,
    `<rect width="100%" height="100%" fill="${WATER}"/>`,
    `<g transform="scale(${1 / UNITS_A_PIXEL})">${land(tile)}<clipPath id="shore"><use href="#home"/></clipPath><g clip-path="url(#shore)">${builtUp(tile)}</g></g>`,
    '</svg>',
  ].join(''))
  drawn.set(key, svg)
  return svg
}
