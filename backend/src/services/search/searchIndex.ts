import { setTimeout as sleep } from 'node:timers/promises'
import { Types } from 'mongoose'
import pLimit from 'p-limit'
import { describeError, logger } from '@/logger'
import type { StoredListing } from '@/models/Listing'
import { Grid } from './grid'
import { entryOf, readHomes } from './readHomes'

type Id = Types.ObjectId | string

/** Homes that may have changed, and owners whose standing may have. */
export interface Changed { listingIds?: Id[], ownerIds?: Id[] }

const RETRY_MS = 500

const toObjectId = (id: string): Types.ObjectId => new Types.ObjectId(id)

const putAll = (grid: Grid, listings: StoredListing[]): void => {
  for (const listing of listings) {
    grid.put({ lat: listing.approxLat, lng: listing.approxLng }, entryOf(listing))
  }
}

/**
 * The grid, kept true to the database. A change only says which records to read again, and reads take turns,
 * so changes may be reported late, twice or out of order and an older state still never replaces a newer one.
 */
export class SearchIndex {
  grid = new Grid()
  private readonly inTurn = pLimit(1)
  private staleListings = new Set<string>()
  private staleOwners = new Set<string>()
  /** The read that has yet to start, which takes in everything reported until it does. */
  private nextRead?: Promise<void>
  private stopped = false

  /** How many records are waiting to be read again. */
  get backlog(): number {
    return this.staleListings.size + this.staleOwners.size
  }

  /** Searches use the old grid until the new one is whole. */
  rebuild(): Promise<void> {
    return this.inTurn(async () => {
      const grid = new Grid()
      await readHomes({ status: 'live' }, ({ live }) => putAll(grid, live))
      this.grid = grid
    })
  }

  /** Resolves once these records have been read again. It never rejects: a failed read is tried again by itself. */
  refresh({ listingIds = [], ownerIds = [] }: Changed): Promise<void> {
    listingIds.forEach((id) => this.staleListings.add(String(id)))
    ownerIds.forEach((id) => this.staleOwners.add(String(id)))
    this.nextRead ??= this.inTurn(() => this.readStale())
    return this.nextRead
  }

  async stop(): Promise<void> {
    this.stopped = true
    await this.inTurn(() => undefined)
  }

  private async readStale(): Promise<void> {
    const [listingIds, ownerIds] = [[...this.staleListings], [...this.staleOwners]]
    this.staleListings = new Set()
    this.staleOwners = new Set()
    this.nextRead = undefined
    if (this.stopped) {
      return
    }
    try {
      await this.readListings(listingIds)
      await this.readOwners(ownerIds)
    } catch (error) {
      logger.warn('search index not refreshed', describeError(error))
      void sleep(RETRY_MS, undefined, { ref: false }).then(() => this.refresh({ listingIds, ownerIds }))
    }
  }

  private async readListings(ids: string[]): Promise<void> {
    const gone = new Set(ids)
    if (ids.length > 0) {
      await readHomes({ _id: { $in: ids.map(toObjectId) } }, ({ live }) => {
        putAll(this.grid, live)
        live.forEach(({ _id }) => gone.delete(String(_id)))
      })
    }
    gone.forEach((id) => this.grid.remove(id))
  }

  private async readOwners(ids: string[]): Promise<void> {
    if (ids.length > 0) {
      await readHomes({ ownerId: { $in: ids.map(toObjectId) } }, ({ read, live }) => {
        read.forEach(({ _id }) => this.grid.remove(String(_id)))
        putAll(this.grid, live)
      })
    }
  }
}
