import type { ComponentProps, ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { RADIUS, TOUCH_TARGET, useColours } from '@/theme'
import { Glyph, type GlyphName } from './Glyph'

interface ButtonProps extends Pick<ComponentProps<typeof TouchableRipple>, 'aria-label' | 'disabled'> {
  children: string
  onPress: () => void
  mode?: 'contained' | 'outlined' | 'text'
  icon?: GlyphName
  danger?: boolean
  loading?: boolean
  /** For toolbars and rows. */
  compact?: boolean
  style?: StyleProp<ViewStyle>
}

/** A thumb-sized button whose label wraps, where Paper's own would cut it short at large text sizes. */
export const Button = ({ children, onPress, mode = 'contained', icon, danger, loading, disabled, compact, style, ...rest }: ButtonProps): ReactElement => {
  const colours = useColours()
  const tint = danger ? colours.error : colours.primary
  const filled = mode === 'contained'
  const colour = disabled ? colours.onSurfaceDisabled : filled ? colours.onPrimary : tint
  return (
    <TouchableRipple
      {...rest}
      role="button"
      aria-busy={loading}
      borderless
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        filled && { backgroundColor: disabled ? colours.surfaceDisabled : tint },
        mode === 'outlined' && { borderWidth: 1, borderColor: disabled ? colours.outlineVariant : colours.outline },
        style,
      ]}
    >
      <View style={[styles.content, compact && styles.compact]}>
        {loading ? <ActivityIndicator aria-hidden color={colour} /> : icon && <Glyph name={icon} colour={colour} />}
        <Text style={[styles.label, compact && styles.compactLabel, { color: colour }]}>{children}</Text>
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: RADIUS },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, minHeight: 52, paddingHorizontal: 20, paddingVertical: 8 },
  compact: { gap: 6, minHeight: TOUCH_TARGET, paddingHorizontal: 12, paddingVertical: 4 },
  label: { flexShrink: 1, fontSize: 17, fontWeight: '600', textAlign: 'center' },
  compactLabel: { fontSize: 15 },
})
