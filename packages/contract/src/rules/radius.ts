import type { Radius } from '../choices'
import { milesBetween } from './geometry'
import { searchArea, type Origin } from './matching'

const USUAL_RADIUS = 5

/** How far a place's own area runs from its centre, to its furthest edge. A point has no reach. */
const reachOf = (origin: Origin): number => {
  const { centre, bounds, miles } = searchArea(origin, 0)
  if (miles !== undefined) {
    return 0
  }
  const edges = [{ lat: bounds.south }, { lat: bounds.north }, { lng: bounds.west }, { lng: bounds.east }]
  return Math.max(...edges.map((edge) => milesBetween(centre, { ...centre, ...edge })))
}

/** True where a circle leaves out part of the place itself, which a renter would not expect. */
export const coversLessThanPlace = (origin: Origin, radius: Radius): boolean => radius > 0 && radius < reachOf(origin)

/** Five miles, or "This area only" for a place that reaches beyond that. */
export const defaultRadius = (origin: Origin | undefined): Radius => origin && coversLessThanPlace(origin, USUAL_RADIUS) ? 0 : USUAL_RADIUS
