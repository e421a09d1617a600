import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useParams } from 'react-router'
import { api } from '@latchkey/client/api/api'
import { messageOf } from '@latchkey/client/api/ApiError'
import { platform } from '@latchkey/client/platform'
import type { ReportStatus } from '@latchkey/contract/choices'
import { reportReasonLabel } from '@latchkey/contract/lang/reportLabels'
import { isSettled, REPORT_ACTIONS } from '@latchkey/contract/rules/moderation'
import type { ReportFile } from '@latchkey/contract/schemas/moderation'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { History } from '@/components/AuditTable'
import { ConversationPanel } from '@/components/ConversationPanel'
import { DeedButton, HidingButton, SuspensionButton } from '@/components/DeedButton'
import { PartyLink } from '@/components/Links'
import { ListingPanel, ListingWords } from '@/components/ListingPanel'
import { ReportPill } from '@/components/Pill'
import { Facts, Panel, Row, Screen, Stack } from '@/components/Sections'
import { useDeed } from '@/hooks/useDeed'
import { formatTime } from '@/lang/format'
import { deedLabel, words } from '@/lang/words'

const moveTo = (id: string, status: ReportStatus) => (reason: string): Promise<unknown> => api('PATCH /admin/reports/:id', { params: { id }, body: { status, reason } })

/** A move that settles nothing, and so needs no reason. */
const MoveButton = ({ id, to }: { id: string, to: 'open' | 'reviewing' }): ReactElement => {
  const { mutate, isPending } = useDeed(REPORT_ACTIONS[to], moveTo(id, to))
  const move = (): void => mutate('', { onError: (error) => platform.notify(messageOf(error), 'error') })
  return <Button variant="outlined" loading={isPending} onClick={move}>{deedLabel(REPORT_ACTIONS[to])}</Button>
}

const ReportPanel = ({ report }: { report: ReportFile }): ReactElement => {
  const { id, status, home, subject } = report
  const settled = isSettled(status)
  return (
    <Panel title={words('report')}>
      <Facts
        facts={[
          [words('status'), <ReportPill status={status} />],
          [words('received'), formatTime(report.createdAt)],
          [words('reporter'), <PartyLink party={report.reporter} />],
          [words('reported'), <PartyLink party={subject} />],
          [words('details'), report.details || words('noDetails')],
        ]}
      />
      <Row>
        {home && home.owner?.ref === subject?.ref && <HidingButton file={home} reportId={id} />}
        {subject && <SuspensionButton party={subject} reportId={id} />}
      </Row>
      <Row>
        {status === 'open' && <MoveButton id={id} to="reviewing" />}
        {settled ? <MoveButton id={id} to="open" /> : (['actioned', 'dismissed'] as const).map((to) => <DeedButton key={to} deed={REPORT_ACTIONS[to]} send={moveTo(id, to)} />)}
      </Row>
    </Panel>
  )
}

const ReportPage = (): ReactElement => {
  const { id = '' } = useParams()
  const query = useQuery({ queryKey: ['admin', 'report', id], queryFn: ({ signal }) => api('GET /admin/reports/:id', { params: { id }, signal }) })
  return (
    <Screen title={query.data ? words('reportTitle', { reason: reportReasonLabel(query.data.reason) }) : words('report')}>
      <Loadable query={query}>
        {(report) => (
          <>
            <Box key={id} sx={{ display: 'grid', gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: 'minmax(0, 5fr) minmax(0, 7fr)' }, alignItems: 'start', gap: 2 }}>
              <ReportPanel report={report} />
              <Stack>
                {report.targetType === 'conversation' && <ConversationPanel reportId={id} />}
                {report.textWhenReported && <Panel title={words('whenReported')}><ListingWords text={report.textWhenReported} /></Panel>}
                {report.home && <ListingPanel file={report.home} />}
              </Stack>
            </Box>
            <History about={{ reportId: id }} />
          </>
        )}
      </Loadable>
    </Screen>
  )
}

export default ReportPage
