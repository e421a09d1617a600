import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import type { AccountList, Row } from '@latchkey/client/account/lists'
import { troubleOf } from '@latchkey/client/cache/loadState'
import { common } from '@latchkey/client/lang/common'
import { Button } from '@/components/Button'
import { ErrorText } from '@/components/ErrorText'
import { ListFoot } from '@/components/ListFoot'
import { Skeleton } from '@/components/Skeleton'
import { RADIUS, useColours } from '@/theme'
import { Hint, Panel } from './Panel'

const ListRow = ({ row: { title, detail, status, action } }: { row: Row }): ReactElement => {
  const colours = useColours()
  return (
    <View style={[styles.row, { borderColor: colours.outlineVariant }]}>
      <View style={styles.words}>
        <Text variant="titleMedium">{title}</Text>
        <Hint>{detail}</Hint>
        {action?.error && <ErrorText>{action.error}</ErrorText>}
      </View>
      {status && <Text variant="labelLarge" style={[styles.status, { backgroundColor: colours.surfaceVariant }]}>{status}</Text>}
      {action && <Button compact mode="outlined" aria-label={action.fullLabel} loading={action.busy} onPress={action.run}>{action.label}</Button>}
    </View>
  )
}

const Waiting = ({ query }: Pick<AccountList, 'query'>): ReactElement => {
  const trouble = troubleOf(query)
  return !trouble ? <View accessible role="status" aria-busy aria-label={common('loading')}><Skeleton height={48} /></View> : (
    <>
      <Hint role="alert">{`${trouble.title}. ${trouble.hint}`}</Hint>
      {trouble.kind === 'failed' && <Button compact mode="outlined" onPress={query.refetch}>{common('retry')}</Button>}
    </>
  )
}

/** One of Account's lists. Its states take a line each, since the screen holds several. */
export const ListPanel = ({ list: { title, empty, rows, query } }: { list: AccountList }): ReactElement => (
  <Panel title={title}>
    {rows ? rows.map((row) => <ListRow key={row.id} row={row} />) : <Waiting query={query} />}
    {rows?.length === 0 && <Hint>{empty}</Hint>}
    <ListFoot list={query} />
  </Panel>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, paddingTop: 12, borderTopWidth: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  status: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS, overflow: 'hidden' },
})
