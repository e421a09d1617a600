import { useQuery } from '@tanstack/react-query'
import { KEEP_OFFLINE } from '../cache/queryClient'
import { api, type Reply } from './api'

/** How the server is set up, once that is known. */
export const useSite = (): Reply<'GET /site'> | undefined =>
  useQuery({ queryKey: ['site'], queryFn: () => api('GET /site'), ...KEEP_OFFLINE }).data
