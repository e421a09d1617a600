import type { Withheld } from '@latchkey/contract/schemas/listingViews'
import { notFound } from '@/errors'
import { Conversation } from '@/models/Conversation'
import type { StoredUser } from '@/models/User'
import { loadHome } from '@/services/listings/homes'
import { savedAmong } from '@/services/shortlist/shortlist'
import { contactView, ownerView, publicView, type ListingView } from './views'

/** A home's page, in the view that this viewer has earned. Its owner may ask to see it as a stranger would, even as a draft. */
export const viewHome = async (id: string, viewer: StoredUser | undefined, as?: 'stranger'): Promise<ListingView | Withheld> => {
  const [home, savedIds, conversation] = await Promise.all([
    loadHome(id),
    savedAmong(viewer, [id]),
    viewer && Conversation.exists({ listingId: id, renterId: viewer._id }),
  ])
  const saved = savedIds.has(id)
  if (home && viewer?._id.equals(home.owner._id)) {
    return as ? publicView(home) : ownerView(home, { saved })
  }
  if (!home || home.listing.status === 'draft') {
    throw notFound()
  }
  return conversation ? contactView(home, { saved, conversationId: String(conversation._id) }) : publicView(home, { saved })
}
