import { focusManager, useMutation, useQuery } from '@tanstack/react-query'
import { useEffect, useMemo, useSyncExternalStore } from 'react'
import type { Conversation } from '@latchkey/contract/schemas/messaging'
import { api } from '../api/api'
import { toApiError } from '../api/ApiError'
import type { Loading } from '../cache/loadState'
import { KEEP_OFFLINE, queryClient } from '../cache/queryClient'
import type { Paging } from '../cache/usePagedList'
import { useOnline } from '../device/online'
import { KEYS, refresh, refreshInbox } from './cache'
import { useQueued } from './live'
import { withLatestPage, withOlderPage, type Thread } from './thread'
import { timelineOf, type TimelineRow } from './timeline'

const PAGE_SIZE = 40
const READ_RETRIES = 3

const useInFront = (): boolean => useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused())

/** Tells the server how far the user has read, but only while they can really see it. */
const useMarkRead = (id: string, upTo: string | undefined, showing: boolean): void => {
  const { mutate } = useMutation({
    mutationFn: (messageId: string) => api('POST /conversations/:id/read', { params: { id }, query: { upTo: messageId } }),
    retry: (failures, error) => failures < READ_RETRIES && toApiError(error).passing,
    onSuccess: () => {
      refresh(KEYS.unread)
      refreshInbox()
    },
  })
  const watched = [showing, useInFront(), useOnline()].every(Boolean)
  useEffect(() => {
    if (watched && upTo) {
      mutate(upTo)
    }
  }, [watched, upTo, mutate])
}

/** A conversation's rows, oldest first, and its older pages. While it is `showing`, what arrives is marked read. */
export const useTimeline = (conversation: Conversation, showing: boolean = true): { timeline: Loading<TimelineRow[]>, older: Paging } => {
  const { id, otherParty } = conversation
  const queryKey = [KEYS.thread, id]
  const thread = useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const page = await api('GET /conversations/:id/messages', { params: { id }, query: { limit: PAGE_SIZE }, signal })
      return withLatestPage(queryClient.getQueryData<Thread>(queryKey), page)
    },
    ...KEEP_OFFLINE,
  })
  const older = useMutation({
    mutationFn: (cursor: string) => api('GET /conversations/:id/messages', { params: { id }, query: { cursor, limit: PAGE_SIZE } }),
    onSuccess: (page, cursor) => queryClient.setQueryData<Thread>(queryKey, (held) => held && withOlderPage(held, cursor, page)),
  })

  const { messages, olderCursor } = thread.data ?? {}
  const { queued } = useQueued()
  const rows = useMemo(() => messages && timelineOf({ id, otherParty }, messages, queued), [id, otherParty, messages, queued])
  useMarkRead(id, messages?.findLast(({ senderId }) => senderId === otherParty.id)?.id, showing)

  return {
    timeline: { data: rows, error: thread.error, isPaused: thread.isPaused, isFetching: thread.isFetching, refetch: thread.refetch },
    older: {
      hasNextPage: Boolean(olderCursor),
      isFetching: older.isPending,
      isFetchNextPageError: older.isError,
      isPaused: !useOnline(),
      error: older.error,
      fetchNextPage: () => olderCursor && older.mutate(olderCursor),
    },
  }
}
