import Box from '@mui/material/Box'
import Paper from '@mui/material/Paper'
import Typography from '@mui/material/Typography'
import { Fragment, type ReactElement, type ReactNode } from 'react'
import { useTitle } from '@latchkey/web-ui/hooks/useTitle'
import { words } from '@/lang/words'

const STACK = { display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', alignContent: 'start', gap: 2, overflowWrap: 'anywhere' } as const

export const Stack = ({ children }: { children: ReactNode }): ReactElement => <Box sx={STACK}>{children}</Box>

export const Screen = ({ title, children }: { title: string, children: ReactNode }): ReactElement => {
  useTitle(`${title} · ${words('backOffice')}`)
  return <Box sx={{ ...STACK, maxWidth: 'lg', mx: 'auto', p: { xs: 2, md: 3 }, pb: 8 }}><Typography variant="h1">{title}</Typography>{children}</Box>
}

export const Panel = ({ title, children }: { title: string, children: ReactNode }): ReactElement => (
  <Paper component="section" aria-label={title} variant="outlined" sx={{ ...STACK, p: 2 }}><Typography variant="h2">{title}</Typography>{children}</Paper>
)

/** Buttons or pills, side by side for as long as they fit. */
export const Row = ({ children }: { children: ReactNode }): ReactElement => (
  <Box sx={{ 'display': 'flex', 'flexWrap': 'wrap', 'alignItems': 'center', 'gap': 1, '&:empty': { display: 'none' } }}>{children}</Box>
)

/** Labelled values. One that is absent or empty is left out. */
export const Facts = ({ facts }: { facts: [string, ReactNode][] }): ReactElement => (
  <Box component="dl" sx={{ display: 'grid', gridTemplateColumns: 'fit-content(40%) minmax(0, 1fr)', alignItems: 'baseline', gap: '12px 16px', m: 0 }}>
    {facts.filter(([, value]) => value || value === 0).map(([label, value]) => (
      <Fragment key={label}>
        <Typography component="dt" color="textSecondary" sx={{ overflowWrap: 'break-word' }}>{label}</Typography>
        <Typography component="dd" sx={{ whiteSpace: 'pre-line' }}>{value}</Typography>
      </Fragment>
    ))}
  </Box>
)
