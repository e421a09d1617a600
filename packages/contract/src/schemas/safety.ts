import * as z from 'zod'
import { REPORT_REASONS, REPORT_STATUSES, REPORT_TARGETS } from '../choices'
import { LIMITS } from '../limits'
import { idSchema, prose, timeSchema } from './common'

/** A block as the person who made it sees it. The blocked person is never told. */
export const blockSchema = z.object({ blockerId: idSchema, blockedId: idSchema, displayName: z.string(), createdAt: timeSchema })

export const reportInputSchema = z.object({
  targetType: z.enum(REPORT_TARGETS),
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS),
  details: prose(0, LIMITS.reportDetails).default(''),
})
export type ReportInput = z.output<typeof reportInputSchema>

/** A report as the person who made it sees it. */
export const reportSchema = z.object({
  id: idSchema,
  reporterId: idSchema,
  targetType: z.enum(REPORT_TARGETS),
  targetId: idSchema,
  /** The public title of the home that it concerns, or null once that may not be shown. */
  listingTitle: z.string().nullable(),
  reason: z.enum(REPORT_REASONS),
  details: z.string(),
  status: z.enum(REPORT_STATUSES),
  createdAt: timeSchema,
})
