import { createStore, type StoreApi } from 'zustand/vanilla'
import type { MessageStatus, Outgoing } from '@latchkey/contract/schemas/socket'
import { backoffMs } from './backoff'

export interface Queued extends Outgoing {
  /** Why it was refused. Without it, the message is still sending. */
  failure?: string
}

export interface SendQueueOptions {
  /** Where the queue outlives the app. It must be this account's own. */
  shelf: { read: () => Promise<Queued[]>, write: (items: Queued[]) => Promise<void> }
  /** Gives the server's verdict, or rejects if none came. */
  deliver: (message: Outgoing) => Promise<MessageStatus>
  onVerdict: (message: Outgoing, status: MessageStatus) => void
  backoff?: (failures: number) => number
}

export interface SendQueue {
  store: StoreApi<Queued[]>
  /** @returns once the message is safely stored on the device. */
  add: (message: Outgoing) => Promise<void>
  retry: (conversationId: string) => void
  discard: (clientId: string) => void
  /** The network is back, so do not wait for the next try. */
  flush: () => void
  stop: () => void
}

type Edit = (items: Queued[]) => Queued[]

const without = (clientId: string): Edit => (items) => items.filter((item) => item.clientId !== clientId)

const marked = (conversationId: string, failure: string | undefined): Edit => (items) =>
  items.map((item) => item.conversationId === conversationId ? { ...item, failure } : item)

/**
 * Sends messages once and in the order of writing, whatever the network does. Only a conversation's oldest message
 * is ever on its way, and one that is refused fails those behind it, so nothing overtakes it.
 */
export const createSendQueue = ({ shelf, deliver, onVerdict, backoff = backoffMs }: SendQueueOptions): SendQueue => {
  const store = createStore<Queued[]>(() => [])
  const sending = new Set<string>()
  let loaded = false
  let stopped = false
  let failures = 0
  let nextTry: ReturnType<typeof setTimeout> | undefined

  let saved = shelf.read().catch(() => []).then((earlier) => {
    store.setState((items) => [...earlier, ...items], true)
    loaded = true
    flush()
  })

  const edit = (change: Edit): Promise<void> => {
    store.setState(change, true)
    // The change is applied to what is stored, not copied over it, since another tab may have messages there.
    // If the device cannot store it, it is still sent from memory.
    return saved = saved.then(async () => {
      const items = change(await shelf.read())
      await (stopped || shelf.write(items))
    }).catch(() => undefined)
  }

  const drain = async (conversationId: string): Promise<void> => {
    sending.add(conversationId)
    try {
      const oldest = (): Queued | undefined => store.getState().find((item) => item.conversationId === conversationId)
      for (let next = oldest(); next && next.failure === undefined; next = oldest()) {
        const status = await deliver(next)
        if (stopped) {
          return
        }
        failures = 0
        onVerdict(next, status)
        void edit(status.status === 'sent' ? without(next.clientId) : marked(conversationId, status.message))
      }
    } catch {
      nextTry ??= stopped ? undefined : setTimeout(flush, backoff(failures++))
    } finally {
      sending.delete(conversationId)
    }
  }

  const flush = (): void => {
    clearTimeout(nextTry)
    nextTry = undefined
    for (const { conversationId } of loaded && !stopped ? store.getState() : []) {
      if (!sending.has(conversationId)) {
        void drain(conversationId)
      }
    }
  }

  const retry = (conversationId: string): void => {
    void edit(marked(conversationId, undefined))
    flush()
  }

  return {
    store,
    add: (message) => {
      const stored = edit((items) => [...items, message])
      retry(message.conversationId)
      return stored
    },
    retry,
    discard: (clientId) => void edit(without(clientId)),
    flush,
    stop: () => {
      stopped = true
      clearTimeout(nextTry)
    },
  }
}
