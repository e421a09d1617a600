import Alert from '@mui/material/Alert'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import LinearProgress from '@mui/material/LinearProgress'
import TextField from '@mui/material/TextField'
import Typography from '@mui/material/Typography'
import { useEffect, useRef, type FormEvent, type ReactElement } from 'react'
import { common } from '@latchkey/client/lang/common'
import { signInWords } from '@latchkey/client/lang/signIn'
import { useSignIn, type SignInOptions } from '@latchkey/client/session/useSignIn'
import { CodeBoxes } from './CodeBoxes'

interface SignInFormProps extends SignInOptions {
  title?: string
  heading?: 'h1' | 'h2'
  titleId?: string
  autoFocus?: boolean
}

/** Sign-in by emailed code, for a page or a dialog. */
export const SignInForm = ({ title = signInWords('title'), heading = 'h2', titleId, autoFocus = true, ...options }: SignInFormProps): ReactElement => {
  const flow = useSignIn(options)
  const asksForEmail = flow.step === 'email'
  const submit = (event: FormEvent): void => {
    event.preventDefault()
    void (asksForEmail ? flow.sendCode() : flow.retry?.())
  }
  const form = useRef<HTMLFormElement>(null)
  const isInUse = useRef(false)
  // A change of step removes the control that had the focus, and a wait disables it. The step's field takes it back.
  useEffect(() => {
    const focused = document.activeElement
    if (isInUse.current && (!focused || focused.contains(form.current) || focused.matches(':disabled'))) {
      form.current?.querySelector('input')?.focus()
    }
  }, [flow.step, flow.busy, flow.locked])
  return (
    <Box ref={form} component="form" noValidate onFocus={() => isInUse.current = true} onSubmit={submit} sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: 2 }}>
      <Typography id={titleId} variant="h2" component={heading} sx={{ pr: 4 }}>{asksForEmail ? title : signInWords('codeTitle')}</Typography>
      <Typography color="textSecondary">{asksForEmail ? signInWords('intro') : flow.instruction}</Typography>
      {asksForEmail ? (
        <>
          <TextField
            label={signInWords('email')}
            type="email"
            autoComplete="email"
            autoFocus={autoFocus}
            value={flow.email}
            onChange={(event) => flow.setEmail(event.target.value)}
            error={Boolean(flow.error)}
            helperText={flow.error}
            slotProps={{ formHelperText: { role: 'alert' } }}
          />
          <Button type="submit" variant="contained" size="large" loading={flow.busy} disabled={flow.locked}>{signInWords('send')}</Button>
        </>
      ) : (
        <>
          <CodeBoxes flow={flow} />
          {flow.busy && <LinearProgress aria-label={signInWords('checking')} />}
          {flow.error && <Typography role="alert" color="error">{flow.error}</Typography>}
          {flow.retry && <Button type="submit" variant="contained">{common('retry')}</Button>}
          <Box sx={{ display: 'flex', flexWrap: 'wrap', justifyContent: 'space-between', gap: 1 }}>
            <Button variant="outlined" disabled={!flow.canResend} onClick={flow.sendCode}>{flow.resendLabel}</Button>
            <Button onClick={flow.changeEmail}>{signInWords('otherEmail')}</Button>
          </Box>
          {flow.outboxHint && <Alert severity="info" role="note">{flow.outboxHint}</Alert>}
        </>
      )}
    </Box>
  )
}
