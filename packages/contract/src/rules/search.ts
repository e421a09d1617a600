import type { PlaceKind, Radius, Sort } from '../choices'
import type { Place } from '../schemas/places'
import type { Filters } from '../schemas/search'
import { tidyFilters } from './filters'
import type { Bounds } from './geometry'
import { defaultRadius } from './radius'

/** Where a search looks, in the fields of a saved search. */
export interface SearchPlace { placeId?: string, placeLabel: string, lat: number, lng: number, kind?: PlaceKind, bounds?: Bounds }

/** A whole search, as screens pass it on and as alerts and recent searches keep it. */
export interface Search extends SearchPlace { radiusMiles: Radius, filters: Filters, sort: Sort }

/** A search as a link gives it: it may only name its place, and leave the radius to suit that. Every `Search` is one. */
export type SearchTerms = Partial<Search> & Pick<Search, 'placeLabel' | 'filters' | 'sort'>

export const namesPlace = ({ placeId, placeLabel, lat }: SearchTerms): boolean => Boolean(placeId || placeLabel) || lat !== undefined

export const searchPlaceOf = ({ id, label, lat, lng, kind, bounds }: Place): SearchPlace => ({ placeId: id, placeLabel: label, lat, lng, kind, bounds })

/** A search of a place, with the usual value for whatever is not given. */
export const searchOf = (place: SearchPlace, { radiusMiles, filters = {}, sort = 'newest' }: Partial<Search> = {}): Search => {
  const { placeId, placeLabel, lat, lng, kind, bounds } = place
  return { placeId, placeLabel, lat, lng, kind, bounds, radiusMiles: radiusMiles ?? defaultRadius(place), filters: tidyFilters(filters), sort }
}

export interface MatchQuery { placeId?: string, q: string, lat?: number, lng?: number, radius?: Radius, filters?: string }

/** The query that `GET /listings` and `GET /listings/pins` share: which homes match, but not their order. */
export const matchQueryOf = ({ placeId, placeLabel, lat, lng, radiusMiles, filters }: SearchTerms): MatchQuery => {
  const json = JSON.stringify(tidyFilters(filters))
  return { placeId, q: placeLabel, lat, lng, radius: radiusMiles, filters: json === '{}' ? undefined : json }
}

/** The `within` of `GET /listings`, which lists the homes behind one pin or group of pins. */
export const withinQueryOf = ({ south, west, north, east }: Bounds): string => [south, west, north, east].join(',')
