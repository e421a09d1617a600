import type { Point } from '@latchkey/contract/rules/geometry'
import { allPlaces, forEachPostcode } from '@/services/places'

// The bundled postcodes sit on this lattice, about 300 m by 350 m. Counting on any other grid would shade in stripes.
const LAT_STEP = 90 / 32_767
const LNG_STEP = 180 / 32_767
const NORTH_WEST = { lat: 22_200 * LAT_STEP, lng: -1_600 * LNG_STEP }
const COLUMNS = 1_950
const ROWS = 4_100

const SQUARE_KM_A_CELL = 0.11
const PEOPLE_A_SQUARE_KM = 5_000
const POSTCODES_IN_A_CENTRE = 25
const SETTLEMENTS = ['city', 'town', 'village']

export interface Cell { column: number, row: number }

/** Whole numbers are the middles of cells. */
export const cellAt = ({ lat, lng }: Point): Cell => ({ column: (lng - NORTH_WEST.lng) / LNG_STEP, row: (NORTH_WEST.lat - lat) / LAT_STEP })

export const pointOfCell = ({ column, row }: Cell): Point => ({ lat: NORTH_WEST.lat - row * LAT_STEP, lng: NORTH_WEST.lng + column * LNG_STEP })

/** How many postcodes each cell of the country holds. */
export class Density {
  private readonly counts = new Uint8ClampedArray(COLUMNS * ROWS)

  constructor() {
    forEachPostcode((lat, lng) => {
      const { column, row } = cellAt({ lat, lng })
      this.update(Math.round(column), Math.round(row), (count) => count + 1)
    })
    // Northern Ireland has no postcodes unless they are imported, so its towns are shaded by their size.
    const unshaded = allPlaces().filter((place) => {
      const { column, row } = cellAt(place)
      return SETTLEMENTS.includes(place.kind) && this.mean(Math.round(column) - 8, Math.round(row) - 8, 16) === 0
    })
    for (const place of unshaded) {
      this.addTown(cellAt(place), 10 ** place.rank)
    }
  }

  /** The mean of a square of cells, from its top left. */
  mean(column: number, row: number, side: number): number {
    let total = 0
    for (let down = Math.max(0, row); down < Math.min(ROWS, row + side); down++) {
      for (let along = Math.max(0, column); along < Math.min(COLUMNS, column + side); along++) {
        total += this.counts[down * COLUMNS + along] ?? 0
      }
    }
    return total / side ** 2
  }

  private update(column: number, row: number, change: (count: number) => number): void {
    if (column >= 0 && column < COLUMNS && row >= 0 && row < ROWS) {
      this.counts[row * COLUMNS + column] = change(this.counts[row * COLUMNS + column] ?? 0)
    }
  }

  private addTown(centre: Cell, people: number): void {
    const radius = Math.sqrt(people / PEOPLE_A_SQUARE_KM / SQUARE_KM_A_CELL / Math.PI)
    for (let row = Math.floor(centre.row - radius); row <= centre.row + radius + 1; row++) {
      for (let column = Math.floor(centre.column - radius); column <= centre.column + radius + 1; column++) {
        const nearness = 1 - Math.hypot(column - centre.column, row - centre.row) / (radius + 1)
        this.update(column, row, (count) => Math.max(count, POSTCODES_IN_A_CENTRE * nearness))
      }
    }
  }
}
