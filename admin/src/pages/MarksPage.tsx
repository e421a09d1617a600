import Typography from '@mui/material/Typography'
import type { GridColDef } from '@mui/x-data-grid'
import type { ReactElement } from 'react'
import { api } from '@latchkey/client/api/api'
import { usePagedList } from '@latchkey/client/cache/usePagedList'
import type { Mark } from '@latchkey/contract/schemas/moderation'
import { PartyLink } from '@/components/Links'
import { Screen } from '@/components/Sections'
import { Table } from '@/components/Table'
import { formatTime } from '@/lang/format'
import { words } from '@/lang/words'

const COLUMNS: GridColDef<Mark>[] = [
  { field: 'account', headerName: words('person'), flex: 1, minWidth: 160, renderCell: ({ row }) => <PartyLink party={row.account} /> },
  { field: 'refusals', headerName: words('refusals'), width: 170 },
  { field: 'lastAt', headerName: words('lastRefusal'), width: 180, valueFormatter: formatTime },
]

const idOf = ({ account }: Mark): string => account.ref

const MarksPage = (): ReactElement => {
  const list = usePagedList(['admin', 'marks'], (cursor, signal) => api('GET /admin/marks', { query: { cursor }, signal }))
  return (
    <Screen title={words('marks')}>
      <Typography color="textSecondary">{words('marksHint')}</Typography>
      <Table label={words('marks')} list={list} columns={COLUMNS} idOf={idOf} empty={words('noMarks')} />
    </Screen>
  )
}

export default MarksPage
