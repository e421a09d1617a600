import type { QueryFilter } from 'mongoose'
import { Listing, type StoredListing } from '@/models/Listing'
import { isLive, withOwners } from '@/services/listings/homes'
import type { Entry } from './cell'

const BATCH = 10_000

/** All that the index reads of a listing. */
const INDEXED = 'ownerId status demo approxLat approxLng publishedAt rentPcm bedrooms propertyType furnished petsAllowed studentsSuitable'

export const entryOf = ({ _id, publishedAt, rentPcm, bedrooms, propertyType, furnished, petsAllowed, studentsSuitable }: StoredListing): Entry =>
  ({ id: String(_id), publishedMs: publishedAt?.getTime() ?? 0, rentPcm, bedrooms, propertyType, furnished, petsAllowed, studentsSuitable })

export interface Batch {
  read: StoredListing[]
  /** Those that may be shown, given their owners. */
  live: StoredListing[]
}

/** Reads listings a batch at a time, with the indexed fields only. */
export const readHomes = async (filter: QueryFilter<StoredListing>, onBatch: (batch: Batch) => void): Promise<void> => {
  // A write that a failover undoes sends no change, so only what a majority holds may enter the index.
  const cursor = Listing.find(filter, INDEXED).readConcern('majority').lean().cursor({ batchSize: BATCH })
  await cursor.eachAsync(async (read) => {
    onBatch({ read, live: (await withOwners(read)).filter(isLive).map((home) => home.listing) })
  }, { batchSize: BATCH })
}
