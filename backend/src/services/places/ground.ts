import { boundsAround, milesBetween, type Bounds, type Point } from '@latchkey/contract/rules/geometry'

export const UK_BOUNDS: Bounds = { south: 49.8, west: -8.7, north: 60.9, east: 1.8 }

/** The smallest box that holds some points and boxes. */
export const enclose = (parts: Iterable<Point | Bounds>): Bounds => {
  const box = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity }
  for (const part of parts) {
    const isPoint = 'lat' in part
    box.south = Math.min(box.south, isPoint ? part.lat : part.south)
    box.west = Math.min(box.west, isPoint ? part.lng : part.west)
    box.north = Math.max(box.north, isPoint ? part.lat : part.north)
    box.east = Math.max(box.east, isPoint ? part.lng : part.east)
  }
  return box
}

/** Zero for a point that is inside. */
export const milesOutside = (point: Point, { south, west, north, east }: Bounds): number =>
  milesBetween(point, { lat: Math.min(Math.max(point.lat, south), north), lng: Math.min(Math.max(point.lng, west), east) })

/** About how far it is from the middle of a box to its sides. */
export const milesAcrossHalf = ({ south, west, north, east }: Bounds): number =>
  milesBetween({ lat: south, lng: west }, { lat: north, lng: east }) / (2 * Math.SQRT2)

/** Bounds that reach at least some way around a point. */
export const reaching = (point: Point, miles: number, bounds?: Bounds): Bounds => enclose([boundsAround(point, miles), bounds ?? point])

export const centreOf = <Part extends Point>(parts: Part[], weightOf: (part: Part) => number = () => 1): Point => {
  let [lat, lng, total] = [0, 0, 0]
  for (const part of parts) {
    const weight = weightOf(part)
    lat += part.lat * weight
    lng += part.lng * weight
    total += weight
  }
  return { lat: lat / total, lng: lng / total }
}

/** To about a metre, which is all that any source knows. */
export const tidyPoint = ({ lat, lng }: Point): Point => ({ lat: Math.round(lat * 1e5) / 1e5, lng: Math.round(lng * 1e5) / 1e5 })
