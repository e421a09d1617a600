import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import type { FormEvent, ReactElement } from 'react'
import { draftOf } from '@latchkey/client/search/filterDraft'
import { useFilterForm, useLiveCount } from '@latchkey/client/search/useFilterForm'
import { searchWords } from '@latchkey/client/search/words'
import type { SearchTerms } from '@latchkey/contract/rules/search'
import type { Filters } from '@latchkey/contract/schemas/search'
import { COLOURS } from '@latchkey/web-ui/theme'
import { FilterFields } from './FilterFields'

export interface FilterPanelProps { terms: SearchTerms, onApply: (filters: Filters) => void }

/** The filters over their live count and buttons, which stay in view while the filters scroll. */
export const FilterPanel = ({ terms, onApply }: FilterPanelProps): ReactElement => {
  const form = useFilterForm(terms.filters)
  const count = useLiveCount(terms, form.filters)
  const apply = (event: FormEvent): void => {
    event.preventDefault()
    if (form.filters) {
      onApply(form.filters)
    }
  }
  const reset = (): void => {
    form.change(draftOf({}))
    onApply({})
  }
  return (
    <Box component="form" aria-label={searchWords('filters')} noValidate onSubmit={apply} sx={{ display: 'flex', flexDirection: 'column', minHeight: 0 }}>
      <Box sx={{ overflowY: 'auto', p: 2, pb: 1 }}><FilterFields form={form} /></Box>
      <Box sx={{ display: 'grid', gridTemplateColumns: '1fr 2fr', gap: 1, px: 2, py: 1.5, borderTop: 1, borderColor: 'divider' }}>
        <Box aria-live="polite" aria-busy={!count.settled} sx={{ gridColumn: '1 / -1', color: count.settled ? COLOURS.ink : COLOURS.muted, fontWeight: 600, textAlign: 'center' }}>{count.sentence}</Box>
        <Button variant="outlined" onClick={reset}>{searchWords('reset')}</Button>
        <Button type="submit" variant="contained" disabled={!form.filters}>{searchWords('apply')}</Button>
      </Box>
    </Box>
  )
}

export default FilterPanel
