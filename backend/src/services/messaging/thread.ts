import type { Types } from 'mongoose'
import { ID_PATTERN, type Page, type PageQuery } from '@latchkey/contract/schemas/common'
import { olderThan, toPage } from '@/database/paging'
import { badInput } from '@/errors'
import { messagingWords } from '@/lang/messaging'
import { Message, type StoredMessage } from '@/models/Message'
import { readPeople } from '@/services/accounts/readPeople'
import { endConversation } from './ending'
import { seenFrom, takeSeat, type Seat } from './seats'
import { messageView, type MessageView } from './views'

/** The filter for what a seat may see after one message. `field` is the input that named that message. */
export const seenAfter = async (seat: Seat, messageId: string, field: string): Promise<object> => {
  const message = await Message.findOne({ _id: messageId, ...seenFrom(seat) }, { sentAt: 1 }).hint('_id_').lean()
  if (!message) {
    throw badInput({ [field]: messagingWords('notInConversation') })
  }
  return { ...seenFrom(seat), sentAt: { $gt: message.sentAt } }
}

const earlierPage = async (seat: Seat, { cursor, limit }: PageQuery): Promise<Page<StoredMessage>> =>
  toPage(await Message.find({ ...seenFrom(seat), ...olderThan('sentAt', cursor) }).sort({ sentAt: -1, _id: -1 }).limit(limit + 1).lean(), 'sentAt', limit)

/** The page starts right after the message, so a caller misses nothing whether it goes on by the cursor or by `after` again. */
const laterPage = async (filter: object, limit: number): Promise<Page<StoredMessage>> => {
  const rows = await Message.find(filter).sort({ sentAt: 1 }).limit(limit + 1).lean()
  const items = rows.slice(0, limit).reverse()
  return { items, nextCursor: rows.length > limit ? String(items[0]?._id) : null }
}

const pageFor = async (seat: Seat, { after, cursor, limit }: PageQuery & { after?: string }): Promise<Page<StoredMessage>> => {
  if (cursor && ID_PATTERN.test(cursor)) {
    return laterPage(await seenAfter(seat, cursor, 'cursor'), limit)
  }
  return after && !cursor ? laterPage(await seenAfter(seat, after, 'after'), limit) : earlierPage(seat, { cursor, limit })
}

export const listMessages = async (userId: Types.ObjectId, conversationId: string, query: PageQuery & { after?: string }): Promise<Page<MessageView>> => {
  const seat = await takeSeat(conversationId, userId)
  const [other] = await readPeople([seat.otherId])
  if (other?.status === 'closed' && seat.conversation.status === 'open') {
    // The erasing job has not got here yet, and the thread should already say why it has ended.
    await endConversation(seat.conversation._id, other._id)
  }
  const { items, nextCursor } = await pageFor(seat, query)
  return { items: items.map((message) => messageView(message, other)), nextCursor }
}
