import pLimit from 'p-limit'
import { settings } from '@/config/settings'
import { badInput, tooLarge } from '@/errors'
import { listingWords } from '@/lang/listings'
import { logger } from '@/logger'
import type { Task } from './decoder.worker'
import { decode, type Original } from './decoders'
import type { EncodedSizes } from './encode'

const MEGAPIXEL = 1_000_000
/** A camera sold as 64 megapixels makes 9248 by 6944, which is a little more. */
const ROUNDING = 0.5
const LARGE = 16 * MEGAPIXEL

/** What a decoder may take: enough for the process and the file, and then for the costliest kind, a 12-bit AVIF with transparency. */
const MEMORY = { base: 300 * 1024 * 1024, perPixel: 26 }

export const CONVERTED_AT_ONCE = 2
const inTurn = pLimit(CONVERTED_AT_ONCE)
/** Some formats are decoded whole, so two large photos are never open together. */
const largeInTurn = pLimit(1)

const taskFor = (mostPixels: number): Task => ({ mostPixels, mostMemory: MEMORY.base + mostPixels * MEMORY.perPixel })

/** Turns an original into the sizes that are kept. It is read only when its turn comes, so a queue costs no memory. */
export const convertPhoto = (original: Original): Promise<EncodedSizes> => inTurn(async () => {
  const mostPixels = (settings.MAX_PHOTO_MEGAPIXELS + ROUNDING) * MEGAPIXEL
  const first = await decode(original, taskFor(Math.min(LARGE, mostPixels)), { reuse: true })
  const outcome = 'pixels' in first && first.pixels <= mostPixels ? await largeInTurn(() => decode(original, taskFor(first.pixels), { reuse: false })) : first
  if ('sizes' in outcome) {
    return outcome.sizes
  }
  if ('pixels' in outcome) {
    throw tooLarge(listingWords('tooManyPixels', { limit: settings.MAX_PHOTO_MEGAPIXELS }))
  }
  if (outcome.fault === 'outOfMemory') {
    logger.warn('a photo was refused for want of memory')
    throw tooLarge(listingWords('outOfMemory'))
  }
  throw badInput({ photo: listingWords(outcome.fault) })
})
