import { useInfiniteQuery, type InfiniteData, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query'
import type { Page } from '@latchkey/contract/schemas/common'
import { KEEP_OFFLINE } from './queryClient'

/** Spread into `useInfiniteQuery` for any list of the API. */
export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: Page<unknown>): string | null => nextCursor,
}

/** What the foot of a list needs, to load more or to say why it could not. */
export type Paging = Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetching' | 'isFetchNextPageError' | 'isPaused' | 'error'> & { fetchNextPage: () => unknown }

/** For a list that has been scrolled to its end. After a failure it waits to be asked. */
export const loadMore = (list: Paging): void => {
  if (list.hasNextPage && !list.isFetching && !list.isPaused && !list.isFetchNextPageError) {
    list.fetchNextPage()
  }
}

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] => pages.flatMap((page) => page.items)

/** A list of the API, with its pages joined as `data`. */
export const usePagedList = <Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
  { enabled = true, offline = false } = {},
): UseInfiniteQueryResult<Item[]> => useInfiniteQuery({
  queryKey,
  queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
  select: allItems<Item>,
  enabled,
  ...BY_CURSOR,
  ...offline && KEEP_OFFLINE,
})
