import type * as z from 'zod'
import type { Page } from '@latchkey/contract/schemas/common'
import type { auditEntrySchema, AuditQuery, Party } from '@latchkey/contract/schemas/moderation'
import { olderThan, toPage } from '@/database/paging'
import { AuditEntry, type StoredAuditEntry } from '@/models/AuditEntry'
import { followLead, followLeads, leadOfRef, partyOrNull, type Person } from './people'

export type Deed = Pick<StoredAuditEntry, 'action' | 'moderatorId' | 'listingId' | 'reportId'> & { reason?: string, subject?: Person }

/** Call it in the transaction of the deed itself. */
export const recordDeed = async ({ subject, ...deed }: Deed): Promise<void> => {
  await AuditEntry.create({ ...deed, subjectId: subject?.user?._id, subjectKey: subject?.key })
}

const formerModerator = (ref: string): Party => ({ ref, displayName: null, closed: true, suspended: false })

export const readAuditLog = async ({ account, listingId, reportId, cursor, limit }: AuditQuery): Promise<Page<z.input<typeof auditEntrySchema>>> => {
  const about = {
    ...account !== undefined && { subjectKey: (await followLead(leadOfRef(account)))?.key ?? account },
    ...listingId && { listingId },
    ...reportId && { reportId },
  }
  const rows = await AuditEntry.find({ ...about, ...olderThan('createdAt', cursor) }).sort({ createdAt: -1, _id: -1 }).limit(limit + 1).lean()
  const { items, nextCursor } = toPage(rows, 'createdAt', limit)
  const [moderators, subjects] = await Promise.all([
    followLeads(items.map(({ moderatorId }) => ({ id: moderatorId }))),
    followLeads(items.map(({ subjectId, subjectKey }) => ({ id: subjectId, key: subjectKey }))),
  ])
  return {
    items: items.map((entry, index) => ({
      id: String(entry._id),
      action: entry.action,
      reason: entry.reason,
      moderator: entry.moderatorId ? partyOrNull(moderators[index]) ?? formerModerator(String(entry.moderatorId)) : null,
      subject: partyOrNull(subjects[index]),
      listingId: entry.listingId?.toString() ?? null,
      reportId: entry.reportId?.toString() ?? null,
      createdAt: entry.createdAt,
    })),
    nextCursor,
  }
}
