import Paper from '@mui/material/Paper'
import type { ComponentProps, ReactElement } from 'react'
import { SignInForm } from './SignInForm'

/** Sign-in as the whole of a page. */
export const SignInPanel = (props: ComponentProps<typeof SignInForm>): ReactElement => (
  <Paper variant="outlined" sx={{ width: 'calc(100% - 32px)', maxWidth: 440, mx: 'auto', my: { xs: 3, md: 8 }, p: 3 }}>
    <SignInForm heading="h1" {...props} />
  </Paper>
)
