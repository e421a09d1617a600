import type { ReactElement } from 'react'
import { common } from '@latchkey/client/lang/common'
import { dismissEnding, type Ending } from '@latchkey/client/session/session'
import { ConfirmDialog } from './ConfirmDialog'

/** Says why this device was signed out, when it did not ask to be. */
const SignedOutDialog = ({ ending }: { ending: Ending }): ReactElement => (
  <ConfirmDialog title={common(`${ending}Title`)} confirmLabel={common('understood')} onConfirm={dismissEnding}>{common(ending)}</ConfirmDialog>
)

export default SignedOutDialog
