import type { Frequency } from '@latchkey/contract/choices'
import { defineWords } from '@latchkey/contract/lang/defineWords'
import { formatDate } from '@latchkey/contract/lang/format'
import { LIMITS } from '@latchkey/contract/limits'
import { nextSendAt } from '@latchkey/contract/rules/alerts'
import type { Alert } from '@latchkey/contract/schemas/alerts'

export const alertWords = defineWords({
  saveAsAlert: 'Save as alert',
  alertOn: 'Alert on',
  savedTitle: 'Alert saved',
  savedHint: 'We\'ll email you new homes that match this search.',
  done: 'Done',
  emptyTitle: 'No alerts yet',
  empty: 'Run a search and choose Save as alert. We\'ll email you when a new home matches.',
  count: '%{number} of %{limit} alerts',
  name: 'Name',
  frequency: 'How often',
  toggle: 'Emails for %{name}',
  off: 'Off. No emails are sent.',
  schedule: '%{label}: %{when}',
  next: '%{schedule}. Next on %{day}.',
  rename: 'Rename',
  renameTitle: 'Rename alert',
  edit: 'Edit',
  editTitle: 'Edit alert',
  editHint: 'If you change the search, the alert starts again from now.',
  delete: 'Delete',
  deleteTitle: 'Delete this alert?',
  deleteHint: 'You will get no more emails for “%{name}”.',
  actionOn: '%{action} %{name}',
})

export const frequencyLabel = defineWords<Frequency>({ instant: 'Instant', daily: 'Daily', weekly: 'Weekly' })

const frequencyTime = defineWords<Frequency>({ instant: 'as soon as a home is listed', daily: '08:00 UK time', weekly: 'Mondays, 08:00 UK time' })

/** "Daily: 08:00 UK time". */
export const describeFrequency = (frequency: Frequency): string => alertWords('schedule', { label: frequencyLabel(frequency), when: frequencyTime(frequency) })

/** When an alert's next email would go, or that none will. */
export const describeSchedule = ({ active, frequency }: Alert): string => {
  if (!active) {
    return alertWords('off')
  }
  const schedule = describeFrequency(frequency)
  return frequency === 'instant' ? schedule : alertWords('next', { schedule, day: formatDate(nextSendAt(frequency, new Date()), 'EEE d MMM') })
}

export const describeCount = (alerts: Alert[]): string => alertWords('count', { number: alerts.length, limit: LIMITS.alerts })

/** What can be done to an alert in the list. Each has a dialog of its own. */
export const ALERT_ACTIONS = ['rename', 'edit', 'delete'] as const
export type AlertAction = typeof ALERT_ACTIONS[number]
