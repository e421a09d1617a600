// Alerts count publications in numbered rounds, never by the time on a listing. A home whose transaction commits
// late, or whose node's clock lags, simply lands in the next round.
import { subDays } from 'date-fns'
import type { Types } from 'mongoose'
import { inTransaction } from '@/database/transaction'
import { AlertProgress, type StoredAlertProgress } from '@/models/AlertProgress'
import { Publication } from '@/models/Publication'

export type Progress = Omit<StoredAlertProgress, '_id'>

const PROGRESS_ID = 'alerts'
const UNSEEN = { round: { $exists: false } }
/** Well past the week that the slowest alert looks back. */
const KEEP_DAYS = 30

/** Tells alerts that a home has gone live. Call it in the transaction that publishes the home. */
export const announceHome = async (listingId: Types.ObjectId | string): Promise<void> => {
  await Publication.updateOne({ _id: listingId }, { $currentDate: { announcedAt: true }, $unset: { round: 1, seenAt: 1 } }, { upsert: true })
}

export const readProgress = async (): Promise<Progress> =>
  await AlertProgress.findById(PROGRESS_ID).lean() ?? { latestRound: 0, instantThrough: 0 }

/** Makes a round of the publications that no run has seen, if there are any. A round never changes afterwards. */
export const closeRound = async (): Promise<Progress> => {
  if (!await Publication.exists(UNSEEN)) {
    return readProgress()
  }
  return inTransaction(async () => {
    const progress = await AlertProgress.findByIdAndUpdate(PROGRESS_ID, { $inc: { latestRound: 1 } }, { upsert: true, returnDocument: 'after' }).lean().orFail()
    await Publication.updateMany(UNSEEN, { round: progress.latestRound, seenAt: new Date() })
    return progress
  })
}

export const noteInstantThrough = async (round: number): Promise<void> => {
  await AlertProgress.updateOne({ _id: PROGRESS_ID }, { $max: { instantThrough: round } })
}

/** Call it only when no alert is waiting, so that a long outage loses nothing. */
export const forgetOldPublications = async ({ instantThrough }: Progress): Promise<void> => {
  await Publication.deleteMany({ seenAt: { $lt: subDays(new Date(), KEEP_DAYS) }, round: { $lte: instantThrough } })
}
