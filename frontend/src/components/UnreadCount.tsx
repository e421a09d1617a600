import Box from '@mui/material/Box'
import type { ReactElement } from 'react'
import { COLOURS } from '@latchkey/web-ui/theme'

const MOST_SHOWN = 99

/** A badge for sighted users. Whatever holds it says the number to screen readers. */
export const UnreadCount = ({ count = 0 }: { count?: number }): ReactElement | null => count === 0 ? null : (
  <Box component="span" aria-hidden sx={{ minWidth: '1.7em', px: 0.75, borderRadius: '1em', bgcolor: COLOURS.heart, color: COLOURS.paper, fontSize: '0.75rem', fontWeight: 700, lineHeight: 1.7, textAlign: 'center' }}>
    {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
  </Box>
)
