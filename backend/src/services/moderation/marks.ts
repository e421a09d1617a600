// An enquiry reveals an address, so an account that keeps reaching the enquiry limit may be gathering them.
import type * as z from 'zod'
import type { Page, PageQuery } from '@latchkey/contract/schemas/common'
import type { Action, markSchema } from '@latchkey/contract/schemas/moderation'
import { olderThan, toPage } from '@/database/paging'
import { conflict } from '@/errors'
import { moderationWords } from '@/lang/moderation'
import { EnquiryRefusals } from '@/models/EnquiryRefusals'
import type { Caller } from '@/services/accounts/caller'
import { findPerson } from './accounts'
import { act } from './act'
import { followLeads, leadOfRef, partyView } from './people'

export const listMarks = async ({ cursor, limit }: PageQuery): Promise<Page<z.input<typeof markSchema>>> => {
  const rows = await EnquiryRefusals.find({ marked: true, ...olderThan('lastAt', cursor, 'emailKey') }).sort({ lastAt: -1, _id: -1 }).limit(limit + 1).lean()
  const { items, nextCursor } = toPage(rows, 'lastAt', limit)
  const people = await followLeads(items.map(({ _id, userId }) => ({ id: userId, key: _id })))
  return { items: items.map(({ _id, count, lastAt }, index) => ({ account: partyView(people[index] ?? { key: _id }), refusals: count, lastAt })), nextCursor }
}

export const clearMark = async (caller: Caller, ref: string, input: Action): Promise<void> => {
  await act(caller, 'clearMark', input, async () => {
    const subject = await findPerson(leadOfRef(ref))
    await EnquiryRefusals.deleteOne({ _id: subject.key, marked: true }).orFail(() => conflict('not_marked', moderationWords('notMarked')))
    return { subject }
  })
}
