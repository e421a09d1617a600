import { subDays } from 'date-fns'
import type { QueryFilter, Types } from 'mongoose'
import { RETENTION } from '@latchkey/contract/rules/retention'
import { Report, type StoredReport } from '@/models/Report'

/** Takes a leaver's id off the reports by them and about them. Their email key stays on the latter, for moderators to act on. */
export const unlinkReports = async (userId: Types.ObjectId): Promise<void> => {
  await Report.updateMany({ reporterId: userId }, { $unset: { reporterId: 1 }, $set: { unlinked: true } })
  await Report.updateMany({ subjectId: userId }, { $unset: { subjectId: 1 }, $set: { unlinked: true } })
}

/** The reports that outlived an account and have now had their time. */
export const pastKeeping = (): QueryFilter<StoredReport> =>
  ({ unlinked: true, settledAt: { $lte: subDays(new Date(), RETENTION.settledReportDays) } })
