import Box from '@mui/material/Box'
import type { ReactElement } from 'react'

/** One fact about a home, as an outlined chip. */
export const Fact = ({ icon, children }: { icon?: ReactElement, children: string }): ReactElement => (
  <Box component="span" sx={{ 'display': 'inline-flex', 'alignItems': 'center', 'gap': 0.5, 'px': 1, 'py': 0.375, 'border': 1, 'borderColor': 'divider', 'borderRadius': 1, 'fontSize': '0.875rem', '& svg': { fontSize: '1.125rem', color: 'text.secondary' } }}>
    {icon}
    {children}
  </Box>
)
