import { model, Schema, type Types } from 'mongoose'
import { REPORT_REASONS, REPORT_STATUSES, REPORT_TARGETS, type ReportReason, type ReportStatus, type ReportTarget } from '@latchkey/contract/choices'
import { listingRef, PLAIN, timeNow, userRef } from './fields'
import type { ListingText } from './Listing'

/** The statuses of a report that moderators have yet to settle. */
export const UNSETTLED: ReportStatus[] = ['open', 'reviewing']

export interface StoredReport {
  _id: Types.ObjectId
  /** Erased when the reporter closes their account. */
  reporterId?: Types.ObjectId
  targetType: ReportTarget
  targetId: Types.ObjectId
  /** The home reported, or the one that the reported conversation is about. */
  listingId: Types.ObjectId
  /** A reported home's masked text as it then stood, which neither an edit nor a closing takes away. */
  listingText?: ListingText
  /** The home's owner, or the other person in the conversation. Erased when they close their account. */
  subjectId?: Types.ObjectId
  /** The subject's email key, which outlives their account. Absent if they had left before the report was made. */
  subjectKey?: string
  reason: ReportReason
  details: string
  /** What moderators read in their place. It is masked when the report is made, since the address may later be changed or erased. */
  maskedDetails?: string
  status: ReportStatus
  createdAt: Date
  /** When it was actioned or dismissed. Absent while it is unsettled. */
  settledAt?: Date
  /** Its reporter or subject has left, so it is purged a set time after it is settled. */
  unlinked?: true
}

// One user's writes take turns, so "one open report" needs no unique index.
const schema = new Schema<StoredReport>({
  reporterId: { ...userRef, required: false },
  targetType: { type: String, enum: REPORT_TARGETS, required: true },
  targetId: { type: Schema.Types.ObjectId, required: true },
  listingId: listingRef,
  listingText: Schema.Types.Mixed,
  subjectId: { ...userRef, required: false, index: true },
  subjectKey: String,
  reason: { type: String, enum: REPORT_REASONS, required: true },
  details: { type: String, default: '' },
  maskedDetails: String,
  status: { type: String, enum: REPORT_STATUSES, default: 'open' },
  createdAt: timeNow,
  settledAt: Date,
  unlinked: Boolean,
}, PLAIN)
schema.index({ targetId: 1, reporterId: 1, status: 1 })
schema.index({ reporterId: 1, createdAt: -1, _id: -1 })
schema.index({ status: 1, createdAt: -1, _id: -1 })
schema.index({ subjectKey: 1, status: 1 })
schema.index({ settledAt: 1 }, { partialFilterExpression: { unlinked: true } })

export const Report = model('Report', schema, 'reports')
