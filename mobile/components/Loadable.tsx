import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { troubleOf, type Loading } from '@latchkey/client/cache/loadState'
import { common } from '@latchkey/client/lang/common'
import { COLUMN, GUTTER } from '@/theme'
import { Button } from './Button'
import { Notice } from './Notice'
import { Skeleton } from './Skeleton'

interface LoadableProps<Data> {
  query: Loading<Data>
  skeleton?: ReactNode
  children: (data: Data) => ReactNode
}

const ROWS = [0, 1, 2].map((row) => <Skeleton key={row} height={72} />)

/** Draws a query's data, cached or fresh, or else its loading, offline or failed state. */
export const Loadable = <Data,>({ query, skeleton = ROWS, children }: LoadableProps<Data>): ReactElement => {
  if (query.data !== undefined) {
    return <>{children(query.data)}</>
  }
  const trouble = troubleOf(query)
  if (!trouble) {
    return <View accessible role="status" aria-busy aria-label={common('loading')} style={styles.skeleton}>{skeleton}</View>
  }
  return (
    <Notice role="alert" icon={trouble.kind === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'} title={trouble.title} hint={trouble.hint}>
      {trouble.kind === 'failed' && <Button onPress={query.refetch}>{common('retry')}</Button>}
    </Notice>
  )
}

const styles = StyleSheet.create({ skeleton: { ...COLUMN, flexShrink: 1, gap: 12, padding: GUTTER, overflow: 'hidden' } })
