// The parts of the export that no route shows in quite this form.
import * as z from 'zod'
import { timeSchema } from '@latchkey/contract/schemas/common'
import { cardOrWithheldSchema } from '@latchkey/contract/schemas/listingViews'
import { conversationSummarySchema } from '@latchkey/contract/schemas/messaging'
import { Conversation } from '@/models/Conversation'
import { Message } from '@/models/Message'
import type { StoredShortlistItem } from '@/models/ShortlistItem'
import type { StoredUser } from '@/models/User'
import { readPeople } from '@/services/accounts/readPeople'
import { personView, type Named } from '@/services/accounts/userViews'
import { loadHomes } from '@/services/listings/homes'
import { seatOf, withUser, type Seat } from '@/services/messaging/seats'
import { messageView, type MessageView } from '@/services/messaging/views'
import { cardOrWithheldView } from '@/services/privacy/views'
import { inBatches } from './batches'

export const savedHomeSchema = z.object({ savedAt: timeSchema, home: cardOrWithheldSchema })

export const savedHomeViews = async (items: StoredShortlistItem[]): Promise<z.input<typeof savedHomeSchema>[]> => {
  const homes = await loadHomes(items.map(({ listingId }) => listingId))
  return items.flatMap(({ listingId, createdAt }) => {
    const home = homes.get(String(listingId))
    return home ? [{ savedAt: createdAt, home: cardOrWithheldView(home, { saved: true }) }] : []
  })
}

type SeatWithOther = Seat & { other: Named }

/** A user's conversations, oldest first, each with the other person in it. */
export const seatsOf = async function* (user: StoredUser): AsyncGenerator<SeatWithOther[]> {
  for await (const conversations of inBatches(Conversation.find(withUser(user._id)).sort({ createdAt: 1 }).lean())) {
    const seats = conversations.map((conversation) => seatOf(conversation, user._id))
    const people = await readPeople(seats.map(({ otherId }) => otherId))
    const others = new Map(people.map((person) => [String(person._id), person]))
    yield seats.flatMap((seat) => {
      const other = others.get(String(seat.otherId))
      return other ? [{ ...seat, other }] : []
    })
  }
}

export const conversationHeadSchema = conversationSummarySchema.pick({ id: true, listingId: true, role: true, otherParty: true, createdAt: true })

export const conversationHeadView = ({ conversation, side, otherSide, other }: SeatWithOther): z.input<typeof conversationHeadSchema> =>
  ({ id: String(conversation._id), listingId: String(conversation.listingId), role: side, otherParty: personView(other, otherSide), createdAt: conversation.createdAt })

/** The messages that a user can see, a conversation at a time and in the order sent. */
export const messagesSeenBy = async function* (user: StoredUser): AsyncGenerator<MessageView[]> {
  for await (const seats of seatsOf(user)) {
    const others = new Map(seats.map(({ conversation, other }) => [String(conversation._id), other]))
    // This order is the thread index read backwards, so the database sorts nothing.
    const seen = Message.find({ conversationId: { $in: [...others.keys()] }, audience: user._id }).sort({ conversationId: -1, sentAt: 1 }).lean()
    for await (const messages of inBatches(seen)) {
      yield messages.map((message) => messageView(message, others.get(String(message.conversationId))))
    }
  }
}
