import { timingSafeEqual } from 'node:crypto'
import type { Types } from 'mongoose'
import { ALERTS_PATH } from '@latchkey/contract/rules/alerts'
import { publicUrl } from '@/config/settings'
import { keyedHash } from '@/database/secret'
import { alertWords } from '@/lang/alerts'
import { footnote, layOut, paragraph, type Block } from '@/mail/layout'
import { html } from '@/mail/markup'
import { SavedSearch } from '@/models/SavedSearch'

export interface WebPage { status: number, html: string }

const TOKEN_LENGTH = 32

const tokenFor = (id: Types.ObjectId | string): string => keyedHash('unsubscribe', String(id)).slice(0, TOKEN_LENGTH)

const isTokenFor = (id: string, token: string): boolean =>
  Buffer.byteLength(token) === TOKEN_LENGTH && timingSafeEqual(Buffer.from(token), Buffer.from(tokenFor(id)))

/** A link that can turn this one alert off, and do nothing else. */
export const unsubscribeUrl = (id: Types.ObjectId): string => `${publicUrl()}/api/alerts/${id}/unsubscribe?token=${tokenFor(id)}`

const page = (status: number, heading: string, blocks: Block[]): WebPage =>
  ({ status, html: layOut(heading, [...blocks, footnote('', { label: alertWords('manage'), url: publicUrl() + ALERTS_PATH })]).html })

const notice = (status: number, key: 'off' | 'gone' | 'badLink'): WebPage => page(status, alertWords(`${key}Heading`), [paragraph(alertWords(key))])

/** With no action, the form posts to the page's own link. */
const turnOffForm = (): Block => ({
  text: '',
  html: html`<form method="post"><button style="min-height:48px;padding:12px 20px;border:0;border-radius:5px;background:#1a1a1a;color:#fff;font:inherit;font-weight:600;cursor:pointer">${alertWords('turnOff')}</button></form>`,
})

/** Only asks, since mail scanners open every link. */
export const unsubscribePage = async (id: string, token: string): Promise<WebPage> => {
  if (!isTokenFor(id, token)) {
    return notice(404, 'badLink')
  }
  const alert = await SavedSearch.findById(id).lean()
  return alert?.active
    ? page(200, alertWords('askHeading'), [paragraph(alertWords('ask', { name: alert.name })), turnOffForm()])
    : notice(200, alert ? 'off' : 'gone')
}

export const unsubscribe = async (id: string, token: string): Promise<WebPage> => {
  if (isTokenFor(id, token)) {
    await SavedSearch.updateOne({ _id: id }, { active: false })
  }
  return unsubscribePage(id, token)
}
