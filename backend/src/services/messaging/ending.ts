// What closing an account does to its conversations. Each step can be repeated.
import type { Types } from 'mongoose'
import { nanoid } from 'nanoid'
import { inTransaction } from '@/database/transaction'
import { messagingWords } from '@/lang/messaging'
import { Conversation } from '@/models/Conversation'
import { Message } from '@/models/Message'
import { composeMessage } from './append'
import { seatOf, withUser } from './seats'

/** Closes conversations, each with a line that tells the person who stays. */
const endMatching = (filter: object, leaverId: Types.ObjectId, limit: number): Promise<number> => inTransaction(async () => {
  const endings = (await Conversation.find(filter).limit(limit).lean()).map((conversation) =>
    composeMessage(seatOf(conversation, leaverId), { kind: 'system', body: messagingWords('leftLine'), clientId: nanoid() }, { delivered: true }))
  if (endings.length > 0) {
    await Message.insertMany(endings.map(({ message }) => message))
    await Conversation.bulkWrite(endings.map(({ message, changes }) =>
      ({ updateOne: { filter: { _id: message.conversationId }, update: { $set: { ...changes, status: 'closed' } } } })))
  }
  return endings.length
})

export const endConversation = (id: Types.ObjectId, leaverId: Types.ObjectId): Promise<number> => endMatching({ _id: id, status: 'open' }, leaverId, 1)

/** @returns how many it ended, which is 0 once none is left. */
export const endConversationsOf = (leaverId: Types.ObjectId, limit: number): Promise<number> => endMatching(withUser(leaverId, { status: 'open' }), leaverId, limit)

export const eraseEnquiryDetailsOf = async (leaverId: Types.ObjectId): Promise<void> => {
  await Message.updateMany({ senderId: leaverId, kind: 'enquiry' }, { $unset: { answers: true, moveIn: true, householdSize: true, pets: true } })
}
