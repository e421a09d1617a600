import type { ReactElement } from 'react'
import type { Refine } from '@latchkey/client/search/offers'
import { searchWords } from '@latchkey/client/search/words'
import { filterChips } from '@latchkey/contract/lang/describeSearch'
import { withoutFilter } from '@latchkey/contract/rules/filters'
import type { Filters } from '@latchkey/contract/schemas/search'
import { Chip, ChipRow } from './Chip'

/** The filters in force. Tapping one removes it. */
export const FilterChips = ({ filters, refine }: { filters: Filters, refine: Refine }): ReactElement | null => {
  const chips = filterChips(filters).map(({ group, label }) => (
    <Chip key={group} on role="button" icon="close" label={label} spoken={searchWords('removeFilter', { filter: label })} onPress={() => refine({ filters: withoutFilter(filters, group) })} />
  ))
  return chips.length === 0 ? null : <ChipRow label={searchWords('activeFilters')}>{chips}</ChipRow>
}
