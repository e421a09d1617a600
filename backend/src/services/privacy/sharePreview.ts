import { formatMonthlyRent } from '@latchkey/contract/lang/format'
import { messages } from '@latchkey/contract/lang/messages'
import { homePath, PRODUCT_NAME } from '@latchkey/contract/product'
import { gallerySources } from '@latchkey/contract/rules/gallerySources'
import { ID_PATTERN } from '@latchkey/contract/schemas/common'
import type { Photo } from '@latchkey/contract/schemas/listingViews'
import { publicUrl } from '@/config/settings'
import { isDatabaseAway } from '@/database/faults'
import { previewWords } from '@/lang/sharePreview'
import { html, type Markup } from '@/mail/markup'
import { loadHome } from '@/services/listings/homes'
import { cardOrWithheldView, type CardView } from './views'

/** The tags that a home's own replace. */
const GENERAL_TAGS = /<title>[^<]*<\/title>|<meta\s+(?:name="description"|property="og:\w+")[^>]*>/g

/** Where the website's page shows a photo before its script has run. */
const PHOTO_SLOT = '<div id="first-photo">'

const photoTags = (photo: Photo): Markup => html`
    <meta property="og:image" content="${publicUrl()}${photo.url}">
    <meta property="og:image:width" content="${photo.width}">
    <meta property="og:image:height" content="${photo.height}">
    <meta name="twitter:card" content="summary_large_image">`

const firstPhoto = (photo: Photo | null): string => {
  const sources = photo && gallerySources(photo)
  return sources ? html`<img srcset="${sources.srcSet}" sizes="${sources.sizes}" alt="" fetchpriority="high">`.source : ''
}

const previewTags = ({ id, title, available, rentPcm, approxArea: area, photo, demo }: CardView): Markup => {
  const url = publicUrl() + homePath(id)
  const description = available
    ? previewWords('toRent', { rent: formatMonthlyRent(rentPcm), area })
    : previewWords('gone', { label: messages('noLongerAvailable'), area })
  return html`<title>${previewWords('pageTitle', { title, product: PRODUCT_NAME })}</title>
    <meta name="description" content="${description}">
    <link rel="canonical" href="${url}">
    <meta property="og:type" content="website">
    <meta property="og:site_name" content="${PRODUCT_NAME}">
    <meta property="og:url" content="${url}">
    <meta property="og:title" content="${title}">
    <meta property="og:description" content="${description}">
    ${photo !== null && photoTags(photo)}
    ${(demo || !available) && html`<meta name="robots" content="noindex">`}`
}

const cardAt = async (path: string): Promise<CardView | undefined> => {
  const id = path.slice(homePath('').length).replace(/\/$/, '')
  const home = path.startsWith(homePath('')) && ID_PATTERN.test(id) ? await loadHome(id) : undefined
  const card = home && home.listing.status !== 'draft' ? cardOrWithheldView(home) : undefined
  return card?.withheld ? undefined : card
}

/**
 * The website's page for a path, with a home's share preview and first photo where the path is a home's.
 * It never knows who is asking, so a contact's link previews just as a stranger's does.
 */
export const withSharePreview = async (page: string, path: string): Promise<string> => {
  // With the database away the plain page is still of use: it shows what the browser has kept.
  const card = await cardAt(path).catch((error: unknown) => isDatabaseAway(error) ? undefined : Promise.reject(error))
  if (!card) {
    return page
  }
  return page.replace(GENERAL_TAGS, '')
    .replace('</head>', () => `${previewTags(card).source}</head>`)
    .replace(PHOTO_SLOT, () => PHOTO_SLOT + firstPhoto(card.photo))
}
