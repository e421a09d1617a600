import { formatDate, formatMonthlyRent, ukToday } from '@latchkey/contract/lang/format'
import { messages } from '@latchkey/contract/lang/messages'
import type { Conversation, ConversationSummary } from '@latchkey/contract/schemas/messaging'
import { formatClock, nameDay } from './timeline'
import { inboxWords } from './words'

/** The home that a conversation is about, as its row and its header draw it. */
export interface Subject {
  title: string
  photoUrl?: string
  /** The rent and the area. */
  facts?: string
  /** "No longer available", where the title does not already say so. */
  notice?: string
}

export interface InboxRow extends Subject {
  name: string
  snippet: string
  when: string
  /** What the badge means, for screen readers. */
  unreadLabel: string
}

const SNIPPET_LENGTH = 140

export const subjectOf = (listing: (ConversationSummary | Conversation)['listing']): Subject => listing.withheld
  ? { title: messages('noLongerAvailable') }
  : {
      title: listing.title,
      photoUrl: ('photo' in listing ? listing.photo : listing.photos[0])?.url,
      facts: `${formatMonthlyRent(listing.rentPcm)} · ${listing.approxArea}`,
      notice: listing.available ? undefined : messages('noLongerAvailable'),
    }

export const inboxRowOf = ({ listing, otherParty, lastMessage, lastMessageAt, unread }: ConversationSummary): InboxRow => {
  const subject = subjectOf(listing)
  const name = otherParty.displayName
  const body = lastMessage?.body.replace(/\s+/g, ' ').slice(0, SNIPPET_LENGTH) ?? ''
  const snippet = lastMessage && lastMessage.senderId !== otherParty.id ? inboxWords('yours', { body }) : body
  const when = formatDate(lastMessageAt, 'yyyy-MM-dd') === ukToday() ? formatClock(lastMessageAt) : nameDay(lastMessageAt, 'd MMM')
  return { ...subject, name, snippet, when, unreadLabel: inboxWords('unread', { count: unread }) }
}
