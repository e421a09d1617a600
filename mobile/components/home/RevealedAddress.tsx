import { setStringAsync } from 'expo-clipboard'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { addressLine, copyAndTell, type FullAddress } from '@latchkey/client/homes/copying'
import { addressWords } from '@latchkey/client/homes/words'
import { RoundButton } from '@/components/RoundButton'
import { RADIUS, useColours } from '@/theme'

/** A home's full address, with a button to copy it. `compact` is one line, for a header. */
export const RevealedAddress = ({ compact, ...address }: FullAddress & { compact?: boolean }): ReactElement => {
  const colours = useColours()
  const line = addressLine(address)
  return (
    <View style={[styles.row, !compact && [styles.panel, { backgroundColor: colours.primaryContainer }]]}>
      <View style={styles.text}>
        {!compact && <Text variant="bodyMedium">{addressWords('title')}</Text>}
        <Text selectable variant={compact ? 'bodyMedium' : 'titleMedium'}>{line}</Text>
      </View>
      <RoundButton icon="content-copy" label={addressWords('copy')} colour={colours.primary} onPress={() => void copyAndTell(() => setStringAsync(line), addressWords('copied'))} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  panel: { paddingVertical: 10, paddingLeft: 14, paddingRight: 6, borderRadius: RADIUS },
  text: { flex: 1, minWidth: 0 },
})
