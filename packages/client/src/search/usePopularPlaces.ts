import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { formatHomeCount } from '@latchkey/contract/lang/format'
import { searchOf, searchPlaceOf, type Search } from '@latchkey/contract/rules/search'
import type { Page } from '@latchkey/contract/schemas/common'
import type { PopularPlace } from '@latchkey/contract/schemas/search'
import { api } from '../api/api'
import { KEEP_OFFLINE } from '../cache/queryClient'

export interface PopularSearch { search: Search, homes: string }

const asSearches = ({ items }: Page<PopularPlace>): PopularSearch[] =>
  items.map(({ place, count }) => ({ search: searchOf(searchPlaceOf(place)), homes: formatHomeCount(count) }))

export const usePopularPlaces = (): UseQueryResult<PopularSearch[]> =>
  useQuery({ queryKey: ['popular'], queryFn: ({ signal }) => api('GET /listings/popular', { signal }), select: asSearches, ...KEEP_OFFLINE })
