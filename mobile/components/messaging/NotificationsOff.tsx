import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { usePush } from '@latchkey/client/push/usePush'
import { pushWords } from '@latchkey/client/push/words'
import { Button } from '@/components/Button'
import { openSettings } from '@/platform/notifications'
import { pushDevice } from '@/platform/push'
import { RADIUS, useColours } from '@/theme'

/** Says when the user wants push and the system does not allow it. */
export const NotificationsOff = (): ReactElement | null => {
  const colours = useColours()
  const { permission, ask } = usePush(pushDevice)
  return !permission || permission === 'granted' ? null : (
    <View style={[styles.box, { backgroundColor: colours.surfaceVariant }]}>
      <View style={styles.words}>
        <Text variant="titleSmall">{pushWords('off')}</Text>
        <Text variant="bodyMedium">{pushWords('offHint')}</Text>
      </View>
      {permission === 'denied'
        ? <Button compact mode="outlined" onPress={openSettings}>{pushWords('settings')}</Button>
        : <Button compact mode="outlined" onPress={ask}>{pushWords('turnOn')}</Button>}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, padding: 12, borderRadius: RADIUS },
  words: { flexGrow: 1, flexBasis: 150 },
})
