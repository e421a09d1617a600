import LockOutlined from '@mui/icons-material/LockOutlined'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import type { ReactElement } from 'react'
import { NavLink, Outlet, ScrollRestoration } from 'react-router'
import { common } from '@latchkey/client/lang/common'
import { useUser } from '@latchkey/client/session/session'
import { signOut } from '@latchkey/client/session/signOut'
import { useNavigationProgress } from '@latchkey/web-ui/hooks/useNavigationProgress'
import { Logo } from '@latchkey/web-ui/Logo'
import { Notice } from '@latchkey/web-ui/Notice'
import { OfflineBanner } from '@latchkey/web-ui/OfflineBanner'
import { SessionDialogs } from '@latchkey/web-ui/SessionDialogs'
import { SignInPanel } from '@latchkey/web-ui/SignInPanel'
import { COLOURS } from '@latchkey/web-ui/theme'
import { words } from '@/lang/words'

const SECTIONS = [['/', 'reports'], ['/find', 'find'], ['/marks', 'marked'], ['/audit', 'audit']] as const

const ON_BAR = { 'minWidth': 0, 'px': 1.25, 'color': 'inherit', '&.active': { color: COLOURS.accent }, '&.Mui-focusVisible': { outlineColor: COLOURS.accent } }

/** The bar, and under it the page for a moderator, or sign-in for anyone else. */
export const Layout = (): ReactElement => {
  const user = useUser()
  const admitted = user?.moderator && user.status === 'active'
  useNavigationProgress()
  return (
    <>
      <Box component="header" sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: 3, minHeight: 64, px: { xs: 2, md: 3 }, py: 1, bgcolor: COLOURS.bar, color: COLOURS.paper }}>
        <Logo />
        {admitted && (
          <Box component="nav" aria-label={words('backOffice')} sx={{ display: 'flex', flexWrap: 'wrap', flex: { xs: '1 1 100%', md: 1 }, order: { xs: 1, md: 0 }, mx: -1.25 }}>
            {SECTIONS.map(([to, label]) => <Button key={to} component={NavLink} to={to} end sx={ON_BAR}>{words(label)}</Button>)}
          </Box>
        )}
        {user && <Button sx={ON_BAR} onClick={() => void signOut()}>{common('signOut')}</Button>}
      </Box>
      <OfflineBanner />
      <main>
        {!user && <SignInPanel existingOnly title={words('signInTitle')} />}
        {user && (admitted ? <Outlet /> : <Notice heading="h1" icon={<LockOutlined />} title={words('notModeratorTitle')} hint={words('notModerator', { email: user.email })} />)}
      </main>
      <SessionDialogs />
      <ScrollRestoration />
    </>
  )
}
