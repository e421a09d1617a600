import type { ReactElement } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { Text } from 'react-native-paper'
import { signInWords } from '@latchkey/client/lang/signIn'
import type { SignInFlow } from '@latchkey/client/session/useSignIn'
import { SIGN_IN } from '@latchkey/contract/limits'
import { RADIUS, useColours } from '@/theme'

const BOXES = Array.from({ length: SIGN_IN.codeLength }, (_, index) => index)

/** Six boxes drawn under one real field, so that typing, pasting, autofill and screen readers all just work. */
export const CodeBoxes = ({ flow }: { flow: SignInFlow }): ReactElement => {
  const colours = useColours()
  const look = { borderColor: flow.error ? colours.error : colours.outline, backgroundColor: flow.locked ? colours.surfaceVariant : colours.surface }
  return (
    <View style={styles.row}>
      {BOXES.map((index) => (
        <View key={index} aria-hidden style={[styles.box, look, index === flow.code.length && !flow.locked && { borderWidth: 2, borderColor: colours.primary }]}>
          <Text variant="headlineSmall">{flow.code[index]}</Text>
        </View>
      ))}
      <TextInput
        autoFocus
        caretHidden
        aria-label={signInWords('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        readOnly={flow.locked}
        value={flow.code}
        onChangeText={flow.setCode}
        style={styles.input}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  box: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 60, borderWidth: 1, borderRadius: RADIUS },
  // iOS ignores touches on a view that is wholly transparent, so it could not offer Paste.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent', fontSize: 16 },
})
