import Box from '@mui/material/Box'
import type { ReactElement } from 'react'
import { useOnline } from '@latchkey/client/device/online'
import { common } from '@latchkey/client/lang/common'

/** The live region is always there, so that screen readers hear it fill. */
export const OfflineBanner = (): ReactElement => (
  <div aria-live="polite">
    {!useOnline() && <Box sx={{ px: 2, py: 0.75, bgcolor: 'secondary.main', color: 'secondary.contrastText', fontWeight: 600, fontSize: '0.875rem', textAlign: 'center' }}>{common('offlineBanner')}</Box>}
  </div>
)
