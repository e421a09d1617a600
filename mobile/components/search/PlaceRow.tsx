import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { useColours } from '@/theme'
import { Glyph, type GlyphName } from '../Glyph'

/** A place to tap: a suggestion, or a search to run. */
export const PlaceRow = ({ icon, label, detail, onPress }: { icon?: GlyphName, label: string, detail: string, onPress: () => void }): ReactElement => (
  <TouchableRipple role="button" aria-label={`${label}, ${detail}`} onPress={() => onPress()}>
    <View style={styles.row}>
      {icon && <Glyph name={icon} size={22} />}
      <View style={styles.text}>
        <Text variant="titleMedium" style={styles.label}>{label}</Text>
        <Text variant="bodyMedium" style={{ color: useColours().onSurfaceVariant }}>{detail}</Text>
      </View>
    </View>
  </TouchableRipple>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: 14, paddingVertical: 8 },
  text: { flex: 1 },
  label: { fontWeight: '600', letterSpacing: 0 },
})
