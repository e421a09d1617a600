import type { Types } from 'mongoose'
import type * as z from 'zod'
import type { ReportTarget } from '@latchkey/contract/choices'
import type { Page, PageQuery } from '@latchkey/contract/schemas/common'
import type { ReportInput, reportSchema } from '@latchkey/contract/schemas/safety'
import { olderThan, toPage } from '@/database/paging'
import { emailKeyOf } from '@/database/secret'
import { notFound } from '@/errors'
import { Conversation } from '@/models/Conversation'
import { Report, UNSETTLED, type StoredReport } from '@/models/Report'
import type { StoredUser } from '@/models/User'
import { holdOpen, writeAs } from '@/services/accounts/writeAs'
import { loadHome, loadHomes, type Home } from '@/services/listings/homes'
import { maskReport } from '@/services/privacy/maskReport'
import { cardOrWithheldView } from '@/services/privacy/views'

type ReportView = z.input<typeof reportSchema>
type Target = Pick<StoredReport, 'listingId' | 'listingText'> & { subjectId: Types.ObjectId, home?: Home }

/** What a report is about, if this reporter may know that it exists. */
const findTarget: Record<ReportTarget, (id: string, reporterId: Types.ObjectId) => Promise<Target | undefined>> = {
  listing: async (id) => {
    const home = await loadHome(id)
    const listing = home?.listing
    return listing && listing.status !== 'draft' ? { listingId: listing._id, listingText: listing.masked, subjectId: listing.ownerId, home } : undefined
  },
  conversation: async (id, reporterId) => {
    const conversation = await Conversation.findOne({ _id: id, $or: [{ renterId: reporterId }, { landlordId: reporterId }] }).lean()
    if (!conversation) {
      return undefined
    }
    const { listingId, renterId, landlordId } = conversation
    return { listingId, subjectId: renterId.equals(reporterId) ? landlordId : renterId, home: await loadHome(listingId) }
  },
}

/** Reports as the person who made them sees them. */
export const reportViews = async (reports: StoredReport[]): Promise<ReportView[]> => {
  const homes = await loadHomes(reports.map(({ listingId }) => listingId))
  return reports.map(({ _id, reporterId, targetType, targetId, listingId, reason, details, status, createdAt }) => {
    const home = homes.get(String(listingId))
    const card = home && cardOrWithheldView(home)
    const listingTitle = card && !card.withheld ? card.title : null
    return { id: String(_id), reporterId: String(reporterId), targetType, targetId: String(targetId), listingTitle, reason, details, status, createdAt }
  })
}

/** Makes a report, or gives back this user's unsettled one about the same thing. */
export const fileReport = async (user: StoredUser, input: ReportInput): Promise<ReportView> => {
  const report = await writeAs(user._id, async () => {
    const existing = await Report.findOne({ targetId: input.targetId, targetType: input.targetType, reporterId: user._id, status: { $in: UNSETTLED } }).lean()
    if (existing) {
      return existing
    }
    const target = await findTarget[input.targetType](input.targetId, user._id)
    if (!target) {
      throw notFound()
    }
    const { subjectId, home, ...about } = target
    const subject = await holdOpen(subjectId)
    const link = subject ? { subjectId, subjectKey: emailKeyOf(subject.email) } : { unlinked: true as const }
    return (await Report.create({ ...input, ...about, ...link, maskedDetails: maskReport(input.details, home?.listing), reporterId: user._id })).toObject()
  })
  return (await reportViews([report]))[0] as ReportView
}

export const listReports = async (user: StoredUser, { cursor, limit }: PageQuery): Promise<Page<ReportView>> => {
  const rows = await Report.find({ reporterId: user._id, ...olderThan('createdAt', cursor) }, { listingText: 0 }).sort({ createdAt: -1, _id: -1 }).limit(limit + 1).lean()
  const { items, nextCursor } = toPage(rows, 'createdAt', limit)
  return { items: await reportViews(items), nextCursor }
}
