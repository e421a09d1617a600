// Where messaging keeps the server's data, and how news changes it.
import debounce from 'lodash.debounce'
import type { Message } from '@latchkey/contract/schemas/messaging'
import { queryClient } from '../cache/queryClient'
import { withMessages, type Thread } from './thread'

export const KEYS = { inbox: 'conversations', conversation: 'conversation', thread: 'thread', unread: 'unread' } as const

const BURST_MS = 200

export const refresh = (...queryKey: string[]): void => void queryClient.invalidateQueries({ queryKey })

/** Fetches the inbox again, once for a burst of news. */
export const refreshInbox = debounce(() => refresh(KEYS.inbox), BURST_MS, { maxWait: 5 * BURST_MS })

/** After a gap in which any event may have been missed. */
export const catchUp = (): void => Object.values(KEYS).forEach((key) => {
  const filter = { queryKey: [key] }
  // An answer that is already on its way may be from before the gap closed.
  void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter))
})

/** Stands in for the socket. A screen that has failed to load waits for its own "Try again". */
export const poll = (): void => Object.values(KEYS).forEach((key) =>
  void queryClient.invalidateQueries({ queryKey: [key], predicate: ({ state }) => state.data !== undefined }, { cancelRefetch: false }))

export const noteMessage = (message: Message): void => {
  const queryKey = [KEYS.thread, message.conversationId]
  const { data, dataUpdatedAt } = queryClient.getQueryState<Thread>(queryKey) ?? {}
  if (data) {
    queryClient.setQueryData(queryKey, withMessages(data, [message]), { updatedAt: dataUpdatedAt })
  } else {
    // A first page that is on its way may have been read before this message.
    void queryClient.resetQueries({ queryKey })
  }
  if (message.kind === 'system') {
    catchUp()
    refresh('listing')
  }
  refreshInbox()
}

export const noteUnread = (total: number): void => {
  const queryKey = [KEYS.unread]
  void queryClient.cancelQueries({ queryKey }).then(() => queryClient.setQueryData(queryKey, { total }))
  refreshInbox()
}
