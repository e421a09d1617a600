import Box from '@mui/material/Box'
import Typography from '@mui/material/Typography'
import type { ReactElement, ReactNode } from 'react'
import { COLOURS } from './theme'

interface NoticeProps {
  icon: ReactElement
  title: string
  hint?: string
  /** What to do next. */
  children?: ReactNode
  role?: 'alert' | 'status'
  heading?: 'h1' | 'h2'
}

/** Fills the place of content that is empty, missing or out of reach. */
export const Notice = ({ icon, title, hint, children, role, heading = 'h2' }: NoticeProps): ReactElement => (
  <Box role={role} sx={{ display: 'grid', justifyItems: 'center', gap: 1.5, maxWidth: 460, mx: 'auto', px: 2, py: 7, textAlign: 'center' }}>
    <Box sx={{ 'display': 'grid', 'placeItems': 'center', 'width': 64, 'height': 64, 'borderRadius': '50%', 'bgcolor': COLOURS.wash, 'color': COLOURS.muted, '& svg': { fontSize: 32 } }}>{icon}</Box>
    <Typography variant="h2" component={heading}>{title}</Typography>
    {hint && <Typography color="textSecondary">{hint}</Typography>}
    {children && <Box sx={{ display: 'flex', flexWrap: 'wrap', justifyContent: 'center', gap: 1, mt: 1 }}>{children}</Box>}
  </Box>
)
