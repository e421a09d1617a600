import { addDays } from 'date-fns'
import type { Types } from 'mongoose'
import { RETENTION } from '@latchkey/contract/rules/retention'
import type { Photo } from '@latchkey/contract/schemas/listingViews'
import { settings } from '@/config/settings'
import { DAY, spend } from '@/database/rateLimit'
import { inTransaction } from '@/database/transaction'
import { listingWords } from '@/lang/listings'
import { convertPhoto } from './convert'
import type { Original } from './decoders'
import { deleteSomeFiles, writePhoto } from './photoFiles'
import { inOwnQueue } from './uploadQueue'

/** Receives an original, and lends `use` a way to read it. */
export type Receive = <Result>(use: (original: Original) => Promise<Result>) => Promise<Result>

/** Takes a user's upload. It is kept for a while, and for good once a listing shows it. Limits are checked before any of it is received. */
export const storeUpload = async (ownerId: Types.ObjectId, receive: Receive): Promise<Photo> => {
  const limit = settings.PHOTOS_PER_DAY
  const sizes = await inOwnQueue(String(ownerId), async (inTurn) => {
    await spend({ name: 'photos', limit, seconds: DAY, reason: listingWords('tooManyPhotos', { limit }) }, String(ownerId))
    return receive((original) => inTurn(() => convertPhoto(original)))
  })
  return writePhoto(ownerId, sizes, addDays(new Date(), RETENTION.unusedPhotoDays))
}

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
