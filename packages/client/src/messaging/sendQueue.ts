import type { StoreApi } from 'zustand'
import type { MessageStatus, Outgoing } from '@latchkey/contract/schemas/socket'
import { backoffMs } from './backoff'

export interface Queued extends Outgoing {
  /** Why it was refused. Without it, the message is still sending. */
  failure?: string
}

export interface SendQueueOptions {
  /** Oldest first. It should outlive the app. */
  store: StoreApi<{ queued: Queued[] }>
  canSend: () => boolean
  /** Gives the server's verdict, or rejects if none came. */
  deliver: (message: Outgoing) => Promise<MessageStatus>
  onVerdict: (message: Outgoing, status: MessageStatus) => void
  backoff?: (failures: number) => number
}

export interface SendQueue {
  add: (message: Outgoing) => void
  retry: (conversationId: string) => void
  discard: (clientId: string) => void
  /** Sends what is waiting now, and not at the next try. */
  flush: () => void
}

/**
 * Sends messages once and in the order of writing, whatever the network does. Only a conversation's oldest message
 * is ever on its way, and one that is refused fails those behind it, so nothing overtakes it.
 */
export const createSendQueue = ({ store, canSend, deliver, onVerdict, backoff = backoffMs }: SendQueueOptions): SendQueue => {
  const sending = new Set<string>()
  let failures = 0
  let nextTry: ReturnType<typeof setTimeout> | undefined

  const edit = (change: (queued: Queued[]) => Queued[]): void => store.setState(({ queued }) => ({ queued: change(queued) }))
  const discard = (clientId: string): void => edit((queued) => queued.filter((item) => item.clientId !== clientId))
  const mark = (conversationId: string, failure: string | undefined): void =>
    edit((queued) => queued.map((item) => item.conversationId === conversationId ? { ...item, failure } : item))
  const oldestOf = (conversationId: string): Queued | undefined => store.getState().queued.find((item) => item.conversationId === conversationId)

  const drain = async (conversationId: string): Promise<void> => {
    sending.add(conversationId)
    try {
      for (let next = oldestOf(conversationId); next && next.failure === undefined && canSend(); next = oldestOf(conversationId)) {
        const status = await deliver(next)
        failures = 0
        // Meanwhile another tab may have sent it, or signing out may have wiped it.
        if (oldestOf(conversationId)?.clientId === next.clientId) {
          onVerdict(next, status)
          void (status.status === 'sent' ? discard(next.clientId) : mark(conversationId, status.message))
        }
      }
    } catch {
      nextTry ??= setTimeout(flush, backoff(failures++))
    } finally {
      sending.delete(conversationId)
    }
  }

  const flush = (): void => {
    clearTimeout(nextTry)
    nextTry = undefined
    for (const { conversationId } of store.getState().queued) {
      if (!sending.has(conversationId)) {
        void drain(conversationId)
      }
    }
  }

  const retry = (conversationId: string): void => {
    mark(conversationId, undefined)
    flush()
  }

  const add = (message: Outgoing): void => {
    edit((queued) => [...queued, message])
    retry(message.conversationId)
  }

  return { add, retry, discard, flush }
}
