import { queryOptions, useQuery } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import { messages } from '@latchkey/contract/lang/messages'
import { searchPlaceOf, type SearchPlace } from '@latchkey/contract/rules/search'
import type { Place } from '@latchkey/contract/schemas/places'
import { api } from '../api/api'
import { messageOf } from '../api/ApiError'
import { queryClient } from '../cache/queryClient'
import { platform } from '../platform'
import { recentSearchOf } from './recentSearches'
import { useDebounced } from './useDebounced'
import { searchWords } from './words'

/** The state of a location field. */
export interface PlaceEntry {
  text: string
  /** The place that the text stands for, until it is typed over. */
  place?: SearchPlace
  suggestions: Place[]
  error?: string
  /** True while `resolve` waits for the server. */
  resolving: boolean
  type: (text: string) => void
  choose: (place: Place) => SearchPlace
  /** The chosen place, or else the best for what was typed. With neither, `error` says why. */
  resolve: () => Promise<SearchPlace | undefined>
}

const NONE: Place[] = []
const FRESH_MS = 5 * 60_000

// Each text has its own answer in the cache, so a late reply can never replace a newer one.
const placesFor = (q: string) => queryOptions({
  queryKey: ['places', q],
  queryFn: async ({ signal }) => (await api('GET /places', { query: { q }, signal })).items,
  staleTime: FRESH_MS,
  networkMode: 'always',
  refetchOnReconnect: true,
})

/** `shown` is what the field holds until the user types or chooses, and again whenever its label changes. */
export const usePlaceEntry = (shown?: SearchPlace | string): PlaceEntry => {
  const label = typeof shown === 'string' ? shown : shown?.placeLabel ?? ''
  const [edit, setEdit] = useState<{ over: string, text: string, place?: SearchPlace, error?: string }>()
  const [resolving, setResolving] = useState(false)
  const keystrokes = useRef(0)
  if (edit && edit.over !== label) {
    setEdit(undefined)
  }
  const { text, place, error } = edit ?? { text: label, place: typeof shown === 'string' ? undefined : shown }
  const typed = edit && !place ? text.trim() : ''
  const asked = useDebounced(typed)
  const found = useQuery({
    ...placesFor(asked),
    enabled: asked !== '',
    // The list holds still while a word is being typed, but never carries over to another word.
    placeholderData: (places, query) => query?.queryKey[1]?.[0] === asked[0] ? places : undefined,
  })
  const answered = typed !== '' && asked === typed && !found.isFetching

  const choose = (chosen: Place): SearchPlace => {
    const picked = searchPlaceOf(chosen)
    setEdit({ over: label, text: picked.placeLabel, place: picked })
    return picked
  }

  const resolve = async (): Promise<SearchPlace | undefined> => {
    const [q, before] = [text.trim(), keystrokes.current]
    const refuse = (why: string): undefined => void setEdit({ over: label, text, error: why })
    if (place || !q) {
      return place ?? refuse(searchWords('needsPlace'))
    }
    setResolving(true)
    const answer = await queryClient.fetchQuery(placesFor(q)).catch(messageOf)
    setResolving(false)
    if (keystrokes.current !== before) {
      return undefined
    }
    if (typeof answer === 'string') {
      // With no connection, a place searched before still leads to its saved results.
      return recentSearchOf(q) ?? refuse(answer)
    }
    const [best] = answer
    if (best?.note) {
      platform.notify(best.note, 'info')
    }
    return best ? choose(best) : refuse(messages('placeNotFound'))
  }

  const lookUpError = found.error ? messageOf(found.error) : found.data?.length === 0 ? messages('placeNotFound') : undefined
  return {
    text,
    place,
    suggestions: (typed && asked && found.data) || NONE,
    error: error ?? (answered ? lookUpError : undefined),
    resolving,
    type: (next) => {
      keystrokes.current++
      setEdit({ over: label, text: next })
    },
    choose,
    resolve,
  }
}
