import { model, Schema, type Types } from 'mongoose'
import { PLAIN, timeNow, userRef } from './fields'

/** One size of a photo, as a file in the GridFS bucket `photos`. */
export interface StoredPhotoFile {
  /** Its URL, which is random. */
  _id: string
  filename: string
  length: number
  chunkSize: number
  uploadDate: Date
  ownerId: Types.ObjectId
  width: number
  height: number
  /** How many listings show it. */
  uses: number
  /** When it is deleted, if it has no uses by then. */
  purgeAt: Date
}

const schema = new Schema<StoredPhotoFile>({
  _id: String,
  filename: String,
  length: Number,
  chunkSize: Number,
  uploadDate: timeNow,
  ownerId: { ...userRef, index: true },
  width: Number,
  height: Number,
  uses: { type: Number, default: 0 },
  purgeAt: Date,
}, PLAIN)
schema.index({ purgeAt: 1 }, { partialFilterExpression: { uses: 0 } })

export const PhotoFile = model('PhotoFile', schema, 'photos.files')
