import DataLoader from 'dataloader'
import type { Types } from 'mongoose'
import { ID_PATTERN } from '@latchkey/contract/schemas/common'
import { isInTransaction } from './transaction'

type Id = Types.ObjectId | string

/**
 * Reads records by id, in the order asked and less those that are absent. Requests that arrive together share one query,
 * since a round trip costs more than the records do. Nothing is cached, and a record may be shared, so never change one.
 */
export const readerById = <Row extends { _id: Types.ObjectId }>(find: (ids: string[]) => Promise<Row[]>): (ids: Id[]) => Promise<Row[]> => {
  const readEach = async (lists: readonly string[][]): Promise<Row[][]> => {
    const rows = new Map((await find([...new Set(lists.flat())])).map((row) => [String(row._id), row]))
    return lists.map((ids) => ids.flatMap((id) => rows.get(id) ?? []))
  }
  const together = new DataLoader(readEach, { cache: false, maxBatchSize: 100, batchScheduleFn: (run) => setImmediate(run) })
  return async (given) => {
    // One caller's malformed id must not fail the query that others share.
    const ids = given.map(String).filter((id) => ID_PATTERN.test(id))
    if (ids.length === 0) {
      return []
    }
    // A transaction must see its own writes, and must not lend its session to anyone else.
    return isInTransaction() ? (await readEach([ids])).flat() : together.load(ids)
  }
}
