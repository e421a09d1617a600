import type { ComponentType, ReactElement } from 'react'
import { Text } from 'react-native-paper'
import { useAlertEditor } from '@latchkey/client/alerts/useAlertEditor'
import { useAlertForm, type AlertFormProps } from '@latchkey/client/alerts/useAlertForm'
import { useDeleteAlert } from '@latchkey/client/alerts/useAlerts'
import { alertWords, type AlertAction } from '@latchkey/client/alerts/words'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { FilterFields } from '@/components/search/FilterFields'
import { PlaceField } from '@/components/search/PlaceField'
import { RadiusField } from '@/components/search/RadiusField'
import { AlertSheet, FrequencyField, NameField } from './AlertSheet'

const RenameSheet = ({ alert, onClose }: AlertFormProps): ReactElement => {
  const form = useAlertForm(alert, onClose)
  return <AlertSheet title={alertWords('renameTitle')} form={form} onClose={onClose}><NameField autoFocus form={form} /></AlertSheet>
}

const EditSheet = ({ alert, onClose }: AlertFormProps): ReactElement => {
  const editor = useAlertEditor(alert, onClose)
  return (
    <AlertSheet title={alertWords('editTitle')} form={editor.form} disabled={editor.blocked} onSubmit={editor.submit} onClose={onClose}>
      <FrequencyField form={editor.form} />
      <Text variant="bodyMedium">{alertWords('editHint')}</Text>
      <PlaceField entry={editor.entry} />
      <RadiusField place={editor.entry.place} value={editor.radius} onChange={editor.setRadius} />
      <FilterFields form={editor.filterForm} />
    </AlertSheet>
  )
}

const DeleteSheet = ({ alert, onClose }: AlertFormProps): ReactElement => {
  const { mutate, isPending, error } = useDeleteAlert(alert, onClose)
  return (
    <ConfirmSheet danger title={alertWords('deleteTitle')} confirmLabel={alertWords('delete')} busy={isPending} error={error} onConfirm={mutate} onCancel={onClose}>
      {alertWords('deleteHint', { name: alert.name })}
    </ConfirmSheet>
  )
}

export const ACTION_SHEETS: Record<AlertAction, ComponentType<AlertFormProps>> = { rename: RenameSheet, edit: EditSheet, delete: DeleteSheet }
