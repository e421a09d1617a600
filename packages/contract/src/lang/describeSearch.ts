import type { PlaceKind, Radius, Sort } from '../choices'
import { LIMITS } from '../limits'
import { activeFilterGroups, tidyFilters, type FilterGroup } from '../rules/filters'
import type { Search } from '../rules/search'
import type { Filters } from '../schemas/search'
import { defineWords } from './defineWords'
import { formatBeds, formatMiles, formatMoney } from './format'
import { propertyTypeLabel } from './labels'

const words = defineWords({
  inPlace: 'in %{place}',
  nearPoint: 'within %{miles} of %{place}',
  nearCentre: 'within %{miles} of the centre of %{place}',
  areaOnly: 'This area only',
  within: 'Within %{miles}',
  whole: 'Homes %{area}',
  range: '%{least} to %{most}',
  atLeast: '%{least} or more',
  upTo: 'Up to %{most}',
  furnished: 'Furnished',
  pets: 'Pets allowed',
  students: 'Suitable for students',
})

export const sortLabel = defineWords<Sort>({ newest: 'Newest', priceAsc: 'Price low–high', priceDesc: 'Price high–low' })

export const radiusLabel = (radius: Radius): string => radius === 0 ? words('areaOnly') : words('within', { miles: formatMiles(radius) })

const POINTS: (PlaceKind | undefined)[] = ['postcode', 'station']

/** "in Leeds", "within 5 miles of the centre of Leeds" or "within 1 mile of LS6 2QT". */
export const describeArea = ({ placeLabel: place, kind, radiusMiles }: Pick<Search, 'placeLabel' | 'kind' | 'radiusMiles'>): string => {
  if (!kind || POINTS.includes(kind)) {
    return words('nearPoint', { miles: formatMiles(radiusMiles || 1), place })
  }
  return radiusMiles === 0 ? words('inPlace', { place }) : words('nearCentre', { miles: formatMiles(radiusMiles), place })
}

const describeRent = ({ minRent, maxRent }: Filters): string => {
  if (maxRent === undefined) {
    return words('atLeast', { least: formatMoney(minRent ?? 0) })
  }
  const most = formatMoney(maxRent)
  return minRent ? words('range', { least: formatMoney(minRent), most }) : words('upTo', { most })
}

const describeBeds = ({ minBeds = 0, maxBeds = LIMITS.filterBeds }: Filters): string => {
  if (maxBeds === LIMITS.filterBeds) {
    return words('atLeast', { least: formatBeds(minBeds) })
  }
  const most = formatBeds(maxBeds)
  if (minBeds === maxBeds) {
    return most
  }
  return minBeds ? words('range', { least: minBeds, most }) : words('upTo', { most })
}

/** One active filter in a few words: "Up to £1,200", "2 to 3 beds", "Flat, House". */
export const describeFilter = (filters: Filters, group: FilterGroup): string => {
  const tidy = tidyFilters(filters)
  switch (group) {
    case 'rent':
      return describeRent(tidy)
    case 'beds':
      return describeBeds(tidy)
    case 'types':
      return (tidy.types ?? []).map((type) => propertyTypeLabel(type)).join(', ')
    default:
      return words(group)
  }
}

export interface FilterChip { group: FilterGroup, label: string }

export const filterChips = (filters: Filters): FilterChip[] => activeFilterGroups(filters).map((group) => ({ group, label: describeFilter(filters, group) }))

/** "Homes in Leeds · Up to £1,200 · Pets allowed". */
export const describeSearch = (search: Pick<Search, 'placeLabel' | 'kind' | 'radiusMiles' | 'filters'>): string =>
  [words('whole', { area: describeArea(search) }), ...filterChips(search.filters).map(({ label }) => label)].join(' · ')
