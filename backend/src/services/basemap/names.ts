import RBush from 'rbush'
import type { PlaceKind } from '@latchkey/contract/choices'
import { LETTER_SIZES, nameBox, type Box } from '@latchkey/contract/rules/mapLettering'
import { TILE_PIXELS, toPixel, type Pixel } from '@latchkey/contract/rules/mapProjection'
import type { MapName } from '@latchkey/contract/schemas/mapNames'
import { allPlaces, type RankedPlace } from '@/services/places'
import type { Tile } from './tile'

interface Chosen extends Box, Pixel { name: MapName }

/** The kinds that are named, and the zoom at which each first appears. */
const SHOWN_FROM: Partial<Record<PlaceKind, number>> = { city: 5, town: 6, borough: 10, village: 10, area: 11, station: 13 }

/** The rank that a place needs at zooms 5, 6, 7 and so on. Past these, any will do. */
const LEAST_RANK = [5.4, 5, 4.6, 4.3, 3.9, 3.4, 2.8]

const GAP = 8

const letteringOf = ({ kind, rank }: RankedPlace, zoom: number): MapName['lettering'] => {
  if (kind === 'station' || (kind === 'city' && zoom > 6)) {
    return kind
  }
  return kind === 'area' || kind === 'village' || (kind === 'town' && rank < 4.3 && zoom < 12) ? 'area' : 'town'
}

/** Names for the whole country at one zoom, so that those of neighbouring tiles leave each other room. The more important win. */
const chooseNames = (zoom: number): RBush<Chosen> => {
  const chosen = new RBush<Chosen>()
  const shown = allPlaces().filter(({ kind, rank }) => zoom >= (SHOWN_FROM[kind] ?? Infinity) && rank >= (LEAST_RANK[zoom - 5] ?? -Infinity))
  for (const [order, place] of [...shown.filter(({ kind }) => kind !== 'station'), ...shown.filter(({ kind }) => kind === 'station')].entries()) {
    const lettering = letteringOf(place, zoom)
    const at = toPixel(place, zoom)
    const box = nameBox(place.name, LETTER_SIZES[lettering], at, GAP)
    if (!chosen.collides(box)) {
      chosen.insert({ ...box, ...at, name: { name: place.name, lat: place.lat, lng: place.lng, lettering, order } })
    }
  }
  return chosen
}

/** Gives the places to name on a tile. Each belongs to one tile only. */
export const loadNames = (): ((tile: Tile) => MapName[]) => {
  const byZoom: RBush<Chosen>[] = []
  return (tile) => (byZoom[tile.zoom] ??= chooseNames(tile.zoom))
    .search({ minX: tile.left, minY: tile.top, maxX: tile.left + TILE_PIXELS, maxY: tile.top + TILE_PIXELS })
    .filter(({ x, y }) => Math.floor(x / TILE_PIXELS) === tile.x && Math.floor(y / TILE_PIXELS) === tile.y)
    .map(({ name }) => name)
}
