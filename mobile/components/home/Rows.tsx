import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import type { Row } from '@latchkey/client/homes/describeHome'
import { useColours } from '@/theme'

/** Labelled values, one to a line. A screen reader says each label with its value. */
export const Rows = ({ rows }: { rows: Row[] }): ReactElement => {
  const colours = useColours()
  const line = { borderColor: colours.outlineVariant }
  const muted = { color: colours.onSurfaceVariant }
  return (
    <View style={[styles.rows, line]}>
      {rows.map(({ label, value, missing }) => (
        <View key={label} accessible style={[styles.row, line]}>
          <Text variant="bodyLarge" style={[styles.cell, muted]}>{label}</Text>
          <Text variant="bodyLarge" style={[styles.cell, missing ? [styles.missing, muted] : styles.given]}>{value}</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  rows: { borderTopWidth: 1 },
  row: { flexDirection: 'row', gap: 12, paddingVertical: 10, borderBottomWidth: 1 },
  cell: { flex: 1, minWidth: 0 },
  given: { fontWeight: '500' },
  missing: { fontStyle: 'italic' },
})
