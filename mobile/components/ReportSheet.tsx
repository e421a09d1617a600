import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { useReportForm, type ReportSheetProps } from '@latchkey/client/safety/useReportForm'
import { safetyWords } from '@latchkey/client/safety/words'
import { REPORT_REASONS } from '@latchkey/contract/choices'
import { reportReasonLabel } from '@latchkey/contract/lang/reportLabels'
import { LIMITS } from '@latchkey/contract/limits'
import { TOUCH_TARGET, useColours } from '@/theme'
import { Button } from './Button'
import { ErrorText } from './ErrorText'
import { Field } from './Field'
import { Glyph } from './Glyph'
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
      <View role="radiogroup" aria-label={safetyWords('reason')}>
        <Text variant="titleSmall" style={form.reasonError ? { color: colours.error } : undefined}>{safetyWords('reason')}</Text>
        {REPORT_REASONS.map((reason) => (
          <TouchableRipple key={reason} role="radio" aria-checked={reason === form.reason} onPress={() => form.setReason(reason)}>
            <View style={styles.choice}>
              {reason === form.reason ? <Glyph name="radiobox-marked" size={24} colour={colours.primary} /> : <Glyph name="radiobox-blank" size={24} />}
              <Text variant="bodyLarge" style={styles.label}>{reportReasonLabel(reason)}</Text>
            </View>
          </TouchableRipple>
        ))}
      </View>
      <Field label={safetyWords('details')} hint={form.detailsHint} multiline numberOfLines={3} maxLength={LIMITS.reportDetails} value={form.details} onChangeText={form.setDetails} />
    </Sheet>
  )
}

/** Reports a home or a conversation. Open it only for someone who is signed in. */
export const ReportSheet = (props: ReportSheetProps): ReactElement | null => props.open ? <OpenSheet {...props} /> : null

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH_TARGET },
  label: { flex: 1 },
})
