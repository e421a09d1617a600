import { useState } from 'react'
import { isOnline } from '@latchkey/client/device/online'

/** A list's `refreshing` and `onRefresh`. The spinner shows only for a pull, never for a refresh in the background. */
export const usePullToRefresh = (refetch: () => unknown): { refreshing: boolean, onRefresh: () => void } => {
  const [refreshing, setRefreshing] = useState(false)
  const onRefresh = (): void => {
    setRefreshing(isOnline())
    void Promise.resolve(refetch()).finally(() => setRefreshing(false))
  }
  return { refreshing, onRefresh }
}
