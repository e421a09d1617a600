import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'

/** Shrinks to stay clear of the keyboard. It measures its own place, since the header and the Offline banner both push it down. */
export const AboveKeyboard = ({ children }: { children: ReactNode }): ReactElement => {
  const frame = useRef<View>(null)
  const [top, setTop] = useState(0)
  return (
    <View ref={frame} style={styles.fill} onLayout={() => frame.current?.measureInWindow((_left, y) => setTop(y))}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>{children}</KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
