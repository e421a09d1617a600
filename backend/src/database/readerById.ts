import type { Types } from 'mongoose'
import { ID_PATTERN } from '@latchkey/contract/schemas/common'
import { sharedQuery } from './sharedQuery'

type Id = Types.ObjectId | string

/** Reads records by id, in the order asked and less those that are absent. Other requests may be given the same record, so never change one. */
export const readerById = <Row extends { _id: Types.ObjectId }>(find: (ids: string[]) => Promise<Row[]>): (ids: Id[]) => Promise<Row[]> => {
  const read = sharedQuery(async (lists: readonly string[][]) => {
    const rows = new Map((await find([...new Set(lists.flat())])).map((row) => [String(row._id), row]))
    return lists.map((ids) => ids.flatMap((id) => rows.get(id) ?? []))
  })
  return async (given) => {
    // One caller's malformed id must not fail the query that others share.
    const ids = given.map(String).filter((id) => ID_PATTERN.test(id))
    return ids.length === 0 ? [] : read(ids)
  }
}
