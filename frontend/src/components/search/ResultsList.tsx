import SearchOff from '@mui/icons-material/SearchOff'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { offersOf, type Refine } from '@latchkey/client/search/offers'
import type { Results } from '@latchkey/client/search/useResults'
import { searchWords } from '@latchkey/client/search/words'
import type { Filters } from '@latchkey/contract/schemas/search'
import { ListFoot } from '@latchkey/web-ui/ListFoot'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { Notice } from '@latchkey/web-ui/Notice'
import { HomeGrid, HomeGridSkeleton } from '@/components/HomeGrid'

export const ResultsList = ({ list, filters, refine }: { list: Results['list'], filters: Filters, refine: Refine }): ReactElement => (
  <Loadable query={list} skeleton={<HomeGridSkeleton />}>
    {({ homes, alternatives }) => homes.length === 0 && !list.hasNextPage
      ? (
          <Notice icon={<SearchOff />} title={searchWords('noHomesTitle')} hint={searchWords('noHomes')}>
            {offersOf(alternatives, filters).map(({ label, change }, index) => (
              <Button key={label} fullWidth variant={index === 0 ? 'contained' : 'outlined'} onClick={() => refine(change)}>{label}</Button>
            ))}
          </Notice>
        )
      : (
          <>
            <HomeGrid homes={homes} />
            <ListFoot list={list} />
            {!list.hasNextPage && <Typography color="textSecondary" sx={{ pt: 4, textAlign: 'center' }}>{searchWords('seenAll')}</Typography>}
          </>
        )}
  </Loadable>
)
