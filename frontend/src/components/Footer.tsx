import Box from '@mui/material/Box'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import { Logo } from '@latchkey/web-ui/Logo'
import { COLOURS, TOUCH_TARGET } from '@latchkey/web-ui/theme'
import { shellWords } from '@/lang/shell'

const LINKS = [['/my-listings/new', 'listHome'], ['/privacy', 'privacy'], ['/close-account', 'closeAccount'], ['/credits', 'credits']] as const

export const Footer = (): ReactElement => (
  <Box component="footer" sx={{ bgcolor: COLOURS.ink, color: COLOURS.paper }}>
    <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 2, maxWidth: 'lg', mx: 'auto', px: { xs: 2, md: 3 }, py: 4 }}>
      <div>
        <Logo />
        <Box sx={{ color: COLOURS.hairline }}>{shellWords('promise')}</Box>
      </div>
      <Box component="nav" aria-label={shellWords('about')} sx={{ display: 'flex', flexWrap: 'wrap', columnGap: 3 }}>
        {LINKS.map(([to, label]) => (
          <Box key={to} component={Link} to={to} sx={{ 'display': 'flex', 'alignItems': 'center', 'minHeight': TOUCH_TARGET, 'color': 'inherit', '&:focus-visible': { outlineColor: COLOURS.accent } }}>{shellWords(label)}</Box>
        ))}
      </Box>
    </Box>
  </Box>
)
