import { milesBetween, type Point } from '@latchkey/contract/rules/geometry'

/** The radius of a home's circle. It covers every position that rounds to the home's point, anywhere in the UK. */
export const HOME_AREA_METRES = 750

/** The point itself if it is near enough to `origin`, and otherwise the furthest allowed on the way to it. */
export const keepWithin = (origin: Point, miles: number, point: Point): Point => {
  const distance = milesBetween(origin, point)
  if (distance <= miles) {
    return point
  }
  const share = 0.999 * miles / distance
  // A straight line in degrees is not quite one on the ground, so the result is checked again.
  return keepWithin(origin, miles, { lat: origin.lat + (point.lat - origin.lat) * share, lng: origin.lng + (point.lng - origin.lng) * share })
}
