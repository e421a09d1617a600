import { messages } from '@latchkey/contract/lang/messages'
import { RETENTION } from '@latchkey/contract/rules/retention'
import type { ClosureCounts } from '@latchkey/contract/schemas/account'
import { closingWords } from './closingWords'

export const CONFIRMING_WORD = 'DELETE'

/** Phone keyboards change the case and add a space, and neither makes the user any less sure. */
export const confirms = (typed: string): boolean => typed.trim().toUpperCase() === CONFIRMING_WORD

export interface Consequences { goes: string[], stays: string[] }

const ERASED = ['alerts', 'savedHomes', 'liveListings', 'otherListings', 'blocks', 'devices'] as const

/** What closing does, in this user's own numbers where they are known. What they have none of is left out. */
export const describeClosing = (counts?: ClosureCounts): Consequences => {
  const erased = counts
    ? ERASED.filter((kind) => counts[kind] > 0).map((kind) => closingWords(kind, { count: counts[kind] }))
    : [closingWords('uncounted'), closingWords('uncountedListings'), closingWords('uncountedDevices')]
  const sent = counts ? closingWords('conversations', { count: counts.conversations }) : closingWords('anyConversations')
  const reports = counts?.reports ? closingWords('reports', { count: counts.reports }) : closingWords('anyReports')
  return {
    goes: [closingWords('identity'), ...erased],
    stays: [
      ...counts?.conversations === 0 ? [] : [closingWords('messagesStay', { messages: sent, formerUser: messages('formerUser') })],
      closingWords('reportsStay', { reports, days: RETENTION.settledReportDays }),
      closingWords('keyStays', { days: RETENTION.auditDays }),
    ],
  }
}
