import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TextInput } from 'react-native-paper'
import { RADIUS, useColours } from '@/theme'
import { ErrorText } from './ErrorText'

type FieldProps = Omit<ComponentProps<typeof TextInput>, 'label' | 'error' | 'mode'> & { label: string, hint?: string, error?: string }

/** A text field with its label above, where a long one can wrap, and its error beneath. */
export const Field = ({ label, hint, error, style, ...input }: FieldProps): ReactElement => {
  const colours = useColours()
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="titleSmall">{label}</Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        style={[{ backgroundColor: colours.surface }, style]}
        {...input}
      />
      {error ? <ErrorText>{error}</ErrorText> : hint && <Text variant="bodyMedium" style={{ color: colours.onSurfaceVariant }}>{hint}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({ field: { gap: 6 }, outline: { borderRadius: RADIUS } })
