import type { ReactElement } from 'react'
import { Linking, StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { CREDITS } from '@latchkey/client/account/credits'
import { accountWords } from '@latchkey/client/account/words'
import { PRODUCT_NAME } from '@latchkey/contract/product'
import { Hint, Panel } from '@/components/account/Panel'
import { Button } from '@/components/Button'
import { ScrollScreen } from '@/components/ScrollScreen'

export const CreditsScreen = (): ReactElement => (
  <ScrollScreen>
    <Text variant="bodyLarge">{accountWords('creditsIntro', { product: PRODUCT_NAME })}</Text>
    {CREDITS.map(({ source, use, licence, notice, url }) => (
      <Panel key={source} title={source}>
        <Text variant="bodyLarge">{use}</Text>
        <Hint>{`${notice}\n${accountWords('licence', { licence })}`}</Hint>
        <Button compact mode="text" icon="open-in-new" aria-label={accountWords('learnMoreOf', { source })} style={styles.link} onPress={() => Linking.openURL(url)}>
          {accountWords('learnMore')}
        </Button>
      </Panel>
    ))}
  </ScrollScreen>
)

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginVertical: -8, marginLeft: -12 } })
