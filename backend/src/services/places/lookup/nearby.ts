// Finds places by where they are.
import KDBush from 'kdbush'
import { boundsAround, milesBetween, withinBounds, type Point } from '@latchkey/contract/rules/geometry'
import { cheapest } from '@/lists'
import type { Gazetteer, NamedPlace } from '../format'
import { milesOutside } from '../ground'
import { keyOf } from '../spelling'
import { matchWhole } from './matchNames'

const trees = new WeakMap<Gazetteer, KDBush>()

const treeOf = (gazetteer: Gazetteer): KDBush => {
  let tree = trees.get(gazetteer)
  if (!tree) {
    tree = new KDBush(gazetteer.places.length)
    for (const { lat, lng } of gazetteer.places) {
      tree.add(lng, lat)
    }
    trees.set(gazetteer, tree.finish())
  }
  return tree
}

/** The places fit to name an area in the square around a point, widened until it holds some. */
const areasAround = (gazetteer: Gazetteer, point: Point, miles: number): NamedPlace[] => {
  const { south, west, north, east } = boundsAround(point, miles)
  const found = treeOf(gazetteer).range(west, south, east, north).flatMap((position) => gazetteer.places[position]?.area ? gazetteer.places[position] : [])
  return found.length > 0 || miles > 10_000 ? found : areasAround(gazetteer, point, miles * 3)
}

/** How far from the middle of a town its own name beats those of its parts. */
const CENTRE_MILES = { town: 0.85, city: 1.15 }
/** A city that reaches this far has no one middle. */
const METROPOLIS_MILES = 10
/** How remote a town's parts must be before its own name is better. */
const UNNAMED = { town: 1, city: 1.25 }
/** No point is nearer to a place than this, so that of two on one spot the better known wins. */
const BLUR_MILES = 0.2

/** Distance as a share of the place's reach. A town's name also holds for whatever part of it has no name of its own. */
const remoteness = (point: Point, place: NamedPlace): number => {
  const miles = BLUR_MILES + milesBetween(point, place)
  const reach = place.area?.miles ?? 0
  if (place.kind !== 'city' && place.kind !== 'town') {
    return miles / reach
  }
  return Math.min(reach < METROPOLIS_MILES ? miles / CENTRE_MILES[place.kind] : Infinity, withinBounds(point, place.bounds) ? UNNAMED[place.kind] + miles / reach : Infinity)
}

/** What to call the area around a point: "Headingley, Leeds". */
export const nameArea = (gazetteer: Gazetteer, point: Point): string =>
  cheapest(areasAround(gazetteer, point, 3), (place) => remoteness(point, place))?.area?.name ?? ''

/** The places that someone there would most likely name. */
export const placesNear = (gazetteer: Gazetteer, point: Point, miles: number, limit: number): NamedPlace[] => {
  const appeal = (place: NamedPlace): number => Math.min(place.rank, 4.5) - 2 * milesBetween(point, place) / miles
  return areasAround(gazetteer, point, miles).sort((a, b) => appeal(b) - appeal(a)).slice(0, limit)
}

/** How far outside a place a point can be, and still be where an older source put it. */
export const DRIFT_MILES = 2.5

/** The place with exactly that name at about that point. */
export const namedAt = (gazetteer: Gazetteer, name: string, point: Point): NamedPlace | undefined => {
  const there = matchWhole(gazetteer, keyOf(name)).filter(({ place, exact }) => exact && milesOutside(point, place.bounds) <= DRIFT_MILES)
  // A station answers to its town's name too, but less readily.
  return cheapest(there, ({ place, score }) => (1 + milesBetween(point, place)) * 100 ** (place.rank - score) / place.rank)?.place
}
