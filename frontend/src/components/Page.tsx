import Box from '@mui/material/Box'
import Typography from '@mui/material/Typography'
import type { ReactElement, ReactNode } from 'react'
import { useTitle } from '@latchkey/web-ui/hooks/useTitle'

interface PageProps {
  title: string
  /** Drawn beside the title. */
  action?: ReactNode
  /** Uses the site's full width, not a column for reading. */
  wide?: boolean
  children: ReactNode
}

/** An ordinary page: its heading, the tab's title and its margins. */
export const Page = ({ title, action, wide, children }: PageProps): ReactElement => {
  useTitle(title)
  return (
    <Box sx={{ maxWidth: wide ? 'lg' : 800, mx: 'auto', px: { xs: 2, md: 3 }, pt: { xs: 2.5, md: 4 }, pb: 6 }}>
      <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 1.5, mb: 2.5 }}>
        <Typography variant="h1" sx={{ minWidth: 0 }}>{title}</Typography>
        {action}
      </Box>
      {children}
    </Box>
  )
}
