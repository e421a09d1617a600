import ChevronRight from '@mui/icons-material/ChevronRight'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Skeleton from '@mui/material/Skeleton'
import Typography from '@mui/material/Typography'
import type { ReactElement, ReactNode } from 'react'
import { Link } from 'react-router'
import { describeRecent, forgetSearches, searchKey, useRecentSearches } from '@latchkey/client/search/recentSearches'
import { usePopularPlaces } from '@latchkey/client/search/usePopularPlaces'
import { searchWords } from '@latchkey/client/search/words'
import type { Search } from '@latchkey/contract/rules/search'
import { searchPath } from '@latchkey/contract/rules/searchPath'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { COLOURS, TOUCH_TARGET } from '@latchkey/web-ui/theme'

const TILE_HEIGHT = 76
const columns = (least: string): string => `repeat(auto-fill, minmax(min(100%, ${least}), 1fr))`
const RECENT = { display: 'grid', gridTemplateColumns: columns('15rem'), gap: 1.5, m: 0, p: 0, listStyle: 'none' }
const POPULAR = { ...RECENT, gridTemplateColumns: { xs: columns('9.5rem'), md: columns('15rem') } }

const Tile = ({ search, detail }: { search: Search, detail: string }): ReactElement => (
  <li>
    <Box
      component={Link}
      to={searchPath(search)}
      sx={{ 'display': 'flex', 'alignItems': 'center', 'height': '100%', 'minHeight': TILE_HEIGHT, 'pl': 2, 'pr': 0.5, 'py': 1, 'border': 1, 'borderColor': 'divider', 'borderRadius': 1, 'bgcolor': COLOURS.paper, 'color': COLOURS.muted, 'textDecoration': 'none', '&:hover': { borderColor: COLOURS.ink } }}
    >
      <Box sx={{ flex: 1, minWidth: 0, fontSize: '0.9375rem' }}>
        <Typography variant="h3" component="div">{search.placeLabel}</Typography>
        {` ${detail}`}
      </Box>
      <ChevronRight />
    </Box>
  </li>
)

const Section = ({ title, action, children }: { title: string, action?: ReactNode, children: ReactNode }): ReactElement => (
  <section aria-label={title}>
    <Box sx={{ display: 'flex', alignItems: 'center', justifyContent: 'space-between', minHeight: TOUCH_TARGET, mb: 1 }}>
      <Typography variant="h2">{title}</Typography>
      {action}
    </Box>
    {children}
  </section>
)

export const RecentSearches = (): ReactElement | null => {
  const searches = useRecentSearches()
  return searches.length === 0 ? null : (
    <Section title={searchWords('recent')} action={<Button color="info" aria-label={searchWords('clearRecentLabel')} onClick={forgetSearches}>{searchWords('clearRecent')}</Button>}>
      <Box component="ul" sx={RECENT}>{searches.map((search) => <Tile key={searchKey(search)} search={search} detail={describeRecent(search)} />)}</Box>
    </Section>
  )
}

export const PopularPlaces = (): ReactElement => {
  const skeleton = <Box sx={POPULAR}>{Array.from({ length: 12 }, (_, index) => <Skeleton key={index} variant="rounded" height={TILE_HEIGHT} />)}</Box>
  return (
    <Section title={searchWords('popular')}>
      <Loadable query={usePopularPlaces()} skeleton={skeleton}>
        {(places) => <Box component="ul" sx={POPULAR}>{places.map(({ search, homes }) => <Tile key={search.placeId} search={search} detail={homes} />)}</Box>}
      </Loadable>
    </Section>
  )
}
