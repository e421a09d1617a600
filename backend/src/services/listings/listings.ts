import type { ListingChanges, ListingEdit, NewListing } from '@latchkey/contract/schemas/listingInput'
import type { Withheld } from '@latchkey/contract/schemas/listingViews'
import { settings } from '@/config/settings'
import { DAY, refund, spend } from '@/database/rateLimit'
import { conflict, notFound } from '@/errors'
import { listingWords } from '@/lang/listings'
import { Listing, type StoredListing } from '@/models/Listing'
import type { StoredUser } from '@/models/User'
import { writeAs } from '@/services/accounts/writeAs'
import { announceHome } from '@/services/alerts/publications'
import { recordPhotoUses } from '@/services/photos/attachments'
import { keepNameMasked, withNameMaskedFor } from '@/services/privacy/names'
import { ownerView, publicView, type ListingView } from '@/services/privacy/views'
import { refreshSearch } from '@/services/search'
import { composeEdit, composeNew } from './compose'
import { requireSameDistrict } from './location'

/** A listing of this user's. Anyone else's is as good as absent. */
export const loadOwnListing = (owner: StoredUser, id: string): Promise<StoredListing> =>
  Listing.findOne({ _id: id, ownerId: owner._id }).lean().orFail(() => notFound())

/** What follows from a save, in the same transaction. */
const followSave = async (listing: StoredListing, before?: StoredListing): Promise<StoredListing> => {
  await recordPhotoUses(before?.photos ?? [], listing.photos)
  if (listing.publishedAt?.getTime() !== before?.publishedAt?.getTime()) {
    await announceHome(listing._id)
  }
  return listing
}

const insert = async (owner: StoredUser, input: NewListing): Promise<StoredListing> => {
  const listing = await composeNew(owner, input)
  await Listing.create(listing)
  return followSave(listing)
}

/** Replacing the whole record is safe inside a transaction: if a moderator wrote to it meanwhile, this runs again. */
const replace = async (current: StoredListing, changes: ListingChanges): Promise<StoredListing> => {
  const listing = await composeEdit(current, changes)
  await requireSameDistrict(current, listing.postcode)
  await Listing.replaceOne({ _id: current._id }, listing)
  return followSave(listing, current)
}

const save = async (user: StoredUser, write: () => Promise<StoredListing>): Promise<ListingView> => {
  const home = await writeAs(user._id, async (owner) => {
    const listing = await write()
    await keepNameMasked(owner, listing)
    return { listing, owner }
  })
  await refreshSearch({ listingIds: [home.listing._id] })
  return ownerView(home)
}

export const createListing = async (user: StoredUser, input: NewListing): Promise<ListingView> => {
  const limit = settings.LISTINGS_PER_DAY
  const rate = { name: 'listings', limit, seconds: DAY, reason: listingWords('tooManyListings', { limit }) }
  await spend(rate, String(user._id))
  try {
    return await save(user, async () => {
      const earlier = input.clientId && await Listing.findOne({ ownerId: user._id, clientId: input.clientId }).lean()
      if (earlier && earlier.edited) {
        throw conflict('edited_elsewhere', listingWords('editedSinceListed'))
      }
      return earlier ? replace(earlier, input) : insert(user, input)
    })
  } catch (error) {
    await refund(rate, String(user._id))
    throw error
  }
}

export const editListing = (user: StoredUser, id: string, { ifUpdatedAt, ...changes }: ListingEdit): Promise<ListingView> => save(user, async () => {
  const current = await loadOwnListing(user, id)
  if (ifUpdatedAt && Date.parse(ifUpdatedAt) !== current.updatedAt.getTime()) {
    throw conflict('edited_elsewhere', listingWords('editedElsewhere'))
  }
  return replace({ ...current, edited: true }, changes)
})

export const deleteDraft = (user: StoredUser, id: string): Promise<void> => writeAs(user._id, async () => {
  const listing = await loadOwnListing(user, id)
  if (listing.status !== 'draft') {
    throw conflict('not_a_draft', listingWords('notADraft'))
  }
  await Listing.deleteOne({ _id: id })
  await recordPhotoUses(listing.photos, [])
})

/** What a stranger would get if these fields were saved and live, made by the same steps as the real thing. */
export const previewListing = async (owner: StoredUser, { status: _status, ...fields }: NewListing, id?: string): Promise<ListingView | Withheld> => {
  const listing = id
    ? await composeEdit({ ...await loadOwnListing(owner, id), status: 'draft' }, fields)
    : await composeNew(owner, { ...fields, status: 'draft' })
  return publicView({ listing: { ...listing, status: 'live' }, owner: withNameMaskedFor(owner, listing) })
}
