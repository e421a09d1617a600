import type { ReactElement } from 'react'
import { Text } from 'react-native-paper'
import { REASON_CHOICES, useReportForm, type ReportSheetProps } from '@latchkey/client/safety/useReportForm'
import { safetyWords } from '@latchkey/client/safety/words'
import { LIMITS } from '@latchkey/contract/limits'
import { useColours } from '@/theme'
import { Button } from './Button'
import { ChoiceField } from './ChoiceField'
import { ErrorText } from './ErrorText'
import { Field } from './Field'
import { Sheet } from './Sheet'

const OpenSheet = ({ target, onClose }: ReportSheetProps): ReactElement => {
  const form = useReportForm(target)
  const colours = useColours()
  if (form.sent) {
    // The same sheet stays up, as iOS may not show a new one while another is going.
    return (
      <Sheet title={safetyWords('thanks')} onClose={onClose} footer={<Button onPress={onClose}>{safetyWords('done')}</Button>}>
        <Text role="alert" variant="bodyLarge">{safetyWords('follow')}</Text>
      </Sheet>
    )
  }
  const problem = form.reasonError ?? form.error
  const footer = (
    <>
      {problem && <ErrorText>{problem}</ErrorText>}
      <Button loading={form.busy} onPress={form.submit}>{safetyWords('submit')}</Button>
    </>
  )
  return (
    <Sheet title={form.title} onClose={onClose} footer={footer}>
      <Text variant="bodyMedium" style={{ color: colours.onSurfaceVariant }}>{form.intro}</Text>
      <ChoiceField label={safetyWords('reason')} choices={REASON_CHOICES} value={form.reason ?? ''} onChange={form.setReason} />
      <Field label={safetyWords('details')} hint={form.detailsHint} multiline numberOfLines={3} maxLength={LIMITS.reportDetails} value={form.details} onChangeText={form.setDetails} />
    </Sheet>
  )
}

/** Reports a home or a conversation. Open it only for someone who is signed in. */
export const ReportSheet = (props: ReportSheetProps): ReactElement | null => props.open ? <OpenSheet {...props} /> : null
