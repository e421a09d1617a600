import { lazy, Suspense, type ReactElement } from 'react'
import { useSessionEnding } from '@latchkey/client/session/session'
import { useSignInAsked } from '@latchkey/client/session/signInGate'

const SignInDialog = lazy(() => import('./SignInDialog'))
const SignedOutDialog = lazy(() => import('./SignedOutDialog'))

/** The dialogs that any page may bring on. Their code loads only then. */
export const SessionDialogs = (): ReactElement => {
  const asked = useSignInAsked()
  const ending = useSessionEnding()
  return <Suspense>{asked ? <SignInDialog /> : ending && <SignedOutDialog ending={ending} />}</Suspense>
}
