import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { messageOf } from '@latchkey/client/api/ApiError'
import type { Paging } from '@latchkey/client/cache/usePagedList'
import { common } from '@latchkey/client/lang/common'
import { GUTTER } from '@/theme'
import { Button } from './Button'
import { ErrorText } from './ErrorText'

/** The end of a list that has more: loading, waiting for a connection, or offering a retry. */
export const ListFoot = ({ list }: { list: Paging }): ReactElement | null => !list.hasNextPage ? null : (
  <View style={styles.foot}>
    {list.isFetchNextPageError && <ErrorText>{messageOf(list.error)}</ErrorText>}
    {list.isPaused
      ? <Text variant="bodyMedium">{common('offlineHint')}</Text>
      : <Button compact mode="outlined" loading={list.isFetching} onPress={list.fetchNextPage}>{common(list.isFetchNextPageError ? 'retry' : 'loadMore')}</Button>}
  </View>
)

const styles = StyleSheet.create({ foot: { alignItems: 'center', gap: 8, padding: GUTTER } })
