import { Types } from 'mongoose'
import type * as z from 'zod'
import type { Page, PageQuery } from '@latchkey/contract/schemas/common'
import type { blockSchema } from '@latchkey/contract/schemas/safety'
import { olderThan, toPage } from '@/database/paging'
import { badInput, notFound } from '@/errors'
import { safetyWords } from '@/lang/safety'
import { Block, type StoredBlock } from '@/models/Block'
import { Conversation } from '@/models/Conversation'
import { User, type StoredUser } from '@/models/User'
import { NAMED } from '@/services/accounts/userViews'
import { holdOpen, writeAs } from '@/services/accounts/writeAs'

type BlockView = z.input<typeof blockSchema>

/** Which of two users has blocked the other, in one query. */
export const blocksBetween = async (me: Types.ObjectId, them: Types.ObjectId): Promise<{ byMe: boolean, byThem: boolean }> => {
  const blocks = await Block.find({ $or: [{ blockerId: me, blockedId: them }, { blockerId: them, blockedId: me }] }, { blockerId: 1 }).lean()
  return { byMe: blocks.some(({ blockerId }) => blockerId.equals(me)), byThem: blocks.some(({ blockerId }) => blockerId.equals(them)) }
}

export const isBlockedEitherWay = async (me: Types.ObjectId, them: Types.ObjectId): Promise<boolean> => {
  const { byMe, byThem } = await blocksBetween(me, them)
  return byMe || byThem
}

/** Which of these users the blocker has blocked. */
export const blockedAmong = async (blockerId: Types.ObjectId, userIds: Types.ObjectId[]): Promise<Set<string>> => {
  const blocks = await Block.find({ blockerId, blockedId: { $in: userIds } }, { _id: 0, blockedId: 1 }).lean()
  return new Set(blocks.map(({ blockedId }) => String(blockedId)))
}

/** Holds both accounts, as sending a message does, so each message falls wholly before the block or wholly after it. */
export const blockUser = async (user: StoredUser, userId: string): Promise<void> => {
  const blockedId = new Types.ObjectId(userId)
  if (blockedId.equals(user._id)) {
    throw badInput({ userId: safetyWords('blockSelf') })
  }
  await writeAs(user._id, async () => {
    if (!await holdOpen(blockedId)) {
      throw notFound(safetyWords('nobodyToBlock'))
    }
    await Block.updateOne({ blockerId: user._id, blockedId }, { $setOnInsert: { createdAt: new Date() } }, { upsert: true })
  })
}

export const unblockUser = async (user: StoredUser, blockedId: string): Promise<void> => {
  await writeAs(user._id, () => Block.deleteOne({ blockerId: user._id, blockedId }))
}

/** Which of these people share a conversation with a user. */
const metAmong = async (userId: Types.ObjectId, others: Types.ObjectId[]): Promise<Set<string>> => {
  const met = await Promise.all([
    Conversation.distinct('landlordId', { renterId: userId, landlordId: { $in: others } }),
    Conversation.distinct('renterId', { landlordId: userId, renterId: { $in: others } }),
  ])
  return new Set(met.flat().map(String))
}

/**
 * A user's blocks, less any whose subject has just left. Only someone they have a conversation with is named:
 * any id can be blocked, and a landlord's name may hold the address that their listing masks.
 */
export const blockViews = async (blockerId: Types.ObjectId, blocks: StoredBlock[]): Promise<BlockView[]> => {
  const ids = blocks.map(({ blockedId }) => blockedId)
  const [people, met] = await Promise.all([User.find({ _id: { $in: ids }, status: { $ne: 'closed' } }, NAMED).lean(), metAmong(blockerId, ids)])
  const names = new Map(people.map(({ _id, displayName }) => [String(_id), met.has(String(_id)) ? displayName ?? safetyWords('unnamed') : safetyWords('unmet')]))
  return blocks.flatMap(({ blockedId, createdAt }) => {
    const displayName = names.get(String(blockedId))
    return displayName ? [{ blockerId: String(blockerId), blockedId: String(blockedId), displayName, createdAt }] : []
  })
}

export const listBlocks = async (user: StoredUser, { cursor, limit }: PageQuery): Promise<Page<BlockView>> => {
  const rows = await Block.find({ blockerId: user._id, ...olderThan('createdAt', cursor) }).sort({ createdAt: -1, _id: -1 }).limit(limit + 1).lean()
  const { items, nextCursor } = toPage(rows, 'createdAt', limit)
  return { items: await blockViews(user._id, items), nextCursor }
}
