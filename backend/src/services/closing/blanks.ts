// Both records are cut down to a list of what may stay, so a field that is added later is erased without anyone remembering to.
import type { Types } from 'mongoose'
import { messages } from '@latchkey/contract/lang/messages'
import { Listing, type ListingText, type StoredListing } from '@/models/Listing'
import { User, type StoredUser } from '@/models/User'

/** What is left of a user: enough for others' conversations to point at. */
export const blankUser = async (user: StoredUser): Promise<void> => {
  const left = { status: 'closed', displayName: messages('formerUser'), pushTokens: [], pushMessages: false, emailMessages: false, moderator: false } satisfies Partial<StoredUser>
  const erased = Object.keys(user).filter((field) => !(field in left) && !['_id', 'createdAt', 'demo'].includes(field))
  await User.updateOne({ _id: user._id }, { $set: left, $unset: Object.fromEntries(erased.map((field) => [field, 1])) }, { strict: false })
}

const LISTING_FACTS: (keyof StoredListing)[] = [
  'ownerId',
  'advertiser',
  'propertyType',
  'bedrooms',
  'rentPcm',
  'deposit',
  'availableFrom',
  'furnished',
  'petsAllowed',
  'studentsSuitable',
  'approxArea',
  'approxLat',
  'approxLng',
  'nation',
  'publishedAt',
  'createdAt',
  'demo',
]

const NO_TEXT: ListingText = { title: '', description: '', inclusions: [], features: [], material: {}, questions: [] }

/** Deletes drafts. Of any other home it leaves enough for shortlists and conversations to say "No longer available". */
export const blankListings = async (ownerId: Types.ObjectId): Promise<void> => {
  await Listing.deleteMany({ ownerId, status: 'draft' })
  const left: Partial<StoredListing> = { ...NO_TEXT, masked: NO_TEXT, photos: [], status: 'withdrawn', updatedAt: new Date() }
  await Listing.updateMany({ ownerId }, [
    { $project: Object.fromEntries(LISTING_FACTS.map((field) => [field, 1])) },
    { $replaceWith: { $mergeObjects: ['$$ROOT', { $literal: left }] } },
  ], { updatePipeline: true })
}
