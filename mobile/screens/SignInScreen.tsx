import { useEffect, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { ActivityIndicator, Text } from 'react-native-paper'
import { common } from '@latchkey/client/lang/common'
import { signInWords } from '@latchkey/client/lang/signIn'
import { useUser } from '@latchkey/client/session/session'
import { closeSignIn } from '@latchkey/client/session/signInGate'
import { useSignIn } from '@latchkey/client/session/useSignIn'
import { Button } from '@/components/Button'
import { CodeBoxes } from '@/components/CodeBoxes'
import { ErrorText } from '@/components/ErrorText'
import { Field } from '@/components/Field'
import { Heading } from '@/components/Heading'
import { ScrollScreen } from '@/components/ScrollScreen'
import type { ScreenProps } from '@/navigation/routes'
import { GUTTER, RADIUS, useColours } from '@/theme'

export const SignInScreen = ({ navigation }: ScreenProps<'SignIn'>): ReactElement => {
  const colours = useColours()
  const flow = useSignIn()
  // Also for someone who was signed in already, and came by a link.
  const signedIn = useUser() !== null
  useEffect(() => {
    if (signedIn) {
      navigation.goBack()
    }
  }, [signedIn, navigation])
  // However the screen is left, the action that asked for it then completes or is dropped.
  useEffect(() => closeSignIn, [])

  return flow.step === 'email' ? (
    <ScrollScreen>
      <Heading large>{signInWords('title')}</Heading>
      <Text variant="bodyLarge">{signInWords('intro')}</Text>
      <Field
        label={signInWords('email')}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={flow.email}
        onChangeText={flow.setEmail}
        onSubmitEditing={flow.sendCode}
        error={flow.error}
      />
      <Button loading={flow.busy} disabled={flow.locked} onPress={flow.sendCode}>{signInWords('send')}</Button>
    </ScrollScreen>
  ) : (
    <ScrollScreen>
      <Heading large>{signInWords('codeTitle')}</Heading>
      <Text variant="bodyLarge">{flow.instruction}</Text>
      <CodeBoxes flow={flow} />
      {flow.busy && <ActivityIndicator aria-label={signInWords('checking')} />}
      {flow.error && <ErrorText>{flow.error}</ErrorText>}
      {flow.retry && <Button onPress={flow.retry}>{common('retry')}</Button>}
      <Button mode="outlined" disabled={!flow.canResend} onPress={flow.sendCode}>{flow.resendLabel}</Button>
      <Button mode="text" onPress={flow.changeEmail}>{signInWords('otherEmail')}</Button>
      {flow.outboxHint && <Text variant="bodyMedium" style={[styles.hint, { backgroundColor: colours.primaryContainer, color: colours.onPrimaryContainer }]}>{flow.outboxHint}</Text>}
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({ hint: { overflow: 'hidden', padding: GUTTER, borderRadius: RADIUS } })
