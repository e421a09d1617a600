import type { ReactElement } from 'react'
import { useTheme } from 'react-native-paper'
import { GUTTER, RADIUS } from '@/theme'
import type { DayPickerProps } from './DayPicker'

export const DayPicker = ({ label, value, earliest, onChange }: DayPickerProps): ReactElement => {
  const { colors, dark, fonts } = useTheme()
  return (
    <input
      type="date"
      aria-label={label}
      min={earliest}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={{ minHeight: 52, padding: `0 ${GUTTER}px`, border: `1px solid ${colors.outline}`, borderRadius: RADIUS, background: colors.surface, color: colors.onSurface, colorScheme: dark ? 'dark' : 'light', fontFamily: fonts.default.fontFamily, fontSize: 16 }}
    />
  )
}
