import Box from '@mui/material/Box'
import type { ReactElement } from 'react'
import { PRODUCT_NAME } from '@latchkey/contract/product'
import { COLOURS } from './theme'

/** The mark, a house with a keyhole, beside the name in the surrounding colour. */
export const Logo = (): ReactElement => (
  <Box component="span" sx={{ display: 'inline-flex', alignItems: 'center', gap: 1, fontSize: 22, fontWeight: 700, letterSpacing: '-0.02em' }}>
    <svg width="30" height="30" viewBox="0 0 32 32" aria-hidden>
      <path d="M16 2 2 13v15a2 2 0 0 0 2 2h24a2 2 0 0 0 2-2V13z" fill={COLOURS.accent} />
      <path d="M16 12a4 4 0 0 0-2 7.5L13 25h6l-1-5.5A4 4 0 0 0 16 12z" fill={COLOURS.ink} />
    </svg>
    {PRODUCT_NAME}
  </Box>
)
