import type * as z from 'zod'
import type { Page, PageQuery } from '@latchkey/contract/schemas/common'
import { SIDES, type conversationSchema, type conversationSummarySchema, type Side } from '@latchkey/contract/schemas/messaging'
import { olderThan, toPage } from '@/database/paging'
import { readerById } from '@/database/readerById'
import { notFound } from '@/errors'
import { Conversation, FIELDS_OF } from '@/models/Conversation'
import { Message, type StoredMessage } from '@/models/Message'
import type { StoredUser } from '@/models/User'
import { readPeople } from '@/services/accounts/readPeople'
import { personView } from '@/services/accounts/userViews'
import { loadHomes, type Home } from '@/services/listings/homes'
import { contactCardView, contactView, ownerView, type Ties } from '@/services/privacy/views'
import { blockedAmong } from '@/services/safety/blocks'
import { savedAmong } from '@/services/shortlist/shortlist'
import { seatAt, takeSeat, type Seat } from './seats'
import { messageView } from './views'

export type SummaryView = z.input<typeof conversationSummarySchema>
export type ConversationView = z.input<typeof conversationSchema>

interface Described { view: Omit<SummaryView, 'listing'>, home: Home, ties: Ties }

const readMessages = readerById((ids) => Message.find({ _id: { $in: ids } }).lean<StoredMessage[]>())

const byId = <Row extends { _id: unknown }>(rows: Row[]): Map<string, Row> => new Map(rows.map((row) => [String(row._id), row]))

/** Gathers all that conversations show, in the same few queries however many there are. */
const describe = async (user: StoredUser, seats: Seat[]): Promise<Described[]> => {
  const listingIds = seats.map(({ conversation }) => conversation.listingId)
  const otherIds = seats.map(({ otherId }) => otherId)
  const [homes, saved, others, lastMessages, blocked] = await Promise.all([
    loadHomes(listingIds),
    savedAmong(user, listingIds),
    readPeople(otherIds).then(byId),
    readMessages(seats.flatMap(({ conversation, side }) => conversation[side].lastMessageId ?? [])).then(byId),
    blockedAmong(user._id, otherIds),
  ])
  return seats.flatMap(({ conversation, side, otherSide, otherId, unread }) => {
    const listingId = String(conversation.listingId)
    const home = homes.get(listingId)
    const other = others.get(String(otherId))
    if (!home || !other) {
      return []
    }
    const lastMessage = lastMessages.get(String(conversation[side].lastMessageId))
    const view: Described['view'] = {
      id: String(conversation._id),
      listingId,
      renterId: String(conversation.renterId),
      landlordId: String(conversation.landlordId),
      role: side,
      otherParty: personView(other, otherSide),
      lastMessage: lastMessage ? messageView(lastMessage, other) : null,
      unread,
      status: other.status === 'closed' ? 'closed' : conversation.status,
      blockedByMe: blocked.has(String(otherId)),
      createdAt: conversation.createdAt,
      lastMessageAt: conversation[side].lastMessageAt,
    }
    return [{ view, home, ties: { saved: saved.has(listingId) } }]
  })
}

export const viewConversation = async (user: StoredUser, id: string): Promise<ConversationView> => {
  const [described] = await describe(user, [await takeSeat(id, user._id)])
  if (!described) {
    throw notFound()
  }
  const { view, home, ties } = described
  return { ...view, listing: view.role === 'landlord' ? ownerView(home, ties) : contactView(home, { ...ties, conversationId: view.id }) }
}

type InboxQuery = PageQuery & { listingId?: string }

const latestSeats = async (user: StoredUser, side: Side, { cursor, limit, listingId }: InboxQuery): Promise<Seat[]> => {
  const latest = `${side}.lastMessageAt`
  const conversations = await Conversation.find({ [FIELDS_OF[side].user]: user._id, ...listingId && { listingId }, ...olderThan(latest, cursor) })
    .sort({ [latest]: -1, _id: -1 }).limit(limit + 1).lean()
  return conversations.map((conversation) => seatAt(conversation, side))
}

/** One person can be a renter and a landlord, so the inbox merges both of their lists. */
export const listConversations = async (user: StoredUser, query: InboxQuery): Promise<Page<SummaryView>> => {
  const rows = (await Promise.all(SIDES.map((side) => latestSeats(user, side, query)))).flat()
    .map((seat) => ({ seat, _id: seat.conversation._id, at: seat.conversation[seat.side].lastMessageAt }))
    .sort((a, b) => b.at.getTime() - a.at.getTime() || String(b._id).localeCompare(String(a._id)))
  const { items, nextCursor } = toPage(rows, 'at', query.limit)
  const described = await describe(user, items.map(({ seat }) => seat))
  return { items: described.map(({ view, home, ties }) => ({ ...view, listing: contactCardView(home, ties) })), nextCursor }
}
