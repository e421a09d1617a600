import Close from '@mui/icons-material/Close'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import type { ReactElement } from 'react'
import { searchWords } from '@latchkey/client/search/words'
import { filterChips } from '@latchkey/contract/lang/describeSearch'
import { withoutFilter } from '@latchkey/contract/rules/filters'
import type { Filters } from '@latchkey/contract/schemas/search'
import { COLOURS } from '@latchkey/web-ui/theme'

/** The filters in force. Pressing one removes it. */
export const FilterChips = ({ filters, onChange }: { filters: Filters, onChange: (filters: Filters) => void }): ReactElement | null => {
  const chips = filterChips(filters)
  return chips.length === 0 ? null : (
    <Box role="group" aria-label={searchWords('activeFilters')} sx={{ display: 'flex', flexWrap: { md: 'wrap' }, gap: 1, overflowX: 'auto', m: -0.5, p: 0.5 }}>
      {chips.map(({ group, label }) => (
        <Button
          key={group}
          aria-label={searchWords('removeFilter', { filter: label })}
          endIcon={<Close />}
          onClick={() => onChange(withoutFilter(filters, group))}
          sx={{ 'flexShrink': 0, 'px': 1.75, 'borderRadius': 22, 'bgcolor': COLOURS.wash, 'fontSize': '0.875rem', '&:hover': { bgcolor: COLOURS.hairline } }}
        >
          {label}
        </Button>
      ))}
    </Box>
  )
}
