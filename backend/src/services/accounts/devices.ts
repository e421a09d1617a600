import Bowser from 'bowser'
import type * as z from 'zod'
import { PRODUCT_NAME } from '@latchkey/contract/product'
import type { deviceSchema } from '@latchkey/contract/schemas/account'
import type { Page, PageQuery } from '@latchkey/contract/schemas/common'
import { olderThan, toPage } from '@/database/paging'
import { notFound } from '@/errors'
import { accountWords } from '@/lang/account'
import { Session, type StoredSession } from '@/models/Session'
import type { Caller } from './caller'
import { endSession } from './sessions'

type DeviceView = z.input<typeof deviceSchema>

/** The phone app is known by the network library of its system. */
const nameOf = (userAgent: string): string => {
  if (userAgent.startsWith('okhttp/')) {
    return accountWords('androidApp', { product: PRODUCT_NAME })
  }
  if (userAgent.includes(' CFNetwork/')) {
    return accountWords('appleApp', { product: PRODUCT_NAME })
  }
  const parsed = userAgent ? Bowser.parse(userAgent) : undefined
  return parsed?.browser.name && parsed.os.name
    ? accountWords('browserOn', { browser: parsed.browser.name, system: parsed.os.name })
    : accountWords('unknownDevice')
}

export const deviceView = ({ _id, userAgent, createdAt, lastSeenAt }: StoredSession, caller: Caller): DeviceView =>
  ({ id: String(_id), name: nameOf(userAgent), current: _id.equals(caller.session._id), createdAt, lastSeenAt })

export const listDevices = async (caller: Caller, { cursor, limit }: PageQuery): Promise<Page<DeviceView>> => {
  const rows = await Session.find({ userId: caller.user._id, ...olderThan('createdAt', cursor) }).sort({ createdAt: -1, _id: -1 }).limit(limit + 1).lean()
  const { items, nextCursor } = toPage(rows, 'createdAt', limit)
  return { items: items.map((session) => deviceView(session, caller)), nextCursor }
}

export const signOutDevice = async (caller: Caller, sessionId: string): Promise<void> => {
  if (!await endSession(caller.user._id, sessionId)) {
    throw notFound()
  }
}
