import { PROPERTY_TYPES } from '../choices'
import { messages } from '../lang/messages'
import { LIMITS } from '../limits'
import type { Filters } from '../schemas/search'

/** The filters as a renter thinks of them: each is one chip, and is dropped as a whole. */
export const FILTER_GROUPS = ['rent', 'beds', 'types', 'furnished', 'pets', 'students'] as const
export type FilterGroup = typeof FILTER_GROUPS[number]

const FIELDS: Record<FilterGroup, (keyof Filters)[]> = {
  rent: ['minRent', 'maxRent'],
  beds: ['minBeds', 'maxBeds'],
  types: ['types'],
  furnished: ['furnished'],
  pets: ['pets'],
  students: ['students'],
}

/** Leaves out whatever means no preference, so that equal searches are spelt alike. */
export const tidyFilters = ({ minRent, maxRent, minBeds, maxBeds, types, furnished, pets, students }: Filters): Filters => ({
  ...minRent ? { minRent } : {},
  ...maxRent !== undefined && { maxRent },
  ...minBeds ? { minBeds } : {},
  ...maxBeds !== undefined && maxBeds < LIMITS.filterBeds && { maxBeds },
  ...types?.length ? { types: PROPERTY_TYPES.filter((type) => types.includes(type)) } : {},
  ...furnished && { furnished },
  ...pets && { pets },
  ...students && { students },
})

export const activeFilterGroups = (filters: Filters): FilterGroup[] => {
  const tidy = tidyFilters(filters)
  return FILTER_GROUPS.filter((group) => FIELDS[group].some((field) => field in tidy))
}

export const withoutFilter = (filters: Filters, group: FilterGroup): Filters =>
  tidyFilters({ ...filters, ...Object.fromEntries(FIELDS[group].map((field) => [field, undefined])) })

/** Ranges whose ends are the wrong way round, for the form and the server alike. */
export const rangeFaults = ({ minRent = 0, maxRent = Infinity, minBeds = 0, maxBeds = Infinity }: Filters): { minRent?: string, minBeds?: string } => ({
  ...minRent > maxRent && { minRent: messages('minRentAboveMax') },
  ...minBeds > maxBeds && { minBeds: messages('minBedsAboveMax') },
})
