/** How long things are kept. The server holds to these, and the privacy page and the closing screen quote them. */
export const RETENTION = {
  /** After it is settled, a report whose reporter or subject has closed their account. */
  settledReportDays: 90,
  /** A device that goes unused for this long is signed out. */
  idleSessionDays: 90,
} as const
