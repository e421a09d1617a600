import { addMinutes } from 'date-fns'
import { Types } from 'mongoose'
import { Conversation, FIELDS_OF } from '@/models/Conversation'
import { Message, type StoredMessage } from '@/models/Message'
import type { Seat } from './seats'

export type Content = Omit<StoredMessage, '_id' | 'conversationId' | 'senderId' | 'audience' | 'sentAt'>

const REMIND_AFTER_MINUTES = 15

export const nextReminder = (): Date => addMinutes(new Date(), REMIND_AFTER_MINUTES)

/** A new message, and the changes that it makes to what each side sees. */
export const composeMessage = (seat: Seat, content: Content, { delivered }: { delivered: boolean }): { message: StoredMessage, changes: Record<string, unknown> } => {
  const { conversation, side, otherSide, userId, otherId } = seat
  // Nodes' clocks differ, and two messages can share a millisecond.
  const sentAt = new Date(Math.max(Date.now(), conversation.lastMessageAt.getTime() + 1))
  const message = { ...content, _id: new Types.ObjectId(), conversationId: conversation._id, senderId: userId, audience: delivered ? [userId, otherId] : [userId], sentAt }

  const changes: Record<string, unknown> = { lastMessageAt: sentAt }
  for (const viewer of delivered ? [side, otherSide] : [side]) {
    changes[`${viewer}.lastMessageId`] = message._id
    changes[`${viewer}.lastMessageAt`] = sentAt
  }
  if (delivered && content.kind !== 'system') {
    const { unread } = FIELDS_OF[otherSide]
    changes[unread] = conversation[unread] + 1
    // Only the first unread message earns an email, and an enquiry has had its own.
    if (content.kind === 'text' && conversation[unread] === 0) {
      changes[`${otherSide}.remindAt`] = nextReminder()
    }
  }
  return { message, changes }
}

/**
 * Stores a message. Call it inside the transaction that read the seat:
 * writing the conversation makes its messages commit one at a time, in the order of `sentAt`.
 */
export const appendMessage = async (seat: Seat, content: Content, options: { delivered: boolean }): Promise<StoredMessage> => {
  const { message, changes } = composeMessage(seat, content, options)
  await Message.create(message)
  await Conversation.updateOne({ _id: seat.conversation._id }, { $set: changes })
  return message
}
