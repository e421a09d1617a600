import type { Types } from 'mongoose'
import { homePath } from '@latchkey/contract/product'
import type { AuditAction } from '@latchkey/contract/rules/moderation'
import type { Action } from '@latchkey/contract/schemas/moderation'
import { publicUrl } from '@/config/settings'
import { badInput, forbidden } from '@/errors'
import { moderationWords } from '@/lang/moderation'
import { button, layOut, paragraph } from '@/mail/layout'
import { queueMail } from '@/mail/queue'
import { Report } from '@/models/Report'
import { admit, type Caller } from '@/services/accounts/caller'
import { holdOpen, writeAs } from '@/services/accounts/writeAs'
import { recordDeed } from './auditLog'
import type { Person } from './people'

const NOTICES = ['hideListing', 'restoreListing', 'suspend', 'reinstate'] as const

/** What an action touched. */
export interface Outcome { subject?: Person, listingId?: Types.ObjectId, reportId?: Types.ObjectId, title?: string }

/** Nobody judges their own case. */
export const refuseOwnCase = ({ user }: Caller, subject: Person | undefined): void => {
  if (subject?.user?._id.equals(user._id)) {
    throw forbidden('own_case', moderationWords('yourOwn'))
  }
}

const settleReport = async (reportId: string, { subject, listingId }: Outcome): Promise<Types.ObjectId> => {
  const report = await Report.findById(reportId).lean()
  if (!report || !((listingId && report.listingId.equals(listingId)) || (subject && report.subjectKey === subject.key))) {
    throw badInput({ reportId: moderationWords('otherReport') })
  }
  await Report.updateOne({ _id: report._id, status: { $ne: 'actioned' } }, { status: 'actioned', settledAt: new Date() })
  return report._id
}

const notify = async (to: string, action: AuditAction, reason: string, { listingId, title = '' }: Outcome): Promise<void> => {
  const notice = NOTICES.find((each) => each === action)
  if (notice) {
    const subject = moderationWords(`${notice}Subject`)
    const link = listingId ? button(moderationWords('openListing'), publicUrl() + homePath(String(listingId))) : button(moderationWords('openAccount'), `${publicUrl()}/account`)
    await queueMail([{ to, subject, ...layOut(subject, [paragraph(moderationWords(notice, { title })), paragraph(moderationWords('reason', { reason })), link]) }])
  }
}

/** Runs a moderator's action as one transaction with its audit entry, its email and the settling of its report. */
export const act = (caller: Caller, action: AuditAction, { reason, reportId }: Action, work: () => Promise<Outcome>): Promise<Outcome> =>
  writeAs(caller.user._id, async (user) => {
    admit('moderator', { ...caller, user })
    const outcome = await work()
    const { subject, listingId } = outcome
    refuseOwnCase(caller, subject)
    const recipient = subject?.user && await holdOpen(subject.user._id)
    if (recipient) {
      await notify(recipient.email, action, reason, outcome)
    }
    await recordDeed({ action, reason, moderatorId: user._id, subject, listingId, reportId: reportId ? await settleReport(reportId, outcome) : outcome.reportId })
    return outcome
  })
