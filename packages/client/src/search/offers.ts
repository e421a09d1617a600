import { describeFilter, radiusLabel } from '@latchkey/contract/lang/describeSearch'
import { formatHomeCount } from '@latchkey/contract/lang/format'
import { withoutFilter } from '@latchkey/contract/rules/filters'
import type { SearchTerms } from '@latchkey/contract/rules/search'
import type { Alternative, Filters } from '@latchkey/contract/schemas/search'
import { searchWords } from './words'

/** Changes part of the search that is showing. */
export type Refine = (change: Partial<SearchTerms>) => void

export interface Offer { label: string, change: Partial<SearchTerms> }

const MOST_OFFERS = 3

/** The ways out of an empty search, as buttons. */
export const offersOf = (alternatives: Alternative[], filters: Filters): Offer[] => alternatives.slice(0, MOST_OFFERS).map((alternative) => {
  const homes = formatHomeCount(alternative.count)
  return 'radius' in alternative
    ? { label: searchWords('offerRadius', { radius: radiusLabel(alternative.radius), homes }), change: { radiusMiles: alternative.radius } }
    : { label: searchWords('offerWithout', { filter: describeFilter(filters, alternative.without), homes }), change: { filters: withoutFilter(filters, alternative.without) } }
})
