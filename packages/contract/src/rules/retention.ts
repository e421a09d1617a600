/** How long things are kept. The server holds to these, and the privacy page and the closing screen quote them. */
export const RETENTION = {
  /** After it is settled, a report whose reporter or subject has closed their account. */
  settledReportDays: 90,
  /** A device that goes unused for this long is signed out. */
  idleSessionDays: 90,
  /** An entry in the log of what moderators did. */
  auditDays: 365,
  /** The note that someone keeps reaching the enquiry limit, after they last did. */
  enquiryMarkDays: 30,
  /** An upload that no listing shows: long enough to come back to a half-filled form. */
  unusedPhotoDays: 30,
  /** An email that the mail server has not taken. */
  unsentMailDays: 3,
} as const
