import { subDays } from 'date-fns'
import { NEXT_STATUSES, type OwnerStatus } from '@latchkey/contract/rules/listingRules'
import { conflict, forbidden } from '@/errors'
import { listingWords } from '@/lang/listings'
import type { StoredListing } from '@/models/Listing'

export type Standing = Pick<StoredListing, 'status' | 'publishedAt' | 'unlistedAt'>

/** A home must be off the market this long to count as new again, so relisting cannot lift it to the top or repeat an alert. */
const RELIST_DAYS = 14

/** What changes when an owner moves a listing to a status. */
export const moveTo = ({ status: from, publishedAt, unlistedAt }: Standing, status: OwnerStatus | undefined, now: Date): Standing => {
  if (!status || status === from) {
    return { status: from }
  }
  if (from === 'hidden') {
    throw forbidden('hidden', listingWords('hidden'))
  }
  if (!NEXT_STATUSES[from].includes(status)) {
    throw conflict('wrong_status', listingWords(status === 'draft' ? 'backToDraft' : 'neverLive'))
  }
  if (status !== 'live') {
    return from === 'live' ? { status, unlistedAt: now } : { status }
  }
  const recent = publishedAt && (unlistedAt ?? publishedAt) >= subDays(now, RELIST_DAYS)
  return { status, publishedAt: recent ? publishedAt : now }
}
