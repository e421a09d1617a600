import { useNavigation } from '@react-navigation/native'
import { FlashList, type ListRenderItem } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { loadMore } from '@latchkey/client/cache/usePagedList'
import { common } from '@latchkey/client/lang/common'
import { useInbox } from '@latchkey/client/messaging/useInbox'
import { inboxWords } from '@latchkey/client/messaging/words'
import type { ConversationSummary } from '@latchkey/contract/schemas/messaging'
import { Button } from '@/components/Button'
import { ListFoot } from '@/components/ListFoot'
import { Loadable } from '@/components/Loadable'
import { MembersOnly } from '@/components/MembersOnly'
import { InboxItem } from '@/components/messaging/InboxItem'
import { Notice } from '@/components/Notice'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'

const EMPTY = { icon: 'message-outline', title: inboxWords('emptyTitle'), hint: inboxWords('empty') } as const

const renderItem: ListRenderItem<ConversationSummary> = ({ item }) => <InboxItem conversation={item} />

const Inbox = (): ReactElement => {
  const navigation = useNavigation()
  const inbox = useInbox()
  const pull = usePullToRefresh(inbox.refetch)
  return (
    <Loadable query={inbox}>
      {(conversations) => (
        <FlashList
          data={conversations}
          renderItem={renderItem}
          keyExtractor={({ id }) => id}
          // A conversation that moves to the top should come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => loadMore(inbox)}
          ListFooterComponent={<ListFoot list={inbox} />}
          ListEmptyComponent={<Notice {...EMPTY}><Button onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}>{common('searchHomes')}</Button></Notice>}
          {...pull}
        />
      )}
    </Loadable>
  )
}

export const MessagesScreen = (): ReactElement => <MembersOnly {...EMPTY}><Inbox /></MembersOnly>
