import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { api } from '../api/api'
import { queryClient } from '../cache/queryClient'

/** A block shows in the inbox, in each thread with that person and in Account. It is rare, so everything is simply read again. */
const refreshAll = (): Promise<void> => queryClient.invalidateQueries()

/** `mutate(userId)` blocks someone, and stays pending until the screens show it. */
export const useBlock = (): UseMutationResult<unknown, Error, string> =>
  useMutation({ mutationFn: (userId: string) => api('POST /blocks', { body: { userId } }), onSuccess: refreshAll })

export const useUnblock = (): UseMutationResult<unknown, Error, string> =>
  useMutation({ mutationFn: (userId: string) => api('DELETE /blocks/:userId', { params: { userId } }), onSuccess: refreshAll })
