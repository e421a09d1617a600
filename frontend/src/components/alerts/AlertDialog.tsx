import Button from '@mui/material/Button'
import Dialog from '@mui/material/Dialog'
import DialogActions from '@mui/material/DialogActions'
import DialogContent from '@mui/material/DialogContent'
import DialogTitle from '@mui/material/DialogTitle'
import FormControl from '@mui/material/FormControl'
import FormControlLabel from '@mui/material/FormControlLabel'
import Radio from '@mui/material/Radio'
import RadioGroup from '@mui/material/RadioGroup'
import TextField from '@mui/material/TextField'
import Typography from '@mui/material/Typography'
import type { FormEvent, ReactElement, ReactNode } from 'react'
import type { AlertForm } from '@latchkey/client/alerts/useAlertForm'
import { alertWords, describeFrequency } from '@latchkey/client/alerts/words'
import { common } from '@latchkey/client/lang/common'
import { FREQUENCIES } from '@latchkey/contract/choices'
import { LIMITS } from '@latchkey/contract/limits'
import { TOUCH_TARGET } from '@latchkey/web-ui/theme'
import { LABEL } from '@/components/search/Labelled'

export const NameField = ({ form, autoFocus }: { form: AlertForm, autoFocus?: boolean }): ReactElement => (
  <TextField
    label={alertWords('name')}
    value={form.name}
    onChange={(event) => form.setName(event.target.value)}
    error={Boolean(form.nameError)}
    helperText={form.nameError}
    autoFocus={autoFocus}
    autoComplete="off"
    slotProps={{ htmlInput: { maxLength: LIMITS.alertName }, formHelperText: { role: 'alert' } }}
  />
)

export const FrequencyField = ({ form }: { form: AlertForm }): ReactElement => (
  <FormControl component="fieldset">
    <Typography component="legend" sx={LABEL}>{alertWords('frequency')}</Typography>
    <RadioGroup value={form.frequency}>
      {FREQUENCIES.map((frequency) => (
        <FormControlLabel key={frequency} value={frequency} label={describeFrequency(frequency)} sx={{ minHeight: TOUCH_TARGET, mr: 0, py: 0.5 }} control={<Radio onChange={() => form.setFrequency(frequency)} />} />
      ))}
    </RadioGroup>
  </FormControl>
)

interface AlertDialogProps {
  title: string
  form: AlertForm
  children: ReactNode
  /** For an alert that has just been saved, where "Cancel" would suggest undoing that. */
  justSaved?: boolean
  disabled?: boolean
  onSubmit?: () => void
  onClose: () => void
}

/** The frame of each form for an alert. A stray click outside does not lose what was typed. */
export const AlertDialog = ({ title, form, children, justSaved, disabled, onSubmit = form.submit, onClose }: AlertDialogProps): ReactElement => {
  const submit = (event: FormEvent): void => {
    event.preventDefault()
    event.stopPropagation()
    onSubmit()
  }
  return (
    <Dialog open fullWidth maxWidth="xs" onClose={(_event, cause) => cause === 'escapeKeyDown' && onClose()} onSubmit={submit}>
      <form noValidate style={{ display: 'contents' }}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent sx={{ 'display': 'flex', 'flexDirection': 'column', 'gap': 2.5, '&&': { pt: 1 } }}>{children}</DialogContent>
        {form.error && <Typography role="alert" color="error" sx={{ px: 3, pt: 1 }}>{form.error}</Typography>}
        <DialogActions sx={{ px: 3, pb: 2, flexWrap: 'wrap' }}>
          {(!justSaved || form.error) && <Button onClick={onClose}>{common(justSaved ? 'close' : 'cancel')}</Button>}
          <Button type="submit" variant="contained" loading={form.busy} disabled={disabled}>{justSaved ? alertWords('done') : common('save')}</Button>
        </DialogActions>
      </form>
    </Dialog>
  )
}
