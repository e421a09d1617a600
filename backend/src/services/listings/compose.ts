import { addMilliseconds, max } from 'date-fns'
import { Types } from 'mongoose'
import { LETTING_LAW } from '@latchkey/contract/rules/lettingLaw'
import { faultsOf } from '@latchkey/contract/rules/listingRules'
import type { ListingChanges, NewListing } from '@latchkey/contract/schemas/listingInput'
import { badInput } from '@/errors'
import type { StoredListing } from '@/models/Listing'
import type { StoredUser } from '@/models/User'
import { resolvePhotos } from '@/services/photos/attachments'
import { maskListing } from '@/services/privacy/maskListing'
import { placeListing } from './location'
import { identifyQuestions } from './questions'
import { moveTo } from './status'

/** A listing's fields with its owner's words and choices in place, and the server's own still to be worked out. */
type Unfinished = Omit<StoredListing, 'masked' | 'photos' | 'questions' | 'landlordRegistration' | 'nation' | `approx${string}`>
  & Pick<NewListing, 'photos' | 'questions' | 'landlordRegistration'>

const finish = async (unfinished: Unfinished, changes: ListingChanges, current?: StoredListing): Promise<StoredListing> => {
  const { landlordRegistration, ...rest } = unfinished
  const placement = placeListing(changes, current)
  const listing = {
    ...rest,
    ...placement,
    ...landlordRegistration && LETTING_LAW[placement.nation].registration && { landlordRegistration },
    questions: identifyQuestions(unfinished.questions, current?.questions),
    photos: await resolvePhotos(unfinished.ownerId, unfinished.photos, current?.photos),
  }
  // A hidden listing must stay fit for a moderator to restore.
  const faults = faultsOf({ ...listing, status: listing.status === 'hidden' ? listing.statusBeforeHiding ?? 'live' : listing.status })
  if (Object.keys(faults).length > 0) {
    throw badInput(faults)
  }
  return { ...listing, masked: maskListing(listing) }
}

/** A new listing as it would be stored, or a refusal. It writes nothing. */
export const composeNew = (owner: StoredUser, input: NewListing): Promise<StoredListing> => {
  const { pin: _pin, status, ...fields } = input
  const now = new Date()
  const made = { _id: new Types.ObjectId(), ownerId: owner._id, demo: owner.demo, createdAt: now, updatedAt: now }
  return finish({ ...fields, ...made, ...moveTo({ status: 'draft' }, status, now) }, input)
}

/** A listing as it would be stored after an edit, or a refusal. It writes nothing. */
export const composeEdit = async (current: StoredListing, changes: ListingChanges): Promise<StoredListing> => {
  const { pin: _pin, status, ...fields } = changes
  const now = new Date()
  // It tells one version from the next, so it moves on even if this node's clock has not.
  const updatedAt = max([now, addMilliseconds(current.updatedAt, 1)])
  const moved = { ...current, ...moveTo(current, status, now), updatedAt }
  // A home can always be taken off the market, even if the rules have changed since it was listed.
  const onlyUnlisting = status !== 'live' && Object.keys(changes).every((field) => field === 'status')
  return onlyUnlisting ? moved : finish({ ...moved, ...fields }, changes, current)
}
