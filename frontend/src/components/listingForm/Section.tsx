import Box from '@mui/material/Box'
import Paper from '@mui/material/Paper'
import Typography from '@mui/material/Typography'
import { useId, type ReactElement, type ReactNode } from 'react'

/** One part of the form, under its heading. */
export const Section = ({ title, note, children }: { title: string, note?: string, children: ReactNode }): ReactElement => {
  const id = useId()
  return (
    <Paper component="section" variant="outlined" aria-labelledby={id} sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: 2.5, p: { xs: 2, md: 3 } }}>
      <div>
        <Typography id={id} variant="h2">{title}</Typography>
        {note && <Typography color="textSecondary" sx={{ mt: 0.5 }}>{note}</Typography>}
      </div>
      {children}
    </Paper>
  )
}

/** Fields side by side, for as long as each has `least` of width. */
export const Row = ({ least = '12rem', children }: { least?: string, children: ReactNode }): ReactElement => (
  <Box sx={{ display: 'grid', gridTemplateColumns: `repeat(auto-fit, minmax(min(${least}, 100%), 1fr))`, columnGap: 2, rowGap: 2.5, alignItems: 'start' }}>{children}</Box>
)
