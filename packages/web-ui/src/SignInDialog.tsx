import Close from '@mui/icons-material/Close'
import Dialog from '@mui/material/Dialog'
import IconButton from '@mui/material/IconButton'
import { useId, type ReactElement } from 'react'
import { common } from '@latchkey/client/lang/common'
import { closeSignIn } from '@latchkey/client/session/signInGate'
import { SignInForm } from './SignInForm'

/** Opens over the page, so that the action that asked for sign-in is still there to complete. */
const SignInDialog = (): ReactElement => {
  const titleId = useId()
  return (
    <Dialog open onClose={closeSignIn} aria-labelledby={titleId} fullWidth maxWidth="xs" slotProps={{ paper: { sx: { p: 3 } } }}>
      <SignInForm titleId={titleId} onSignedIn={closeSignIn} />
      <IconButton aria-label={common('close')} onClick={closeSignIn} sx={{ position: 'absolute', top: 8, right: 8 }}><Close /></IconButton>
    </Dialog>
  )
}

export default SignInDialog
