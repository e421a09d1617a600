// What closing an account does to its conversations. Each step can be repeated.
import type { Types } from 'mongoose'
import { nanoid } from 'nanoid'
import { inTransaction } from '@/database/transaction'
import { messagingWords } from '@/lang/messaging'
import { Conversation } from '@/models/Conversation'
import { Message } from '@/models/Message'
import { appendMessage } from './append'
import { seatOf, withUser } from './seats'

/** Closes one conversation, with a line that tells the person who stays. */
export const endConversation = (id: Types.ObjectId, leaverId: Types.ObjectId): Promise<void> => inTransaction(async () => {
  const conversation = await Conversation.findOneAndUpdate({ _id: id, status: 'open' }, { status: 'closed' }).lean()
  if (conversation) {
    await appendMessage(seatOf(conversation, leaverId), { kind: 'system', body: messagingWords('leftLine'), clientId: nanoid() }, { delivered: true })
  }
})

/** @returns how many it ended, which is 0 once none is left. */
export const endConversationsOf = async (leaverId: Types.ObjectId, limit: number): Promise<number> => {
  const open = await Conversation.find(withUser(leaverId, { status: 'open' }), { _id: 1 }).limit(limit).lean()
  for (const { _id } of open) {
    await endConversation(_id, leaverId)
  }
  return open.length
}

export const eraseEnquiryDetailsOf = async (leaverId: Types.ObjectId): Promise<void> => {
  await Message.updateMany({ senderId: leaverId, kind: 'enquiry' }, { $unset: { answers: true, moveIn: true, householdSize: true, pets: true } })
}

/** The conversation goes last, so that a run which is cut short can find it again. */
export const deleteConversation = async (id: Types.ObjectId): Promise<void> => {
  await Message.deleteMany({ conversationId: id })
  await Conversation.deleteOne({ _id: id })
}
