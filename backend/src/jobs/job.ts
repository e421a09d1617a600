/**
 * Recurring background work. One node runs it at a time, and a run missed while the server was down is made up once.
 * What is left to do lives in the records themselves, so a run that is cut short, or repeated, does no harm.
 */
export interface Job {
  name: string
  /** An interval such as "30 seconds", or a cron line in UK time. */
  every: string
  run: () => Promise<void>
}
