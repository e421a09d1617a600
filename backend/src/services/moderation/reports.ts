import { isDeepStrictEqual } from 'node:util'
import type * as z from 'zod'
import type { ReportStatus } from '@latchkey/contract/choices'
import { reportStatusLabel } from '@latchkey/contract/lang/reportLabels'
import { isSettled, REPORT_ACTIONS } from '@latchkey/contract/rules/moderation'
import type { Page, PageQuery } from '@latchkey/contract/schemas/common'
import type { ReportChange, reportedMessageSchema, reportFileSchema, reportRowSchema } from '@latchkey/contract/schemas/moderation'
import { olderThan, toPage } from '@/database/paging'
import { conflict, notFound } from '@/errors'
import { moderationWords } from '@/lang/moderation'
import { Conversation } from '@/models/Conversation'
import { Message } from '@/models/Message'
import { Report, UNSETTLED, type StoredReport } from '@/models/Report'
import type { Caller } from '@/services/accounts/caller'
import { loadHome, loadHomes, type Home } from '@/services/listings/homes'
import { moderatorView } from '@/services/privacy/views'
import { act, refuseOwnCase } from './act'
import { listingFileOf } from './listings'
import { maskForModerators } from './masking'
import { followLead, partyOrNull, type Person } from './people'

type ReportRowView = z.input<typeof reportRowSchema>

const rowOf = ({ _id, targetType, listingText, reason, status, createdAt }: StoredReport, home: Home | undefined): ReportRowView =>
  ({ id: String(_id), targetType, listingTitle: listingText?.title ?? (home && moderatorView(home).title) ?? '', reason, status, createdAt })

const openReport = async (caller: Caller, id: string): Promise<{ report: StoredReport, subject?: Person }> => {
  const report = await Report.findById(id).lean().orFail(() => notFound())
  const subject = await followLead({ id: report.subjectId, key: report.subjectKey })
  refuseOwnCase(caller, subject)
  return { report, subject }
}

export const listReportQueue = async ({ status, cursor, limit }: PageQuery & { status: ReportStatus }): Promise<Page<ReportRowView>> => {
  const rows = await Report.find({ status, ...olderThan('createdAt', cursor) }).sort({ createdAt: -1, _id: -1 }).limit(limit + 1).lean()
  const { items, nextCursor } = toPage(rows, 'createdAt', limit)
  const homes = await loadHomes(items.flatMap(({ listingText, listingId }) => listingText ? [] : listingId))
  return { items: items.map((report) => rowOf(report, homes.get(String(report.listingId)))), nextCursor }
}

export const readReportFile = async (caller: Caller, id: string): Promise<z.input<typeof reportFileSchema>> => {
  const { report, subject } = await openReport(caller, id)
  const [home, reporter] = await Promise.all([loadHome(report.listingId), followLead({ id: report.reporterId })])
  const [details = ''] = maskForModerators([report.maskedDetails ?? report.details], home?.listing)
  return {
    ...rowOf(report, home),
    details,
    reporter: partyOrNull(reporter, home?.listing),
    subject: partyOrNull(subject, home?.listing),
    home: home ? await listingFileOf(home) : null,
    textWhenReported: report.listingText && !isDeepStrictEqual(report.listingText, home?.listing.masked) ? report.listingText : null,
  }
}

/** The only way that a moderator can read messages: through a report of their conversation. */
export const readReportedMessages = async (caller: Caller, id: string, { cursor, limit }: PageQuery): Promise<Page<z.input<typeof reportedMessageSchema>>> => {
  const { report } = await openReport(caller, id)
  const conversation = report.targetType === 'conversation' && await Conversation.findById(report.targetId).lean()
  if (!conversation) {
    throw notFound()
  }
  const { _id: conversationId, renterId, landlordId } = conversation
  const [home, rows] = await Promise.all([
    loadHome(report.listingId),
    Message.find({ conversationId, audience: { $in: [renterId, landlordId] }, ...olderThan('sentAt', cursor) }).sort({ sentAt: -1, _id: -1 }).limit(limit + 1).lean(),
  ])
  const { items, nextCursor } = toPage(rows, 'sentAt', limit)
  // Masked in reading order, so that an address spread over two messages is found too.
  const bodies = maskForModerators(items.map(({ body, maskedBody }) => maskedBody ?? body).reverse(), home?.listing).reverse()
  return {
    items: items.map(({ _id, senderId, audience, kind, answers = [], sentAt }, index) => ({
      id: String(_id),
      kind,
      body: bodies[index] ?? '',
      answers: answers.map((answer) => {
        const [question = '', value = ''] = maskForModerators([answer.question, answer.maskedValue ?? answer.value], home?.listing)
        return { ...answer, question, value }
      }),
      from: senderId.equals(renterId) ? 'renter' : 'landlord',
      delivered: audience.length > 1,
      sentAt,
    })),
    nextCursor,
  }
}

export const changeReport = async (caller: Caller, id: string, { status, reason }: ReportChange): Promise<void> => {
  await act(caller, REPORT_ACTIONS[status], { reason }, async () => {
    const { report: { _id, targetId, reporterId, listingId, status: current }, subject } = await openReport(caller, id)
    // A settled report can only be reopened, so that a page left open cannot overturn a colleague's decision.
    if (status === current || (isSettled(current) && status !== 'open')) {
      throw conflict('report_moved', moderationWords('reportMoved', { status: reportStatusLabel(current) }))
    }
    if (!isSettled(status) && reporterId && await Report.exists({ targetId, reporterId, status: { $in: UNSETTLED }, _id: { $ne: _id } })) {
      throw conflict('reported_again', moderationWords('reportedAgain'))
    }
    await Report.updateOne({ _id }, isSettled(status) ? { status, settledAt: new Date() } : { status, $unset: { settledAt: 1 } })
    return { subject, listingId, reportId: _id }
  })
}
