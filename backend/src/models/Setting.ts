import { model, Schema } from 'mongoose'
import { PLAIN } from './fields'

/** A value that all nodes must agree on, such as the generated secret. */
export interface StoredSetting { _id: string, value: string }

export const Setting = model('Setting', new Schema<StoredSetting>({ _id: String, value: { type: String, required: true } }, PLAIN), 'settings')
