import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { matchQueryOf, namesPlace, type MatchQuery, type SearchTerms } from '@latchkey/contract/rules/search'
import type { Filters } from '@latchkey/contract/schemas/search'
import { api } from '../api/api'
import { toApiError } from '../api/ApiError'
import { draftOf, readDraft, type FilterDraft, type ReadDraft } from './filterDraft'
import { useDebounced } from './useDebounced'
import { searchWords } from './words'

export interface FilterForm extends ReadDraft {
  draft: FilterDraft
  change: (fields: Partial<FilterDraft>) => void
}

/** Filters being edited. The form starts again from `applied` whenever that changes. */
export const useFilterForm = (applied: Filters): FilterForm => {
  const over = JSON.stringify(applied)
  const [edit, setEdit] = useState<{ over: string, draft: FilterDraft }>()
  if (edit && edit.over !== over) {
    setEdit(undefined)
  }
  const draft = edit?.draft ?? draftOf(applied)
  const change = (fields: Partial<FilterDraft>): void => {
    const next = { ...draft, ...fields }
    // The fields show a pound sign of their own.
    setEdit({ over, draft: { ...next, minRent: next.minRent.replace('£', ''), maxRent: next.maxRent.replace('£', '') } })
  }
  return { draft, ...readDraft(draft), change }
}

/** A sentence that says how many homes a search would find with these filters. `settled` is false while it is still the last one's. */
export const useLiveCount = (terms: SearchTerms, filters: Filters | undefined): { sentence: string, settled: boolean } => {
  const wanted = filters && namesPlace(terms) ? JSON.stringify(matchQueryOf({ ...terms, filters })) : ''
  const asked = useDebounced(wanted)
  const { data: count, error, isPaused, isPlaceholderData } = useQuery({
    queryKey: ['count', asked],
    queryFn: async ({ signal }) => (await api('GET /listings', { query: { ...JSON.parse(asked) as MatchQuery, limit: 0 }, signal })).count,
    enabled: asked !== '',
    placeholderData: keepPreviousData,
    staleTime: 0,
  })
  if (!wanted) {
    return { sentence: searchWords(filters ? 'countNeedsPlace' : 'countNeedsFix'), settled: true }
  }
  if (error || (isPaused && (isPlaceholderData || count === undefined))) {
    return { sentence: searchWords(error && toApiError(error).status === 404 ? 'countNeedsPlace' : 'countUnknown'), settled: true }
  }
  return count === undefined
    ? { sentence: searchWords('counting'), settled: false }
    : { sentence: searchWords('matchCount', { count }), settled: asked === wanted && !isPlaceholderData }
}
