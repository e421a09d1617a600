import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query'
import type { ListingStatus } from '@latchkey/contract/choices'
import type { OwnerStatus } from '@latchkey/contract/rules/listingRules'
import type { AddressHolder, OwnListing } from '@latchkey/contract/schemas/listingDesk'
import type { Listing, ListingOrWithheld } from '@latchkey/contract/schemas/listingViews'
import { maskName } from '@latchkey/masking/anyAddress'
import { api } from '../api/api'
import { toApiError } from '../api/ApiError'
import { queryClient } from '../cache/queryClient'
import { usePagedList } from '../cache/usePagedList'
import { platform } from '../platform'
import { currentUser, setUser } from '../session/session'
import type { ListingBody } from './form'
import { forgetUnsavedForms } from './unsavedForms'
import { deskWords } from './words'

export const useOwnListings = (status?: ListingStatus): UseInfiniteQueryResult<OwnListing[]> =>
  usePagedList(['ownListings', status], (cursor, signal) => api('GET /me/listings', { query: { status, cursor }, signal }))

export const useAddressHolders = (id: string): UseInfiniteQueryResult<AddressHolder[]> =>
  usePagedList(['addressHolders', id], (cursor, signal) => api('GET /listings/:id/contacts', { params: { id }, query: { cursor }, signal }))

/** A listing to edit. It is never cached, so that the form starts from what is saved now. */
export const useListingToEdit = (id: string): UseQueryResult<ListingOrWithheld> =>
  useQuery({ queryKey: ['listingToEdit', id], queryFn: ({ signal }) => api('GET /listings/:id', { params: { id }, signal }), gcTime: 0, staleTime: Infinity })

/** A listing as it is now, or nothing if it has been deleted. */
export const fetchOwnListing = (id: string): Promise<Listing | undefined> => api('GET /listings/:id', { params: { id } }).then(
  (listing) => listing.withheld || listing.view !== 'owner' ? undefined : listing,
  (error: unknown) => toApiError(error).status === 404 ? undefined : Promise.reject(error),
)

/** A home can be in any cached list or page, so all of them are refreshed. */
const confirm = async (outcome: OwnerStatus | 'saved' | 'deleted'): Promise<void> => {
  platform.notify(deskWords(outcome), 'success')
  await queryClient.invalidateQueries({ predicate: ({ queryKey: [kind] }) => !['postcode', 'mapNames', 'listingToEdit'].includes(String(kind)) })
}

interface ListingSave {
  /** The copy that was edited. A new listing has none. */
  listing?: Listing
  body: ListingBody
  displayName: string
}

/** Saves the form, and first the landlord's name if they have none. Only a draft is published, so a home that was let meanwhile stays let. */
export const saveListing = async ({ listing, body, displayName, clientId, publish }: ListingSave & { clientId: string, publish: boolean }): Promise<Listing> => {
  if (!currentUser()?.displayName) {
    setUser(await api('PATCH /me', { body: { displayName } }))
  }
  const status = publish && (listing?.status ?? 'draft') === 'draft' ? 'live' : undefined
  const saved = listing
    ? await api('PATCH /listings/:id', { params: { id: listing.id }, body: { ...body, status, ifUpdatedAt: listing.updatedAt } })
    : await api('POST /listings', { body: { ...body, status, clientId } })
  void confirm(status ?? (listing ? 'saved' : 'draft'))
  return saved
}

/** The form as a stranger would see it, under the name that a first listing is about to give. */
export const previewListing = async ({ listing, body, displayName }: ListingSave): Promise<Listing | undefined> => {
  const home = await api('POST /listings/preview', { body: { ...body, id: listing?.id } })
  if (home.withheld) {
    return undefined
  }
  return currentUser()?.displayName ? home : { ...home, owner: { ...home.owner, displayName: maskName(displayName, { ...body, approxArea: home.approxArea }) } }
}

export const changeStatus = async (id: string, status: OwnerStatus): Promise<void> => {
  await api('PATCH /listings/:id', { params: { id }, body: { status } })
  await confirm(status)
}

export const deleteDraft = async (id: string): Promise<void> => {
  await api('DELETE /listings/:id', { params: { id } })
  forgetUnsavedForms(id)
  await confirm('deleted')
}
