import Box from '@mui/material/Box'
import type { ReactElement } from 'react'
import type { Row } from '@latchkey/client/homes/describeHome'

/** Labelled values, one to a line. */
export const Rows = ({ rows }: { rows: Row[] }): ReactElement => (
  <Box component="dl" sx={{ m: 0, borderTop: 1, borderColor: 'divider' }}>
    {rows.map(({ label, value, missing }) => (
      <Box key={label} sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 2fr) minmax(0, 3fr)', columnGap: 2, py: 1.25, borderBottom: 1, borderColor: 'divider' }}>
        <Box component="dt" sx={{ color: 'text.secondary' }}>{label}</Box>
        <Box component="dd" sx={{ m: 0, whiteSpace: 'pre-line', ...missing ? { color: 'text.secondary', fontStyle: 'italic' } : { fontWeight: 500 } }}>{value}</Box>
      </Box>
    ))}
  </Box>
)
