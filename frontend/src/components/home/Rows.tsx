import Box from '@mui/material/Box'
import type { ReactElement } from 'react'
import type { Row } from '@latchkey/client/homes/describeHome'

/** Labelled values, one to a line. With large text, a value drops below its label. */
export const Rows = ({ rows }: { rows: Row[] }): ReactElement => (
  <Box component="dl" sx={{ m: 0, borderTop: 1, borderColor: 'divider' }}>
    {rows.map(({ label, value, missing }) => (
      <Box key={label} sx={{ display: 'flex', flexWrap: 'wrap', columnGap: 2, py: 1.25, borderBottom: 1, borderColor: 'divider' }}>
        <Box component="dt" sx={{ flex: '1 1 8rem', color: 'text.secondary' }}>{label}</Box>
        <Box component="dd" sx={{ flex: '3 1 9rem', minWidth: 0, m: 0, whiteSpace: 'pre-line', ...missing ? { color: 'text.secondary', fontStyle: 'italic' } : { fontWeight: 500 } }}>{value}</Box>
      </Box>
    ))}
  </Box>
)
