import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Dialog from '@mui/material/Dialog'
import DialogActions from '@mui/material/DialogActions'
import DialogContent from '@mui/material/DialogContent'
import DialogTitle from '@mui/material/DialogTitle'
import FormControl from '@mui/material/FormControl'
import FormControlLabel from '@mui/material/FormControlLabel'
import FormHelperText from '@mui/material/FormHelperText'
import Radio from '@mui/material/Radio'
import RadioGroup from '@mui/material/RadioGroup'
import TextField from '@mui/material/TextField'
import Typography from '@mui/material/Typography'
import { useId, type ReactElement } from 'react'
import { common } from '@latchkey/client/lang/common'
import { REASON_CHOICES, useReportForm, type ReportSheetProps } from '@latchkey/client/safety/useReportForm'
import { safetyWords } from '@latchkey/client/safety/words'
import { LIMITS } from '@latchkey/contract/limits'
import { ConfirmDialog } from '@latchkey/web-ui/ConfirmDialog'
import { TOUCH_TARGET } from '@latchkey/web-ui/theme'

const OpenSheet = ({ target, onClose }: ReportSheetProps): ReactElement => {
  const form = useReportForm(target)
  const reasonId = useId()
  if (form.sent) {
    return <ConfirmDialog title={safetyWords('thanks')} confirmLabel={safetyWords('done')} onConfirm={onClose}>{safetyWords('follow')}</ConfirmDialog>
  }
  const problem = form.reasonError ?? form.error
  return (
    <Dialog open onClose={onClose} fullWidth maxWidth="xs">
      <DialogTitle>{form.title}</DialogTitle>
      <DialogContent dividers sx={{ display: 'grid', gap: 2 }}>
        <Typography color="textSecondary">{form.intro}</Typography>
        <FormControl error={Boolean(form.reasonError)}>
          <Typography id={reasonId} variant="h3" component="p" color={form.reasonError && 'error'}>{safetyWords('reason')}</Typography>
          <RadioGroup aria-labelledby={reasonId} value={form.reason} onChange={(_event, value) => form.setReason(value)}>
            {REASON_CHOICES.map(({ value, label }) => (
              <FormControlLabel key={value} value={value} label={label} control={<Radio />} sx={{ minHeight: TOUCH_TARGET }} />
            ))}
          </RadioGroup>
        </FormControl>
        <TextField
          label={safetyWords('details')}
          multiline
          minRows={3}
          value={form.details}
          onChange={(event) => form.setDetails(event.target.value)}
          helperText={form.detailsHint}
          slotProps={{ htmlInput: { maxLength: LIMITS.reportDetails } }}
        />
      </DialogContent>
      {problem && <Box sx={{ px: 3, pt: 1 }}><FormHelperText error role="alert">{problem}</FormHelperText></Box>}
      <DialogActions sx={{ px: 3, py: 2, flexWrap: 'wrap' }}>
        <Button onClick={onClose}>{common('cancel')}</Button>
        <Button variant="contained" loading={form.busy} onClick={form.submit}>{safetyWords('submit')}</Button>
      </DialogActions>
    </Dialog>
  )
}

/** Reports a home or a conversation. Open it only for someone who is signed in. */
export const ReportSheet = (props: ReportSheetProps): ReactElement | null => props.open ? <OpenSheet {...props} /> : null
