import type { ListingChanges, NewListing } from '@latchkey/contract/schemas/listingInput'
import type { Withheld } from '@latchkey/contract/schemas/listingViews'
import { settings } from '@/config/settings'
import { DAY, refund, spend } from '@/database/rateLimit'
import { conflict, notFound } from '@/errors'
import { listingWords } from '@/lang/listings'
import { Listing, type StoredListing } from '@/models/Listing'
import type { StoredUser } from '@/models/User'
import { writeAs } from '@/services/accounts/writeAs'
import { recordPhotoUses } from '@/services/photos/attachments'
import { ownerView, publicView, type ListingView } from '@/services/privacy/views'
import { composeEdit, composeNew } from './compose'
import { requireSameDistrict } from './location'

/** A listing of this user's. Anyone else's is as good as absent. */
export const loadOwnListing = (owner: StoredUser, id: string): Promise<StoredListing> =>
  Listing.findOne({ _id: id, ownerId: owner._id }).lean().orFail(() => notFound())

const insert = async (owner: StoredUser, input: NewListing): Promise<StoredListing> => {
  const listing = await composeNew(owner, input)
  await Listing.create(listing)
  await recordPhotoUses([], listing.photos)
  return listing
}

/** Replacing the whole record is safe inside a transaction: if a moderator wrote to it meanwhile, this runs again. */
const replace = async (current: StoredListing, changes: ListingChanges): Promise<StoredListing> => {
  const listing = await composeEdit(current, changes)
  await requireSameDistrict(current, listing.postcode)
  await Listing.replaceOne({ _id: current._id }, listing)
  await recordPhotoUses(current.photos, listing.photos)
  return listing
}

const save = (user: StoredUser, write: () => Promise<StoredListing>): Promise<ListingView> =>
  writeAs(user._id, async (owner) => ownerView({ listing: await write(), owner }))

export const createListing = async (user: StoredUser, input: NewListing): Promise<ListingView> => {
  const limit = settings.LISTINGS_PER_DAY
  const rate = { name: 'listings', limit, seconds: DAY, reason: listingWords('tooManyListings', { limit }) }
  await spend(rate, String(user._id))
  try {
    return await save(user, async () => {
      const earlier = input.clientId && await Listing.findOne({ ownerId: user._id, clientId: input.clientId }).lean()
      return earlier ? replace(earlier, input) : insert(user, input)
    })
  } catch (error) {
    await refund(rate, String(user._id))
    throw error
  }
}

export const editListing = (user: StoredUser, id: string, changes: ListingChanges): Promise<ListingView> =>
  save(user, async () => replace(await loadOwnListing(user, id), changes))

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
  return publicView({ listing: { ...listing, status: 'live' }, owner })
}
