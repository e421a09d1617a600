// The one meaning of a search. Results, the live count, the map and alerts all decide here.
import type { Furnishing, PlaceKind, PropertyType, Radius } from '../choices'
import { LIMITS } from '../limits'
import type { Filters } from '../schemas/search'
import { boundsAround, milesBetween, widenBounds, withinBounds, type Bounds, type Point } from './geometry'

/** Where a search is centred: a place, or a bare point. */
export interface Origin extends Point { kind?: PlaceKind, bounds?: Bounds }

/** The ground that a search covers. With `miles` it is a circle, and `bounds` only encloses it. */
export interface SearchArea { centre: Point, bounds: Bounds, miles?: number }

/** What a filter can ask of a home. */
export interface HomeFacts {
  rentPcm: number
  bedrooms: number
  propertyType: PropertyType
  furnished: Furnishing
  petsAllowed: boolean
  studentsSuitable: boolean
}

const MILES_AROUND_A_POINT = 1

/** Radius 0 is the place's own bounds, or a mile around something that has none. */
export const searchArea = ({ lat, lng, kind, bounds }: Origin, radius: Radius): SearchArea => {
  const centre = { lat, lng }
  if (radius === 0 && bounds && kind !== 'postcode' && kind !== 'station') {
    return { centre, bounds }
  }
  const miles = radius || MILES_AROUND_A_POINT
  return { centre, miles, bounds: widenBounds(boundsAround(centre, miles)) }
}

export const inArea = (point: Point, area: SearchArea): boolean =>
  area.miles === undefined ? withinBounds(point, area.bounds) : milesBetween(area.centre, point) <= area.miles

/** A filter that is absent, or a toggle that is off, means no preference. */
export const matchesFilters = (home: HomeFacts, filters: Filters): boolean =>
  home.rentPcm >= (filters.minRent ?? 0)
  && home.rentPcm <= (filters.maxRent ?? Infinity)
  && home.bedrooms >= (filters.minBeds ?? 0)
  && (filters.maxBeds === undefined || filters.maxBeds >= LIMITS.filterBeds || home.bedrooms <= filters.maxBeds)
  && (!filters.types?.length || filters.types.includes(home.propertyType))
  && (!filters.furnished || home.furnished !== 'unfurnished')
  && (!filters.pets || home.petsAllowed)
  && (!filters.students || home.studentsSuitable)

export const matchesSearch = (home: HomeFacts & { approxLat: number, approxLng: number }, area: SearchArea, filters: Filters): boolean =>
  matchesFilters(home, filters) && inArea({ lat: home.approxLat, lng: home.approxLng }, area)
