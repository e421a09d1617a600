import type { CardOrWithheld } from '@latchkey/contract/schemas/listingViews'
import { api } from '../api/api'
import { toApiError } from '../api/ApiError'
import { queryClient } from '../cache/queryClient'
import { createDeviceStore } from '../device/deviceStore'
import { isOnline, onConnectionChange } from '../device/online'
import { platform } from '../platform'
import { currentUser, onAccountChange } from '../session/session'

/** A tap that the server has not yet heard of. The card lets the shortlist show it meanwhile. */
export interface Tap { saved: boolean, card: CardOrWithheld }

export const SHORTLIST_KEY = ['shortlist']
const RETRY_SECONDS = 5

/** One tap for each home, oldest first, so the last tap wins. */
export const useTaps = createDeviceStore<{ taps: Tap[] }>('hearts', { taps: [] }, { keepOnExpiry: true })

/** A cached answer with one home's heart set. What does not change keeps its identity, so no other card redraws. */
const withHeart = (data: unknown, id: string, saved: boolean): unknown => {
  if (typeof data !== 'object' || data === null) {
    return data
  }
  if ('saved' in data && 'id' in data) {
    return data.id === id ? { ...data, saved } : data
  }
  const entries = Object.entries(data).map(([key, value]) => [key, withHeart(value, id, saved), value] as const)
  if (entries.every(([, value, before]) => value === before)) {
    return data
  }
  return Array.isArray(data) ? entries.map(([, value]) => value) : Object.fromEntries(entries)
}

const settle = async ({ card, saved }: Tap): Promise<void> => {
  const cache = queryClient.getQueryCache()
  // An answer that is on its way may have been read before the tap, and would undo it.
  await Promise.allSettled(cache.findAll({ fetchStatus: 'fetching' }).map((query) => query.promise))
  for (const { queryKey, state } of cache.getAll()) {
    const data = withHeart(state.data, card.id, saved)
    if (data !== state.data) {
      queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt })
    }
  }
  await queryClient.invalidateQueries({ queryKey: SHORTLIST_KEY, refetchType: 'all' })
}

let syncing = false
let retry: ReturnType<typeof setTimeout> | undefined

const nextTap = (): Tap | undefined => currentUser() && isOnline() ? useTaps.getState().taps[0] : undefined

const syncHearts = async (): Promise<void> => {
  if (syncing) {
    return
  }
  syncing = true
  clearTimeout(retry)
  for (let tap = nextTap(); tap; tap = nextTap()) {
    const params = { listingId: tap.card.id }
    const failure = await api(tap.saved ? 'PUT /shortlist/:listingId' : 'DELETE /shortlist/:listingId', { params }).then(() => undefined, toApiError)
    if (failure?.passing || failure?.status === 401) {
      retry = setTimeout(syncHearts, (failure.retryAfterSeconds ?? RETRY_SECONDS) * 1000)
      break
    }
    if (failure) {
      platform.notify(failure.message, 'error')
    } else {
      await settle(tap)
    }
    useTaps.setState(({ taps }) => ({ taps: taps.filter((other) => other.card.id !== tap.card.id || other.saved !== tap.saved) }))
  }
  syncing = false
}

/** Sets a heart on the device at once, and on the server when it can be reached. */
export const setHeart = (card: CardOrWithheld, saved: boolean): void => {
  useTaps.setState(({ taps }) => ({ taps: [...taps.filter((tap) => tap.card.id !== card.id), { card, saved }] }))
  void syncHearts()
}

/** Sends taps left from before, and again whenever the connection or the session comes back. */
export const startHearts = (): void => {
  onConnectionChange(syncHearts)
  onAccountChange(syncHearts)
  void syncHearts()
}
