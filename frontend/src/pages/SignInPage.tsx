import type { ReactElement } from 'react'
import { Navigate } from 'react-router'
import { common } from '@latchkey/client/lang/common'
import { useUser } from '@latchkey/client/session/session'
import { useTitle } from '@latchkey/web-ui/hooks/useTitle'
import { SignInPanel } from '@latchkey/web-ui/SignInPanel'

const SignInPage = (): ReactElement => {
  useTitle(common('signIn'))
  return useUser() ? <Navigate to="/" replace /> : <SignInPanel />
}

export default SignInPage
