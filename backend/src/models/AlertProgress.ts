import { model, Schema } from 'mongoose'
import { PLAIN } from './fields'

/** The one record of how far alerts have got through the rounds of publications. */
export interface StoredAlertProgress {
  _id: string
  latestRound: number
  /** Every instant alert has been told of this round and those before it. */
  instantThrough: number
}

export const AlertProgress = model('AlertProgress', new Schema<StoredAlertProgress>({
  _id: String,
  latestRound: { type: Number, default: 0 },
  instantThrough: { type: Number, default: 0 },
}, PLAIN), 'alertProgress')
