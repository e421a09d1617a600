import CloudOffOutlined from '@mui/icons-material/CloudOffOutlined'
import ErrorOutlineOutlined from '@mui/icons-material/ErrorOutlineOutlined'
import Button from '@mui/material/Button'
import Skeleton from '@mui/material/Skeleton'
import type { ReactElement, ReactNode } from 'react'
import { troubleOf, type Loading } from '@latchkey/client/cache/loadState'
import { common } from '@latchkey/client/lang/common'
import { Notice } from './Notice'

interface LoadableProps<Data> {
  query: Loading<Data>
  skeleton?: ReactNode
  children: (data: Data) => ReactNode
}

const ROWS = [0, 1, 2].map((row) => <Skeleton key={row} variant="rounded" height={72} sx={{ mb: 1.5 }} />)

/** Draws a query's data, cached or fresh, or else its loading, offline or failed state. */
export const Loadable = <Data,>({ query, skeleton = ROWS, children }: LoadableProps<Data>): ReactElement => {
  if (query.data !== undefined) {
    return <>{children(query.data)}</>
  }
  const trouble = troubleOf(query)
  if (!trouble) {
    return <div role="status" aria-busy aria-label={common('loading')}>{skeleton}</div>
  }
  return (
    <Notice role="alert" icon={trouble.kind === 'offline' ? <CloudOffOutlined /> : <ErrorOutlineOutlined />} title={trouble.title} hint={trouble.hint}>
      {trouble.kind === 'failed' && <Button variant="contained" onClick={() => query.refetch()}>{common('retry')}</Button>}
    </Notice>
  )
}
