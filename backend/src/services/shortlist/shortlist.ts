import type { Types } from 'mongoose'
import type { Page, PageQuery } from '@latchkey/contract/schemas/common'
import type { Withheld } from '@latchkey/contract/schemas/listingViews'
import { olderThan, toPage } from '@/database/paging'
import { sharedQuery } from '@/database/sharedQuery'
import { notFound } from '@/errors'
import { ShortlistItem } from '@/models/ShortlistItem'
import type { StoredUser } from '@/models/User'
import { writeAs } from '@/services/accounts/writeAs'
import { loadHome, loadHomes } from '@/services/listings/homes'
import { cardOrWithheldView, type CardView } from '@/services/privacy/views'

const readSaved = sharedQuery(async (asked: readonly { userId: string, listingIds: string[] }[]) => {
  const items = await ShortlistItem.find(
    { userId: { $in: asked.map(({ userId }) => userId) }, listingId: { $in: asked.flatMap(({ listingIds }) => listingIds) } },
    { _id: 0, userId: 1, listingId: 1 },
  ).lean()
  const pairs = new Set(items.map(({ userId, listingId }) => `${userId} ${listingId}`))
  return asked.map(({ userId, listingIds }) => new Set(listingIds.filter((id) => pairs.has(`${userId} ${id}`))))
})

/** Which of these homes the viewer has saved. */
export const savedAmong = async (viewer: StoredUser | undefined, listingIds: (Types.ObjectId | string)[]): Promise<Set<string>> =>
  viewer ? readSaved({ userId: String(viewer._id), listingIds: listingIds.map(String) }) : new Set()

export const saveHome = async (user: StoredUser, listingId: string): Promise<void> => {
  const home = await loadHome(listingId)
  if (!home || home.listing.status === 'draft') {
    throw notFound()
  }
  await writeAs(user._id, () => ShortlistItem.updateOne({ userId: user._id, listingId }, { $setOnInsert: { createdAt: new Date() } }, { upsert: true }))
}

export const unsaveHome = async (user: StoredUser, listingId: string): Promise<void> => {
  await ShortlistItem.deleteOne({ userId: user._id, listingId })
}

export const listShortlist = async (user: StoredUser, { cursor, limit }: PageQuery): Promise<Page<CardView | Withheld>> => {
  const rows = await ShortlistItem.find({ userId: user._id, ...olderThan('createdAt', cursor) }).sort({ createdAt: -1, _id: -1 }).limit(limit + 1).lean()
  const { items, nextCursor } = toPage(rows, 'createdAt', limit)
  const homes = await loadHomes(items.map((item) => item.listingId))
  return {
    items: items.flatMap((item) => homes.get(String(item.listingId)) ?? []).map((home) => cardOrWithheldView(home, { saved: true })),
    nextCursor,
  }
}
