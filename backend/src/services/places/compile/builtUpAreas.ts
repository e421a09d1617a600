// Gives settlements their extent from where postcodes are. Each spreads from its centre over built-up ground,
// faster the larger it is, until it meets open country or a neighbour.
import FlatQueue from 'flatqueue'
import type { Bounds, Point } from '@latchkey/contract/rules/geometry'
import { fileUnder } from '@/lists'
import { centreOf, UK_BOUNDS } from '../ground'
import { forEachPoint, type PostcodeTable } from '../postcodeTable'

export interface Seed extends Point { population: number }

export interface Spread { bounds: Bounds, postcodes: number }

export interface BuiltUpAreas<Settlement> {
  spreads: Map<Settlement, Spread>
  /** The settlement whose ground this is. */
  holderOf: (point: Point) => Settlement | undefined
}

/** Cells are about a third of a mile square. */
const CELL = { lat: 0.005, lng: 0.008, miles: 0.34 }
const COLUMNS = Math.ceil((UK_BOUNDS.east - UK_BOUNDS.west) / CELL.lng) + 1
const ROWS = Math.ceil((UK_BOUNDS.north - UK_BOUNDS.south) / CELL.lat) + 1

const BUILT_UP_POSTCODES = 2
const URBAN_CELL_POSTCODES = 15
/** Crossing a cell with this few postcodes is twice as slow as crossing a full one. */
const THIN_POSTCODES = 3
/** Towns that run together mostly part at a council's border, so spreading beyond it is this much slower. */
const BORDER_DRAG = 2
const OUTERMOST_SHARE = 0.007

const speedOf = ({ population }: Seed): number => population ** 0.35
const furthestMiles = ({ population }: Seed): number => 2 + Math.sqrt(population) / 115

const STEPS = [-1, 0, 1].flatMap((up) => [-1, 0, 1].map((across) => ({ offset: up * COLUMNS + across, miles: Math.hypot(up, across) * CELL.miles })))

const cellAt = (lat: number, lng: number): number => Math.round((lat - UK_BOUNDS.south) / CELL.lat) * COLUMNS + Math.round((lng - UK_BOUNDS.west) / CELL.lng)

const middleOf = (cell: number): Point => ({ lat: UK_BOUNDS.south + Math.floor(cell / COLUMNS) * CELL.lat, lng: UK_BOUNDS.west + cell % COLUMNS * CELL.lng })

interface Cell extends Point { count: number }

const cellFacts = (counts: Uint16Array, cell: number): Cell => ({ ...middleOf(cell), count: counts[cell] ?? 0 })

/** The box around some cells, less the ribbons along roads that hold the outermost few of their postcodes. */
const spreadOver = (cells: Cell[]): Spread => {
  const postcodes = cells.reduce((total, { count }) => total + count, 0)
  const edge = (axis: keyof Point, outwards: number): number => {
    let beyond = 0
    const last = cells.sort((a, b) => (b[axis] - a[axis]) * outwards).find(({ count }) => (beyond += count) >= postcodes * OUTERMOST_SHARE)
    return (last?.[axis] ?? 0) + outwards * CELL[axis]
  }
  return { postcodes, bounds: { south: edge('lat', -1), west: edge('lng', -1), north: edge('lat', 1), east: edge('lng', 1) } }
}

/** How many postcodes each cell holds. */
export const countPostcodes = (postcodes: PostcodeTable): Uint16Array => {
  const counts = new Uint16Array(ROWS * COLUMNS)
  forEachPoint(postcodes, (lat, lng) => {
    const cell = cellAt(lat, lng)
    counts[cell] = (counts[cell] ?? 0) + 1
  })
  return counts
}

/** The postcodes in about a square mile around a point. */
export const postcodesAround = (counts: Uint16Array, { lat, lng }: Point): number =>
  STEPS.reduce((total, { offset }) => total + (counts[cellAt(lat, lng) + offset] ?? 0), 0)

const DRIFT_CELLS = 5

/** The middle of the built-up ground within a mile or two of a point, or the point if there is none. */
export const nearestBuiltUp = (counts: Uint16Array, { lat, lng }: Point): Point => {
  const offsets = Array.from({ length: 2 * DRIFT_CELLS + 1 }, (_, at) => at - DRIFT_CELLS)
  const cells = offsets.flatMap((up) => offsets.map((across) => cellAt(lat, lng) + up * COLUMNS + across))
  const builtUp = cells.map((cell) => cellFacts(counts, cell)).filter(({ count }) => count >= URBAN_CELL_POSTCODES)
  return builtUp.length > DRIFT_CELLS ? centreOf(builtUp, ({ count }) => count) : { lat, lng }
}

export const spreadSettlements = <Settlement extends Seed>(counts: Uint16Array, settlements: Settlement[], isOverBorder: (settlement: Settlement, point: Point) => boolean): BuiltUpAreas<Settlement> => {
  const holders = new Map<number, Settlement>()
  const cellsOf = new Map<Settlement, Cell[]>()
  const queue = new FlatQueue<{ cell: number, settlement: Settlement, miles: number }>()
  for (const settlement of settlements) {
    queue.push({ cell: cellAt(settlement.lat, settlement.lng), settlement, miles: 0 }, -settlement.population)
  }
  for (let next = queue.pop(); next; next = queue.pop()) {
    const { cell, settlement, miles } = next
    if (holders.has(cell)) {
      continue
    }
    holders.set(cell, settlement)
    fileUnder(cellsOf, settlement, cellFacts(counts, cell))
    const drag = isOverBorder(settlement, middleOf(cell)) ? BORDER_DRAG : 1
    for (const step of STEPS) {
      const count = counts[cell + step.offset] ?? 0
      const further = miles + drag * step.miles * (1 + THIN_POSTCODES / count)
      if (count >= BUILT_UP_POSTCODES && further <= furthestMiles(settlement) && !holders.has(cell + step.offset)) {
        queue.push({ cell: cell + step.offset, settlement, miles: further }, further / speedOf(settlement))
      }
    }
  }
  const spreads = new Map([...cellsOf].map(([settlement, cells]) => [settlement, spreadOver(cells)]))
  return { spreads, holderOf: ({ lat, lng }) => holders.get(cellAt(lat, lng)) }
}
