// The three lists in Account, as rows that the app and the website draw alike.
import { useMutation, type UseInfiniteQueryResult, type UseMutationResult } from '@tanstack/react-query'
import { formatDate } from '@latchkey/contract/lang/format'
import { reportReasonLabel } from '@latchkey/contract/lang/reportLabels'
import { api } from '../api/api'
import { messageOf } from '../api/ApiError'
import { queryClient } from '../cache/queryClient'
import { usePagedList } from '../cache/usePagedList'
import { common } from '../lang/common'
import { useUnblock } from '../safety/useBlocks'
import { REPORTS_KEY } from '../safety/useReportForm'
import { safetyWords } from '../safety/words'
import { accountWords } from './words'

export interface RowAction { label: string, fullLabel: string, busy: boolean, error?: string, run: () => void }

export interface Row { id: string, title: string, detail: string, status?: string, action?: RowAction }

export interface AccountList { title: string, empty: string, rows?: Row[], query: UseInfiniteQueryResult<unknown[]> }

const BLOCKS_KEY = ['blocks']
const DEVICES_KEY = ['devices']

const actionOn = (id: string, mutation: UseMutationResult<unknown, Error, string>, label: string, fullLabel: string): RowAction => ({
  label,
  fullLabel,
  busy: mutation.variables === id && mutation.isPending,
  error: mutation.variables === id && mutation.error ? messageOf(mutation.error) : undefined,
  run: () => mutation.mutate(id),
})

const useBlockList = (): AccountList => {
  const query = usePagedList(BLOCKS_KEY, (cursor, signal) => api('GET /blocks', { query: { cursor }, signal }))
  const unblock = useUnblock()
  const rows = query.data?.map(({ blockedId, displayName, createdAt }) => ({
    id: blockedId,
    title: displayName,
    detail: safetyWords('blockedOn', { date: formatDate(createdAt) }),
    action: actionOn(blockedId, unblock, safetyWords('unblock'), safetyWords('unblockName', { name: displayName })),
  }))
  return { title: safetyWords('blocks'), empty: safetyWords('noBlocks'), rows, query }
}

const useReportList = (): AccountList => {
  const query = usePagedList(REPORTS_KEY, (cursor, signal) => api('GET /reports/mine', { query: { cursor }, signal }))
  const rows = query.data?.map(({ id, targetType, listingTitle, reason, status, createdAt }) => ({
    id,
    title: listingTitle ? safetyWords(`${targetType}Report`, { title: listingTitle }) : safetyWords(`${targetType}Gone`),
    detail: safetyWords('reportLine', { reason: reportReasonLabel(reason), date: formatDate(createdAt) }),
    status: safetyWords(status),
  }))
  return { title: safetyWords('reports'), empty: safetyWords('noReports'), rows, query }
}

const useDeviceList = (): AccountList => {
  const query = usePagedList(DEVICES_KEY, (cursor, signal) => api('GET /me/sessions', { query: { cursor }, signal }))
  const signOut = useMutation({
    mutationFn: (id: string) => api('DELETE /me/sessions/:id', { params: { id } }),
    // After a failure too, as the device may have signed out by itself.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  })
  const rows = query.data?.map(({ id, name, current, createdAt, lastSeenAt }) => current
    ? { id, title: name, detail: accountWords('signedInOn', { date: formatDate(createdAt) }), status: accountWords('thisDevice') }
    : { id, title: name, detail: accountWords('lastUsed', { date: formatDate(lastSeenAt) }), action: actionOn(id, signOut, common('signOut'), accountWords('signOutDevice', { name })) })
  return { title: accountWords('devices'), empty: accountWords('noDevices'), rows, query }
}

export const useAccountLists = (): AccountList[] => [useBlockList(), useReportList(), useDeviceList()]

/** For a screen that stays mounted, when the user comes back to it. */
export const refreshAccountLists = (): void => {
  for (const queryKey of [BLOCKS_KEY, REPORTS_KEY, DEVICES_KEY]) {
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false })
  }
}
