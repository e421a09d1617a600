import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import type { Choice } from '@latchkey/client/messaging/enquiryDraft'
import type { EnquiryField } from '@latchkey/client/messaging/useEnquiry'
import { ErrorText } from '@/components/ErrorText'
import { Glyph } from '@/components/Glyph'
import { RADIUS, TOUCH_TARGET, useColours } from '@/theme'

interface ChoiceFieldProps extends EnquiryField {
  label: string
  choices: Choice[]
  /** Pressing the chosen answer then takes it back. */
  optional?: boolean
}

/** One of a few answers. */
export const ChoiceField = ({ label, choices, optional, value, onChange, error }: ChoiceFieldProps): ReactElement => {
  const colours = useColours()
  return (
    <View role="radiogroup" aria-label={label} aria-invalid={Boolean(error)} style={styles.field}>
      <Text variant="titleSmall">{label}</Text>
      <View style={styles.choices}>
        {choices.map((choice) => {
          const chosen = choice.value === value
          const borderColor = error ? colours.error : chosen ? colours.primary : colours.outline
          return (
            <TouchableRipple key={choice.value} role="radio" aria-checked={chosen} borderless onPress={() => onChange(chosen && optional ? '' : choice.value)} style={[styles.choice, { borderColor, backgroundColor: chosen ? colours.primaryContainer : colours.surface }]}>
              <View style={styles.content}>
                <Glyph name={chosen ? 'radiobox-marked' : 'radiobox-blank'} colour={borderColor} />
                <Text variant="bodyLarge" style={styles.label}>{choice.label}</Text>
              </View>
            </TouchableRipple>
          )
        })}
      </View>
      {error && <ErrorText>{error}</ErrorText>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  choice: { flexGrow: 1, maxWidth: '100%', borderWidth: 1, borderRadius: RADIUS },
  content: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH_TARGET + 4, paddingHorizontal: 12, paddingVertical: 6 },
  label: { flexShrink: 1 },
})
