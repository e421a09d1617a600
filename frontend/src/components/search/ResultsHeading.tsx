import Box from '@mui/material/Box'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { searchWords } from '@latchkey/client/search/words'
import { describeArea } from '@latchkey/contract/lang/describeSearch'
import { formatHomeCount } from '@latchkey/contract/lang/format'
import type { Search } from '@latchkey/contract/rules/search'

/** "128 homes within 5 miles of the centre of Leeds". Both lines keep their room while loading, and screen readers hear each new count. */
export const ResultsHeading = ({ count, search }: { count?: number, search?: Search }): ReactElement => (
  <Box aria-live="polite" aria-atomic sx={{ minWidth: 0 }}>
    <Typography variant="h1" sx={{ fontSize: { xs: '1.25rem', md: '1.5rem' } }}>
      {count === undefined ? searchWords('homesToRent') : formatHomeCount(count)}
      {' '}
      <Box component="span" sx={{ display: 'block', minHeight: { xs: '2.6em', sm: '1.3em' }, mt: 0.25, color: 'text.secondary', fontSize: { xs: '0.875rem', md: '1rem' }, fontWeight: 400, lineHeight: 1.3 }}>
        {count !== undefined && search && describeArea(search)}
      </Box>
    </Typography>
  </Box>
)
