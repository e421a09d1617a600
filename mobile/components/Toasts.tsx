import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { GUTTER, RADIUS, useColours } from '@/theme'
import { Glyph } from './Glyph'

const Message = ({ text, failed }: { text: string, failed: boolean }): ReactElement => {
  const colours = useColours()
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: colours.onSurface }]}>
      <Glyph name={failed ? 'alert-circle-outline' : 'check-circle-outline'} colour={colours.surface} />
      <Text variant="bodyLarge" style={[styles.text, { color: colours.surface }]}>{text}</Text>
    </View>
  )
}

const KINDS: ToastConfig = { message: ({ text1, isVisible, props }) => isVisible && text1 && <Message text={text1} failed={props.tone === 'error'} /> }

/** Shows what `platform.notify` is given. */
export const Toasts = (): ReactElement => <Toast type="message" config={KINDS} topOffset={useSafeAreaInsets().top + GUTTER / 2} />

const styles = StyleSheet.create({
  toast: { flexDirection: 'row', alignItems: 'center', gap: 10, maxWidth: 480, marginHorizontal: GUTTER, padding: 14, borderRadius: RADIUS },
  text: { flexShrink: 1 },
})
