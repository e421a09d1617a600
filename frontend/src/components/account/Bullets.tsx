import Box from '@mui/material/Box'
import type { ReactElement } from 'react'

export const Bullets = ({ lines }: { lines: string[] }): ReactElement => (
  <Box component="ul" sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: 1, m: 0, pl: 2.5 }}>
    {lines.map((line) => <li key={line}>{line}</li>)}
  </Box>
)
