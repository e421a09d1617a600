import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { Conversation } from '@latchkey/contract/schemas/messaging'
import { api } from '../api/api'
import { KEEP_OFFLINE } from '../cache/queryClient'
import { rememberHome } from '../homes/useHome'
import { KEYS } from './cache'

export const useConversation = (id: string): UseQueryResult<Conversation> => useQuery({
  queryKey: [KEYS.conversation, id],
  queryFn: async ({ signal }) => {
    const conversation = await api('GET /conversations/:id', { params: { id }, signal })
    rememberHome(conversation.listing)
    return conversation
  },
  ...KEEP_OFFLINE,
})
