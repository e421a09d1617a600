import type { Types } from 'mongoose'
import type { Page } from '@latchkey/contract/schemas/common'
import { badInput } from '@/errors'
import { refusals } from '@/lang/refusals'

/** A place in a list that runs newest first, with the id breaking ties. */
const CURSOR = /^(\d{1,15})\.([0-9a-f]+)$/
const ID_LENGTH = { objectId: 24, emailKey: 64 }

/** The filter for records after a cursor, in a list sorted by `{ [field]: -1, _id: -1 }`. */
export const olderThan = (field: string, cursor: string | undefined, keyedBy: keyof typeof ID_LENGTH = 'objectId'): Record<string, unknown> => {
  if (cursor === undefined) {
    return {}
  }
  const [, time, id] = CURSOR.exec(cursor) ?? []
  if (!time || id?.length !== ID_LENGTH[keyedBy]) {
    throw badInput({ cursor: refusals('badCursor') })
  }
  const at = new Date(Number(time))
  return { [field]: { $lte: at }, $or: [{ [field]: { $lt: at } }, { _id: { $lt: id } }] }
}

/** Makes a page from a query that asked for `limit + 1` records. */
export const toPage = <Field extends string, Row extends { _id: Types.ObjectId | string } & Record<Field, Date>>(rows: Row[], field: Field, limit: number): Page<Row> => {
  const items = rows.slice(0, limit)
  const last = items.at(-1)
  return { items, nextCursor: last && rows.length > limit ? `${last[field].getTime()}.${last._id}` : null }
}
