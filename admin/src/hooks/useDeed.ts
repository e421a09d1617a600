import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query'
import { platform } from '@latchkey/client/platform'
import { deedDone, type Deed } from '@/lang/words'

/** Takes an action with its reason. One action can change any page, so all are read again, also when another moderator got there first. */
export const useDeed = (deed: Deed, send: (reason: string) => Promise<unknown>): UseMutationResult<unknown, Error, string> => {
  const cache = useQueryClient()
  return useMutation({
    mutationFn: send,
    onSuccess: () => platform.notify(deedDone(deed), 'success'),
    onSettled: () => void cache.invalidateQueries({ queryKey: ['admin'] }),
  })
}
