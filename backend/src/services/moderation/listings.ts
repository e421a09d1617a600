import type * as z from 'zod'
import type { Action, listingFileSchema } from '@latchkey/contract/schemas/moderation'
import { conflict, notFound } from '@/errors'
import { moderationWords } from '@/lang/moderation'
import { Listing, type StoredListing } from '@/models/Listing'
import type { Caller } from '@/services/accounts/caller'
import { loadHome, type Home } from '@/services/listings/homes'
import { moderatorView } from '@/services/privacy/views'
import { refreshSearch } from '@/services/search'
import { act } from './act'
import { followLead, partyOrNull } from './people'

export type ListingFileView = z.input<typeof listingFileSchema>

/** A draft is its owner's alone, even from moderators. */
const loadPublished = async (id: string): Promise<Home> => {
  const home = await loadHome(id)
  if (!home || home.listing.status === 'draft') {
    throw notFound(moderationWords('noListing'))
  }
  return home
}

export const listingFileOf = async (home: Home): Promise<ListingFileView> =>
  ({ listing: moderatorView(home), hidden: home.listing.status === 'hidden', owner: partyOrNull(await followLead({ id: home.owner._id }), home.listing) })

export const readListingFile = async (id: string): Promise<ListingFileView> => listingFileOf(await loadPublished(id))

const changeListing = (action: 'hideListing' | 'restoreListing', changeFor: (listing: StoredListing) => object) =>
  async (caller: Caller, id: string, input: Action): Promise<void> => {
    await act(caller, action, input, async () => {
      const home = await loadPublished(id)
      if (home.owner.status === 'closed') {
        throw conflict('owner_left', moderationWords('ownerLeft'))
      }
      await Listing.updateOne({ _id: id }, changeFor(home.listing))
      return { subject: await followLead({ id: home.owner._id }), listingId: home.listing._id, title: moderatorView(home).title }
    })
    await refreshSearch({ listingIds: [id] })
  }

export const hideListing = changeListing('hideListing', ({ status }) => {
  if (status === 'hidden') {
    throw conflict('already_hidden', moderationWords('alreadyHidden'))
  }
  return { status: 'hidden', statusBeforeHiding: status }
})

export const restoreListing = changeListing('restoreListing', ({ status, statusBeforeHiding = 'withdrawn' }) => {
  if (status !== 'hidden') {
    throw conflict('not_hidden', moderationWords('notHidden'))
  }
  return { status: statusBeforeHiding, $unset: { statusBeforeHiding: 1 } }
})
