import HomeOutlined from '@mui/icons-material/HomeOutlined'
import Button from '@mui/material/Button'
import type { ReactElement } from 'react'
import { Link, useParams, useSearchParams } from 'react-router'
import { describeAbsence } from '@latchkey/client/homes/describeHome'
import { useHome } from '@latchkey/client/homes/useHome'
import { homeWords } from '@latchkey/client/homes/words'
import { common } from '@latchkey/client/lang/common'
import { useTitle } from '@latchkey/web-ui/hooks/useTitle'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { Notice } from '@latchkey/web-ui/Notice'
import { HomeView, HomeViewSkeleton } from '@/components/home/HomeView'
import { useJustArrived } from '@/hooks/useJustArrived'

const ListingPage = (): ReactElement => {
  const { id = '' } = useParams()
  const [search] = useSearchParams()
  const query = useHome(id, { asStranger: search.get('as') === 'stranger' })
  const justArrived = useJustArrived(query.data)
  const shown = query.data?.withheld === false ? query.data : undefined
  // A contact's title may hold the address, and a tab's title outlives signing out, in the browser's history.
  useTitle(shown && (shown.view === 'public' ? shown.title : homeWords('pageTitleIn', { area: shown.approxArea })))
  return (
    <Loadable query={query} skeleton={<HomeViewSkeleton />}>
      {(home) => shown ? <HomeView key={id} home={shown} topOnly={justArrived} /> : (
        <Notice heading="h1" icon={<HomeOutlined />} {...describeAbsence(home !== null)}>
          <Button component={Link} to="/" variant="contained">{common('searchHomes')}</Button>
        </Notice>
      )}
    </Loadable>
  )
}

export default ListingPage
