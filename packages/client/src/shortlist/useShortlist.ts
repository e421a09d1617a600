import { useMemo } from 'react'
import type { CardOrWithheld } from '@latchkey/contract/schemas/listingViews'
import { api } from '../api/api'
import type { Loading } from '../cache/loadState'
import { usePagedList, type Paging } from '../cache/usePagedList'
import { SHORTLIST_KEY, useTaps } from './hearts'

/** The saved homes, newest first, with taps that are still on their way already counted. */
export const useShortlist = (): Loading<CardOrWithheld[]> & Paging => {
  const list = usePagedList(SHORTLIST_KEY, (cursor, signal) => api('GET /shortlist', { query: { cursor }, signal }), { offline: true })
  const { taps } = useTaps()
  const { data, isPaused } = list
  const homes = useMemo(() => {
    const added = taps.filter((tap) => tap.saved).map((tap) => tap.card).reverse()
    const stored = data ?? (isPaused && added.length > 0 ? [] : undefined)
    return stored && [...added, ...stored.filter((home) => home.saved && !taps.some((tap) => tap.card.id === home.id))]
  }, [data, isPaused, taps])
  return { ...list, data: homes }
}
