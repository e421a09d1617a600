import type { Sort } from '@latchkey/contract/choices'
import { badInput } from '@/errors'
import { refusals } from '@/lang/refusals'
import type { Cell, Visit } from './cell'

/** A home's place in the results. A cursor is one of these, so homes that come and go do not shift the pages. */
export interface Position { id: string, rentPcm: number, publishedMs: number }

const RENT_DIRECTION: Record<Sort, number> = { newest: 0, priceAsc: 1, priceDesc: -1 }

const CURSOR = /^(\w+)\.(\d{1,15})\.(\d{1,15})\.([0-9a-f]{24})$/

export const toCursor = (sort: Sort, { rentPcm, publishedMs, id }: Position): string => [sort, rentPcm, publishedMs, id].join('.')

export const fromCursor = (sort: Sort, cursor: string): Position => {
  const [, cursorSort, rentPcm, publishedMs, id] = CURSOR.exec(cursor) ?? []
  if (cursorSort !== sort || !id) {
    throw badInput({ cursor: refusals('badCursor') })
  }
  return { id, rentPcm: Number(rentPcm), publishedMs: Number(publishedMs) }
}

/** A page being chosen. `wants` is false for a cell whose homes could not get onto it. */
export interface Picker { kept: Position[], offer: Visit, wants: (cell: Cell) => boolean }

/** Keeps the first `size` homes after a position, out of however many it is offered, without sorting the rest. */
export const firstAfter = (sort: Sort, after: Position | undefined, size: number): Picker => {
  const direction = RENT_DIRECTION[sort]
  // By rent if asked, then newest first, then by id.
  const follows = (id: string, rentPcm: number, publishedMs: number, other: Position): boolean => {
    const difference = direction * (rentPcm - other.rentPcm) || other.publishedMs - publishedMs
    return difference === 0 ? id < other.id : difference > 0
  }
  const kept: Position[] = []
  let last: Position | undefined
  const offer: Visit = (id, rentPcm, publishedMs) => {
    if ((last && follows(id, rentPcm, publishedMs, last)) || (after && !follows(id, rentPcm, publishedMs, after))) {
      return
    }
    let at = kept.length
    while (at > 0 && !follows(id, rentPcm, publishedMs, kept[at - 1] as Position)) {
      at--
    }
    kept.splice(at, 0, { id, rentPcm, publishedMs })
    kept.splice(size)
    last = kept[size - 1]
  }
  // The cell's best possible home, with an id that wins any tie.
  const wants = (cell: Cell): boolean => !last || !follows('z', sort === 'priceDesc' ? cell.mostRent : cell.leastRent, cell.newestMs, last)
  return { kept, offer, wants }
}
