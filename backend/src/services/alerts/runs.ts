import { setImmediate as nextTurn } from 'node:timers/promises'
import type { Types } from 'mongoose'
import { nextSendAt } from '@latchkey/contract/rules/alerts'
import { settings } from '@/config/settings'
import { inTransaction } from '@/database/transaction'
import { queueMail } from '@/mail/queue'
import { BY_DUE, BY_TILE, SavedSearch, type StoredSavedSearch } from '@/models/SavedSearch'
import { User } from '@/models/User'
import { alertLetter } from './alertLetter'
import { News, type Reader } from './news'
import { closeRound, forgetOldPublications, noteInstantThrough, readProgress } from './publications'

type Selection = Record<string, unknown>

interface Run {
  news: News
  instantThrough: number
  priority: 'alert' | 'digest'
  /** Lets requests in, if the run has held the thread for long enough. */
  breathe: () => Promise<void>
}

const READ_BATCH = 500
const ALERTS_PER_TRANSACTION = 50
const SLICE_MS = 4
const TIMED = ['daily', 'weekly'] as const

const startRun = async (priority: Run['priority']): Promise<Run> => {
  const { latestRound, instantThrough } = await closeRound()
  let breathedAt = performance.now()
  const breathe = async (): Promise<void> => {
    if (performance.now() - breathedAt > SLICE_MS) {
      await nextTurn()
      breathedAt = performance.now()
    }
  }
  return { news: new News(latestRound), instantThrough, priority, breathe }
}

const readerOf = async (alert: StoredSavedSearch, { news, instantThrough }: Run): Promise<Reader> => {
  const after = alert.dueAt ? alert.toldThrough : Math.max(alert.toldThrough, instantThrough)
  await news.reachBack(after)
  return { alert, after }
}

/** The emails of those who may be written to. Like `holdOpen`, it keeps the transaction and a closing from both committing. */
const holdRecipients = async (ids: Types.ObjectId[]): Promise<Map<string, string | undefined>> => {
  const recipients = { _id: { $in: ids }, status: 'active' as const, ...!settings.DEMO && { demo: { $ne: true } } }
  await User.updateMany(recipients, { $inc: { writes: 1 } })
  return new Map((await User.find(recipients, { email: 1 }).lean()).map(({ _id, email }) => [String(_id), email]))
}

const markTold = async (alerts: StoredSavedSearch[], mailed: Types.ObjectId[], through: number): Promise<void> => {
  const now = new Date()
  const caughtUp = { $max: { toldThrough: through } }
  const those = (frequency: string): Selection => ({ _id: { $in: alerts.filter((alert) => alert.frequency === frequency).map(({ _id }) => _id) } })
  // A later round may already have passed by an alert that is catching up, so then it stays due.
  const isLatest = (await readProgress()).latestRound === through
  await SavedSearch.bulkWrite([
    ...TIMED.map((frequency) => ({ updateMany: { filter: those(frequency), update: { ...caughtUp, $set: { dueAt: nextSendAt(frequency, now) } } } })),
    { updateMany: { filter: those('instant'), update: { ...caughtUp, ...isLatest && { $unset: { dueAt: 1 } } } } },
    { updateMany: { filter: { _id: { $in: mailed } }, update: { $set: { lastSentAt: now } } } },
  ])
}

/** Queues some alerts' mail and moves them on, all or nothing. They are read again inside, so a second run finds nothing to tell. */
const tell = (ids: Types.ObjectId[], selection: Selection, run: Run): Promise<void> => inTransaction(async () => {
  const alerts = await SavedSearch.find({ ...selection, _id: { $in: ids } }).hint('_id_').lean()
  const readers: Reader[] = []
  for (const alert of alerts) {
    readers.push(await readerOf(alert, run))
  }
  const digests = await run.news.digests(readers, run.breathe)
  const emails = await holdRecipients(alerts.filter((_, index) => digests[index]?.total).map(({ userId }) => userId))
  const mailed = alerts.flatMap((alert, index) => {
    const [digest, to] = [digests[index], emails.get(String(alert.userId))]
    return digest?.total && to ? [{ id: alert._id, letter: alertLetter(to, alert, digest) }] : []
  })
  await markTold(alerts, mailed.map(({ id }) => id), run.news.through)
  await queueMail(mailed.map(({ letter }) => letter), { priority: run.priority })
})

/** Walks the selected alerts, and writes to those that have a match or are due. */
const tellAll = async (selection: Selection, index: Record<string, 1>, run: Run): Promise<void> => {
  let waiting: Types.ObjectId[] = []
  for await (const alert of SavedSearch.find(selection).hint(index).lean().cursor({ batchSize: READ_BATCH })) {
    await run.breathe()
    const reader = await readerOf(alert, run)
    if (alert.dueAt || run.news.matches(reader).length > 0) {
      waiting.push(alert._id)
    }
    if (waiting.length === ALERTS_PER_TRANSACTION) {
      await tell(waiting, selection, run)
      waiting = []
    }
  }
  if (waiting.length > 0) {
    await tell(waiting, selection, run)
  }
}

/** Tells instant alerts of the homes published since the last run. */
export const sendInstantAlerts = async (): Promise<void> => {
  const run = await startRun('alert')
  const instant = { active: true, frequency: 'instant' } as const
  await tellAll({ ...instant, dueAt: { $gt: new Date(0) } }, BY_DUE, run)
  if (run.news.through > run.instantThrough) {
    await run.news.reachBack(run.instantThrough)
    await tellAll({ ...instant, tiles: { $in: run.news.tiles } }, BY_TILE, run)
    await noteInstantThrough(run.news.through)
  }
}

/** Sends each daily and weekly alert whose 08:00 has come, once however many it has missed. */
export const sendTimedAlerts = async (): Promise<void> => {
  const due = { active: true, frequency: { $in: TIMED }, dueAt: { $lte: new Date() } }
  if (await SavedSearch.exists(due)) {
    await tellAll(due, BY_DUE, await startRun('digest'))
  }
  await forgetOldPublications(await readProgress())
}
