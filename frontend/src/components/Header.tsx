import MenuIcon from '@mui/icons-material/Menu'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import { lazy, Suspense, useState, type ReactElement } from 'react'
import { Link } from 'react-router'
import { common } from '@latchkey/client/lang/common'
import { Logo } from '@latchkey/web-ui/Logo'
import { OfflineBanner } from '@latchkey/web-ui/OfflineBanner'
import { COLOURS, HEADER_HEIGHT, TOUCH_TARGET } from '@latchkey/web-ui/theme'
import { useMenu } from '@/hooks/useMenu'
import { shellWords } from '@/lang/shell'
import { MenuLinks } from './MenuLinks'
import { UnreadCount } from './UnreadCount'

const MenuDrawer = lazy(() => import('./MenuDrawer'))

export const Header = (): ReactElement => {
  const [drawerOpen, setDrawerOpen] = useState(false)
  const menu = useMenu()
  const unread = menu.find((entry) => entry.unread)?.unread
  return (
    <Box component="header" sx={{ position: 'sticky', top: 0, zIndex: 'appBar', bgcolor: COLOURS.paper, boxShadow: `0 1px 0 ${COLOURS.hairline}` }}>
      <Box component="a" href="#content" sx={{ 'position': 'absolute', 'top': -100, 'left': 8, 'p': 1.5, 'bgcolor': COLOURS.paper, 'color': COLOURS.link, '&:focus': { top: 8 } }}>{shellWords('skip')}</Box>
      <Box sx={{ display: 'flex', alignItems: 'center', justifyContent: 'space-between', gap: 2, minHeight: HEADER_HEIGHT, maxWidth: 'lg', mx: 'auto', px: { xs: 2, md: 3 } }}>
        <Box component={Link} to="/" sx={{ display: 'flex', minHeight: TOUCH_TARGET, color: COLOURS.ink, textDecoration: 'none' }}><Logo /></Box>
        <Box component="nav" aria-label={shellWords('mainMenu')} sx={{ display: { xs: 'none', md: 'flex' }, flexWrap: 'wrap', justifyContent: 'flex-end', gap: 0.5 }}>
          <MenuLinks menu={menu} />
        </Box>
        <Button
          onClick={() => setDrawerOpen(true)}
          aria-haspopup="dialog"
          aria-label={unread ? common('unread', { label: shellWords('menu'), number: unread }) : undefined}
          sx={{ display: { md: 'none' }, gap: 0.75, mr: -1 }}
        >
          {`${shellWords('menu')} `}
          <UnreadCount count={unread} />
          <MenuIcon />
        </Button>
      </Box>
      <OfflineBanner />
      {drawerOpen && <Suspense><MenuDrawer menu={menu} onClose={() => setDrawerOpen(false)} /></Suspense>}
    </Box>
  )
}
