import { subDays } from 'date-fns'
import { formatDate, ukToday } from '@latchkey/contract/lang/format'
import type { Conversation, Message } from '@latchkey/contract/schemas/messaging'
import type { Queued } from './sendQueue'
import { conversationWords as words, inboxWords } from './words'

export interface Detail { label: string, value: string }

/** One message as a screen draws it. */
export interface TimelineRow {
  key: string
  clientId: string
  from: 'me' | 'them' | 'system'
  /** Who wrote it, for screen readers. */
  author: string
  /** Set on the first message of each day. */
  day?: string
  body: string
  /** An enquiry's answers. */
  details: Detail[]
  /** The time, or how sending is going. */
  caption: string
  state: 'delivered' | 'sending' | 'failed'
}

/** "Today" or "Yesterday", or else the date in a date-fns pattern, in UK time. */
export const nameDay = (when: string, pattern: string, now: Date = new Date()): string => {
  const day = formatDate(when, 'yyyy-MM-dd')
  const today = ukToday(now)
  if (day === today) {
    return inboxWords('today')
  }
  // From noon, so that a change of the clocks cannot skip a day.
  if (day === ukToday(subDays(new Date(`${today}T12:00Z`), 1))) {
    return inboxWords('yesterday')
  }
  return formatDate(when, day.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} yyyy`)
}

export const formatClock = (when: string): string => formatDate(when, 'HH:mm')

/** How a yes/no answer reads. Any other answer reads as it was given. */
export const answerLabel = (value: string): string => value === 'yes' || value === 'no' ? words(value) : value

const detailsOf = ({ moveIn, householdSize, pets, answers }: Message): Detail[] => [
  ...moveIn ? [{ label: words('moveIn'), value: formatDate(moveIn) }] : [],
  ...householdSize ? [{ label: words('household'), value: words('people', { count: householdSize }) }] : [],
  ...pets === undefined ? [] : [{ label: words('pets'), value: words(pets ? 'yes' : 'no') }],
  ...answers.map(({ question, value }) => ({ label: question, value: answerLabel(value) })),
]

/** A conversation's messages, oldest first, followed by those still on the device. */
export const timelineOf = ({ id, otherParty }: Pick<Conversation, 'id' | 'otherParty'>, messages: Message[], queue: Queued[]): TimelineRow[] => {
  let lastDay: string | undefined
  const delivered = messages.map((message): TimelineRow => {
    const { clientId, kind, body, senderId, sentAt } = message
    const mine = senderId !== otherParty.id
    const from = kind === 'system' ? kind : mine ? 'me' : 'them'
    const thisDay = nameDay(sentAt, 'EEEE d MMMM')
    const day = thisDay === lastDay ? undefined : thisDay
    lastDay = thisDay
    const time = formatClock(sentAt)
    const author = mine ? words('you') : otherParty.displayName
    return { key: `${from}:${clientId}`, clientId, from, author, day, body, details: detailsOf(message), caption: mine ? words('sent', { time }) : time, state: 'delivered' }
  })
  // A message can come back by socket before its acknowledgement takes it off the queue.
  const keys = new Set(delivered.map(({ key }) => key))
  const waiting = queue.filter(({ conversationId }) => conversationId === id).map(({ clientId, body, failure }): TimelineRow => ({
    key: `me:${clientId}`,
    clientId,
    from: 'me',
    author: words('you'),
    body,
    details: [],
    ...failure === undefined ? { state: 'sending', caption: words('sending') } : { state: 'failed', caption: words('failed', { reason: failure }) },
  }))
  return [...delivered, ...waiting.filter(({ key }) => !keys.has(key))]
}
