// A suburb ends about where the next begins, so those of a crowded inner city are small and those at its edge large.
import { milesBetween, type Point } from '@latchkey/contract/rules/geometry'

const NEIGHBOURS = 4
/** Over half, since people count the streets between two suburbs as part of either. */
const SHARE_OF_THE_WAY = 0.65
const MILES = { least: 0.25, most: 1 }
/** No gap counts for more than this, so that the sea on one side does not stretch a suburb on the others. */
const WIDEST_GAP = { miles: 2, degrees: 0.06 }

/** How many miles a suburb reaches, given the other well-known places. */
export const reachAmong = (suburb: Point, places: Point[]): number => {
  const gaps = places
    .filter((other) => other !== suburb && Math.max(Math.abs(other.lat - suburb.lat), Math.abs(other.lng - suburb.lng)) < WIDEST_GAP.degrees)
    .map((other) => milesBetween(suburb, other))
    .sort((a, b) => a - b)
  const nearest = Array.from({ length: NEIGHBOURS }, (_, order) => Math.min(gaps[order] ?? Infinity, WIDEST_GAP.miles))
  const miles = SHARE_OF_THE_WAY * nearest.reduce((total, gap) => total + gap) / NEIGHBOURS
  return Math.min(Math.max(miles, MILES.least), MILES.most)
}
