import type { ReportStatus } from '../choices'

export const REASON_LENGTH = 500

export const AUDIT_ACTIONS = [
  'hideListing',
  'restoreListing',
  'suspend',
  'reinstate',
  'clearMark',
  'reopenReport',
  'reviewReport',
  'actionReport',
  'dismissReport',
  'addModerator',
  'removeModerator',
] as const
export type AuditAction = typeof AUDIT_ACTIONS[number]

export const isSettled = (status: ReportStatus): boolean => status === 'actioned' || status === 'dismissed'

/** What the audit log calls a report's move to each status. */
export const REPORT_ACTIONS = {
  open: 'reopenReport',
  reviewing: 'reviewReport',
  actioned: 'actionReport',
  dismissed: 'dismissReport',
} as const satisfies Record<ReportStatus, AuditAction>
