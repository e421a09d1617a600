import { useState } from 'react'
import type { Radius } from '@latchkey/contract/choices'
import { defaultRadius } from '@latchkey/contract/rules/radius'
import { searchOf, type Search, type SearchTerms } from '@latchkey/contract/rules/search'
import type { Filters } from '@latchkey/contract/schemas/search'
import { usePlaceEntry, type PlaceEntry } from './usePlaceEntry'

export interface SearchForm {
  entry: PlaceEntry
  radius: Radius
  setRadius: (radius: Radius) => void
  filters: Filters
  setFilters: (filters: Filters) => void
  /** The search as it stands, for the live count. */
  terms: SearchTerms
  submit: () => Promise<void>
}

/** A new search. The radius suits whichever place is chosen, until the renter picks one. */
export const useSearchForm = (onSearch: (search: Search) => void): SearchForm => {
  const entry = usePlaceEntry()
  const [radiusMiles, setRadius] = useState<Radius>()
  const [filters, setFilters] = useState<Filters>({})
  const submit = async (): Promise<void> => {
    const place = await entry.resolve()
    if (place) {
      onSearch(searchOf(place, { radiusMiles, filters }))
    }
  }
  return {
    entry,
    radius: radiusMiles ?? defaultRadius(entry.place),
    setRadius,
    filters,
    setFilters,
    terms: { placeLabel: entry.text.trim(), ...entry.place, radiusMiles, filters, sort: 'newest' },
    submit,
  }
}
