import type { UseQueryResult } from '@tanstack/react-query'
import { messageOf } from '../api/ApiError'
import { isOnline } from '../device/online'
import { common } from '../lang/common'

/** The part of a query, plain or paged, that says how it is getting on. */
export type Loading<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isFetching'> & { refetch: () => unknown }

export interface Trouble { kind: 'offline' | 'failed', title: string, hint: string }

/** Why a query that has nothing to show is not simply loading. */
export const troubleOf = ({ error, isPaused, isFetching }: Loading<unknown>): Trouble | undefined => {
  if (isPaused || (error && !isOnline())) {
    return { kind: 'offline', title: common('offlineTitle'), hint: common('offlineHint') }
  }
  return error && !isFetching ? { kind: 'failed', title: common('failedTitle'), hint: messageOf(error) } : undefined
}
