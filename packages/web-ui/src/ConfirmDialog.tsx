import Button from '@mui/material/Button'
import Dialog from '@mui/material/Dialog'
import DialogActions from '@mui/material/DialogActions'
import DialogContent from '@mui/material/DialogContent'
import DialogTitle from '@mui/material/DialogTitle'
import Typography from '@mui/material/Typography'
import type { ReactElement, ReactNode } from 'react'
import { messageOf } from '@latchkey/client/api/ApiError'
import type { Confirmation } from '@latchkey/client/confirmation'
import { common } from '@latchkey/client/lang/common'

/** It is open for as long as it is drawn. */
export const ConfirmDialog = ({ title, children, confirmLabel, danger, busy, error, onConfirm, onCancel }: Confirmation<ReactNode>): ReactElement => (
  <Dialog open onClose={onCancel ?? onConfirm} fullWidth maxWidth="xs">
    <DialogTitle>{title}</DialogTitle>
    <DialogContent>
      {children}
      {Boolean(error) && <Typography role="alert" color="error" sx={{ mt: 2 }}>{messageOf(error)}</Typography>}
    </DialogContent>
    <DialogActions sx={{ px: 3, pb: 2, flexWrap: 'wrap' }}>
      {onCancel && <Button onClick={onCancel}>{common('cancel')}</Button>}
      <Button variant="contained" color={danger ? 'error' : 'primary'} loading={busy} onClick={onConfirm}>{confirmLabel}</Button>
    </DialogActions>
  </Dialog>
)
