import { defineWords } from '@latchkey/contract/lang/defineWords'
import { formatAvailability, formatBeds, formatMiles, formatMoney, formatWeeklyRent } from '@latchkey/contract/lang/format'
import { propertyTypeLabel } from '@latchkey/contract/lang/labels'
import { messages } from '@latchkey/contract/lang/messages'
import type { Card } from '@latchkey/contract/schemas/listingViews'

export const cardWords = defineWords({
  aMonth: 'a month',
  away: '%{miles} away',
  demo: 'Demo',
  noPhoto: 'No photo',
})

export interface CardText {
  monthly: string
  weekly: string
  /** Left out for a studio or a room, where the type says it all. */
  beds?: string
  type: string
  availability: string
  distance?: string
}

/** What a home's card says, in the app and on the website alike. */
export const describeCard = (card: Card): CardText => ({
  monthly: formatMoney(card.rentPcm),
  weekly: formatWeeklyRent(card.rentPw),
  beds: card.propertyType === 'room' || (card.propertyType === 'studio' && card.bedrooms === 0) ? undefined : formatBeds(card.bedrooms),
  type: propertyTypeLabel(card.propertyType),
  availability: card.available ? formatAvailability(card.availableFrom) : messages('noLongerAvailable'),
  distance: card.distanceMiles === undefined ? undefined : cardWords('away', { miles: formatMiles(Math.round(card.distanceMiles * 10) / 10) }),
})
