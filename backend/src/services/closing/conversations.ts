import type { QueryFilter, Types } from 'mongoose'
import { accountWords } from '@/lang/account'
import { Conversation, type StoredConversation } from '@/models/Conversation'
import { Message } from '@/models/Message'
import { Report } from '@/models/Report'
import { User } from '@/models/User'
import { endConversationsOf } from '@/services/messaging/ending'
import { withUser } from '@/services/messaging/seats'
import { BATCH_SIZE, inBatches } from './batches'
import { pastKeeping } from './reports'

const idSet = (ids: unknown[]): Set<string> => new Set(ids.map(String))

type Pair = Pick<StoredConversation, '_id' | 'renterId' | 'landlordId'>

const idsOf = (conversations: Pair[]): Types.ObjectId[] => conversations.map(({ _id }) => _id)

const prune = async (conversations: Pair[]): Promise<void> => {
  const leavers = await User.distinct('_id', { _id: { $in: conversations.flatMap(({ renterId, landlordId }) => [renterId, landlordId]) }, status: 'closed' })
  const gone = idSet(leavers)
  // Messages that nobody is left to read: all of them once both have gone, or a leaver's own that a block held back.
  await Message.deleteMany({ conversationId: { $in: idsOf(conversations) }, audience: { $not: { $elemMatch: { $nin: leavers } } } })
  // An enquiry quotes the questions that it answers, and those are the listing's text.
  await Message.updateMany(
    { 'conversationId': { $in: idsOf(conversations.filter(({ landlordId }) => gone.has(String(landlordId)))) }, 'answers.0': { $exists: true } },
    { $set: { 'answers.$[].question': accountWords('erasedQuestion') } },
  )
  // Last, so that a run which is cut short can find the messages again.
  await Conversation.deleteMany({ _id: { $in: idsOf(conversations) }, renterId: { $in: leavers }, landlordId: { $in: leavers } })
}

/**
 * Takes from these conversations what leavers may not leave behind, unless a report still needs it.
 * A report past its time counts as gone, so a closing and a purge cannot each leave the job to the other.
 */
export const pruneConversations = async (among: QueryFilter<StoredConversation>): Promise<void> => {
  for await (const batch of inBatches(Conversation.find(among, { renterId: 1, landlordId: 1 }).lean())) {
    const reported = idSet(await Report.distinct('targetId', { targetId: { $in: idsOf(batch) }, $nor: [pastKeeping()] }))
    await prune(batch.filter(({ _id }) => !reported.has(String(_id))))
  }
}

/** Ends a leaver's conversations, each with its closing line. */
export const leaveConversations = async (userId: Types.ObjectId): Promise<void> => {
  while (await endConversationsOf(userId, BATCH_SIZE) > 0) {
    // Until none is left open.
  }
  await pruneConversations(withUser(userId))
}
