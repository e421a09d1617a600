import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { useAlertForm, type AlertFormProps } from '@latchkey/client/alerts/useAlertForm'
import { alertWords } from '@latchkey/client/alerts/words'
import { AlertDialog, FrequencyField, NameField } from './AlertDialog'

const AlertSavedDialog = ({ alert, onClose }: AlertFormProps): ReactElement => {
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
