import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { inboxRowOf } from '@latchkey/client/messaging/inboxRow'
import type { ConversationSummary } from '@latchkey/contract/schemas/messaging'
import { COLUMN, GUTTER, useColours } from '@/theme'
import { Thumbnail } from './Thumbnail'

export const InboxItem = memo(({ conversation }: { conversation: ConversationSummary }): ReactElement => {
  const colours = useColours()
  const navigation = useNavigation()
  const { id, unread } = conversation
  const row = inboxRowOf(conversation)
  const quiet = { color: colours.onSurfaceVariant }
  return (
    <TouchableRipple role="button" onPress={() => navigation.navigate('Conversation', { id })} style={[styles.item, { backgroundColor: colours.surface, borderColor: colours.outlineVariant }]}>
      <View style={styles.row}>
        <Thumbnail url={row.photoUrl} size={64} />
        <View style={styles.fill}>
          <View style={styles.line}>
            <Text variant="titleMedium" numberOfLines={1} style={[styles.fill, styles.bold]}>{row.name}</Text>
            <Text variant="bodySmall" style={quiet}>{row.when}</Text>
          </View>
          <Text variant="bodyMedium" numberOfLines={1} style={quiet}>{[row.notice, row.title].filter(Boolean).join(' · ')}</Text>
          <View style={styles.line}>
            <Text variant="bodyMedium" numberOfLines={1} style={[styles.fill, unread > 0 ? styles.bold : quiet]}>{row.snippet}</Text>
            {unread > 0 && <Text role="img" aria-label={row.unreadLabel} style={[styles.badge, styles.bold, { backgroundColor: colours.primary, color: colours.onPrimary }]}>{unread}</Text>}
          </View>
        </View>
      </View>
    </TouchableRipple>
  )
})

const styles = StyleSheet.create({
  item: { ...COLUMN, borderBottomWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  bold: { fontWeight: '700' },
  badge: { minWidth: 22, overflow: 'hidden', paddingHorizontal: 6, paddingVertical: 3, borderRadius: 11, fontSize: 12, textAlign: 'center' },
})
