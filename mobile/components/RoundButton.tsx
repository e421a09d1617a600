import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { TOUCH_TARGET, useColours } from '@/theme'
import { Glyph, type GlyphName } from './Glyph'

interface RoundButtonProps { icon: GlyphName, label: string, onPress: () => void, colour?: string, raised?: boolean, disabled?: boolean }

/** A button that is only an icon. `raised` gives it a ground of its own, for use over a photo. */
export const RoundButton = ({ icon, label, onPress, colour, raised, disabled }: RoundButtonProps): ReactElement => {
  const colours = useColours()
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, raised && { borderWidth: 1, borderColor: colours.outlineVariant, backgroundColor: colours.surface }]}
    >
      <Glyph name={icon} size={24} colour={disabled ? colours.onSurfaceDisabled : colour ?? colours.onSurface} />
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
})
