import Box from '@mui/material/Box'
import type { ReactElement } from 'react'
import { Outlet, ScrollRestoration } from 'react-router'
import { useNavigationProgress } from '@latchkey/web-ui/hooks/useNavigationProgress'
import { SessionDialogs } from '@latchkey/web-ui/SessionDialogs'
import { HEADER_HEIGHT } from '@latchkey/web-ui/theme'
import { useRouteFlag } from '@/hooks/useRouteFlag'
import { Footer } from './Footer'
import { Header } from './Header'

/** What surrounds every page. The footer starts below the fold, so that content arriving never moves it in view. */
export const Layout = (): ReactElement => {
  const fillsScreen = useRouteFlag('fillsScreen')
  useNavigationProgress()
  return (
    <Box sx={{ display: 'flex', flexDirection: 'column', height: fillsScreen ? '100dvh' : undefined }}>
      <Header />
      <Box component="main" id="content" tabIndex={-1} sx={{ outline: 0, ...fillsScreen ? { flex: 1, minHeight: 0 } : { minHeight: `calc(100dvh - ${HEADER_HEIGHT}px)` } }}>
        <Outlet />
      </Box>
      {!fillsScreen && <Footer />}
      <SessionDialogs />
      <ScrollRestoration />
    </Box>
  )
}
