import type { Page } from '@latchkey/contract/schemas/common'
import type { Message } from '@latchkey/contract/schemas/messaging'

/** The part of a conversation that a device holds. */
export interface Thread {
  /** Oldest first. */
  messages: Message[]
  olderCursor: string | null
  /** No message up to this `sentAt` is missing. Later ones came by socket, which may have dropped some. */
  completeTo: string
}

/** Adds messages from anywhere, each once and in its place. */
export const withMessages = (thread: Thread, incoming: Message[]): Thread => ({
  ...thread,
  messages: [...new Map([...thread.messages, ...incoming].map((message) => [message.id, message])).values()]
    .sort((a, b) => a.sentAt < b.sentAt ? -1 : 1),
})

/** Catches up from the newest page. What was held is dropped if a gap may lie between, and comes back as older pages. */
export const withLatestPage = (held: Thread | undefined, { items, nextCursor }: Page<Message>): Thread => {
  const newest = items[0]?.sentAt ?? ''
  const joins = held && nextCursor !== null && items.some(({ sentAt }) => sentAt <= held.completeTo)
  // A system line means that someone left, and their answers have been erased from an older message.
  const erased = held && items.some(({ kind, sentAt }) => kind === 'system' && sentAt > held.completeTo)
  const kept = joins && !erased ? held : { messages: held?.messages.filter(({ sentAt }) => sentAt > newest) ?? [], olderCursor: nextCursor }
  return withMessages({ ...kept, completeTo: newest }, items)
}

/** A page that was asked for before the thread started afresh no longer joins it, and is left out. */
export const withOlderPage = (thread: Thread, cursor: string, { items, nextCursor }: Page<Message>): Thread =>
  thread.olderCursor === cursor ? withMessages({ ...thread, olderCursor: nextCursor }, items) : thread
