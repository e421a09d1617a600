import { FlashList, type FlashListProps, type ListRenderItem } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { loadMore, type Paging } from '@latchkey/client/cache/usePagedList'
import type { CardOrWithheld } from '@latchkey/contract/schemas/listingViews'
import { COLUMN, GUTTER } from '@/theme'
import { HomeCard } from './HomeCard'
import { ListFoot } from './ListFoot'

type HomeListProps = { homes: CardOrWithheld[], paging: Paging } & Omit<FlashListProps<CardOrWithheld>, 'data' | 'renderItem'>

const renderHome: ListRenderItem<CardOrWithheld> = ({ item }) => <View style={styles.row}><HomeCard home={item} /></View>
const idOf = (home: CardOrWithheld): string => home.id

/** Cards that load more as they scroll. Only those near the screen are mounted. */
export const HomeList = ({ homes, paging, ...list }: HomeListProps): ReactElement => (
  <FlashList
    data={homes}
    renderItem={renderHome}
    keyExtractor={idOf}
    // A home added at the top should come into view, not push the list's start off the screen.
    maintainVisibleContentPosition={{ disabled: true }}
    onEndReached={() => loadMore(paging)}
    onEndReachedThreshold={2}
    ListFooterComponent={<ListFoot list={paging} />}
    contentContainerStyle={styles.content}
    {...list}
  />
)

const styles = StyleSheet.create({
  content: { paddingVertical: GUTTER / 2 },
  row: { ...COLUMN, paddingHorizontal: GUTTER, paddingVertical: GUTTER / 2 },
})
