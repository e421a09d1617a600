import { addDays } from 'date-fns'
import { model, Schema, type Types } from 'mongoose'
import { AUDIT_ACTIONS, type AuditAction } from '@latchkey/contract/rules/moderation'
import { RETENTION } from '@latchkey/contract/rules/retention'
import { expiry, listingRef, PLAIN, timeNow, userRef } from './fields'

/** One thing that a moderator or the operator did. It holds ids and keys, never an email or a name. */
export interface StoredAuditEntry {
  _id: Types.ObjectId
  action: AuditAction
  reason: string
  /** Absent for the operator's command line. */
  moderatorId?: Types.ObjectId
  /** Erased when the person closes their account. */
  subjectId?: Types.ObjectId
  subjectKey?: string
  listingId?: Types.ObjectId
  reportId?: Types.ObjectId
  createdAt: Date
  expiresAt: Date
}

const schema = new Schema<StoredAuditEntry>({
  action: { type: String, enum: AUDIT_ACTIONS, required: true },
  reason: { type: String, default: '' },
  moderatorId: { ...userRef, required: false },
  subjectId: { ...userRef, required: false, index: true },
  subjectKey: String,
  listingId: { ...listingRef, required: false },
  reportId: { type: Schema.Types.ObjectId, ref: 'Report' },
  createdAt: timeNow,
  expiresAt: { ...expiry, default: (): Date => addDays(new Date(), RETENTION.auditDays) },
}, PLAIN)
schema.index({ createdAt: -1, _id: -1 })
for (const field of ['subjectKey', 'listingId', 'reportId']) {
  schema.index({ [field]: 1, createdAt: -1, _id: -1 })
}

export const AuditEntry = model('AuditEntry', schema, 'auditEntries')
