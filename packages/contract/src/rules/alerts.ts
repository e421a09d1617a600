import { TZDate } from '@date-fns/tz'
import { addDays, nextMonday, isMonday, set } from 'date-fns'
import type { Frequency } from '../choices'
import { UK_TIME_ZONE } from '../lang/format'

/** The list of alerts on the website, and its deep link in the app. */
export const ALERTS_PATH = '/alerts'

const SEND_AT = { hours: 8, minutes: 0, seconds: 0, milliseconds: 0 }

/** The first 08:00 in the UK after `now`: on any day for a daily alert, and on a Monday for a weekly one. */
export const nextSendAt = (frequency: Exclude<Frequency, 'instant'>, now: Date): Date => {
  const today = set(new TZDate(now, UK_TIME_ZONE), SEND_AT)
  const next = today > now ? today : addDays(today, 1)
  return new Date(frequency === 'daily' || isMonday(next) ? next : nextMonday(next))
}
