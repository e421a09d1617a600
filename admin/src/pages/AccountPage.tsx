import Typography from '@mui/material/Typography'
import type { GridColDef } from '@mui/x-data-grid'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useParams } from 'react-router'
import { api } from '@latchkey/client/api/api'
import { usePagedList } from '@latchkey/client/cache/usePagedList'
import { common } from '@latchkey/client/lang/common'
import { formatDate, formatMonthlyRent } from '@latchkey/contract/lang/format'
import type { AccountFile, ListingRow } from '@latchkey/contract/schemas/moderation'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { History } from '@/components/AuditTable'
import { DeedButton, SuspensionButton } from '@/components/DeedButton'
import { PageLink } from '@/components/Links'
import { ListingPill, Pill } from '@/components/Pill'
import { Facts, Panel, Row, Screen } from '@/components/Sections'
import { Table } from '@/components/Table'
import { nameOf } from '@/lang/format'
import { words } from '@/lang/words'

const COLUMNS: GridColDef<ListingRow>[] = [
  { field: 'title', headerName: words('title'), flex: 1, minWidth: 180, renderCell: ({ row }) => <PageLink to={`/listings/${row.id}`}>{row.title}</PageLink> },
  { field: 'status', headerName: words('status'), width: 130, renderCell: ({ row }) => <ListingPill status={row.status} /> },
  { field: 'approxArea', headerName: words('area'), width: 240 },
  { field: 'rentPcm', headerName: words('rent'), width: 170, valueFormatter: formatMonthlyRent },
]

const AccountPanel = ({ account }: { account: AccountFile }): ReactElement => (
  <Panel title={common('account')}>
    <Row>
      {!account.closed && !account.suspended && <Pill tone="success">{words('active')}</Pill>}
      {account.closed && <Pill tone="primary">{words('closed')}</Pill>}
      {account.suspended && <Pill tone="error">{words('suspended')}</Pill>}
      {account.marked && <Pill tone="warning">{words('marked')}</Pill>}
      {account.moderator && <Pill tone="info">{words('moderator')}</Pill>}
    </Row>
    <Facts
      facts={[
        [words('joined'), account.createdAt && formatDate(account.createdAt)],
        [words('openReports'), account.openReports],
        [words('suspensionReason'), account.suspensionReason],
      ]}
    />
    <Row>
      <SuspensionButton party={account} />
      {account.marked && <DeedButton deed="clearMark" send={(reason) => api('POST /admin/accounts/:ref/clear-mark', { params: { ref: account.ref }, body: { reason } })} />}
    </Row>
  </Panel>
)

const AccountPage = (): ReactElement => {
  const { ref = '' } = useParams()
  const query = useQuery({ queryKey: ['admin', 'account', ref], queryFn: ({ signal }) => api('GET /admin/accounts/:ref', { params: { ref }, signal }) })
  const listings = usePagedList(['admin', 'listings', ref], (cursor, signal) => api('GET /admin/accounts/:ref/listings', { params: { ref }, query: { cursor }, signal }))
  return (
    <Screen key={ref} title={query.data ? nameOf(query.data) : words('person')}>
      <Loadable query={query}>
        {(account) => (
          <>
            <AccountPanel account={account} />
            <Typography variant="h2" sx={{ mt: 1 }}>{words('listings')}</Typography>
            <Table label={words('listings')} list={listings} columns={COLUMNS} empty={words('noListings')} />
            <History about={{ account: ref }} />
          </>
        )}
      </Loadable>
    </Screen>
  )
}

export default AccountPage
