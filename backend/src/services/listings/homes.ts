import type { Types } from 'mongoose'
import type { ListingStatus } from '@latchkey/contract/choices'
import { settings } from '@/config/settings'
import { readerById } from '@/database/readerById'
import { Listing, type StoredListing } from '@/models/Listing'
import { readPeople } from '@/services/accounts/readPeople'
import type { Named } from '@/services/accounts/userViews'

/** A listing with its owner, whose standing decides whether it may be shown. */
export interface Home { listing: StoredListing, owner: Named }

const readListings = readerById((ids) => Listing.find({ _id: { $in: ids } }).lean<StoredListing[]>())

/** Joins listings to their owners in one query. Demo homes drop out where they are not served. */
export const withOwners = async (listings: StoredListing[]): Promise<Home[]> => {
  const served = listings.filter((listing) => settings.DEMO || !listing.demo)
  const owners = await readPeople(served.map((listing) => listing.ownerId))
  const ownerById = new Map(owners.map((owner) => [String(owner._id), owner]))
  return served.flatMap((listing) => {
    const owner = ownerById.get(String(listing.ownerId))
    return owner ? [{ listing, owner }] : []
  })
}

/** Homes by id, in two queries however many are asked for. */
export const loadHomes = async (ids: (Types.ObjectId | string)[], read: typeof readListings = readListings): Promise<Map<string, Home>> => {
  const homes = await withOwners(await read(ids))
  return new Map(homes.map((home) => [String(home.listing._id), home]))
}

export const loadHome = async (id: Types.ObjectId | string): Promise<Home | undefined> => (await loadHomes([id])).get(String(id))

/** The status that counts. Suspending or closing an account changes one record, and its homes follow at once from here. */
export const statusOf = ({ listing, owner }: Home): ListingStatus => {
  if (listing.status === 'draft' || owner.status === 'active') {
    return listing.status
  }
  return owner.status === 'closed' ? 'withdrawn' : 'hidden'
}

export const isLive = (home: Home): boolean => statusOf(home) === 'live'

/** Nothing of it may be shown but "No longer available". */
export const isWithheld = (home: Home): boolean => home.owner.status === 'closed' || statusOf(home) === 'hidden'
