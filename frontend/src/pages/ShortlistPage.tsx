import FavoriteBorder from '@mui/icons-material/FavoriteBorder'
import Button from '@mui/material/Button'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import { common } from '@latchkey/client/lang/common'
import { shortlistWords } from '@latchkey/client/lang/shortlist'
import { useUser } from '@latchkey/client/session/session'
import { requireSignIn } from '@latchkey/client/session/signInGate'
import { useShortlist } from '@latchkey/client/shortlist/useShortlist'
import { ListFoot } from '@latchkey/web-ui/ListFoot'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { Notice } from '@latchkey/web-ui/Notice'
import { HomeGrid, HomeGridSkeleton } from '@/components/HomeGrid'
import { Page } from '@/components/Page'
import { SuspendedNotice } from '@/components/SuspendedNotice'

const Empty = ({ guest }: { guest?: boolean }): ReactElement => (
  <Notice icon={<FavoriteBorder />} title={shortlistWords('emptyTitle')} hint={shortlistWords('empty')}>
    <Button component={Link} to="/" variant="contained">{common('searchHomes')}</Button>
    {guest && <Button variant="outlined" onClick={() => requireSignIn()}>{common('signIn')}</Button>}
  </Notice>
)

const SavedHomes = (): ReactElement => {
  const shortlist = useShortlist()
  return (
    <Loadable query={shortlist} skeleton={<HomeGridSkeleton />}>
      {(homes) => (
        <>
          {homes.length === 0 && !shortlist.hasNextPage ? <Empty /> : <HomeGrid homes={homes} />}
          <ListFoot list={shortlist} />
        </>
      )}
    </Loadable>
  )
}

const ShortlistPage = (): ReactElement => {
  const user = useUser()
  return user?.status === 'suspended' ? <SuspendedNotice /> : <Page wide title={common('shortlist')}>{user ? <SavedHomes /> : <Empty guest />}</Page>
}

export default ShortlistPage
