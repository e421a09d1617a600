import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query'
import { useEffect, useLayoutEffect, useMemo, useRef } from 'react'
import { messages } from '@latchkey/contract/lang/messages'
import { matchQueryOf, namesPlace, searchOf, searchPlaceOf, type MatchQuery, type Search, type SearchTerms } from '@latchkey/contract/rules/search'
import type { Card } from '@latchkey/contract/schemas/listingViews'
import type { Place } from '@latchkey/contract/schemas/places'
import type { Alternative, SearchPage } from '@latchkey/contract/schemas/search'
import { api } from '../api/api'
import { toApiError } from '../api/ApiError'
import type { Loading } from '../cache/loadState'
import { KEEP_OFFLINE, queryClient } from '../cache/queryClient'
import { BY_CURSOR, type Paging } from '../cache/usePagedList'
import { isOnline } from '../device/online'
import { platform } from '../platform'
import { rememberSearch } from './recentSearches'
import { searchWords } from './words'

export interface Found { homes: Card[], count: number, place?: Place, alternatives: Alternative[] }

export interface Results {
  list: Loading<Found> & Paging
  /** The search in full, once its place is known. */
  search?: Search
  /** Why there is nowhere to search, which trying again would not put right. */
  placeFault?: string
}

/** A list that is being read, or gone back to, does not change under the renter for this long. */
const KEEP_STILL_MS = 15 * 60_000

const join = ({ pages }: InfiniteData<SearchPage>): Found => ({
  // A home whose rent changed between two pages can be on both.
  homes: [...new Map(pages.flatMap((page) => page.items).map((home) => [home.id, home])).values()],
  count: pages[0]?.count ?? 0,
  place: pages[0]?.place,
  alternatives: pages[0]?.alternatives ?? [],
})

/** Searching again starts from a fresh first page, with the old one showing meanwhile. */
const startAfresh = (queryKey: QueryKey): void => {
  const { data, dataUpdatedAt: updatedAt } = queryClient.getQueryState<InfiniteData<SearchPage>>(queryKey) ?? {}
  if (data && isOnline()) {
    queryClient.setQueryData(queryKey, { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }, { updatedAt })
  }
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' })
}

const samePlace = (one: MatchQuery, other: MatchQuery): boolean => (['placeId', 'q', 'lat', 'lng'] as const).every((part) => one[part] === other[part])

const completed = (terms: SearchTerms, place: Place | undefined): Search | undefined => {
  const { lat, lng, placeLabel } = terms
  if (place) {
    return searchOf(searchPlaceOf(place), terms)
  }
  return lat === undefined || lng === undefined ? undefined : searchOf({ ...terms, lat, lng, placeLabel: placeLabel || searchWords('thisPoint') }, terms)
}

/** The homes that a search finds, page by page. `terms` must keep its identity. `returning` keeps the list as it was left. */
export const useResults = (terms: SearchTerms, { returning = false } = {}): Results => {
  const query = useMemo(() => ({ ...matchQueryOf(terms), sort: terms.sort }), [terms])
  useLayoutEffect(() => returning ? undefined : startAfresh(['results', query]), [query, returning])
  const list = useInfiniteQuery({
    queryKey: ['results', query],
    queryFn: ({ pageParam, signal }) => api('GET /listings', { query: { ...query, cursor: pageParam }, signal }),
    select: join,
    enabled: namesPlace(terms),
    staleTime: KEEP_STILL_MS,
    refetchOnWindowFocus: false,
    // Only the last search's place is used, so that the controls hold still while a filter or the order changes.
    placeholderData: (pages, last) => last && samePlace(last.queryKey[1] as MatchQuery, query) ? pages : undefined,
    ...BY_CURSOR,
    ...KEEP_OFFLINE,
  })
  const data = list.isPlaceholderData ? undefined : list.data
  const place = list.data?.place
  const search = useMemo(() => completed(terms, place), [terms, place])

  const answered = data && search
  const remembered = useRef<Search>(undefined)
  useEffect(() => {
    if (answered) {
      rememberSearch(answered, remembered.current)
      remembered.current = answered
    }
  }, [answered])

  // An address can name its place by text alone, and then nobody has seen that the text was corrected.
  const note = place?.note
  useEffect(() => {
    if (note) {
      platform.notify(note, 'info')
    }
  }, [note])

  const refetch = (): unknown => {
    startAfresh(['results', query])
    return list.refetch()
  }
  const unknown = list.error && toApiError(list.error).code === 'place_not_found' ? messages('placeNotFound') : undefined
  return { list: { ...list, data, refetch }, search, placeFault: namesPlace(terms) ? unknown : searchWords('needsPlace') }
}
