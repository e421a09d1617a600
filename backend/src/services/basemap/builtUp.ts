import { contours } from 'd3-contour'
import { fromPixel, TILE_PIXELS, toPixel } from '@latchkey/contract/rules/mapProjection'
import { cellAt, Density, pointOfCell } from './density'
import { outline, UNITS_A_PIXEL, type Layer } from './tile'

/** Postcodes to a cell at which each shade starts: outskirts, streets, and town centres. */
const SHADES = [{ from: 2.5, colour: '#f1efe9' }, { from: 8.5, colour: '#e9e6e0' }, { from: 21.5, colour: '#ecdfc9' }]

/** At this zoom one cell is four pixels wide. Further out, cells are merged to stay that size. */
const ZOOM_OF_SINGLE_CELLS = 10

/** Tracing runs this far past a tile's edges, so that its shapes meet its neighbours'. */
const MARGIN = 3

/** Cuts each corner of a closed ring, a quarter of the way along both sides. */
const cutCorners = (ring: number[][]): number[][] => ring.flatMap(([x = 0, y = 0], index) => {
  const [nextX = 0, nextY = 0] = ring[(index + 1) % ring.length] ?? []
  return [0.25, 0.75].map((share) => [x + (nextX - x) * share, y + (nextY - y) * share])
})

/** Built-up areas, traced from how closely postcodes lie. */
export const loadBuiltUp = (): Layer => {
  const density = new Density()
  return ({ zoom, left, top }) => {
    const side = 2 ** Math.max(0, ZOOM_OF_SINGLE_CELLS - zoom)
    const first = cellAt(fromPixel({ x: left, y: top }, zoom))
    const last = cellAt(fromPixel({ x: left + TILE_PIXELS, y: top + TILE_PIXELS }, zoom))
    const [column, row] = [Math.floor(first.column / side) - MARGIN, Math.floor(first.row / side) - MARGIN]
    const [width, height] = [Math.ceil(last.column / side) + MARGIN - column, Math.ceil(last.row / side) + MARGIN - row]
    const means = Array.from({ length: width * height }, (_, index) => density.mean((column + index % width) * side, (row + Math.floor(index / width)) * side, side))
    const place = ([x = 0, y = 0]: number[]): [number, number] => {
      const pixel = toPixel(pointOfCell({ column: (column + x) * side - 0.5, row: (row + y) * side - 0.5 }), zoom)
      return [Math.round((pixel.x - left) * UNITS_A_PIXEL), Math.round((pixel.y - top) * UNITS_A_PIXEL)]
    }
    const smooth = (ring: number[][], times: number): number[][] => times > 0 ? smooth(cutCorners(ring), times - 1) : ring
    // Merging cells mixes fields into towns, so each shade starts sooner.
    const thinning = side ** -0.25
    return SHADES.map(({ from, colour }) => {
      const rings = contours().size([width, height]).contour(means, from * thinning).coordinates.flat()
      return `<path fill="${colour}" d="${rings.map((ring) => outline(smooth(ring.slice(1), Math.min(2, zoom - ZOOM_OF_SINGLE_CELLS - 1)).map(place))).join('')}"/>`
    }).join('')
  }
}
