import SearchIcon from '@mui/icons-material/Search'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import { useId, type FormEvent, type ReactElement, type ReactNode } from 'react'
import { common } from '@latchkey/client/lang/common'
import type { Refine } from '@latchkey/client/search/offers'
import { pickedRadius } from '@latchkey/client/search/radiusChoice'
import { usePlaceEntry } from '@latchkey/client/search/usePlaceEntry'
import { defaultRadius } from '@latchkey/contract/rules/radius'
import { searchOf, type Search, type SearchPlace, type SearchTerms } from '@latchkey/contract/rules/search'
import { COLOURS, TOUCH_TARGET } from '@latchkey/web-ui/theme'
import { PlaceField } from './PlaceField'
import { RadiusField } from './RadiusField'

interface SearchBarProps {
  terms: SearchTerms
  search?: Search
  refine: Refine
  /** Drawn beside the radius. */
  children?: ReactNode
}

/** The place and radius over the results. Choosing either searches at once, with the same filters. */
export const SearchBar = ({ terms, search, refine, children }: SearchBarProps): ReactElement => {
  const formId = useId()
  const entry = usePlaceEntry(search ?? terms.placeLabel)
  const goTo = (place?: SearchPlace): void => place && refine(searchOf(place, { ...terms, radiusMiles: pickedRadius(search) }))
  const submit = (event: FormEvent): void => {
    event.preventDefault()
    void entry.resolve().then(goTo)
  }
  return (
    <Box sx={{ borderBottom: 1, borderColor: 'divider', bgcolor: COLOURS.paper }}>
      <Box role="search" sx={{ display: 'grid', gridTemplateColumns: { xs: 'minmax(0, 1fr) auto', md: 'minmax(0, 1fr) 15rem auto' }, alignItems: 'start', gap: 1, maxWidth: 'lg', mx: 'auto', px: { xs: 2, md: 3 }, py: 1.5 }}>
        <form id={formId} onSubmit={submit}><PlaceField hideLabel entry={entry} onChoose={goTo} /></form>
        <Box sx={{ 'display': 'flex', 'flexWrap': 'wrap', 'gap': 1, 'gridArea': { xs: '2 / span 2', md: 'auto' }, '& > div': { flex: '1 1 10rem' } }}>
          <RadiusField hideLabel value={terms.radiusMiles ?? defaultRadius(search)} onChange={(radiusMiles) => refine({ radiusMiles })} />
          {children}
        </Box>
        <Button type="submit" form={formId} variant="contained" aria-label={common('search')} aria-busy={entry.resolving} sx={{ gap: 1, minWidth: TOUCH_TARGET, px: { xs: 1.25, md: 2.5 } }}>
          <SearchIcon />
          <Box component="span" sx={{ display: { xs: 'none', md: 'inline' } }}>{common('search')}</Box>
        </Button>
      </Box>
    </Box>
  )
}
