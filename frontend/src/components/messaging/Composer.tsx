import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import TextField from '@mui/material/TextField'
import useMediaQuery from '@mui/material/useMediaQuery'
import { useRef, type KeyboardEvent, type ReactElement, type SyntheticEvent } from 'react'
import { useComposer } from '@latchkey/client/messaging/useComposer'
import { conversationWords as words } from '@latchkey/client/messaging/words'
import { TOUCH_TARGET } from '@latchkey/web-ui/theme'

export const Composer = ({ conversationId }: { conversationId: string }): ReactElement => {
  const { text, setText, canSend, send, fault } = useComposer(conversationId)
  const input = useRef<HTMLTextAreaElement>(null)
  // A touch keyboard has no Shift+Enter, so there Enter stays a new line.
  const enterSends = useMediaQuery('(pointer: fine)')
  const submit = (event: SyntheticEvent): void => {
    event.preventDefault()
    send()
    input.current?.focus()
  }
  const onKeyDown = (event: KeyboardEvent): void => {
    if (enterSends && event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing) {
      submit(event)
    }
  }
  return (
    <Box component="form" onSubmit={submit} sx={{ display: 'flex', alignItems: 'flex-end', gap: 1 }}>
      <TextField
        multiline
        fullWidth
        size="small"
        maxRows={5}
        inputRef={input}
        placeholder={words('input')}
        value={text}
        onChange={({ target }) => setText(target.value)}
        onKeyDown={onKeyDown}
        error={Boolean(fault)}
        helperText={fault}
        slotProps={{ htmlInput: { 'aria-label': words('input') }, input: { sx: { 'minHeight': TOUCH_TARGET, '& textarea::placeholder': { color: 'text.secondary', opacity: 1 } } }, formHelperText: { role: 'alert' } }}
      />
      <Button type="submit" variant="contained" disabled={!canSend} sx={{ flex: 'none' }}>{words('send')}</Button>
    </Box>
  )
}
