import { setTimeout as sleep } from 'node:timers/promises'
import { mongo } from 'mongoose'
import { describeError, logger } from '@/logger'
import { database } from './connection'

export interface Watcher<Stored extends mongo.Document> {
  collections: string[]
  /** Further stages, to narrow or trim the events. */
  pipeline?: mongo.Document[]
  /** Adds the record as it now stands to each update. */
  lookUp?: boolean
  /** Awaited, so events are handled in order. */
  onChange: (change: mongo.ChangeStreamDocument<Stored>) => void | Promise<void>
  /** Events were missed for good, so rebuild from the database. Later changes follow through `onChange`. */
  onGap: () => void | Promise<void>
}

const RETRY_MS = 500
/** InvalidResumeToken, ChangeStreamFatalError and ChangeStreamHistoryLost. */
const CANNOT_RESUME = new Set([260, 280, 286])

const clusterTime = async (): Promise<mongo.Timestamp> => (await database().command({ ping: 1 })).operationTime

/**
 * Follows every change made from the moment this resolves, by any node, across failovers and outages.
 * @returns a function that stops it.
 */
export const watchChanges = async <Stored extends mongo.Document>(watcher: Watcher<Stored>): Promise<() => Promise<void>> => {
  let position: mongo.ChangeStreamOptions | undefined = { startAtOperationTime: await clusterTime() }
  let stream: mongo.ChangeStream<Stored> | undefined
  let stopped = false

  const follow = async (): Promise<void> => {
    if (!position) {
      const startAtOperationTime = await clusterTime()
      await watcher.onGap()
      position = { startAtOperationTime }
    }
    if (stopped) {
      return
    }
    const pipeline = [{ $match: { 'ns.coll': { $in: watcher.collections } } }, ...watcher.pipeline ?? []]
    stream = database().watch<Stored>(pipeline, { ...position, ...watcher.lookUp && { fullDocument: 'updateLookup' } })
    for await (const change of stream) {
      if (change.operationType === 'invalidate') {
        position = undefined
        return
      }
      await watcher.onChange(change)
      position = { resumeAfter: change._id }
    }
  }

  const following = (async () => {
    while (!stopped) {
      await follow().catch(async (error: unknown) => {
        if (stopped) {
          return
        }
        if (!(error instanceof mongo.MongoError) || CANNOT_RESUME.has(Number(error.code))) {
          position = undefined
        }
        logger.warn('change stream interrupted', { collections: watcher.collections, ...describeError(error) })
        await sleep(RETRY_MS)
      })
    }
  })()

  return async () => {
    stopped = true
    await stream?.close()
    await following
  }
}
