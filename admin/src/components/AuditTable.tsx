import type { GridColDef } from '@mui/x-data-grid'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { api, type Query } from '@latchkey/client/api/api'
import { usePagedList } from '@latchkey/client/cache/usePagedList'
import type { AuditEntry } from '@latchkey/contract/schemas/moderation'
import { formatTime, nameOf } from '@/lang/format'
import { deedDone, words } from '@/lang/words'
import { PageLink, PartyLink } from './Links'
import { Table } from './Table'

type About = Query<'GET /admin/audit'>

const COLUMNS: GridColDef<AuditEntry>[] = [
  { field: 'createdAt', headerName: words('when'), width: 170, valueFormatter: formatTime },
  { field: 'action', headerName: words('action'), width: 170, valueFormatter: (_, { action }) => deedDone(action) },
  { field: 'moderator', headerName: words('by'), width: 170, valueFormatter: (_, { moderator }) => moderator ? nameOf(moderator) : words('operator') },
  { field: 'reason', headerName: words('reason'), flex: 1, minWidth: 240 },
  { field: 'subject', headerName: words('person'), width: 200, renderCell: ({ row }) => <PartyLink party={row.subject && { ...row.subject, suspended: false }} /> },
  {
    field: 'listingId',
    headerName: words('concerns'),
    width: 150,
    renderCell: ({ row: { listingId, reportId } }) => (
      <span>
        {listingId && <PageLink to={`/listings/${listingId}`}>{words('listing')}</PageLink>}
        {reportId && <PageLink to={`/reports/${reportId}`}>{words('report')}</PageLink>}
      </span>
    ),
  },
]

export const AuditTable = ({ about = {} }: { about?: About }): ReactElement => {
  const list = usePagedList(['admin', 'audit', about], (cursor, signal) => api('GET /admin/audit', { query: { ...about, cursor }, signal }))
  return <Table label={words('audit')} list={list} columns={COLUMNS} empty={words('noHistory')} />
}

/** What moderators have done about one report, listing or person. */
export const History = ({ about }: { about: About }): ReactElement => (
  <>
    <Typography variant="h2" sx={{ mt: 1 }}>{words('history')}</Typography>
    <AuditTable about={about} />
  </>
)
