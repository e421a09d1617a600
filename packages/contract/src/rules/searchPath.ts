// A search as the website's address. It has no schema, so that a page can read one without loading zod.
import { PROPERTY_TYPES, RADII, SORTS } from '../choices'
import { LIMITS } from '../limits'
import { rangeFaults, tidyFilters, withoutFilter } from './filters'
import type { SearchTerms } from './search'

const PENCE = 100

/** The query string of a search. Rents are in pounds, since people read and edit it. */
export const searchParamsOf = ({ placeId, placeLabel, lat, lng, radiusMiles, filters, sort }: SearchTerms): Record<string, string> => {
  const { minRent, maxRent, ...rest } = tidyFilters(filters)
  const values = {
    q: placeLabel,
    radius: radiusMiles,
    minRent: minRent && minRent / PENCE,
    maxRent: maxRent && maxRent / PENCE,
    ...rest,
    sort: sort === 'newest' ? undefined : sort,
    placeId,
    lat,
    lng,
  }
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined).map(([name, value]) => [name, String(value)]))
}

export const searchPath = (search: SearchTerms): string => `/search?${new URLSearchParams(searchParamsOf(search))}`

/** Reads a search from a link. A part that cannot be read is left out, and the page's controls show what remains. */
export const parseSearchParams = (params: Record<string, string | undefined>): SearchTerms => {
  const between = (name: string, least: number, most: number, scale?: number): number | undefined => {
    const given = params[name]?.trim() ? Number(params[name]) : NaN
    const value = scale ? Math.round(given * scale) : given
    return value >= least && value <= most ? value : undefined
  }
  let filters = tidyFilters({
    minRent: between('minRent', 0, LIMITS.filterRent, PENCE),
    maxRent: between('maxRent', 0, LIMITS.filterRent, PENCE),
    minBeds: between('minBeds', 0, LIMITS.filterBeds, 1),
    maxBeds: between('maxBeds', 0, LIMITS.filterBeds, 1),
    types: PROPERTY_TYPES.filter((type) => params.types?.split(',').includes(type)),
    furnished: params.furnished === 'true',
    pets: params.pets === 'true',
    students: params.students === 'true',
  })
  const faults = rangeFaults(filters)
  filters = faults.minRent ? withoutFilter(filters, 'rent') : filters
  filters = faults.minBeds ? withoutFilter(filters, 'beds') : filters
  const [lat, lng] = [between('lat', -90, 90), between('lng', -180, 180)]
  return {
    placeId: params.placeId || undefined,
    placeLabel: params.q?.trim().slice(0, LIMITS.placeQuery) ?? '',
    ...lat !== undefined && lng !== undefined && { lat, lng },
    radiusMiles: RADII.find((radius) => String(radius) === params.radius),
    filters,
    sort: SORTS.find((sort) => sort === params.sort) ?? 'newest',
  }
}
