import type { Photo } from '../schemas/listingViews'
import { cardPhotoUrl, PHOTO_SIDES } from './photoSizes'

/** How a home's page asks for a photo. The served page asks for the first in just this way, or it would be fetched twice. */
export const gallerySources = ({ url }: Photo): { srcSet: string, sizes: string } => ({
  srcSet: `${cardPhotoUrl(url)} ${PHOTO_SIDES.card}w, ${url} ${PHOTO_SIDES.gallery}w`,
  // The card size is sharp enough on a phone, whose dense screen would otherwise ask for one with six times the pixels.
  sizes: '(min-width: 960px) 760px, (max-width: 480px) and (min-resolution: 2dppx) 260px, 100vw',
})
