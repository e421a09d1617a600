import * as z from 'zod'
import { REPORT_REASONS, REPORT_STATUSES, REPORT_TARGETS } from '../choices'
import { AUDIT_ACTIONS, isSettled, REASON_LENGTH } from '../rules/moderation'
import { idSchema, pageQuerySchema, prose, timeSchema } from './common'
import { listingSchema } from './listingViews'
import { messageSchema, SIDES } from './messaging'

const NEEDS_REASON = 'Give a reason.'

/** Every action takes a reason. With a report's id, it also marks that report as actioned. */
export const actionSchema = z.object({ reason: prose(0, REASON_LENGTH).min(1, NEEDS_REASON), reportId: idSchema.optional() })
export type Action = z.output<typeof actionSchema>

export const reportChangeSchema = z.object({ status: z.enum(REPORT_STATUSES), reason: prose(0, REASON_LENGTH).default('') })
  .refine(({ status, reason }) => reason !== '' || !isSettled(status), { path: ['reason'], error: NEEDS_REASON })
export type ReportChange = z.output<typeof reportChangeSchema>

/** Someone as a moderator sees them: never by their email. */
export const partySchema = z.object({
  /** The account's id while it is open, and after that its email's key. */
  ref: z.string(),
  displayName: z.string().nullable(),
  closed: z.boolean(),
  suspended: z.boolean(),
})
export type Party = z.output<typeof partySchema>

export const accountFileSchema = partySchema.extend({
  moderator: z.boolean(),
  createdAt: timeSchema.nullable(),
  suspensionReason: z.string().nullable(),
  marked: z.boolean(),
  openReports: z.int(),
})
export type AccountFile = z.output<typeof accountFileSchema>

/** `hidden` is a moderator's hiding of this home, where `listing.status` also follows its owner's suspension. */
export const listingFileSchema = z.object({ listing: listingSchema, hidden: z.boolean(), owner: partySchema.nullable() })
export type ListingFile = z.output<typeof listingFileSchema>

export const listingRowSchema = listingSchema.pick({ id: true, title: true, approxArea: true, rentPcm: true, status: true })
export type ListingRow = z.output<typeof listingRowSchema>

export const reportRowSchema = z.object({
  id: idSchema,
  targetType: z.enum(REPORT_TARGETS),
  listingTitle: z.string(),
  reason: z.enum(REPORT_REASONS),
  status: z.enum(REPORT_STATUSES),
  createdAt: timeSchema,
})
export type ReportRow = z.output<typeof reportRowSchema>

export const reportFileSchema = reportRowSchema.extend({
  details: z.string(),
  reporter: partySchema.nullable(),
  subject: partySchema.nullable(),
  home: listingFileSchema.nullable(),
  /** The listing's words when it was reported, if they have changed since. */
  textWhenReported: listingSchema.pick({ title: true, description: true, features: true, inclusions: true, material: true, questions: true }).nullable(),
})
export type ReportFile = z.output<typeof reportFileSchema>

export const reportedMessageSchema = messageSchema.pick({ id: true, kind: true, body: true, answers: true, sentAt: true }).extend({
  from: z.enum(SIDES),
  /** False if it was sent across a block. */
  delivered: z.boolean(),
})
export type ReportedMessage = z.output<typeof reportedMessageSchema>

export const markSchema = z.object({ account: partySchema, refusals: z.int(), lastAt: timeSchema })
export type Mark = z.output<typeof markSchema>

export const auditEntrySchema = z.object({
  id: idSchema,
  action: z.enum(AUDIT_ACTIONS),
  reason: z.string(),
  /** Null for the operator's command line. */
  moderator: partySchema.nullable(),
  subject: partySchema.nullable(),
  listingId: idSchema.nullable(),
  reportId: idSchema.nullable(),
  createdAt: timeSchema,
})
export type AuditEntry = z.output<typeof auditEntrySchema>

export const reportQuerySchema = pageQuerySchema.extend({ status: z.enum(REPORT_STATUSES).default('open') })

/** The whole log, or the history of one account, listing or report. */
export const auditQuerySchema = pageQuerySchema.extend({ account: z.string().max(64).optional(), listingId: idSchema.optional(), reportId: idSchema.optional() })
export type AuditQuery = z.output<typeof auditQuerySchema>
