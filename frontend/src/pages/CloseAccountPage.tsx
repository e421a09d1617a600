import CheckCircleOutlined from '@mui/icons-material/CheckCircleOutlined'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Paper from '@mui/material/Paper'
import TextField from '@mui/material/TextField'
import Typography from '@mui/material/Typography'
import { useEffect, useRef, type FormEvent, type ReactElement } from 'react'
import { Link } from 'react-router'
import { closingWords } from '@latchkey/client/account/closingWords'
import { CONFIRMING_WORD } from '@latchkey/client/account/describeClosing'
import { useClosing, type Closing } from '@latchkey/client/account/useClosing'
import { PRODUCT_NAME } from '@latchkey/contract/product'
import { useTitle } from '@latchkey/web-ui/hooks/useTitle'
import { Notice } from '@latchkey/web-ui/Notice'
import { SignInForm } from '@latchkey/web-ui/SignInForm'
import { Bullets } from '@/components/account/Bullets'
import { DownloadButton } from '@/components/account/DownloadButton'
import { Panel } from '@/components/account/Panel'
import { Page } from '@/components/Page'

const Confirmation = (): ReactElement => {
  useTitle(closingWords('closedTitle'))
  return (
    <Notice role="alert" heading="h1" icon={<CheckCircleOutlined />} title={closingWords('closedTitle')} hint={closingWords('closed')}>
      <Button component={Link} to="/" variant="contained">{closingWords('done')}</Button>
    </Notice>
  )
}

const ConfirmForm = ({ closing }: { closing: Closing }): ReactElement => {
  const submit = (event: FormEvent): void => {
    event.preventDefault()
    closing.close()
  }
  return (
    <Box component="form" noValidate onSubmit={submit} sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: 2 }}>
      <Typography>{closingWords('afterwards')}</Typography>
      <TextField
        label={closingWords('confirm', { word: CONFIRMING_WORD })}
        autoComplete="off"
        value={closing.typed}
        onChange={(event) => closing.setTyped(event.target.value)}
        slotProps={{ htmlInput: { autoCapitalize: 'characters', autoCorrect: 'off', spellCheck: false } }}
      />
      {closing.error && <Typography role="alert" color="error">{closing.error}</Typography>}
      <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1.5 }}>
        <Button type="submit" variant="contained" color="error" disabled={!closing.confirmed} loading={closing.busy}>{closingWords('close')}</Button>
        <Button component={Link} to="/account" disabled={closing.busy}>{closingWords('keep')}</Button>
      </Box>
    </Box>
  )
}

const Explanation = ({ closing }: { closing: Closing }): ReactElement => {
  const { email } = closing
  return (
    <Page title={closingWords('title')}>
      <Typography sx={{ mb: 2.5 }}>{email ? closingWords('intro', { email }) : closingWords('guestIntro', { product: PRODUCT_NAME })}</Typography>
      {!email && (
        <Paper variant="outlined" sx={{ mb: 2, p: { xs: 2, md: 3 } }}>
          <Box sx={{ maxWidth: 400 }}><SignInForm existingOnly autoFocus={false} title={closingWords('signInTitle')} /></Box>
        </Paper>
      )}
      <Panel title={closingWords('goes')}>
        <Bullets lines={closing.goes} />
        {closing.countNote && <Typography role="status" variant="body2" color="textSecondary">{closing.countNote}</Typography>}
      </Panel>
      <Panel title={closingWords('stays')}><Bullets lines={closing.stays} /></Panel>
      {email && (
        <>
          <Panel title={closingWords('copyFirst')}><DownloadButton /></Panel>
          <Panel title={closingWords('lastStep')}><ConfirmForm closing={closing} /></Panel>
        </>
      )}
    </Page>
  )
}

/** Also the web address that app stores ask for, so it works for someone who is signed out and has no app. */
const CloseAccountPage = (): ReactElement => {
  const closing = useClosing()
  const { email, closed } = closing
  const stage = useRef<HTMLDivElement>(null)
  // Each stage is a new page to the reader, and the field that they were in has gone with the last one.
  useEffect(() => {
    window.scrollTo(0, 0)
    if (email || closed) {
      stage.current?.focus({ preventScroll: true })
    }
  }, [email, closed])
  return <Box ref={stage} tabIndex={-1} sx={{ outline: 0 }}>{closed ? <Confirmation /> : <Explanation closing={closing} />}</Box>
}

export default CloseAccountPage
