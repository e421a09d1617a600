import type { ReactElement } from 'react'
import { useParams } from 'react-router'
import { toApiError } from '@latchkey/client/api/ApiError'
import { useListingToEdit } from '@latchkey/client/listings/ownListings'
import { formWords } from '@latchkey/client/listings/words'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { ListingForm } from '@/components/listingForm/ListingForm'
import { Page } from '@/components/Page'
import NotFoundPage from './NotFoundPage'

const EditListing = ({ id }: { id: string }): ReactElement => {
  const query = useListingToEdit(id)
  const { data, error } = query
  if (data ? data.withheld || data.view !== 'owner' : error && toApiError(error).status === 404) {
    return <NotFoundPage />
  }
  return <Page title={formWords('editTitle')}><Loadable query={query}>{(listing) => !listing.withheld && <ListingForm listing={listing} />}</Loadable></Page>
}

const ListingFormPage = (): ReactElement => {
  const { id } = useParams()
  return id ? <EditListing key={id} id={id} /> : <Page title={formWords('newTitle')}><ListingForm /></Page>
}

export default ListingFormPage
