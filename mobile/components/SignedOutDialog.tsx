import type { ReactElement } from 'react'
import { common } from '@latchkey/client/lang/common'
import { dismissEnding, useSessionEnding } from '@latchkey/client/session/session'
import { ConfirmSheet } from './ConfirmSheet'

/** Says why this device was signed out, when it did not ask to be. */
export const SignedOutDialog = (): ReactElement | null => {
  const ending = useSessionEnding()
  return ending && <ConfirmSheet title={common(`${ending}Title`)} confirmLabel={common('understood')} onConfirm={dismissEnding}>{common(ending)}</ConfirmSheet>
}
