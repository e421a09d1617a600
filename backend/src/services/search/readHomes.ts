import type { mongo } from 'mongoose'
import { readerById } from '@/database/readerById'
import { Listing, type StoredListing } from '@/models/Listing'
import { isLive, loadHomes, withOwners, type Home } from '@/services/listings/homes'
import type { Entry } from './cell'

/** Small enough that a batch is garbage before it is old, which keeps the heap from swelling during a build. */
const BATCH = 1_000

/** All that the index reads of a listing. */
const INDEXED = Object.fromEntries([
  'ownerId',
  'status',
  'demo',
  'approxLat',
  'approxLng',
  'publishedAt',
  'rentPcm',
  'bedrooms',
  'propertyType',
  'furnished',
  'petsAllowed',
  'studentsSuitable',
].map((field) => [field, 1]))

const CARD = { ...INDEXED, 'masked.title': 1, 'approxArea': 1, 'availableFrom': 1, 'photos': { $slice: 1 } }

/** `String(id)` is a chain of joined pieces, several times the size of the same text in one piece. */
const compactId = ({ id }: mongo.ObjectId): string => Buffer.from(id).toString('hex')

export const entryOf = ({ _id, publishedAt, rentPcm, bedrooms, propertyType, furnished, petsAllowed, studentsSuitable }: StoredListing): Entry =>
  ({ id: compactId(_id), publishedMs: publishedAt?.getTime() ?? 0, rentPcm, bedrooms, propertyType, furnished, petsAllowed, studentsSuitable })

export interface Batch {
  read: StoredListing[]
  /** Those that may be shown, given their owners. */
  live: StoredListing[]
}

/** Whether a home is live depends on these alone, so one of an owner's homes can answer for the others like it. */
const standingOf = ({ ownerId, status, demo }: StoredListing): string => `${ownerId.toHexString()} ${status} ${demo}`

const liveAmong = async (listings: StoredListing[]): Promise<StoredListing[]> => {
  const standings = listings.map(standingOf)
  const examples = new Map(listings.map((listing, at) => [standings[at], listing]))
  const live = new Set((await withOwners([...examples.values()])).filter(isLive).map((home) => standingOf(home.listing)))
  return listings.filter((_listing, at) => live.has(standings[at] as string))
}

/** Reads listings a batch at a time, with the indexed fields only. It uses the driver's cursor, since Mongoose's is slow over a whole collection. */
export const readHomes = async (filter: mongo.Document, onBatch: (batch: Batch) => void): Promise<void> => {
  // A write that a failover undoes sends no change, so only what a majority holds may enter the index.
  const cursor = Listing.collection.find<StoredListing>(filter, { projection: INDEXED, readConcern: 'majority', batchSize: BATCH })
  try {
    while (await cursor.hasNext()) {
      const read = cursor.readBufferedDocuments()
      // The database finds the next batch while this one's owners are read.
      const [live] = await Promise.all([liveAmong(read), cursor.hasNext()])
      onBatch({ read, live })
    }
  } finally {
    await cursor.close()
  }
}

const readCards = readerById((ids) => Listing.find({ _id: { $in: ids } }, CARD).lean<StoredListing[]>())

/** The homes of one page, without their address or the long texts that no card shows. */
export const readPage = (ids: string[]): Promise<Map<string, Home>> => loadHomes(ids, readCards)
