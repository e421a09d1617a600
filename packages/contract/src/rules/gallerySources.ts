import type { Photo } from '../schemas/listingViews'
import { cardPhotoUrl, PHOTO_SIDES } from './photoSizes'

/** How a home's page asks for a photo. The served page preloads the first in just this way, or it would be fetched twice. */
export const gallerySources = ({ url }: Photo): { srcSet: string, sizes: string } => ({
  srcSet: `${cardPhotoUrl(url)} ${PHOTO_SIDES.card}w, ${url} ${PHOTO_SIDES.gallery}w`,
  sizes: '(min-width: 960px) 760px, 100vw',
})
