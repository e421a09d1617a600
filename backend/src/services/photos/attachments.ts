import { addDays } from 'date-fns'
import type { Types } from 'mongoose'
import type { Photo } from '@latchkey/contract/schemas/listingViews'
import { badInput } from '@/errors'
import { listingWords } from '@/lang/listings'
import { PhotoFile } from '@/models/PhotoFile'
import { fileIdsOf } from './photoFiles'

/** A form that is still open elsewhere may put a removed photo back. */
const DAYS_AFTER_REMOVAL = 1

/** The photos that a listing asks for, with their true sizes. Each must be on it already, or an upload of its owner's. */
export const resolvePhotos = async (ownerId: Types.ObjectId, wanted: { url: string }[], current: Photo[] = []): Promise<Photo[]> => {
  const files = await PhotoFile.find({ _id: { $in: wanted.map(({ url }) => url).filter((url) => url.endsWith('.jpg')) }, ownerId }).lean()
  const allowed = [...current, ...files.map(({ _id, width, height }) => ({ url: _id, width, height }))]
  const photos = wanted.map(({ url }, index) => {
    const photo = allowed.find((candidate) => candidate.url === url)
    if (!photo) {
      throw badInput({ [`photos.${index}`]: listingWords('unknownPhoto') })
    }
    return photo
  })
  return [...new Set(photos)]
}

const countUses = async (photos: Photo[], others: Photo[], step: 1 | -1): Promise<void> => {
  const urls = photos.map(({ url }) => url).filter((url) => !others.some((other) => other.url === url))
  if (urls.length > 0) {
    await PhotoFile.updateMany(
      { _id: { $in: fileIdsOf(urls) } },
      { $inc: { uses: step }, $set: { purgeAt: addDays(new Date(), DAYS_AFTER_REMOVAL) } },
    )
  }
}

/** Records which photos a listing has gained and lost. Call it in the transaction that saves the listing. */
export const recordPhotoUses = async (before: Photo[], after: Photo[]): Promise<void> => {
  await countUses(after, before, 1)
  await countUses(before, after, -1)
}
