import sharp, { type Sharp } from 'sharp'
import { PHOTO_SIDES, type PhotoSize } from '@latchkey/contract/rules/photoSizes'

export interface Encoded { data: Uint8Array, width: number, height: number }
export type EncodedSizes = Record<PhotoSize, Encoded>

const QUALITY = 80

// No photo is read twice, so a cache would only hold on to memory.
sharp.cache(false)

const fit = (image: Sharp, size: PhotoSize): Sharp => image.resize(PHOTO_SIDES[size], PHOTO_SIDES[size], { fit: 'inside', withoutEnlargement: true })

/** Makes every size, upright. They are encoded from bare pixels, so nothing else in the original can reach them. */
export const encodeSizes = async (original: Sharp): Promise<EncodedSizes> => {
  const pixels = await fit(original.autoOrient(), 'gallery').flatten({ background: 'white' }).raw().toBuffer({ resolveWithObject: true })
  const { width, height, channels } = pixels.info
  const encode = async (size: PhotoSize): Promise<Encoded> => {
    const { data, info } = await fit(sharp(pixels.data, { raw: { width, height, channels } }), size).jpeg({ quality: QUALITY }).toBuffer({ resolveWithObject: true })
    return { data, width: info.width, height: info.height }
  }
  return { gallery: await encode('gallery'), card: await encode('card') }
}
