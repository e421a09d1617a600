import escapeHtml from 'escape-html'
import RBush, { type BBox } from 'rbush'
import type { PlaceKind } from '@latchkey/contract/choices'
import { TILE_PIXELS, toPixel } from '@latchkey/contract/rules/mapProjection'
import { allPlaces, type RankedPlace } from '@/services/places'
import type { Layer } from './tile'

interface Lettering { size: number, weight: number, colour: string }
interface Label extends BBox { place: RankedPlace, x: number, y: number, lettering: Lettering }

const CITY: Lettering = { size: 16, weight: 700, colour: '#26292e' }
const TOWN: Lettering = { size: 13, weight: 600, colour: '#3a3e45' }
const AREA: Lettering = { size: 12, weight: 400, colour: '#474b52' }
const STATION: Lettering = { size: 11, weight: 400, colour: '#1f4f8f' }

/** The kinds that are named, and the zoom at which each first appears. */
const SHOWN_FROM: Partial<Record<PlaceKind, number>> = { city: 5, town: 6, borough: 10, village: 10, area: 11, station: 13 }

/** The rank that a place needs at zooms 5, 6, 7 and so on. Past these, any will do. */
const LEAST_RANK = [5.4, 5, 4.6, 4.3, 3.9, 3.4, 2.8]

/** The reader's own typeface draws the words, so a letter's width is a generous guess, as a share of its size. */
const LETTER_WIDTH = 0.62
const GAP = 9
const STATION_MARK = 12

const letteringOf = ({ kind, rank }: RankedPlace, zoom: number): Lettering => {
  if (kind === 'station') {
    return STATION
  }
  if (kind === 'city' && zoom > 6) {
    return CITY
  }
  return kind === 'area' || kind === 'village' || (kind === 'town' && rank < 4.3 && zoom < 12) ? AREA : TOWN
}

/** Names for the whole country at one zoom, so that tiles agree on those that cross their edges. The more important win. */
const placeLabels = (zoom: number): RBush<Label> => {
  const placed = new RBush<Label>()
  const shown = allPlaces().filter(({ kind, rank }) => zoom >= (SHOWN_FROM[kind] ?? Infinity) && rank >= (LEAST_RANK[zoom - 5] ?? -Infinity))
  for (const place of [...shown.filter(({ kind }) => kind !== 'station'), ...shown.filter(({ kind }) => kind === 'station')]) {
    const lettering = letteringOf(place, zoom)
    const { x, y } = toPixel(place, zoom)
    const [across, up] = [place.name.length * lettering.size * LETTER_WIDTH / 2 + GAP, lettering.size / 2 + GAP]
    const label = { place, lettering, x, y, minX: x - across, maxX: x + across, minY: y - up, maxY: y + up + (lettering === STATION ? STATION_MARK : 0) }
    if (!placed.collides(label)) {
      placed.insert(label)
    }
  }
  return placed
}

/** Place names that never overlap. */
export const loadLabels = (): Layer => {
  const byZoom: RBush<Label>[] = []
  return ({ zoom, left, top }) => (byZoom[zoom] ??= placeLabels(zoom))
    .search({ minX: left, minY: top, maxX: left + TILE_PIXELS, maxY: top + TILE_PIXELS })
    .map(({ place, lettering, ...label }) => {
      const [x, y] = [Math.round(label.x) - left, Math.round(label.y) - top]
      const [mark, drop] = lettering === STATION ? [`<rect x="${x - 3}" y="${y - 3}" width="6" height="6" rx="1" fill="${STATION.colour}"/>`, STATION_MARK] : ['', 0]
      return `${mark}<text x="${x}" y="${y + drop + 4}" font-size="${lettering.size}" font-weight="${lettering.weight}" fill="${lettering.colour}">${escapeHtml(place.name)}</text>`
    })
    .join('')
}
