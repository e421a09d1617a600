import { useMemo } from 'react'
import { useLocation, useNavigate } from 'react-router'
import type { Refine } from '@latchkey/client/search/offers'
import type { SearchTerms } from '@latchkey/contract/rules/search'
import { parseSearchParams, searchPath } from '@latchkey/contract/rules/searchPath'

interface SearchAddress {
  terms: SearchTerms
  refine: Refine
  onMap: boolean
  /** The same search as a map, or back as a list. */
  otherView: string
}

const pathOf = (terms: SearchTerms, onMap: boolean): string => searchPath(terms) + (onMap ? '&view=map' : '')

const termsOf = (query: string): SearchTerms => parseSearchParams(Object.fromEntries(new URLSearchParams(query)))

/** The search in the address bar, which is its only home: each change is a new address to share, reload and go back to. */
export const useSearchAddress = (): SearchAddress => {
  const { search: query } = useLocation()
  const navigate = useNavigate()
  const terms = useMemo(() => termsOf(query), [query])
  const onMap = new URLSearchParams(query).get('view') === 'map'
  const refine: Refine = (change) => {
    // The address is ahead of the page while the last change is still being drawn.
    const latest = termsOf(window.location.search)
    const path = pathOf({ ...latest, ...change }, onMap)
    void navigate(path, { replace: path === pathOf(latest, onMap) })
  }
  return { terms, refine, onMap, otherView: pathOf(terms, !onMap) }
}
