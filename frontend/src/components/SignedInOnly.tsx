import type { ReactElement } from 'react'
import { Outlet } from 'react-router'
import { useUser } from '@latchkey/client/session/session'
import { SignInPanel } from '@latchkey/web-ui/SignInPanel'
import { useRouteFlag } from '@/hooks/useRouteFlag'
import { SuspendedNotice } from './SuspendedNotice'

/** A guest signs in at the page's own address, and then sees the page. */
const SignedInOnly = (): ReactElement => {
  const user = useUser()
  const openToSuspended = useRouteFlag('openToSuspended')
  if (!user) {
    return <SignInPanel />
  }
  return user.status === 'active' || openToSuspended ? <Outlet key={user.id} /> : <SuspendedNotice />
}

export default SignedInOnly
