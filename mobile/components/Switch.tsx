import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { Switch as PaperSwitch } from 'react-native-paper'
import { TOUCH_TARGET } from '@/theme'

interface SwitchProps { label: string, on: boolean, onChange: (on: boolean) => void }

/** A switch with room round it for a thumb. Screen readers and keyboards go straight to the switch itself. */
export const Switch = ({ label, on, onChange }: SwitchProps): ReactElement => (
  <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!on)} style={styles.target}>
    {/* In a browser, a click on the switch would otherwise count twice. */}
    <Pressable accessible={false} tabIndex={-1}><PaperSwitch accessibilityLabel={label} value={on} onValueChange={onChange} /></Pressable>
  </Pressable>
)

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center', minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
})
