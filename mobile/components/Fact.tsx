import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useColours } from '@/theme'
import { Glyph, type GlyphName } from './Glyph'

/** One fact about a home, as an outlined chip. */
export const Fact = ({ icon, children }: { icon?: GlyphName, children: string }): ReactElement => (
  <View style={[styles.fact, { borderColor: useColours().outlineVariant }]}>
    {icon && <Glyph name={icon} size={16} />}
    <Text variant="bodyMedium" style={styles.text}>{children}</Text>
  </View>
)

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 3, borderWidth: 1, borderRadius: 6 },
  text: { flexShrink: 1, letterSpacing: 0 },
})
