import { RADII, type Radius } from '@latchkey/contract/choices'
import { activeFilterGroups, withoutFilter } from '@latchkey/contract/rules/filters'
import type { Bounds } from '@latchkey/contract/rules/geometry'
import { searchArea, type Origin } from '@latchkey/contract/rules/matching'
import type { Alternative, Filters, Pin } from '@latchkey/contract/schemas/search'
import { currentGrid } from '.'
import type { Cell } from './cell'
import type { Picker } from './order'

/** A search with its place and radius settled. */
export interface Criteria { origin: Origin, radius: Radius, filters: Filters, within?: Bounds }

/** The predicate runs tens of thousands of times a search, and runs faster when its filters always have the same keys. */
export const inOneShape = ({ minRent, maxRent, minBeds, maxBeds, types, furnished, pets, students }: Filters): Filters =>
  ({ minRent, maxRent, minBeds, maxBeds, types, furnished, pets, students })

const cellsOf = ({ origin, radius, within }: Criteria): Cell[] => currentGrid().cellsIn(searchArea(origin, radius), within)

/** With no filter, a cell's size is its count. */
const counterFor = (filters: Filters): (cell: Cell) => number =>
  activeFilterGroups(filters).length > 0 ? (cell) => cell.match(filters) : (cell) => cell.size

/** Counts the matches, offering a picker those that might get onto its page. */
export const countMatches = (criteria: Criteria, picker?: Picker): number => {
  const countIn = counterFor(criteria.filters)
  return cellsOf(criteria).reduce((count, cell) => count + (picker?.wants(cell) ? cell.match(criteria.filters, picker.offer) : countIn(cell)), 0)
}

export const pinsOf = (criteria: Criteria): Pin[] => {
  const countIn = counterFor(criteria.filters)
  return cellsOf(criteria).map((cell) => ({ lat: cell.lat, lng: cell.lng, count: countIn(cell) })).filter((pin) => pin.count > 0)
}

const nearestRadius = (criteria: Criteria): Alternative[] => {
  // "This area only" comes last, since it is only wider than a circle for a place as large as a county.
  for (const radius of [...RADII.filter((wider) => wider > criteria.radius), 0 as const]) {
    const count = countMatches({ ...criteria, radius })
    if (count > 0) {
      return [{ radius, count }]
    }
  }
  return []
}

/** For a search that finds nothing: the nearest radius that has homes, then each single filter whose dropping finds some, most first. */
export const alternativesTo = (criteria: Criteria): Alternative[] => [
  ...nearestRadius(criteria),
  ...activeFilterGroups(criteria.filters)
    .map((without) => ({ without, count: countMatches({ ...criteria, filters: inOneShape(withoutFilter(criteria.filters, without)) }) }))
    .filter(({ count }) => count > 0)
    .sort((one, other) => other.count - one.count),
]
