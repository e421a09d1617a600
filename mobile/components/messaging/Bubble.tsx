import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { sendQueue } from '@latchkey/client/messaging/live'
import type { TimelineRow } from '@latchkey/client/messaging/timeline'
import { conversationWords as words } from '@latchkey/client/messaging/words'
import { Button } from '@/components/Button'
import { ErrorText } from '@/components/ErrorText'
import { COLUMN, GUTTER, RADIUS, useColours } from '@/theme'

/** One message, under its day if it is that day's first. */
export const Bubble = ({ row, conversationId }: { row: TimelineRow, conversationId: string }): ReactElement => {
  const colours = useColours()
  const mine = row.from === 'me'
  const quiet = { color: colours.onSurfaceVariant }
  const ink = { color: mine ? colours.onPrimaryContainer : colours.onSurface }
  return (
    <View style={styles.row}>
      {row.day && <Text variant="labelLarge" style={[styles.centred, quiet]}>{row.day}</Text>}
      {row.from === 'system' ? <Text variant="bodyMedium" style={[styles.centred, quiet]}>{row.body}</Text> : (
        <View role="article" aria-label={row.author} style={[styles.message, mine && styles.mine]}>
          <View style={[styles.bubble, mine ? { backgroundColor: colours.primaryContainer, borderColor: colours.primaryContainer } : { backgroundColor: colours.surface, borderColor: colours.outlineVariant }]}>
            <Text selectable variant="bodyLarge" accessibilityHint={row.author} style={ink}>{row.body}</Text>
            {row.details.map(({ label, value }, index) => (
              <View key={index} accessible style={[styles.detail, index === 0 && styles.firstDetail, { borderColor: colours.outline }]}>
                <Text variant="bodyMedium" style={quiet}>{label}</Text>
                <Text selectable variant="titleSmall" style={ink}>{value}</Text>
              </View>
            ))}
          </View>
          {row.state === 'failed' ? (
            <>
              <ErrorText>{row.caption}</ErrorText>
              <View style={styles.actions}>
                <Button compact mode="text" onPress={() => sendQueue.discard(row.clientId)}>{words('discard')}</Button>
                <Button compact mode="outlined" onPress={() => sendQueue.retry(conversationId)}>{words('retry')}</Button>
              </View>
            </>
          ) : <Text variant="bodySmall" style={quiet}>{row.caption}</Text>}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { ...COLUMN, paddingHorizontal: GUTTER, paddingVertical: 4 },
  centred: { paddingVertical: 8, textAlign: 'center' },
  message: { alignItems: 'flex-start', alignSelf: 'flex-start', gap: 2, maxWidth: '88%' },
  mine: { alignItems: 'flex-end', alignSelf: 'flex-end' },
  bubble: { maxWidth: '100%', paddingHorizontal: 12, paddingVertical: 8, borderWidth: 1, borderRadius: RADIUS },
  detail: { paddingTop: 8 },
  firstDetail: { marginTop: 8, borderTopWidth: StyleSheet.hairlineWidth },
  actions: { flexDirection: 'row', gap: 8, marginTop: 2 },
})
