import Typography from '@mui/material/Typography'
import type { ComponentType, ReactElement } from 'react'
import { useAlertEditor } from '@latchkey/client/alerts/useAlertEditor'
import { useAlertForm, type AlertFormProps } from '@latchkey/client/alerts/useAlertForm'
import { useDeleteAlert } from '@latchkey/client/alerts/useAlerts'
import { alertWords, type AlertAction } from '@latchkey/client/alerts/words'
import { ConfirmDialog } from '@latchkey/web-ui/ConfirmDialog'
import { FilterFields } from '@/components/search/FilterFields'
import { PlaceField } from '@/components/search/PlaceField'
import { RadiusField, RadiusHint } from '@/components/search/RadiusField'
import { AlertDialog, FrequencyField, NameField } from './AlertDialog'

const RenameDialog = ({ alert, onClose }: AlertFormProps): ReactElement => {
  const form = useAlertForm(alert, onClose)
  return <AlertDialog title={alertWords('renameTitle')} form={form} onClose={onClose}><NameField autoFocus form={form} /></AlertDialog>
}

const EditDialog = ({ alert, onClose }: AlertFormProps): ReactElement => {
  const editor = useAlertEditor(alert, onClose)
  return (
    <AlertDialog title={alertWords('editTitle')} form={editor.form} disabled={editor.blocked} onSubmit={editor.submit} onClose={onClose}>
      <FrequencyField form={editor.form} />
      <Typography variant="body2" color="textSecondary">{alertWords('editHint')}</Typography>
      <PlaceField entry={editor.entry} />
      <RadiusField value={editor.radius} onChange={editor.setRadius} />
      <RadiusHint place={editor.entry.place} radius={editor.radius} />
      <FilterFields form={editor.filterForm} />
    </AlertDialog>
  )
}

const DeleteDialog = ({ alert, onClose }: AlertFormProps): ReactElement => {
  const { mutate, isPending, error } = useDeleteAlert(alert, onClose)
  return (
    <ConfirmDialog danger title={alertWords('deleteTitle')} confirmLabel={alertWords('delete')} busy={isPending} error={error} onConfirm={() => mutate()} onCancel={onClose}>
      {alertWords('deleteHint', { name: alert.name })}
    </ConfirmDialog>
  )
}

export const ACTION_DIALOGS: Record<AlertAction, ComponentType<AlertFormProps>> = { rename: RenameDialog, edit: EditDialog, delete: DeleteDialog }
