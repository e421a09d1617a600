import { CELLS_PER_DEGREE, type Bounds, type Point } from '@latchkey/contract/rules/geometry'
import { fromPixel, MAP_ZOOM, toPixel, type Pixel } from '@latchkey/contract/rules/mapProjection'
import type { Pin } from '@latchkey/contract/schemas/search'

/** One pin on the map. Its `bounds` hold its own rounded points and nobody else's, so they can ask for its homes. */
export interface PinGroup extends Point { key: string, count: number, bounds: Bounds }

/** The room that a pin needs, in pixels each way: a thumb's worth and a little over. */
export const PIN_ROOM = 48

interface Block { column: number, row: number, pins: Pin[], at: Pixel, confined: boolean }

/** A block's size in cells. It is about 90 pixels square, and halves with each zoom until it is a single cell. */
const blockSize = (zoom: number): { columns: number, rows: number } => {
  const scale = 2 ** (MAP_ZOOM.mostForRenters - 1 - zoom)
  return scale < 1 ? { columns: 1, rows: 1 } : { columns: 3 * scale, rows: 2 * scale }
}

const keyOf = (column: number, row: number): number => row * 360 * CELLS_PER_DEGREE + column

const total = (pins: Pin[], valueOf: (pin: Pin) => number): number => pins.reduce((sum, pin) => sum + valueOf(pin) * pin.count, 0)

const countOf = (pins: Pin[]): number => total(pins, () => 1)

const boundsOf = (pins: Pin[]): Bounds => pins.reduce(({ south, west, north, east }, { lat, lng }) =>
  ({ south: Math.min(south, lat), west: Math.min(west, lng), north: Math.max(north, lat), east: Math.max(east, lng) }), { south: 90, west: 180, north: -90, east: -180 })

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value))

const NEIGHBOURS = [-1, 0, 1].flatMap((across) => [-1, 0, 1].map((up) => [across, up] as const)).filter(([across, up]) => across || up)

/**
 * Groups the rounded points of a search into pins that do not overlap at a zoom. Each group is a fixed block of the grid,
 * so panning changes nothing and zooming in only splits. A pin sits amid its homes, and moves over only for a neighbour.
 */
export const groupPins = (pins: Pin[], mapZoom: number): PinGroup[] => {
  const zoom = Math.floor(Math.min(mapZoom, MAP_ZOOM.mostForRenters))
  const { columns, rows } = blockSize(zoom)
  const blocks = new Map<number, Block>()
  for (const pin of pins) {
    const [column, row] = [Math.floor(Math.round(pin.lng * CELLS_PER_DEGREE) / columns), Math.floor(Math.round(pin.lat * CELLS_PER_DEGREE) / rows)]
    const block = blocks.get(keyOf(column, row)) ?? { column, row, pins: [], at: { x: 0, y: 0 }, confined: false }
    block.pins.push(pin)
    blocks.set(keyOf(column, row), block)
  }
  for (const block of blocks.values()) {
    const count = countOf(block.pins)
    block.at = toPixel({ lat: total(block.pins, ({ lat }) => lat) / count, lng: total(block.pins, ({ lng }) => lng) / count }, zoom)
  }

  const corner = (column: number, row: number): Pixel => toPixel({ lat: (row * rows - 0.5) / CELLS_PER_DEGREE, lng: (column * columns - 0.5) / CELLS_PER_DEGREE }, zoom)
  // Two pins that are each well inside their own block cannot overlap, so confining those that do must come to an end.
  const confine = (block: Block): void => {
    const [southWest, northEast] = [corner(block.column, block.row), corner(block.column + 1, block.row + 1)]
    const margin = PIN_ROOM / 2
    block.at = { x: clamp(block.at.x, southWest.x + margin, northEast.x - margin), y: clamp(block.at.y, northEast.y + margin, southWest.y - margin) }
    block.confined = true
  }
  const isCrowded = ({ column, row, at, confined }: Block): boolean => !confined && NEIGHBOURS.some(([across, up]) => {
    const other = blocks.get(keyOf(column + across, row + up))?.at
    return other && Math.abs(other.x - at.x) < PIN_ROOM && Math.abs(other.y - at.y) < PIN_ROOM
  })
  const all = [...blocks.values()]
  for (let crowded = all.filter(isCrowded); crowded.length > 0; crowded = all.filter(isCrowded)) {
    crowded.forEach(confine)
  }

  // In reading order, which is the order that the keyboard and screen readers meet them.
  return all.sort((one, other) => other.row - one.row || one.column - other.column).map((block) => {
    const bounds = boundsOf(block.pins)
    return { key: Object.values(bounds).join(), count: countOf(block.pins), bounds, ...fromPixel(block.at, zoom) }
  })
}

/** A count short enough for a pin: "87", "1.2k", "55k". */
export const pinText = (count: number): string =>
  count < 1_000 ? String(count) : `${count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1_000)}k`
