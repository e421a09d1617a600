import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useColours } from '@/theme'
import { Glyph, type GlyphName } from './Glyph'
import { Heading } from './Heading'

interface NoticeProps {
  icon: GlyphName
  title: string
  hint?: string
  role?: 'alert'
  /** What to do next. */
  children?: ReactNode
}

/** Fills the place of content that is empty, missing or out of reach. */
export const Notice = ({ icon, title, hint, role, children }: NoticeProps): ReactElement => {
  const colours = useColours()
  return (
    <View role={role} style={styles.notice}>
      <View style={[styles.disc, { backgroundColor: colours.primaryContainer }]}><Glyph name={icon} size={34} colour={colours.primary} /></View>
      <Heading style={styles.centred}>{title}</Heading>
      {hint && <Text variant="bodyLarge" style={[styles.centred, { color: colours.onSurfaceVariant }]}>{hint}</Text>}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', alignSelf: 'center', gap: 10, width: '100%', maxWidth: 420, paddingHorizontal: 24, paddingVertical: 56 },
  disc: { alignItems: 'center', justifyContent: 'center', width: 72, height: 72, marginBottom: 6, borderRadius: 36 },
  centred: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: 12 },
})
