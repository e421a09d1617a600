import { messages } from '@latchkey/contract/lang/messages'
import type { Listing, ListingOrWithheld } from '@latchkey/contract/schemas/listingViews'

export type EnquiryStep = { step: 'form', listing: Listing } | { step: 'conversation', id: string } | { step: 'refused', reason: string }

/** What pressing Enquire on a home leads to. */
export const enquiryStepOf = (home: ListingOrWithheld | null): EnquiryStep => {
  if (home && !home.withheld && home.conversationId) {
    return { step: 'conversation', id: home.conversationId }
  }
  if (!home?.available) {
    return { step: 'refused', reason: messages('noLongerAvailable') }
  }
  return home.view === 'owner' ? { step: 'refused', reason: messages('cannotContact') } : { step: 'form', listing: home }
}
