import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { describeArea } from '@latchkey/contract/lang/describeSearch'
import { formatHomeCount } from '@latchkey/contract/lang/format'
import { searchArea, type SearchArea } from '@latchkey/contract/rules/matching'
import { matchQueryOf, searchOf, searchPlaceOf, withinQueryOf, type SearchTerms } from '@latchkey/contract/rules/search'
import type { Card } from '@latchkey/contract/schemas/listingViews'
import type { Pin } from '@latchkey/contract/schemas/search'
import { api } from '../api/api'
import type { Loading } from '../cache/loadState'
import { usePagedList, type Paging } from '../cache/usePagedList'
import { searchWords } from '../search/words'
import type { PinGroup } from './groupPins'
import { mapWords } from './words'

export interface MappedSearch { area: SearchArea, pins: Pin[], heading: string, hint: string }

export interface ResultsMapState {
  map: Loading<MappedSearch>
  chosen?: PinGroup
  /** With no pin, it closes the list. */
  choose: (group?: PinGroup) => void
}

const fetchMap = async (terms: SearchTerms, signal: AbortSignal): Promise<MappedSearch> => {
  const query = matchQueryOf(terms)
  // A link may only name its place, so the server says where that is.
  const [{ items, count }, { place }] = await Promise.all([api('GET /listings/pins', { query, signal }), api('GET /listings', { query: { ...query, limit: 0 }, signal })])
  const search = searchOf(place ? searchPlaceOf(place) : { placeLabel: terms.placeLabel, lat: Number(terms.lat), lng: Number(terms.lng) }, terms)
  return {
    area: searchArea(search, search.radiusMiles),
    pins: items,
    heading: `${formatHomeCount(count)} ${describeArea(search)}`,
    hint: count > 0 ? mapWords('hint') : searchWords('noHomes'),
  }
}

/** Every match of a search for the map, and the pin that has been chosen. A new search forgets the choice. */
export const useResultsMap = (terms: SearchTerms): ResultsMapState => {
  const query = matchQueryOf(terms)
  const searched = JSON.stringify(query)
  // Not kept on the device, where a large city's pins would crowd out saved homes and conversations.
  const map = useQuery({ queryKey: ['pins', query], queryFn: ({ signal }) => fetchMap(terms, signal), placeholderData: keepPreviousData })
  const [choice, setChoice] = useState<{ searched: string, group?: PinGroup }>()
  return {
    // The last search's pins stand in while these load, but not while there is no connection to load them over.
    map: map.isPlaceholderData && map.isPaused ? { ...map, data: undefined } : map,
    chosen: choice?.searched === searched ? choice.group : undefined,
    choose: (group) => setChoice({ searched, group }),
  }
}

/** The homes behind one pin, in the search's own order. */
export const usePinHomes = (terms: SearchTerms, { bounds }: PinGroup): Loading<Card[]> & Paging => {
  const query = { ...matchQueryOf(terms), sort: terms.sort, within: withinQueryOf(bounds) }
  return usePagedList(['pinHomes', query], (cursor, signal) => api('GET /listings', { query: { ...query, cursor }, signal }))
}
