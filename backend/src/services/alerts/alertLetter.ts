import { describeSearch } from '@latchkey/contract/lang/describeSearch'
import { formatAvailability, formatBeds, formatMonthlyRent, formatWeeklyRent } from '@latchkey/contract/lang/format'
import { propertyTypeLabel } from '@latchkey/contract/lang/labels'
import { homePath, PRODUCT_NAME } from '@latchkey/contract/product'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import { searchPath } from '@latchkey/contract/rules/searchPath'
import { publicUrl } from '@/config/settings'
import { alertWords } from '@/lang/alerts'
import { button, footnote, layOut, paragraph, type Block } from '@/mail/layout'
import { html, type Markup } from '@/mail/markup'
import type { Letter } from '@/mail/queue'
import type { StoredSavedSearch } from '@/models/SavedSearch'
import type { CardView } from '@/services/privacy/views'
import type { Digest } from './news'
import { unsubscribeUrl } from './unsubscribe'

const PHOTO_WIDTH = 120

const photoCell = ({ photo }: CardView, url: string): Markup | undefined => photo
  ? html`<td width="${PHOTO_WIDTH}" valign="top" style="padding:12px 12px 12px 0"><a href="${url}" tabindex="-1" aria-hidden="true"><img src="${new URL(cardPhotoUrl(photo.url), publicUrl()).href}" alt="" width="${PHOTO_WIDTH}" style="display:block;max-height:${PHOTO_WIDTH}px;object-fit:cover;border-radius:5px"></a></td>`
  : undefined

// A table, since that is the one layout that every mail client keeps.
const drawHome = (card: CardView): Block => {
  const url = publicUrl() + homePath(card.id)
  const [monthly, weekly] = [formatMonthlyRent(card.rentPcm), formatWeeklyRent(card.rentPw)]
  const facts = [...new Set([formatBeds(card.bedrooms), propertyTypeLabel(card.propertyType)]), formatAvailability(card.availableFrom)].join(' · ')
  return {
    text: [card.title, `${monthly} (${weekly})`, card.approxArea, facts, url].join('\n'),
    html: html`<table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="border-top:1px solid #ddd"><tr>${photoCell(card, url)}<td valign="top" style="padding:12px 0;font-size:14px;line-height:1.4"><a href="${url}" style="font-size:16px;font-weight:600;color:#0064c8">${card.title}</a><br><b style="font-size:16px;color:#1a1a1a">${monthly}</b> <span style="white-space:nowrap">(${weekly})</span><br>${card.approxArea}<br>${facts}</td></tr></table>`,
  }
}

/** One home goes into thousands of mails in a run, and is drawn once. */
const drawn = new WeakMap<CardView, Block>()

const homeBlock = (card: CardView): Block => {
  const block = drawn.get(card) ?? drawHome(card)
  drawn.set(card, block)
  return block
}

export const alertLetter = (to: string, alert: StoredSavedSearch, { cards, total }: Digest): Letter => {
  const subject = alertWords('subject', { count: total, name: alert.name })
  const url = unsubscribeUrl(alert._id)
  return {
    to,
    subject,
    headers: { 'List-Unsubscribe': `<${url}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    ...layOut(subject, [
      paragraph(describeSearch(alert)),
      ...cards.map(homeBlock),
      ...total > cards.length ? [paragraph(alertWords('more', { count: total - cards.length }))] : [],
      button(alertWords('seeAll'), publicUrl() + searchPath(alert)),
      footnote(alertWords('why', { product: PRODUCT_NAME }), { label: alertWords('unsubscribe'), url }),
    ]),
  }
}
