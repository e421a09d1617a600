import { TZDate } from '@date-fns/tz'
import { format } from 'date-fns'
import { defineWords } from './defineWords'

/** The time zone of every date and schedule that a user sees. */
export const UK_TIME_ZONE = 'Europe/London'

const words = defineWords({
  beds: { zero: 'Studio', one: '1 bed', other: '%{count} beds' },
  perMonth: '%{money} a month',
  perWeek: '%{money} a week',
  availableNow: 'Available now',
  availableFrom: 'Available %{date}',
  miles: { one: '1 mile', other: '%{count} miles' },
  homes: { one: '1 home', other: '%{count} homes' },
  seconds: { one: '1 second', other: '%{count} seconds' },
  minutes: { one: '1 minute', other: '%{count} minutes' },
  hours: { one: '1 hour', other: '%{count} hours' },
})

const money = (decimals: number): Intl.NumberFormat =>
  new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP', minimumFractionDigits: decimals, maximumFractionDigits: decimals })
// Made on first use, since the first of them loads the locale's data, which would slow every start.
let pounds: Intl.NumberFormat | undefined
let poundsAndPence: Intl.NumberFormat | undefined

/** "£1,300", or "£1,153.84" where there are pence. */
export const formatMoney = (pence: number): string => (pence % 100 === 0 ? pounds ??= money(0) : poundsAndPence ??= money(2)).format(pence / 100)

export const formatMonthlyRent = (pence: number): string => words('perMonth', { money: formatMoney(pence) })

export const formatWeeklyRent = (pence: number): string => words('perWeek', { money: formatMoney(pence) })

export const formatBeds = (count: number): string => words('beds', { count })

export const formatMiles = (count: number): string => words('miles', { count })

export const formatHomeCount = (count: number): string => words('homes', { count })

/** A date or time as it is in the UK, in a date-fns pattern. A bare `YYYY-MM-DD` keeps its day. */
export const formatDate = (when: string | Date, pattern: string = 'd MMM yyyy'): string =>
  format(new TZDate(new Date(when), UK_TIME_ZONE), pattern)

/** Today in the UK, as `YYYY-MM-DD`. */
export const ukToday = (now: Date = new Date()): string => formatDate(now, 'yyyy-MM-dd')

export const formatAvailability = (availableFrom: string): string =>
  availableFrom <= ukToday() ? words('availableNow') : words('availableFrom', { date: formatDate(availableFrom) })

/** How long someone has to wait, rounded up so that coming back then works. */
export const formatWait = (seconds: number): string => {
  if (seconds <= 90) {
    return words('seconds', { count: Math.ceil(seconds) })
  }
  const minutes = Math.ceil(seconds / 60)
  return minutes <= 90 ? words('minutes', { count: minutes }) : words('hours', { count: Math.ceil(minutes / 60) })
}
