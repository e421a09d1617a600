import { useQuery } from '@tanstack/react-query'
import { api } from '../api/api'
import { KEEP_OFFLINE } from '../cache/queryClient'
import { useUser } from '../session/session'
import { KEYS } from './cache'

/** The number on the Messages tab. */
export const useUnreadTotal = (): number => {
  const enabled = useUser()?.status === 'active'
  const { data } = useQuery({ queryKey: [KEYS.unread], queryFn: ({ signal }) => api('GET /me/unread', { signal }), enabled, ...KEEP_OFFLINE })
  return enabled ? data?.total ?? 0 : 0
}
