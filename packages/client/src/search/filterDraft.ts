// The filter form's rules. Rents are kept as typed, so that a slip is explained and never lost.
import { PROPERTY_TYPES, type PropertyType } from '@latchkey/contract/choices'
import { formatBeds, formatMoney } from '@latchkey/contract/lang/format'
import { LIMITS } from '@latchkey/contract/limits'
import { rangeFaults, tidyFilters } from '@latchkey/contract/rules/filters'
import type { Filters } from '@latchkey/contract/schemas/search'
import { searchWords } from './words'

export const RENT_FIELDS = ['minRent', 'maxRent'] as const
export const BED_FIELDS = ['minBeds', 'maxBeds'] as const
export const TOGGLES = ['furnished', 'pets', 'students'] as const

export type FilterDraft = Required<Omit<Filters, 'minRent' | 'maxRent'>> & { minRent: string, maxRent: string }

export interface FilterFaults { minRent?: string, maxRent?: string, minBeds?: string }

/** `filters` is absent while there is a fault. */
export interface ReadDraft { filters?: Filters, faults: FilterFaults }

/** Studio to 6+. The two ends mean no minimum and no maximum. */
export const BED_CHOICES = Array.from({ length: LIMITS.filterBeds + 1 }, (_, beds) => ({
  value: beds,
  label: beds === 0 ? formatBeds(0) : beds === LIMITS.filterBeds ? searchWords('mostBeds', { beds }) : String(beds),
}))

const asTyped = (pence: number | undefined): string => pence === undefined ? '' : formatMoney(pence).replace('£', '')

export const draftOf = ({ minRent, maxRent, minBeds = 0, maxBeds = LIMITS.filterBeds, types = [], furnished = false, pets = false, students = false }: Filters): FilterDraft =>
  ({ minRent: asTyped(minRent), maxRent: asTyped(maxRent), minBeds, maxBeds, types, furnished, pets, students })

export const toggleType = (types: PropertyType[], type: PropertyType): PropertyType[] =>
  PROPERTY_TYPES.filter((each) => types.includes(each) !== (each === type))

/** "950", "£1,200", "1 200.50", "1.2k" or "900 pcm". A comma only counts between thousands, since "12,50" could mean two things. */
const RENT = /^£?((?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d{0,2})?)(k?)(?:pcm|pm)?$/

const readRent = (typed: string): { pence?: number, fault?: string } => {
  const text = typed.replace(/\s/g, '').toLowerCase()
  if (text === '' || text === '£') {
    return {}
  }
  const [, pounds, thousands] = RENT.exec(text) ?? []
  if (pounds === undefined) {
    return { fault: searchWords('rentNotMoney') }
  }
  const pence = Math.round(Number(pounds.replaceAll(',', '')) * (thousands ? 1_000 : 1) * 100)
  return pence > LIMITS.filterRent ? { fault: searchWords('rentTooHigh', { most: formatMoney(LIMITS.filterRent) }) } : { pence }
}

export const readDraft = (draft: FilterDraft): ReadDraft => {
  const [least, most] = [readRent(draft.minRent), readRent(draft.maxRent)]
  const filters = tidyFilters({ ...draft, minRent: least.pence, maxRent: most.pence })
  const faults = { ...rangeFaults(filters), ...least.fault && { minRent: least.fault }, ...most.fault && { maxRent: most.fault } }
  return Object.keys(faults).length > 0 ? { faults } : { filters, faults }
}
