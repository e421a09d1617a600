import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { closingWords } from '@latchkey/client/account/closingWords'
import { CONFIRMING_WORD } from '@latchkey/client/account/describeClosing'
import { useClosing } from '@latchkey/client/account/useClosing'
import { common } from '@latchkey/client/lang/common'
import { requireSignIn } from '@latchkey/client/session/signInGate'
import { DownloadButton } from '@/components/account/DownloadButton'
import { Hint, Panel } from '@/components/account/Panel'
import { Button } from '@/components/Button'
import { ErrorText } from '@/components/ErrorText'
import { Field } from '@/components/Field'
import { Notice } from '@/components/Notice'
import { ScrollScreen } from '@/components/ScrollScreen'
import type { ScreenProps } from '@/navigation/routes'

const Bullets = ({ lines }: { lines: string[] }): ReactElement => (
  <View role="list" style={styles.list}>
    {lines.map((line) => (
      <View key={line} role="listitem" style={styles.item}>
        <Text aria-hidden variant="bodyLarge">•</Text>
        <Text variant="bodyLarge" style={styles.line}>{line}</Text>
      </View>
    ))}
  </View>
)

export const CloseAccountScreen = ({ navigation }: ScreenProps<'CloseAccount'>): ReactElement => {
  const closing = useClosing()
  const { email } = closing
  if (closing.closed || !email) {
    return (
      <ScrollScreen key="notice">
        {closing.closed ? (
          <Notice role="alert" icon="check-circle-outline" title={closingWords('closedTitle')} hint={closingWords('closed')}>
            <Button onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}>{closingWords('done')}</Button>
          </Notice>
        ) : <Notice icon="account-outline" title={closingWords('guestTitle')}><Button onPress={requireSignIn}>{common('signIn')}</Button></Notice>}
      </ScrollScreen>
    )
  }
  return (
    <ScrollScreen>
      <Text variant="bodyLarge">{closingWords('intro', { email })}</Text>
      <Panel title={closingWords('goes')}>
        <Bullets lines={closing.goes} />
        {closing.countNote && <Hint role="status">{closing.countNote}</Hint>}
      </Panel>
      <Panel title={closingWords('stays')}><Bullets lines={closing.stays} /></Panel>
      <Panel title={closingWords('copyFirst')}><DownloadButton /></Panel>
      <Panel title={closingWords('lastStep')}>
        <Text variant="bodyLarge">{closingWords('afterwards')}</Text>
        <Field
          label={closingWords('confirm', { word: CONFIRMING_WORD })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          value={closing.typed}
          onChangeText={closing.setTyped}
        />
        {closing.error && <ErrorText>{closing.error}</ErrorText>}
        <Button danger disabled={!closing.confirmed} loading={closing.busy} onPress={closing.close}>{closingWords('close')}</Button>
        <Button mode="text" disabled={closing.busy} onPress={navigation.goBack}>{closingWords('keep')}</Button>
      </Panel>
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({ list: { gap: 8 }, item: { flexDirection: 'row', gap: 8 }, line: { flex: 1 } })
