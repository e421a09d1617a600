import { model, Schema, type Types } from 'mongoose'
import { PLAIN, timeNow, userRef } from './fields'

export interface StoredBlock { _id: Types.ObjectId, blockerId: Types.ObjectId, blockedId: Types.ObjectId, createdAt: Date }

const schema = new Schema<StoredBlock>({ blockerId: userRef, blockedId: { ...userRef, index: true }, createdAt: timeNow }, PLAIN)
schema.index({ blockerId: 1, blockedId: 1 }, { unique: true })
schema.index({ blockerId: 1, createdAt: -1, _id: -1 })

export const Block = model('Block', schema, 'blocks')
