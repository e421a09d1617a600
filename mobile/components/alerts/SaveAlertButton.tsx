import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { Text } from 'react-native-paper'
import { useAlertForm, type AlertFormProps } from '@latchkey/client/alerts/useAlertForm'
import { useSaveAlert } from '@latchkey/client/alerts/useSaveAlert'
import { alertWords } from '@latchkey/client/alerts/words'
import type { Search } from '@latchkey/contract/rules/search'
import { Button } from '@/components/Button'
import { AlertSheet, FrequencyField, NameField } from './AlertSheet'

const AlertSavedSheet = ({ alert, onClose }: AlertFormProps): ReactElement => {
  const form = useAlertForm(alert, onClose)
  return (
    <AlertSheet title={alertWords('savedTitle')} submitLabel={alertWords('done')} form={form} onClose={onClose}>
      <Text variant="bodyLarge">{alertWords('savedHint')}</Text>
      <NameField form={form} />
      <FrequencyField form={form} />
    </AlertSheet>
  )
}

/** Saves a search as an alert, then offers to change its name and frequency. */
export const SaveAlertButton = ({ search, style }: { search: Search, style?: StyleProp<ViewStyle> }): ReactElement => {
  const { label, on, busy, press, saved, close } = useSaveAlert(search)
  return (
    <>
      <Button compact mode="outlined" icon={on ? 'bell-ring' : 'bell-outline'} loading={busy} style={style} onPress={press}>{label}</Button>
      {saved && <AlertSavedSheet alert={saved} onClose={close} />}
    </>
  )
}
