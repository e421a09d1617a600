import { model, Schema, type Types } from 'mongoose'
import { PLAIN } from './fields'

/** A home that has gone live, under the listing's own id. Only the last few weeks' are kept, so the collection stays small. */
export interface StoredPublication {
  _id: Types.ObjectId
  /** By the database's clock, so that the nodes' own need not agree. */
  announcedAt: Date
  /** The run that first saw it. Absent until then. */
  round?: number
  seenAt?: Date
}

const schema = new Schema<StoredPublication>({
  announcedAt: Date,
  round: { type: Number, index: true },
  seenAt: { type: Date, index: true },
}, PLAIN)

export const Publication = model('Publication', schema, 'publications')
