import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { RADIUS, TOUCH_TARGET, useColours } from '@/theme'
import { Glyph, type GlyphName } from '../Glyph'

interface ChipProps {
  label: string
  role: 'radio' | 'checkbox' | 'button'
  on: boolean
  onPress: () => void
  /** What screen readers say, where the label is not enough. */
  spoken?: string
  icon?: GlyphName
  style?: StyleProp<ViewStyle>
}

/** One of a row of choices. Paper's own chip is too short for a thumb. */
export const Chip = ({ label, role, on, onPress, spoken = label, icon, style }: ChipProps): ReactElement => {
  const colours = useColours()
  const colour = on ? colours.onPrimaryContainer : colours.onSurface
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={spoken}
      aria-checked={role === 'button' ? undefined : on}
      onPress={() => onPress()}
      style={[styles.chip, { borderColor: on ? colours.primary : colours.outlineVariant, backgroundColor: on ? colours.primaryContainer : colours.surface }, style]}
    >
      <View style={styles.content}>
        <Text style={[styles.label, on && styles.on, { color: colour }]}>{label}</Text>
        {icon && <Glyph name={icon} size={18} colour={colour} />}
      </View>
    </TouchableRipple>
  )
}

export const ChipRow = ({ label, role = 'group', tight, children }: { label: string, role?: 'group' | 'radiogroup', tight?: boolean, children: ReactNode }): ReactElement => (
  <View role={role} aria-label={label} style={[styles.row, tight && styles.tight]}>{children}</View>
)

const styles = StyleSheet.create({
  chip: { justifyContent: 'center', minWidth: TOUCH_TARGET, maxWidth: '100%', minHeight: TOUCH_TARGET, paddingHorizontal: 12, paddingVertical: 4, borderWidth: 1, borderRadius: RADIUS },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1, fontSize: 14 },
  on: { fontWeight: '700' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tight: { gap: 2 },
})
