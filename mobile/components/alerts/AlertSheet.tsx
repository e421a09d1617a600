import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import type { AlertForm } from '@latchkey/client/alerts/useAlertForm'
import { alertWords, describeFrequency } from '@latchkey/client/alerts/words'
import { common } from '@latchkey/client/lang/common'
import { FREQUENCIES } from '@latchkey/contract/choices'
import { LIMITS } from '@latchkey/contract/limits'
import { Button } from '@/components/Button'
import { ErrorText } from '@/components/ErrorText'
import { Field } from '@/components/Field'
import { Glyph } from '@/components/Glyph'
import { Sheet } from '@/components/Sheet'
import { TOUCH_TARGET, useColours } from '@/theme'

export const NameField = ({ form, autoFocus }: { form: AlertForm, autoFocus?: boolean }): ReactElement => (
  <Field label={alertWords('name')} value={form.name} onChangeText={form.setName} error={form.nameError} maxLength={LIMITS.alertName} autoFocus={autoFocus} returnKeyType="done" onSubmitEditing={() => form.submit()} />
)

export const FrequencyField = ({ form }: { form: AlertForm }): ReactElement => {
  const colours = useColours()
  return (
    <View role="radiogroup" aria-label={alertWords('frequency')}>
      <Text aria-hidden variant="titleSmall">{alertWords('frequency')}</Text>
      {FREQUENCIES.map((frequency) => {
        const chosen = frequency === form.frequency
        return (
          <TouchableRipple key={frequency} role="radio" aria-checked={chosen} onPress={() => form.setFrequency(frequency)}>
            <View style={styles.choice}>
              <Glyph name={chosen ? 'radiobox-marked' : 'radiobox-blank'} size={24} colour={chosen ? colours.primary : undefined} />
              <Text variant="bodyLarge" style={styles.label}>{describeFrequency(frequency)}</Text>
            </View>
          </TouchableRipple>
        )
      })}
    </View>
  )
}

interface AlertSheetProps {
  title: string
  form: AlertForm
  children: ReactNode
  submitLabel?: string
  disabled?: boolean
  onSubmit?: () => void
  onClose: () => void
}

/** The frame of each form for an alert. */
export const AlertSheet = ({ title, form, children, submitLabel = common('save'), disabled, onSubmit = form.submit, onClose }: AlertSheetProps): ReactElement => {
  const footer = (
    <>
      {form.error && <ErrorText>{form.error}</ErrorText>}
      <Button loading={form.busy} disabled={disabled} onPress={onSubmit}>{submitLabel}</Button>
    </>
  )
  return <Sheet title={title} footer={footer} onClose={onClose}>{children}</Sheet>
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TOUCH_TARGET, paddingVertical: 6 },
  label: { flexShrink: 1, letterSpacing: 0 },
})
