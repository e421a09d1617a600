export interface Point { lat: number, lng: number }
export interface Bounds { south: number, west: number, north: number, east: number }

export const EARTH_RADIUS_MILES = 3958.8

/** Homes are stored on a grid with this many cells to a degree, and never more exactly. */
export const CELLS_PER_DEGREE = 100

const radians = (degrees: number): number => degrees * Math.PI / 180

/** The great-circle distance. */
export const milesBetween = (from: Point, to: Point): number => {
  const haversine = Math.sin(radians(to.lat - from.lat) / 2) ** 2
    + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

// Adding zero turns -0 into 0, which would otherwise be stored and say which side of Greenwich a home is on.
const snap = (degrees: number, round: (cells: number) => number): number =>
  round(Number((degrees * CELLS_PER_DEGREE).toFixed(6))) / CELLS_PER_DEGREE + 0

/** The grid point that stands for every position in its cell. */
export const roundPoint = ({ lat, lng }: Point): Point => ({ lat: snap(lat, Math.round), lng: snap(lng, Math.round) })

/** Widens bounds to the grid, so that rounding never pushes a home out of its own area. */
export const widenBounds = ({ south, west, north, east }: Bounds): Bounds => ({
  south: snap(south, Math.floor),
  west: snap(west, Math.floor),
  north: snap(north, Math.ceil),
  east: snap(east, Math.ceil),
})

/** Edges count as inside. */
export const withinBounds = ({ lat, lng }: Point, bounds: Bounds): boolean =>
  lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east

/** The smallest box that holds a circle. */
export const boundsAround = ({ lat, lng }: Point, miles: number): Bounds => {
  const angle = miles / EARTH_RADIUS_MILES
  const latSpan = angle / radians(1)
  const lngSpan = Math.asin(Math.min(1, Math.sin(angle) / Math.cos(radians(lat)))) / radians(1)
  return { south: lat - latSpan, west: lng - lngSpan, north: lat + latSpan, east: lng + lngSpan }
}
