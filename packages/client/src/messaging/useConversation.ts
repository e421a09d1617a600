import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { Conversation } from '@latchkey/contract/schemas/messaging'
import { api } from '../api/api'
import { KEEP_OFFLINE } from '../cache/queryClient'
import { KEYS } from './cache'

export const useConversation = (id: string): UseQueryResult<Conversation> =>
  useQuery({ queryKey: [KEYS.conversation, id], queryFn: ({ signal }) => api('GET /conversations/:id', { params: { id }, signal }), ...KEEP_OFFLINE })
