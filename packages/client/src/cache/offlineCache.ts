import { dehydrate, hydrate, type DehydratedState, type Query } from '@tanstack/react-query'
import debounce from 'lodash.debounce'
import { createDeviceStore } from '../device/deviceStore'
import { KEEP_OFFLINE, queryClient } from './queryClient'

const ANSWERS_PER_KIND = 15
const PAGES_PER_LIST = 2
/** Android cannot read back an AsyncStorage value over 2 MB. */
const MOST_CHARACTERS = 1_000_000
const SAVE_AFTER_MS = 300

const useStored = createDeviceStore<Pick<DehydratedState, 'queries'>>('cache', { queries: [] })

const firstPages = (data: unknown): unknown => {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[], pageParams?: unknown[] }
  return pages && pageParams ? { pages: pages.slice(0, PAGES_PER_LIST), pageParams: pageParams.slice(0, PAGES_PER_LIST) } : data
}

/** The newest answers of each kind. Older ones that no screen is showing leave memory too. */
const worthKeeping = (): Set<Query> => {
  const cache = queryClient.getQueryCache()
  const counts = new Map<unknown, number>()
  const kept = new Set<Query>()
  for (const query of cache.getAll().filter(({ meta }) => meta?.offline).sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const count = counts.get(query.queryKey[0]) ?? 0
    counts.set(query.queryKey[0], count + 1)
    if (count >= ANSWERS_PER_KIND && query.getObserversCount() === 0) {
      cache.remove(query)
    } else if (query.state.data !== undefined) {
      kept.add(query)
    }
  }
  return kept
}

const save = (): void => {
  const kept = worthKeeping()
  let room = MOST_CHARACTERS
  const queries = dehydrate(queryClient, { shouldDehydrateQuery: (query) => kept.has(query), serializeData: firstPages }).queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    // A failed refresh does not spoil the answer before it, and a restored answer is always fetched again.
    .map((query) => ({ ...query, state: { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null, isInvalidated: true } }))
    .filter((query) => (room -= JSON.stringify(query).length) >= 0)
  useStored.setState({ queries })
}

const saveSoon = debounce(save, SAVE_AFTER_MS, { maxWait: 3 * SAVE_AFTER_MS })

/** Writes what is waiting, as the app goes to the background or the page closes. */
export const flushOfflineCache = (): void => saveSoon.flush()

/** Restores the answers that were kept, and keeps new ones from now on. */
export const startOfflineCache = (): void => {
  hydrate(queryClient, { queries: useStored.getState().queries, mutations: [] }, { defaultOptions: { queries: KEEP_OFFLINE } })
  queryClient.getQueryCache().subscribe((event) => {
    if (event.query.meta?.offline && (event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success'))) {
      saveSoon()
    }
  })
}
