import type * as z from 'zod'
import { LISTING_STATUSES } from '@latchkey/contract/choices'
import type { Page, PageQuery } from '@latchkey/contract/schemas/common'
import type { accountFileSchema, Action, ListingRow } from '@latchkey/contract/schemas/moderation'
import { olderThan, toPage } from '@/database/paging'
import { emailKeyOf } from '@/database/secret'
import { conflict, notFound } from '@/errors'
import { moderationWords } from '@/lang/moderation'
import { PRIORITY } from '@/mail/queue'
import { AuditEntry } from '@/models/AuditEntry'
import { EnquiryRefusals } from '@/models/EnquiryRefusals'
import { Listing } from '@/models/Listing'
import { Mail } from '@/models/Mail'
import { Report, UNSETTLED } from '@/models/Report'
import { Suspension } from '@/models/Suspension'
import { User } from '@/models/User'
import type { Caller } from '@/services/accounts/caller'
import { withOwners } from '@/services/listings/homes'
import { moderatorView } from '@/services/privacy/views'
import { refreshSearch } from '@/services/search'
import { act } from './act'
import { holdStanding } from './holdStanding'
import { followLead, leadOfRef, partyView, type Lead, type Person } from './people'

type AccountFileView = z.input<typeof accountFileSchema>

const PUBLISHED = LISTING_STATUSES.filter((status) => status !== 'draft')

const isOnRecord = async ({ key, user, suspensionReason }: Person): Promise<boolean> => Boolean(
  user ?? suspensionReason ?? await Report.exists({ subjectKey: key }) ?? await EnquiryRefusals.exists({ _id: key }) ?? await AuditEntry.exists({ subjectKey: key }),
)

/** Someone who has an account, or who left something behind them. */
export const findPerson = async (lead: Lead): Promise<Person> => {
  const person = await followLead(lead)
  if (!person || !await isOnRecord(person)) {
    throw notFound(moderationWords('noAccount'))
  }
  return person
}

const accountFileOf = async (person: Person): Promise<AccountFileView> => ({
  ...partyView(person),
  moderator: person.user?.moderator ?? false,
  createdAt: person.user?.createdAt ?? null,
  suspensionReason: person.suspensionReason ?? null,
  marked: await EnquiryRefusals.exists({ _id: person.key, marked: true }) !== null,
  openReports: await Report.countDocuments({ subjectKey: person.key, status: { $in: UNSETTLED } }),
})

export const readAccountFile = async (ref: string): Promise<AccountFileView> => accountFileOf(await findPerson(leadOfRef(ref)))

export const findAccountFile = async (email: string): Promise<AccountFileView> =>
  accountFileOf(await findPerson({ id: (await User.exists({ email }))?._id, key: emailKeyOf(email) }))

export const listListingsOf = async (ref: string, { cursor, limit }: PageQuery): Promise<Page<ListingRow>> => {
  const { user } = await findPerson(leadOfRef(ref))
  const rows = user
    ? await Listing.find({ ownerId: user._id, status: { $in: PUBLISHED }, ...olderThan('createdAt', cursor) }).sort({ createdAt: -1, _id: -1 }).limit(limit + 1).lean()
    : []
  const { items, nextCursor } = toPage(rows, 'createdAt', limit)
  return { items: (await withOwners(items)).map(moderatorView), nextCursor }
}

const changeStanding = (action: 'suspend' | 'reinstate', change: (person: Person, reason: string) => Promise<void>) =>
  async (caller: Caller, ref: string, input: Action): Promise<void> => {
    const { subject } = await act(caller, action, input, async () => {
      const person = await findPerson(leadOfRef(ref))
      await holdStanding(person.key)
      await change(person, input.reason)
      return { subject: person }
    })
    if (subject?.user) {
      await refreshSearch({ ownerIds: [subject.user._id] })
    }
  }

/** It is the email that is suspended, so a new account under it starts out suspended too. */
export const suspend = changeStanding('suspend', async ({ key, user, suspensionReason }, reason) => {
  if (suspensionReason !== undefined) {
    throw conflict('already_suspended', moderationWords('alreadySuspended'))
  }
  await Suspension.create({ _id: key, reason })
  if (user) {
    await User.updateOne({ _id: user._id }, { status: 'suspended', suspensionReason: reason })
    await Mail.deleteMany({ emailKey: key, priority: { $in: [PRIORITY.alert, PRIORITY.digest] } })
  }
})

export const reinstate = changeStanding('reinstate', async ({ key, user }) => {
  await Suspension.deleteOne({ _id: key }).orFail(() => conflict('not_suspended', moderationWords('notSuspended')))
  if (user) {
    await User.updateOne({ _id: user._id }, { status: 'active', $unset: { suspensionReason: 1 } })
  }
})
