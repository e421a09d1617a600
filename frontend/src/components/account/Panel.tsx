import Paper from '@mui/material/Paper'
import Typography from '@mui/material/Typography'
import { useId, type ReactElement, type ReactNode } from 'react'

/** One titled part of a page. */
export const Panel = ({ title, children }: { title: string, children: ReactNode }): ReactElement => {
  const titleId = useId()
  return (
    <Paper component="section" variant="outlined" aria-labelledby={titleId} sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', alignContent: 'start', gap: 1.5, mb: 2, p: { xs: 2, md: 3 } }}>
      <Typography id={titleId} variant="h2">{title}</Typography>
      {children}
    </Paper>
  )
}
