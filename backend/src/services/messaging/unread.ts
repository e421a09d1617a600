import type { Types } from 'mongoose'
import { Conversation, FIELDS_OF } from '@/models/Conversation'
import { Message } from '@/models/Message'
import { writeAs } from '@/services/accounts/writeAs'
import { nextReminder } from './append'
import { takeSeat } from './seats'
import { seenAfter } from './thread'

/** Summed from an index that holds only conversations with something unread, so it cannot drift from them. */
export const totalUnread = async (userId: Types.ObjectId): Promise<number> => {
  const sums = await Promise.all(Object.values(FIELDS_OF).map(({ user, unread }) => Conversation.aggregate<{ total: number }>([
    { $match: { [user]: userId, [unread]: { $gt: 0 } } },
    { $group: { _id: null, total: { $sum: `$${unread}` } } },
  ])))
  return sums.flat().reduce((sum, { total }) => sum + total, 0)
}

/** With `upTo`, a message that arrives while the reader's request is on its way stays unread. */
export const markRead = (userId: Types.ObjectId, conversationId: string, upTo?: string): Promise<void> => writeAs(userId, async () => {
  const seat = await takeSeat(conversationId, userId)
  if (seat.unread === 0) {
    return
  }
  const left = upTo ? await Message.countDocuments({ ...await seenAfter(seat, upTo, 'upTo'), senderId: seat.otherId, kind: 'text' }, { limit: seat.unread }) : 0
  if (left < seat.unread) {
    const reminder = `${seat.side}.remindAt`
    await Conversation.updateOne({ _id: conversationId }, {
      [FIELDS_OF[seat.side].unread]: left,
      ...left > 0 ? { [reminder]: nextReminder() } : { $unset: { [reminder]: true } },
    })
  }
})
