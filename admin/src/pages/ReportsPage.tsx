import Tab from '@mui/material/Tab'
import Tabs from '@mui/material/Tabs'
import type { GridColDef } from '@mui/x-data-grid'
import type { ReactElement } from 'react'
import { useSearchParams } from 'react-router'
import { api } from '@latchkey/client/api/api'
import { usePagedList } from '@latchkey/client/cache/usePagedList'
import { REPORT_STATUSES } from '@latchkey/contract/choices'
import { reportReasonLabel, reportStatusLabel } from '@latchkey/contract/lang/reportLabels'
import type { ReportRow } from '@latchkey/contract/schemas/moderation'
import { PageLink } from '@/components/Links'
import { ReportPill } from '@/components/Pill'
import { Screen } from '@/components/Sections'
import { Table } from '@/components/Table'
import { formatTime } from '@/lang/format'
import { words } from '@/lang/words'

const COLUMNS: GridColDef<ReportRow>[] = [
  { field: 'listingTitle', headerName: words('home'), flex: 1, minWidth: 180, renderCell: ({ row }) => <PageLink to={`/reports/${row.id}`}>{row.listingTitle || words('untitled')}</PageLink> },
  { field: 'reason', headerName: words('reason'), width: 150, valueFormatter: (_, { reason }) => reportReasonLabel(reason) },
  { field: 'targetType', headerName: words('about'), width: 150, valueFormatter: (_, { targetType }) => words(targetType) },
  { field: 'createdAt', headerName: words('received'), width: 180, valueFormatter: formatTime },
  { field: 'status', headerName: words('status'), width: 130, renderCell: ({ row }) => <ReportPill status={row.status} /> },
]

const ReportsPage = (): ReactElement => {
  const [params, setParams] = useSearchParams()
  const status = REPORT_STATUSES.find((each) => each === params.get('status')) ?? 'open'
  const list = usePagedList(['admin', 'reports', status], (cursor, signal) => api('GET /admin/reports', { query: { status, cursor }, signal }))
  return (
    <Screen title={words('reports')}>
      <Tabs value={status} onChange={(_event, chosen: string) => setParams({ status: chosen })} aria-label={words('status')} variant="scrollable" scrollButtons={false}>
        {REPORT_STATUSES.map((each) => <Tab key={each} value={each} label={reportStatusLabel(each)} sx={{ minWidth: 0, px: { xs: 1, sm: 2 } }} />)}
      </Tabs>
      <Table key={status} label={words('reports')} list={list} columns={COLUMNS} empty={words('noReports')} emptyHint={words('noReportsHint')} />
    </Screen>
  )
}

export default ReportsPage
