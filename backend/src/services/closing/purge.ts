import { Report } from '@/models/Report'
import { inBatches } from './batches'
import { pruneConversations } from './conversations'
import { pastKeeping } from './reports'

/** Deletes the reports whose time is up, with whatever was kept only for them. Other things that are kept expire by their own index. */
export const purgeReports = async (): Promise<void> => {
  for await (const reports of inBatches(Report.find(pastKeeping(), { targetId: 1 }).lean())) {
    // Conversations first: after a crash, the reports are what leads back to them.
    await pruneConversations({ _id: { $in: reports.map(({ targetId }) => targetId) } })
    await Report.deleteMany({ _id: { $in: reports.map(({ _id }) => _id) }, ...pastKeeping() })
  }
}
