import type { QueryFilter, Types } from 'mongoose'
import { Conversation, type StoredConversation } from '@/models/Conversation'
import { Message } from '@/models/Message'
import { Report } from '@/models/Report'
import { User } from '@/models/User'
import { endConversationsOf } from '@/services/messaging/ending'
import { withUser } from '@/services/messaging/seats'
import { BATCH_SIZE, inBatches } from './batches'
import { pastKeeping } from './reports'

const idSet = (ids: unknown[]): Set<string> => new Set(ids.map(String))

/**
 * From these conversations, deletes what nobody can read any more and no report needs: the whole of one that both people
 * have left, and a leaver's messages that a block kept from the other person.
 * A report past its time counts as gone, so a closing and a purge cannot each leave the job to the other.
 */
export const deleteUnreadable = async (among: QueryFilter<StoredConversation>): Promise<void> => {
  for await (const batch of inBatches(Conversation.find(among, { renterId: 1, landlordId: 1 }).lean())) {
    const reported = idSet(await Report.distinct('targetId', { targetId: { $in: batch.map(({ _id }) => _id) }, $nor: [pastKeeping()] }))
    const free = batch.filter(({ _id }) => !reported.has(String(_id)))
    const leavers = await User.distinct('_id', { _id: { $in: free.flatMap(({ renterId, landlordId }) => [renterId, landlordId]) }, status: 'closed' })
    await Message.deleteMany({ conversationId: { $in: free.map(({ _id }) => _id) }, audience: { $not: { $elemMatch: { $nin: leavers } } } })
    // Last, so that a run which is cut short can find the messages again.
    await Conversation.deleteMany({ _id: { $in: free.map(({ _id }) => _id) }, renterId: { $in: leavers }, landlordId: { $in: leavers } })
  }
}

/** Ends a leaver's conversations, each with its closing line. */
export const leaveConversations = async (userId: Types.ObjectId): Promise<void> => {
  while (await endConversationsOf(userId, BATCH_SIZE) > 0) {
    // Until none is left open.
  }
  await deleteUnreadable(withUser(userId))
}
