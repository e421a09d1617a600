import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useParams } from 'react-router'
import { api } from '@latchkey/client/api/api'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { History } from '@/components/AuditTable'
import { HidingButton } from '@/components/DeedButton'
import { ListingPanel } from '@/components/ListingPanel'
import { Row, Screen } from '@/components/Sections'
import { words } from '@/lang/words'

const ListingPage = (): ReactElement => {
  const { id = '' } = useParams()
  const query = useQuery({ queryKey: ['admin', 'listing', id], queryFn: ({ signal }) => api('GET /admin/listings/:id', { params: { id }, signal }) })
  return (
    <Screen key={id} title={query.data?.listing.title || words('listing')}>
      <Loadable query={query}>
        {(file) => (
          <>
            <Row><HidingButton file={file} /></Row>
            <ListingPanel file={file} />
            <History about={{ listingId: id }} />
          </>
        )}
      </Loadable>
    </Screen>
  )
}

export default ListingPage
