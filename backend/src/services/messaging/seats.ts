import type { Types } from 'mongoose'
import type { Side } from '@latchkey/contract/schemas/messaging'
import { notFound } from '@/errors'
import { messagingWords } from '@/lang/messaging'
import { Conversation, FIELDS_OF, type StoredConversation } from '@/models/Conversation'

/** A conversation, from where one of its two people sits. */
export interface Seat {
  conversation: StoredConversation
  side: Side
  otherSide: Side
  userId: Types.ObjectId
  otherId: Types.ObjectId
  unread: number
}

export const seatAt = (conversation: StoredConversation, side: Side): Seat => {
  const otherSide = side === 'renter' ? 'landlord' : 'renter'
  const { user, unread } = FIELDS_OF[side]
  return { conversation, side, otherSide, userId: conversation[user], otherId: conversation[FIELDS_OF[otherSide].user], unread: conversation[unread] }
}

export const seatOf = (conversation: StoredConversation, userId: Types.ObjectId): Seat =>
  seatAt(conversation, conversation.renterId.equals(userId) ? 'renter' : 'landlord')

/** A user's seat in a conversation. Other people's are a 404, just like those that do not exist. */
export const takeSeat = async (conversationId: Types.ObjectId | string, userId: Types.ObjectId): Promise<Seat> => {
  const conversation = await Conversation.findById(conversationId).lean()
  if (!conversation || ![conversation.renterId, conversation.landlordId].some((id) => id.equals(userId))) {
    throw notFound(messagingWords('notYours'))
  }
  return seatOf(conversation, userId)
}

/** The filter for the conversations that a user is in, on either side. */
export const withUser = (userId: Types.ObjectId, more: object = {}): object =>
  ({ $or: Object.values(FIELDS_OF).map(({ user }) => ({ [user]: userId, ...more })) })

/** The filter for the messages that a seat may see. */
export const seenFrom = ({ conversation, userId }: Seat): { conversationId: Types.ObjectId, audience: Types.ObjectId } =>
  ({ conversationId: conversation._id, audience: userId })
