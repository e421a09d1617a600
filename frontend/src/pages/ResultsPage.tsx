import FormatListBulleted from '@mui/icons-material/FormatListBulleted'
import MapOutlined from '@mui/icons-material/MapOutlined'
import TravelExplore from '@mui/icons-material/TravelExplore'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import useMediaQuery from '@mui/material/useMediaQuery'
import { lazy, Suspense, type ReactElement } from 'react'
import { Link, NavigationType, useNavigationType } from 'react-router'
import { useResults, type Results } from '@latchkey/client/search/useResults'
import { searchWords } from '@latchkey/client/search/words'
import { SORTS } from '@latchkey/contract/choices'
import { describeSearch, sortLabel } from '@latchkey/contract/lang/describeSearch'
import type { Filters } from '@latchkey/contract/schemas/search'
import { useTitle } from '@latchkey/web-ui/hooks/useTitle'
import { Notice } from '@latchkey/web-ui/Notice'
import { COLOURS, HEADER_HEIGHT } from '@latchkey/web-ui/theme'
import { SaveAlertButton } from '@/components/alerts/SaveAlertButton'
import { ChoiceField } from '@/components/search/ChoiceField'
import { FilterChips } from '@/components/search/FilterChips'
import { FiltersButton } from '@/components/search/FiltersButton'
import { RadiusHint } from '@/components/search/RadiusField'
import { ResultsHeading } from '@/components/search/ResultsHeading'
import { ResultsList } from '@/components/search/ResultsList'
import { SearchBar } from '@/components/search/SearchBar'
import { ResultsMapPanel } from '@/components/ResultsMapPanel'
import { useJustArrived } from '@/hooks/useJustArrived'
import { useSearchAddress } from '@/hooks/useSearchAddress'

// A phone has no rail, so it does not wait for the filters' script.
const FilterPanel = lazy(() => import('@/components/search/FilterPanel'))

const SORT_CHOICES = SORTS.map((value) => ({ value, label: sortLabel(value) }))

const RAIL = { position: 'sticky', top: HEADER_HEIGHT + 16, display: 'flex', flexDirection: 'column', maxHeight: `calc(100dvh - ${HEADER_HEIGHT + 104}px)`, border: 1, borderColor: 'divider', borderRadius: 1, bgcolor: COLOURS.paper }

const FIRST_DRAWN = { phone: 2, wide: 6 }

/** The top of a list, marked as still fetching so that its foot does not ask for more. */
const topOf = (list: Results['list'], count: number): Results['list'] =>
  ({ ...list, isFetching: true, data: list.data && { ...list.data, homes: list.data.homes.slice(0, count) } })

const ResultsPage = (): ReactElement => {
  const { terms, refine, onMap, otherView } = useSearchAddress()
  const { list, search, placeFault } = useResults(terms, { returning: useNavigationType() === NavigationType.Pop })
  const wide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true })
  const drawn = useJustArrived(list.data) ? topOf(list, FIRST_DRAWN[wide ? 'wide' : 'phone']) : list
  const applyFilters = (filters: Filters): void => refine({ filters })
  useTitle(list.data && search ? describeSearch(search) : searchWords('homesToRent'))

  if (placeFault) {
    return (
      <>
        <SearchBar terms={terms} refine={refine} />
        <Notice role="alert" heading="h1" icon={<TravelExplore />} title={searchWords('whereTitle')} hint={placeFault} />
      </>
    )
  }
  return (
    <>
      <SearchBar terms={terms} search={search} refine={refine}>{!wide && <FiltersButton terms={terms} onApply={applyFilters} />}</SearchBar>
      <Box sx={{ display: 'grid', gridTemplateColumns: wide ? '300px minmax(0, 1fr)' : 'minmax(0, 1fr)', alignItems: 'start', gap: 3, maxWidth: 'lg', mx: 'auto', px: { xs: 2, md: 3 }, pt: { xs: 1.5, md: 2.5 }, pb: 6 }}>
        {wide && <Box sx={RAIL}><Suspense><FilterPanel terms={terms} onApply={applyFilters} /></Suspense></Box>}
        <Box sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: { xs: 1.5, md: 2 } }}>
          <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1 }}>
            <Box sx={{ flex: '1 1 13rem', minWidth: 0 }}><ResultsHeading count={list.data?.count} search={search} /></Box>
            <Button component={Link} to={otherView} preventScrollReset variant="outlined" startIcon={onMap ? <FormatListBulleted /> : <MapOutlined />}>{searchWords(onMap ? 'list' : 'map')}</Button>
            <ChoiceField hideLabel label={searchWords('sort')} choices={SORT_CHOICES} value={terms.sort} onChange={(sort) => refine({ sort })} sx={{ flex: { xs: '1 1 8rem', md: '0 0 10.5rem' } }} />
            <Box sx={{ display: 'grid', minWidth: 'min(100%, 10rem)' }}>{search && <SaveAlertButton search={search} />}</Box>
          </Box>
          <FilterChips filters={terms.filters} onChange={applyFilters} />
          {search && <RadiusHint place={search} radius={search.radiusMiles} />}
          {onMap && search && list.data?.count !== 0 ? <ResultsMapPanel search={search} /> : <ResultsList list={drawn} filters={terms.filters} refine={refine} />}
        </Box>
      </Box>
    </>
  )
}

export default ResultsPage
