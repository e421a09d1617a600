import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { useAlertForm } from '@latchkey/client/alerts/useAlertForm'
import { alertWords } from '@latchkey/client/alerts/words'
import type { Alert } from '@latchkey/contract/schemas/alerts'
import { AlertDialog, FrequencyField, NameField } from './AlertDialog'

const AlertSavedDialog = ({ alert, onClose }: { alert: Alert, onClose: () => void }): ReactElement => {
  const form = useAlertForm(alert, onClose)
  return (
    <AlertDialog justSaved title={alertWords('savedTitle')} form={form} onClose={onClose}>
      <Typography>{alertWords('savedHint')}</Typography>
      <NameField form={form} />
      <FrequencyField form={form} />
    </AlertDialog>
  )
}

export default AlertSavedDialog
