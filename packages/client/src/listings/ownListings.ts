import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query'
import type { ListingStatus } from '@latchkey/contract/choices'
import type { OwnerStatus } from '@latchkey/contract/rules/listingRules'
import type { AddressHolder, OwnListing } from '@latchkey/contract/schemas/listingDesk'
import type { Listing, ListingOrWithheld } from '@latchkey/contract/schemas/listingViews'
import { api } from '../api/api'
import { queryClient } from '../cache/queryClient'
import { usePagedList } from '../cache/usePagedList'
import { platform } from '../platform'
import { currentUser, setUser } from '../session/session'
import type { ListingBody } from './form'
import { keepUnsavedForm } from './unsavedForms'
import { deskWords } from './words'

export const useOwnListings = (status?: ListingStatus): UseInfiniteQueryResult<OwnListing[]> =>
  usePagedList(['ownListings', status], (cursor, signal) => api('GET /me/listings', { query: { status, cursor }, signal }))

export const useAddressHolders = (id: string): UseInfiniteQueryResult<AddressHolder[]> =>
  usePagedList(['addressHolders', id], (cursor, signal) => api('GET /listings/:id/contacts', { params: { id }, query: { cursor }, signal }))

/** A listing to edit. It is never cached, since saving an old copy would undo newer changes. */
export const useListingToEdit = (id: string): UseQueryResult<ListingOrWithheld> =>
  useQuery({ queryKey: ['listingToEdit', id], queryFn: ({ signal }) => api('GET /listings/:id', { params: { id }, signal }), gcTime: 0, staleTime: Infinity })

/** A home can be in any cached list or page, so all of them are refreshed. */
const confirm = async (outcome: OwnerStatus | 'saved' | 'deleted'): Promise<void> => {
  platform.notify(deskWords(outcome), 'success')
  await queryClient.invalidateQueries({ predicate: ({ queryKey: [kind] }) => !['postcode', 'mapNames', 'listingToEdit'].includes(String(kind)) })
}

export interface ListingSave {
  /** The listing being edited, if any. */
  id?: string
  body: ListingBody
  displayName: string
  /** Left out to keep the status as it is. */
  status?: 'draft' | 'live'
}

/** Saves the form, and first the landlord's name if they have none. */
export const saveListing = async ({ id, body, displayName, status }: ListingSave): Promise<Listing> => {
  if (!currentUser()?.displayName) {
    setUser(await api('PATCH /me', { body: { displayName } }))
  }
  const listing = id
    ? await api('PATCH /listings/:id', { params: { id }, body: { ...body, status } })
    : await api('POST /listings', { body: { ...body, status } })
  void confirm(status ?? 'saved')
  return listing
}

/** The form as a stranger would see it, under the name that a first listing is about to give. */
export const previewListing = async ({ id, body, displayName }: ListingSave): Promise<Listing | undefined> => {
  const home = await api('POST /listings/preview', { body: { ...body, id } })
  return home.withheld ? undefined : { ...home, owner: { ...home.owner, displayName: currentUser()?.displayName ?? displayName } }
}

export const changeStatus = async (id: string, status: OwnerStatus): Promise<void> => {
  await api('PATCH /listings/:id', { params: { id }, body: { status } })
  await confirm(status)
}

export const deleteDraft = async (id: string): Promise<void> => {
  await api('DELETE /listings/:id', { params: { id } })
  keepUnsavedForm(id)
  await confirm('deleted')
}
