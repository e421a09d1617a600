// The only place that turns a stored listing into output.
import type * as z from 'zod'
import { weeklyRent } from '@latchkey/contract/rules/rent'
import type { cardSchema, listingSchema, Withheld } from '@latchkey/contract/schemas/listingViews'
import { personView } from '@/services/accounts/userViews'
import { isLive, isWithheld, statusOf, type Home } from '@/services/listings/homes'
import { publicName } from './names'

export type CardView = z.input<typeof cardSchema>
export type ListingView = z.input<typeof listingSchema>

/** What the viewer has to do with a home. */
export interface Ties { saved?: boolean, conversationId?: string }

const summaryOf = (home: Home, { saved = false }: Ties): Omit<CardView, 'photo' | 'title'> => {
  const { listing } = home
  return {
    id: String(listing._id),
    withheld: false,
    available: isLive(home),
    rentPcm: listing.rentPcm,
    rentPw: weeklyRent(listing.rentPcm),
    bedrooms: listing.bedrooms,
    propertyType: listing.propertyType,
    approxArea: listing.approxArea,
    approxLat: listing.approxLat,
    approxLng: listing.approxLng,
    availableFrom: listing.availableFrom,
    publishedAt: listing.publishedAt ?? null,
    saved,
    demo: listing.demo,
  }
}

const withheldView = (home: Home, { saved = false }: Ties): Withheld =>
  ({ id: String(home.listing._id), withheld: true, available: false, status: statusOf(home) === 'hidden' ? 'hidden' : 'withdrawn', saved })

const fullView = (home: Home, view: ListingView['view'], ties: Ties): ListingView => {
  const { listing, owner } = home
  const text = view === 'public' ? listing.masked : listing
  return {
    ...summaryOf(home, ties),
    view,
    status: statusOf(home),
    ownerId: String(owner._id),
    owner: personView(view === 'public' ? { ...owner, displayName: publicName(owner) } : owner, 'landlord'),
    advertiser: listing.advertiser,
    nation: listing.nation,
    title: text.title,
    description: text.description,
    inclusions: text.inclusions,
    features: text.features,
    material: text.material,
    questions: text.questions,
    landlordRegistration: text.landlordRegistration,
    deposit: listing.deposit,
    furnished: listing.furnished,
    petsAllowed: listing.petsAllowed,
    studentsSuitable: listing.studentsSuitable,
    photos: listing.photos,
    updatedAt: listing.updatedAt,
    conversationId: ties.conversationId,
    ...view !== 'public' && { addressFull: listing.addressFull, postcode: listing.postcode },
  }
}

/** The public view, cut down for a list. The caller has checked that the home may be shown. */
export const cardView = (home: Home, ties: Ties = {}): CardView =>
  ({ ...summaryOf(home, ties), title: home.listing.masked.title, photo: home.listing.photos[0] ?? null })

export const cardOrWithheldView = (home: Home, ties: Ties = {}): CardView | Withheld =>
  isWithheld(home) ? withheldView(home, ties) : cardView(home, ties)

/** A card for either side of a conversation about the home. They may read its title as it was written. */
export const contactCardView = (home: Home, ties: Ties): CardView | Withheld =>
  isWithheld(home) ? withheldView(home, ties) : { ...cardView(home, ties), title: home.listing.title }

/** A home for anyone: masked text, and no address. */
export const publicView = (home: Home, ties: Ties = {}): ListingView | Withheld =>
  isWithheld(home) ? withheldView(home, ties) : fullView(home, 'public', ties)

/** A home for a renter who has a conversation about it. */
export const contactView = (home: Home, ties: Ties & { conversationId: string }): ListingView | Withheld =>
  isWithheld(home) ? withheldView(home, ties) : fullView(home, 'contact', ties)

/** A home for its owner, whatever its status. */
export const ownerView = (home: Home, ties: Ties = {}): ListingView => fullView(home, 'owner', ties)

/** The public view even of a hidden home, since moderators must judge it. They never see an address. */
export const moderatorView = (home: Home): ListingView => fullView(home, 'public', {})
