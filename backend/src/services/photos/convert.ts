import { once } from 'node:events'
import { Worker } from 'node:worker_threads'
import { fileTypeFromBuffer } from 'file-type'
import pLimit from 'p-limit'
import sharp, { type Metadata } from 'sharp'
import { workerPath } from '@/config/paths'
import { settings } from '@/config/settings'
import { badInput, tooLarge } from '@/errors'
import { listingWords } from '@/lang/listings'
import { encodeSizes, type EncodedSizes } from './encode'
import type { HeicTask } from './heic.worker'

const ACCEPTED = ['jpg', 'png', 'apng', 'webp', 'avif', 'heic']
const MEGAPIXEL = 1_000_000
/** A camera sold as 64 megapixels makes 9248 by 6944, which is a little more. */
const ROUNDING = 0.5
const LARGE = 16 * MEGAPIXEL

/** Node has four threads for such work, and signing in and compressing replies need the others. */
export const CONVERTED_AT_ONCE = 2
const inTurn = pLimit(CONVERTED_AT_ONCE)
/** Some formats are decoded whole, so two large photos are never open together. */
const largeInTurn = pLimit(1)

const convertHeic = async (task: HeicTask): Promise<EncodedSizes | undefined> => {
  // The decoder prints its complaints, which `stdout` keeps out of the log.
  const worker = new Worker(workerPath('heic'), { workerData: task, stdout: true, execArgv: [] })
  worker.stdout.resume()
  let sizes: EncodedSizes | undefined
  await once(worker.on('message', (made) => sizes = made), 'exit')
  return sizes
}

const damaged = (): Promise<never> => Promise.reject(badInput({ photo: listingWords('damagedPhoto') }))

/** The type is judged first, so that an upload never reaches sharp's readers of other formats, such as SVG. */
const inspect = async (bytes: Uint8Array): Promise<Metadata> => {
  const type = await fileTypeFromBuffer(bytes).catch(damaged)
  if (!type || !ACCEPTED.includes(type.ext)) {
    throw badInput({ photo: listingWords('notAPhoto') })
  }
  const header = await sharp(bytes, { limitInputPixels: false, failOn: 'error' }).metadata().catch(damaged)
  if (header.width * header.height > (settings.MAX_PHOTO_MEGAPIXELS + ROUNDING) * MEGAPIXEL) {
    throw tooLarge(listingWords('tooManyPixels', { limit: settings.MAX_PHOTO_MEGAPIXELS }))
  }
  return header
}

/** Turns an original into the sizes that are kept. `read` is called only when its turn comes, so a queue costs no memory. */
export const convertPhoto = (read: () => Promise<Uint8Array>): Promise<EncodedSizes> => inTurn(async () => {
  const bytes = await read()
  const { width, height, compression, pagePrimary = 0 } = await inspect(bytes)
  // Mere warnings are let through, since some phones' own photos raise them.
  const convert = (): Promise<EncodedSizes | undefined> => compression === 'hevc'
    ? convertHeic({ bytes, page: pagePrimary })
    : encodeSizes(sharp(bytes, { failOn: 'error', limitInputPixels: false }))
  return await (width * height > LARGE ? largeInTurn(convert) : convert()).catch(damaged) ?? damaged()
})
