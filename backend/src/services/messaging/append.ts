import { addMinutes } from 'date-fns'
import { Conversation, FIELDS_OF } from '@/models/Conversation'
import { Message, type StoredMessage } from '@/models/Message'
import type { Seat } from './seats'

export type Content = Omit<StoredMessage, '_id' | 'conversationId' | 'senderId' | 'audience' | 'sentAt'>

const REMIND_AFTER_MINUTES = 15

export const nextReminder = (): Date => addMinutes(new Date(), REMIND_AFTER_MINUTES)

/**
 * Adds a message and updates what each side sees. Call it inside the transaction that read the seat:
 * writing the conversation makes its messages commit one at a time, in the order of `sentAt`.
 */
export const appendMessage = async (seat: Seat, content: Content, { delivered }: { delivered: boolean }): Promise<StoredMessage> => {
  const { conversation, side, otherSide, userId, otherId } = seat
  // Nodes' clocks differ, and two messages can share a millisecond.
  const sentAt = new Date(Math.max(Date.now(), conversation.lastMessageAt.getTime() + 1))
  const message = (await Message.create({ ...content, conversationId: conversation._id, senderId: userId, audience: delivered ? [userId, otherId] : [userId], sentAt })).toObject()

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
  await Conversation.updateOne({ _id: conversation._id }, { $set: changes })
  return message
}
