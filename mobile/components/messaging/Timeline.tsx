import { useIsFocused } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native'
import { loadMore, type Paging } from '@latchkey/client/cache/usePagedList'
import type { TimelineRow } from '@latchkey/client/messaging/timeline'
import { useTimeline } from '@latchkey/client/messaging/useTimeline'
import type { Conversation } from '@latchkey/contract/schemas/messaging'
import { ListFoot } from '@/components/ListFoot'
import { Loadable } from '@/components/Loadable'
import { Bubble } from './Bubble'

/** Someone this close to the end is following the conversation, not reading back. */
const NEAR_END = 120
const FROM_BOTTOM = { startRenderingFromBottom: true }

const keyOf = (row: TimelineRow): string => row.key

const Rows = ({ rows, older, conversationId }: { rows: TimelineRow[], older: Paging, conversationId: string }): ReactElement => {
  const list = useRef<FlashListRef<TimelineRow>>(null)
  const following = useRef(true)
  const lastOffset = useRef(0)
  const showEnd = (): void => void (following.current && list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }))
  const onScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    // Only scrolling up leaves the end: a long message arriving also moves it out of reach.
    following.current = contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END || (following.current && contentOffset.y >= lastOffset.current)
    lastOffset.current = contentOffset.y
  }

  const last = rows.at(-1)
  const justWritten = last?.state === 'sending' && last.key
  useEffect(() => {
    following.current ||= Boolean(justWritten)
    showEnd()
  }, [justWritten])

  return (
    // The keyboard opening changes this layout, and the latest message should stay in view above it.
    <View style={styles.fill} onLayout={showEnd}>
      <FlashList
        ref={list}
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => <Bubble row={item} conversationId={conversationId} />}
        maintainVisibleContentPosition={FROM_BOTTOM}
        onScroll={onScroll}
        onContentSizeChange={showEnd}
        onStartReached={() => following.current || loadMore(older)}
        ListHeaderComponent={<ListFoot list={older} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  )
}

export const Timeline = ({ conversation }: { conversation: Conversation }): ReactElement => {
  const { timeline, older } = useTimeline(conversation, useIsFocused())
  return <View style={styles.fill}><Loadable query={timeline}>{(rows) => <Rows rows={rows} older={older} conversationId={conversation.id} />}</Loadable></View>
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' }, content: { paddingVertical: 8 } })
