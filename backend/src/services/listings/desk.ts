import type { Types } from 'mongoose'
import type * as z from 'zod'
import type { Page, PageQuery } from '@latchkey/contract/schemas/common'
import type { addressHolderSchema, ownListingSchema, OwnListingsQuery } from '@latchkey/contract/schemas/listingDesk'
import { olderThan, toPage } from '@/database/paging'
import { Conversation } from '@/models/Conversation'
import { Listing } from '@/models/Listing'
import type { StoredUser } from '@/models/User'
import { readPeople } from '@/services/accounts/readPeople'
import { personView } from '@/services/accounts/userViews'
import { ownerView } from '@/services/privacy/views'
import { loadOwnListing } from './listings'

const NEWEST_FIRST = { createdAt: -1, _id: -1 } as const

const countEnquiries = async (listingIds: Types.ObjectId[]): Promise<Map<string, number>> => {
  const counts = await Conversation.aggregate<{ _id: Types.ObjectId, count: number }>()
    .match({ listingId: { $in: listingIds } })
    .group({ _id: '$listingId', count: { $sum: 1 } })
  return new Map(counts.map(({ _id, count }) => [String(_id), count]))
}

export const listOwnListings = async (owner: StoredUser, { status, cursor, limit }: OwnListingsQuery): Promise<Page<z.input<typeof ownListingSchema>>> => {
  const rows = await Listing.find({ ownerId: owner._id, ...status && { status }, ...olderThan('createdAt', cursor) }).sort(NEWEST_FIRST).limit(limit + 1).lean()
  const { items, nextCursor } = toPage(rows, 'createdAt', limit)
  const counts = await countEnquiries(items.map((listing) => listing._id))
  return { items: items.map((listing) => ({ ...ownerView({ listing, owner }), enquiryCount: counts.get(String(listing._id)) ?? 0 })), nextCursor }
}

/** Everyone who has been given a listing's address, latest first. An enquiry is the only way to get it. */
export const listAddressHolders = async (owner: StoredUser, id: string, { cursor, limit }: PageQuery): Promise<Page<z.input<typeof addressHolderSchema>>> => {
  const listing = await loadOwnListing(owner, id)
  const rows = await Conversation.find({ listingId: listing._id, ...olderThan('createdAt', cursor) }, { renterId: 1, createdAt: 1 })
    .sort(NEWEST_FIRST).limit(limit + 1).lean()
  const { items, nextCursor } = toPage(rows, 'createdAt', limit)
  const renters = await readPeople(items.map(({ renterId }) => renterId))
  return {
    items: items.map(({ _id, renterId, createdAt }) => ({
      conversationId: String(_id),
      person: personView(renters.find((renter) => renter._id.equals(renterId)) ?? { _id: renterId, status: 'closed' }, 'renter'),
      since: createdAt,
    })),
    nextCursor,
  }
}
