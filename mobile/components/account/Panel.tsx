import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Heading } from '@/components/Heading'
import { GUTTER, RADIUS, useColours } from '@/theme'

/** One titled part of a screen. */
export const Panel = ({ title, children }: { title: string, children: ReactNode }): ReactElement => {
  const colours = useColours()
  return (
    <View style={[styles.panel, { backgroundColor: colours.surface, borderColor: colours.outlineVariant }]}>
      <Heading>{title}</Heading>
      {children}
    </View>
  )
}

/** Small print within a panel. */
export const Hint = ({ children, role }: { children: string, role?: 'alert' | 'status' }): ReactElement =>
  <Text role={role} variant="bodyMedium" style={{ color: useColours().onSurfaceVariant }}>{children}</Text>

const styles = StyleSheet.create({ panel: { gap: 12, padding: GUTTER, borderWidth: 1, borderRadius: RADIUS } })
