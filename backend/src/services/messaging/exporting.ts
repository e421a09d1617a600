import { messageSchema, type Message as WireMessage, type Side } from '@latchkey/contract/schemas/messaging'
import { Conversation } from '@/models/Conversation'
import { Message } from '@/models/Message'
import { User, type StoredUser } from '@/models/User'
import { NAMED } from '@/services/accounts/userViews'
import { seatOf, seenFrom, withUser, type Seat } from './seats'
import { messageView } from './views'

export interface ExportedConversation {
  id: string
  listingId: string
  role: Side
  createdAt: Date
  status: 'open' | 'closed'
  messages: AsyncIterable<WireMessage>
}

const messagesSeenFrom = async function* (seat: Seat): AsyncGenerator<WireMessage> {
  const other = await User.findById(seat.otherId, NAMED).lean() ?? undefined
  for await (const message of Message.find(seenFrom(seat)).sort({ sentAt: 1 }).lean().cursor()) {
    yield messageSchema.parse(messageView(message, other))
  }
}

/** A user's conversations with the messages that they can see, oldest first, read as they are consumed. */
export const exportConversationsOf = async function* (user: StoredUser): AsyncGenerator<ExportedConversation> {
  for await (const conversation of Conversation.find(withUser(user._id)).lean().cursor()) {
    const seat = seatOf(conversation, user._id)
    const { _id, listingId, createdAt, status } = conversation
    yield { id: String(_id), listingId: String(listingId), role: seat.side, createdAt, status, messages: messagesSeenFrom(seat) }
  }
}
