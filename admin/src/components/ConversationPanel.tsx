import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { api } from '@latchkey/client/api/api'
import { usePagedList } from '@latchkey/client/cache/usePagedList'
import { common } from '@latchkey/client/lang/common'
import type { ReportedMessage } from '@latchkey/contract/schemas/moderation'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { COLOURS } from '@latchkey/web-ui/theme'
import { formatTime } from '@/lang/format'
import { words } from '@/lang/words'
import { Pill } from './Pill'
import { Facts, Panel } from './Sections'

const Bubble = ({ message: { from, kind, body, answers, delivered, sentAt } }: { message: ReportedMessage }): ReactElement => (
  <Box sx={{ display: 'grid', gap: 0.5, justifySelf: from === 'renter' ? 'start' : 'end', justifyItems: 'start', maxWidth: '90%', p: 1.5, border: 1, borderColor: 'divider', borderRadius: 1, bgcolor: from === 'renter' ? COLOURS.paper : COLOURS.wash }}>
    <Typography variant="body2" color="textSecondary"><b>{words(kind === 'system' ? 'system' : from)}</b> · {formatTime(sentAt)}</Typography>
    <Typography sx={{ whiteSpace: 'pre-line' }}>{body}</Typography>
    {answers.length > 0 && <Facts facts={answers.map(({ question, value }) => [question, value])} />}
    {!delivered && <Pill tone="warning">{words('undelivered')}</Pill>}
  </Box>
)

export const ConversationPanel = ({ reportId }: { reportId: string }): ReactElement => {
  const list = usePagedList(['admin', 'messages', reportId], (cursor, signal) => api('GET /admin/reports/:id/messages', { params: { id: reportId }, query: { cursor }, signal }))
  return (
    <Panel title={words('conversation')}>
      <Typography variant="body2" color="textSecondary">{words('maskedHint')}</Typography>
      {list.hasNextPage && <Button loading={list.isFetchingNextPage} onClick={() => void list.fetchNextPage()}>{list.isFetchNextPageError ? common('retry') : words('earlier')}</Button>}
      <Loadable query={list}>{(messages) => messages.toReversed().map((message) => <Bubble key={message.id} message={message} />)}</Loadable>
    </Panel>
  )
}
