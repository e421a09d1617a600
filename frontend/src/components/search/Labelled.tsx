import Box from '@mui/material/Box'
import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { COLOURS } from '@latchkey/web-ui/theme'

export const LABEL = { display: 'block', p: 0, mb: 0.5, fontSize: '0.875rem', fontWeight: 600, color: COLOURS.ink } as const

/** Out of sight, but still read by screen readers. */
export const SPOKEN_ONLY = { position: 'absolute', width: '1px', height: '1px', overflow: 'hidden', clipPath: 'inset(50%)', whiteSpace: 'nowrap' } as const

interface LabelledProps { id: string, label: string, hideLabel?: boolean, children: ReactNode, sx?: ComponentProps<typeof Box>['sx'] }

/** A control under its label. MUI's TextField would bring menus and modals into the first page's script. */
export const Labelled = ({ id, label, hideLabel, children, sx }: LabelledProps): ReactElement => (
  <Box sx={{ position: 'relative', minWidth: 0, ...sx }}>
    <Box component="label" id={`${id}-label`} htmlFor={id} sx={hideLabel ? SPOKEN_ONLY : LABEL}>{label}</Box>
    {children}
  </Box>
)

/** What is wrong with a control, announced as it appears. */
export const Fault = ({ id, children }: { id?: string, children?: string }): ReactElement | null =>
  children ? <Box id={id} role="alert" sx={{ mt: 0.5, color: 'error.main', fontSize: '0.875rem' }}>{children}</Box> : null
