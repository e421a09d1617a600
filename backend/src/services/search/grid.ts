import { CELLS_PER_DEGREE, withinBounds, type Bounds, type Point } from '@latchkey/contract/rules/geometry'
import { inArea, type SearchArea } from '@latchkey/contract/rules/matching'
import { Cell, type Entry } from './cell'

const lineOf = (degrees: number): number => Math.round(degrees * CELLS_PER_DEGREE)

/** Every live home, by its rounded point. It only narrows the candidates: the shared rules decide what matches. */
export class Grid {
  /** Cells by line of latitude, then by line of longitude. */
  private readonly rows = new Map<number, Map<number, Cell>>()
  private readonly cellById = new Map<string, Cell>()

  /** Adds a home, or replaces what was known of it. */
  put({ lat, lng }: Point, entry: Entry): void {
    this.remove(entry.id)
    const row = this.rows.get(lineOf(lat)) ?? new Map<number, Cell>()
    const cell = row.get(lineOf(lng)) ?? new Cell(lat, lng)
    this.rows.set(lineOf(lat), row.set(lineOf(lng), cell))
    this.cellById.set(entry.id, cell)
    cell.add(entry)
  }

  remove(id: string): void {
    const cell = this.cellById.get(id)
    if (!cell) {
      return
    }
    this.cellById.delete(id)
    cell.remove(id)
    if (cell.size === 0) {
      this.rows.get(lineOf(cell.lat))?.delete(lineOf(cell.lng))
    }
  }

  /** The occupied cells of an area, from south-west to north-east. A cell's homes share a point, so one test settles them all. */
  cellsIn(area: SearchArea, within?: Bounds): Cell[] {
    const { south, west, north, east } = area.bounds
    const [firstColumn, lastColumn] = [lineOf(west), lineOf(east)]
    const cells: Cell[] = []
    const inside = (cell: Cell): boolean => (!within || withinBounds(cell, within)) && inArea(cell, area)
    for (let line = lineOf(south); line <= lineOf(north); line++) {
      const row = this.rows.get(line)
      const along: Cell[] = []
      for (let column = firstColumn; row && column <= lastColumn; column++) {
        const cell = row.get(column)
        if (cell) {
          along.push(cell)
        }
      }
      // A circle or a box meets a line of latitude in one stretch, so only its two ends need finding.
      const first = along.findIndex(inside)
      if (first >= 0) {
        cells.push(...along.slice(first, along.findLastIndex(inside) + 1))
      }
    }
    return cells
  }
}
