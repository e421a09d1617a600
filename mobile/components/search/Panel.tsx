import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { RADIUS, useColours } from '@/theme'

/** A flat surface with a hairline round it. */
export const Panel = ({ style, ...view }: ViewProps): ReactElement => {
  const colours = useColours()
  return <View {...view} style={[styles.panel, { borderColor: colours.outlineVariant, backgroundColor: colours.surface }, style]} />
}

const styles = StyleSheet.create({ panel: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS } })
