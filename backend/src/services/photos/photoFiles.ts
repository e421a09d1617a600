// Photos are GridFS files written through their own models, because the driver's streams cannot join a transaction.
import type { QueryFilter, Types } from 'mongoose'
import { nanoid } from 'nanoid'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import type { Photo } from '@latchkey/contract/schemas/listingViews'
import { PhotoChunk } from '@/models/PhotoChunk'
import { PhotoFile, type StoredPhotoFile } from '@/models/PhotoFile'
import { writeAs } from '@/services/accounts/writeAs'
import type { EncodedSizes } from './encode'

const DELETED_AT_ONCE = 200

/** The files behind some photos, in every size. */
export const fileIdsOf = (urls: string[]): string[] => urls.flatMap((url) => [url, cardPhotoUrl(url)])

/** Stores every size or, if the owner's account has closed meanwhile, none. */
export const writePhoto = async (ownerId: Types.ObjectId, { gallery, card }: EncodedSizes, purgeAt: Date): Promise<Photo> => {
  const url = `/photos/${nanoid()}.jpg`
  const files = [{ _id: url, ...gallery }, { _id: cardPhotoUrl(url), ...card }]
  await writeAs(ownerId, async () => {
    await PhotoFile.insertMany(files.map(({ data, ...file }) => ({ ...file, ownerId, purgeAt, filename: file._id, length: data.length, chunkSize: data.length })))
    await PhotoChunk.insertMany(files.map(({ _id, data }) => ({ files_id: _id, n: 0, data: Buffer.from(data) })))
  })
  return { url, width: gallery.width, height: gallery.height }
}

/** The JPEG at a photo's URL, or at its card's. */
export const readPhoto = async (url: string): Promise<Uint8Array | undefined> => (await PhotoChunk.findOne({ files_id: url, n: 0 }))?.data

/** Deletes a batch of the files that match, and says whether there were any. Bytes go first, so a run cut short can be repeated. */
export const deleteSomeFiles = async (filter: QueryFilter<StoredPhotoFile>): Promise<boolean> => {
  const ids = (await PhotoFile.find(filter, { _id: 1 }).limit(DELETED_AT_ONCE).lean()).map((file) => file._id)
  await PhotoChunk.deleteMany({ files_id: { $in: ids } })
  await PhotoFile.deleteMany({ _id: { $in: ids } })
  return ids.length > 0
}
