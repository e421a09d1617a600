import { model, Schema } from 'mongoose'
import { PLAIN } from './fields'

/** The bytes of a `PhotoFile`, which always fit one GridFS chunk. */
export interface StoredPhotoChunk { files_id: string, n: number, data: Buffer }

const schema = new Schema<StoredPhotoChunk>({ files_id: String, n: Number, data: Buffer }, PLAIN)
schema.index({ files_id: 1, n: 1 }, { unique: true })

export const PhotoChunk = model('PhotoChunk', schema, 'photos.chunks')
