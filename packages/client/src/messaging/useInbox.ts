import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ConversationSummary } from '@latchkey/contract/schemas/messaging'
import { api } from '../api/api'
import { usePagedList } from '../cache/usePagedList'
import { KEYS } from './cache'

/** The user's conversations, latest first, or only those about one listing. */
export const useInbox = (listingId?: string): UseInfiniteQueryResult<ConversationSummary[]> =>
  usePagedList([KEYS.inbox, listingId ?? 'all'], (cursor, signal) => api('GET /conversations', { query: { cursor, listingId }, signal }), { offline: true })
