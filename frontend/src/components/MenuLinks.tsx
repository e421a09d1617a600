import Button from '@mui/material/Button'
import type { ReactElement } from 'react'
import { Link, NavLink } from 'react-router'
import { common } from '@latchkey/client/lang/common'
import { useUser } from '@latchkey/client/session/session'
import { requireSignIn } from '@latchkey/client/session/signInGate'
import { COLOURS } from '@latchkey/web-ui/theme'
import type { MenuEntry } from '@/hooks/useMenu'
import { shellWords } from '@/lang/shell'
import { UnreadCount } from './UnreadCount'

const LINK = { 'px': 1.5, 'gap': 0.75, 'justifyContent': 'flex-start', 'fontWeight': 500, '&.active': { fontWeight: 700, bgcolor: COLOURS.wash } }

export const MenuLinks = ({ menu }: { menu: MenuEntry[] }): ReactElement => (
  <>
    {menu.map(({ to, label, unread }) => (
      <Button key={to} component={NavLink} to={to} end={to === '/'} aria-label={unread ? common('unread', { label, number: unread }) : undefined} sx={LINK}>
        {`${label} `}
        <UnreadCount count={unread} />
      </Button>
    ))}
    {!useUser() && <Button onClick={() => requireSignIn()} sx={LINK}>{common('signIn')}</Button>}
    <Button component={Link} to="/my-listings/new" variant="contained" color="secondary" sx={{ ml: { md: 1 }, mt: { xs: 1, md: 0 } }}>{shellWords('listHome')}</Button>
  </>
)
