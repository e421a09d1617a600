import { isDeepStrictEqual } from 'node:util'
import type { Types } from 'mongoose'
import type * as z from 'zod'
import type { Frequency } from '@latchkey/contract/choices'
import { LIMITS } from '@latchkey/contract/limits'
import { nextSendAt } from '@latchkey/contract/rules/alerts'
import { tidyFilters } from '@latchkey/contract/rules/filters'
import { searchArea } from '@latchkey/contract/rules/matching'
import type { AlertChanges, alertSchema, NewAlert } from '@latchkey/contract/schemas/alerts'
import type { Page } from '@latchkey/contract/schemas/common'
import { conflict, notFound } from '@/errors'
import { alertWords } from '@/lang/alerts'
import { SavedSearch, type StoredSavedSearch } from '@/models/SavedSearch'
import type { StoredUser } from '@/models/User'
import { writeAs } from '@/services/accounts/writeAs'
import { resolveOrigin } from '@/services/search/origin'
import { readProgress } from './publications'
import { tilesUnder } from './tiles'

export type AlertView = z.input<typeof alertSchema>
type Named = Pick<NewAlert, 'placeId' | 'placeLabel' | 'lat' | 'lng'>
type Located = Named & Pick<StoredSavedSearch, 'kind' | 'bounds'>
type Draft = Omit<StoredSavedSearch, '_id' | 'tiles' | 'startsAt' | 'toldThrough' | 'createdAt'>

export const alertView = (alert: StoredSavedSearch): AlertView =>
  ({ ...alert, id: String(alert._id), userId: String(alert.userId), lastSentAt: alert.lastSentAt ?? null })

/** Reads a place exactly as a search would. */
const locate = ({ placeId, placeLabel, lat, lng }: Named): Located => {
  const { origin, place } = resolveOrigin({ placeId, q: placeLabel, lat, lng })
  return { placeId: place?.id, placeLabel, lat: origin.lat, lng: origin.lng, kind: origin.kind, bounds: origin.bounds }
}

/** The place that some changes name, if it is not the one that the alert has. */
const placeAfter = (alert: StoredSavedSearch, changes: AlertChanges): Located | undefined => {
  const { placeId, placeLabel = alert.placeLabel, lat = alert.lat, lng = alert.lng } = changes
  const isSame = placeId === undefined ? placeLabel === alert.placeLabel && lat === alert.lat && lng === alert.lng : placeId === alert.placeId
  return isSame ? undefined : locate({ placeId, placeLabel, lat, lng })
}

/** Equal for two alerts that match the same homes, however their filters are spelt. */
const meaningOf = (alert: Draft): unknown => [searchArea(alert, alert.radiusMiles), tidyFilters(alert.filters)]

const firstDueAt = (frequency: Frequency): Date | undefined => frequency === 'instant' ? undefined : nextSendAt(frequency, new Date())

/** Makes an alert count only the homes announced from now on. */
const startAfresh = async (_id: Types.ObjectId, alert: Draft): Promise<void> => {
  const dueAt = firstDueAt(alert.frequency)
  await SavedSearch.updateOne({ _id, userId: alert.userId }, {
    $set: { tiles: tilesUnder(searchArea(alert, alert.radiusMiles).bounds), toldThrough: (await readProgress()).latestRound, ...dueAt && { dueAt } },
    $currentDate: { startsAt: true },
    ...!dueAt && { $unset: { dueAt: 1 } },
  })
}

/** Moves an alert to another frequency, keeping the homes that it has yet to tell of. */
const reschedule = async ({ _id, userId, dueAt }: StoredSavedSearch, frequency: Frequency): Promise<void> => {
  await SavedSearch.updateOne({ _id, userId }, {
    $set: { dueAt: firstDueAt(frequency) ?? new Date() },
    // An instant alert is written to only when something matches, so its own mark may be far behind.
    ...!dueAt && { $max: { toldThrough: (await readProgress()).instantThrough } },
  })
}

export const listAlerts = async (user: StoredUser): Promise<Page<AlertView>> => {
  const alerts = await SavedSearch.find({ userId: user._id }).sort({ createdAt: -1, _id: -1 }).lean()
  return { items: alerts.map(alertView), nextCursor: null }
}

export const createAlert = async (user: StoredUser, input: NewAlert): Promise<AlertView> => {
  const draft = { ...input, ...locate(input), userId: user._id }
  return writeAs(user._id, async () => {
    if (await SavedSearch.countDocuments({ userId: user._id }) >= LIMITS.alerts) {
      throw conflict('too_many_alerts', alertWords('tooMany', { limit: LIMITS.alerts }))
    }
    const alert = (await SavedSearch.create(draft)).toObject()
    await startAfresh(alert._id, alert)
    return alertView(alert)
  })
}

export const changeAlert = (user: StoredUser, id: string, changes: AlertChanges): Promise<AlertView> =>
  writeAs(user._id, async () => {
    const record = await SavedSearch.findOne({ _id: id, userId: user._id }).orFail(() => notFound(alertWords('noAlert')))
    const before = record.toObject()
    await record.set({ ...changes, ...placeAfter(before, changes) ?? { lat: before.lat, lng: before.lng } }).save()
    const after = record.toObject()
    if ((after.active && !before.active) || !isDeepStrictEqual(meaningOf(before), meaningOf(after))) {
      await startAfresh(after._id, after)
    } else if (after.frequency !== before.frequency) {
      await reschedule(before, after.frequency)
    }
    return alertView(after)
  })

export const deleteAlert = (user: StoredUser, id: string): Promise<void> =>
  writeAs(user._id, async () => {
    await SavedSearch.deleteOne({ _id: id, userId: user._id }).orFail(() => notFound(alertWords('noAlert')))
  })
