import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Chip from '@mui/material/Chip'
import Skeleton from '@mui/material/Skeleton'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import type { AccountList, Row } from '@latchkey/client/account/lists'
import { troubleOf } from '@latchkey/client/cache/loadState'
import { common } from '@latchkey/client/lang/common'
import { ListFoot } from '@latchkey/web-ui/ListFoot'
import { Panel } from './Panel'

const ListRow = ({ row: { title, detail, status, action } }: { row: Row }): ReactElement => (
  <Box component="li" sx={{ 'display': 'flex', 'flexWrap': 'wrap', 'alignItems': 'center', 'gap': 1, 'py': 1.5, 'borderTop': 1, 'borderColor': 'divider', '&:last-child': { pb: 0 } }}>
    <Box sx={{ flex: '1 1 10rem', minWidth: 0 }}>
      <Typography sx={{ fontWeight: 600 }}>{title}</Typography>
      <Typography variant="body2" color="textSecondary">{detail}</Typography>
    </Box>
    {status && <Chip label={status} />}
    {action && <Button variant="outlined" aria-label={action.fullLabel} loading={action.busy} onClick={action.run}>{action.label}</Button>}
    {action?.error && <Typography role="alert" color="error" sx={{ width: '100%' }}>{action.error}</Typography>}
  </Box>
)

const Waiting = ({ query }: Pick<AccountList, 'query'>): ReactElement => {
  const trouble = troubleOf(query)
  return !trouble ? <Skeleton role="status" aria-busy aria-label={common('loading')} variant="rounded" height={48} /> : (
    <div>
      <Typography role="alert" color="textSecondary">{trouble.title}. {trouble.hint}</Typography>
      {trouble.kind === 'failed' && <Button variant="outlined" onClick={() => query.refetch()} sx={{ mt: 1 }}>{common('retry')}</Button>}
    </div>
  )
}

/** One of Account's lists. Its states take a line each, since the page holds several. */
export const ListPanel = ({ list: { title, empty, rows, query } }: { list: AccountList }): ReactElement => (
  <Panel title={title}>
    {!rows && <Waiting query={query} />}
    {rows?.length === 0 && <Typography color="textSecondary">{empty}</Typography>}
    {Boolean(rows?.length) && <Box component="ul" sx={{ m: 0, p: 0, listStyle: 'none' }}>{rows?.map((row) => <ListRow key={row.id} row={row} />)}</Box>}
    <ListFoot list={query} />
  </Panel>
)
