import { addDays } from 'date-fns'
import type { Types } from 'mongoose'
import { RETENTION } from '@latchkey/contract/rules/retention'
import type { Photo } from '@latchkey/contract/schemas/listingViews'
import { settings } from '@/config/settings'
import { DAY, spend } from '@/database/rateLimit'
import { inTransaction } from '@/database/transaction'
import { listingWords } from '@/lang/listings'
import { convertPhoto } from './convert'
import { deleteSomeFiles, writePhoto } from './photoFiles'

/** Counts an upload against its sender's daily limit, before any of it is read. */
export const admitUpload = (ownerId: Types.ObjectId): Promise<void> => {
  const limit = settings.PHOTOS_PER_DAY
  return spend({ name: 'photos', limit, seconds: DAY, reason: listingWords('tooManyPhotos', { limit }) }, String(ownerId))
}

/** Keeps a user's upload for a while, and for good once a listing shows it. */
export const storeUpload = async (ownerId: Types.ObjectId, read: () => Promise<Uint8Array>): Promise<Photo> =>
  writePhoto(ownerId, await convertPhoto(read), addDays(new Date(), RETENTION.unusedPhotoDays))

/** Deletes every photo of one owner. It is safe to repeat, and needs no transaction. */
export const erasePhotosOf = async (ownerId: Types.ObjectId): Promise<void> => {
  while (await deleteSomeFiles({ ownerId })) {
    continue
  }
}

/** Deletes photos that no listing shows. Each batch is a transaction, so it and a save that attaches one cannot both commit. */
export const purgeUnusedPhotos = async (): Promise<void> => {
  while (await inTransaction(() => deleteSomeFiles({ uses: 0, purgeAt: { $lte: new Date() } }))) {
    continue
  }
}
