import type { ReactElement, ReactNode } from 'react'
import type { AlertForm } from '@latchkey/client/alerts/useAlertForm'
import { alertWords, describeFrequency } from '@latchkey/client/alerts/words'
import { common } from '@latchkey/client/lang/common'
import { FREQUENCIES, type Frequency } from '@latchkey/contract/choices'
import { LIMITS } from '@latchkey/contract/limits'
import { Button } from '@/components/Button'
import { ChoiceField } from '@/components/ChoiceField'
import { ErrorText } from '@/components/ErrorText'
import { Field } from '@/components/Field'
import { Sheet } from '@/components/Sheet'

export const NameField = ({ form, autoFocus }: { form: AlertForm, autoFocus?: boolean }): ReactElement => (
  <Field label={alertWords('name')} value={form.name} onChangeText={form.setName} error={form.nameError} maxLength={LIMITS.alertName} autoFocus={autoFocus} returnKeyType="done" onSubmitEditing={() => form.submit()} />
)

const FREQUENCY_CHOICES = FREQUENCIES.map((value) => ({ value, label: describeFrequency(value) }))

export const FrequencyField = ({ form }: { form: AlertForm }): ReactElement => (
  <ChoiceField label={alertWords('frequency')} choices={FREQUENCY_CHOICES} value={form.frequency} onChange={(chosen) => form.setFrequency(chosen as Frequency)} />
)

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
