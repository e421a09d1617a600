import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { ListingOrWithheld } from '@latchkey/contract/schemas/listingViews'
import { api } from '../api/api'
import { toApiError } from '../api/ApiError'
import { KEEP_OFFLINE, queryClient } from '../cache/queryClient'

const keyOf = (id: string): string[] => ['listing', id]

/**
 * A home in the view that this user has earned, kept for reading offline. One that does not exist is `null`,
 * which is an answer like any other and so replaces a copy that was kept.
 */
export const useHome = (id: string, { asStranger = false } = {}): UseQueryResult<ListingOrWithheld | null> => useQuery({
  queryKey: asStranger ? [...keyOf(id), 'asStranger'] : keyOf(id),
  queryFn: ({ signal }) => api('GET /listings/:id', { params: { id }, query: { as: asStranger ? 'stranger' : undefined }, signal })
    .catch((error: unknown) => toApiError(error).status === 404 ? null : Promise.reject(error)),
  ...!asStranger && KEEP_OFFLINE,
})

/** Takes a home that came with a conversation, so that its page gains or loses the address at once, and keeps that offline. */
export const rememberHome = (home: ListingOrWithheld): void => {
  queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions({ queryKey: keyOf(home.id), ...KEEP_OFFLINE }))
  queryClient.setQueryData(keyOf(home.id), home)
}
