import { useRef, type ReactElement } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { useComposer } from '@latchkey/client/messaging/useComposer'
import { conversationWords as words } from '@latchkey/client/messaging/words'
import { ErrorText } from '@/components/ErrorText'
import { RoundButton } from '@/components/RoundButton'
import { GROWING_INPUT } from '@/platform/growingInput'
import { RADIUS, TOUCH_TARGET, useColours } from '@/theme'

export const Composer = ({ conversationId }: { conversationId: string }): ReactElement => {
  const colours = useColours()
  const { text, setText, canSend, send, fault } = useComposer(conversationId)
  const input = useRef<TextInput>(null)
  const submit = (): void => {
    send()
    // Send is now disabled, and would drop the focus.
    input.current?.focus()
  }
  return (
    <>
      {fault && <ErrorText>{fault}</ErrorText>}
      <View style={styles.row}>
        <TextInput
          ref={input}
          multiline
          aria-label={words('input')}
          placeholder={words('input')}
          placeholderTextColor={colours.onSurfaceVariant}
          value={text}
          onChangeText={setText}
          style={[styles.input, GROWING_INPUT, { borderColor: fault ? colours.error : colours.outline, color: colours.onSurface }]}
        />
        <RoundButton icon="send" label={words('send')} colour={colours.primary} disabled={!canSend} onPress={submit} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: { flex: 1, minHeight: TOUCH_TARGET, maxHeight: 132, paddingHorizontal: 12, paddingTop: 11, paddingBottom: 11, borderWidth: 1, borderRadius: RADIUS, fontSize: 16 },
})
