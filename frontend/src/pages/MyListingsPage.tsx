import Add from '@mui/icons-material/Add'
import HomeWorkOutlined from '@mui/icons-material/HomeWorkOutlined'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Tab from '@mui/material/Tab'
import Tabs from '@mui/material/Tabs'
import type { ReactElement } from 'react'
import { Link, useSearchParams } from 'react-router'
import { useOwnListings } from '@latchkey/client/listings/ownListings'
import { deskWords } from '@latchkey/client/listings/words'
import { listingStatusLabel } from '@latchkey/contract/lang/labels'
import { OWNER_STATUSES } from '@latchkey/contract/rules/listingRules'
import { ListFoot } from '@latchkey/web-ui/ListFoot'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { Notice } from '@latchkey/web-ui/Notice'
import { OwnListingRow } from '@/components/myListings/OwnListingRow'
import { Page } from '@/components/Page'

const LIST_A_HOME = <Button component={Link} to="/my-listings/new" variant="contained" startIcon={<Add />}>{deskWords('list')}</Button>

const MyListingsPage = (): ReactElement => {
  const [params, setParams] = useSearchParams()
  const status = OWNER_STATUSES.find((known) => known === params.get('status'))
  const listings = useOwnListings(status)
  if (!status && listings.data?.length === 0) {
    return <Page title={deskWords('title')}><Notice icon={<HomeWorkOutlined />} title={deskWords('emptyTitle')} hint={deskWords('emptyBody')}>{LIST_A_HOME}</Notice></Page>
  }
  return (
    <Page title={deskWords('title')} action={LIST_A_HOME}>
      <Tabs
        aria-label={deskWords('filter')}
        variant="scrollable"
        scrollButtons={false}
        value={status ?? ''}
        onChange={(_event, next: string) => setParams(next ? { status: next } : {}, { replace: true })}
        sx={{ 'mb': 2, 'borderBottom': 1, 'borderColor': 'divider', '& button': { minWidth: 48, px: { xs: 1.25, sm: 2 } } }}
      >
        <Tab value="" label={deskWords('all')} />
        {OWNER_STATUSES.map((known) => <Tab key={known} value={known} label={listingStatusLabel(known)} />)}
      </Tabs>
      <Loadable query={listings}>
        {(items) => (
          <Box sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: 2 }}>
            {items.length === 0 && <Notice icon={<HomeWorkOutlined />} title={deskWords('noneLikeThis')} />}
            {items.map((listing) => <OwnListingRow key={listing.id} listing={listing} />)}
            <ListFoot list={listings} />
          </Box>
        )}
      </Loadable>
    </Page>
  )
}

export default MyListingsPage
