import Box from '@mui/material/Box'
import type { ReactElement } from 'react'
import { signInWords } from '@latchkey/client/lang/signIn'
import type { SignInFlow } from '@latchkey/client/session/useSignIn'
import { SIGN_IN } from '@latchkey/contract/limits'
import { COLOURS } from './theme'

const BOXES = Array.from({ length: SIGN_IN.codeLength }, (_, index) => index)

/** Six boxes drawn under one real field, so that typing, pasting, autofill and screen readers all just work. */
export const CodeBoxes = ({ flow }: { flow: SignInFlow }): ReactElement => (
  <Box sx={{ 'position': 'relative', 'display': 'flex', 'gap': '8px', '&:focus-within [data-next=true]': { outline: `2px solid ${COLOURS.link}` } }}>
    {BOXES.map((index) => (
      <Box
        key={index}
        aria-hidden
        data-next={index === Math.min(flow.code.length, SIGN_IN.codeLength - 1)}
        sx={{ flex: 1, display: 'grid', placeItems: 'center', minHeight: 56, border: 1, borderColor: flow.error ? 'error.main' : COLOURS.muted, borderRadius: 1, bgcolor: flow.locked ? COLOURS.wash : COLOURS.paper, fontSize: '1.5rem', fontWeight: 600 }}
      >
        {flow.code[index]}
      </Box>
    ))}
    <Box
      component="input"
      autoFocus
      aria-label={signInWords('code')}
      aria-invalid={Boolean(flow.error)}
      inputMode="numeric"
      autoComplete="one-time-code"
      disabled={flow.locked}
      value={flow.code}
      onChange={(event) => flow.setCode(event.target.value)}
      sx={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, fontSize: 16 }}
    />
  </Box>
)
