import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import { useEffect, useRef, type ReactElement } from 'react'
import { sendQueue } from '@latchkey/client/messaging/live'
import type { TimelineRow } from '@latchkey/client/messaging/timeline'
import { useTimeline } from '@latchkey/client/messaging/useTimeline'
import { conversationWords as words } from '@latchkey/client/messaging/words'
import type { Conversation } from '@latchkey/contract/schemas/messaging'
import { ListFoot } from '@latchkey/web-ui/ListFoot'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { COLOURS } from '@latchkey/web-ui/theme'

const MINE = { bgcolor: COLOURS.ink, borderColor: COLOURS.ink, color: COLOURS.paper }
const THEIRS = { bgcolor: COLOURS.paper, borderColor: COLOURS.hairline }

const Aside = ({ children }: { children: string }): ReactElement => <Typography variant="body2" color="textSecondary" align="center" sx={{ py: 1.5 }}>{children}</Typography>

const Bubble = ({ row, conversationId }: { row: TimelineRow, conversationId: string }): ReactElement => {
  const mine = row.from === 'me'
  const failed = row.state === 'failed'
  return (
    <Box component="article" aria-label={row.author} sx={{ display: 'flex', flexDirection: 'column', alignItems: mine ? 'flex-end' : 'flex-start', gap: 0.25, mb: 1 }}>
      <Box sx={{ maxWidth: 'min(88%, 34rem)', px: 1.5, py: 1, border: 1, borderRadius: 1, whiteSpace: 'pre-wrap', overflowWrap: 'anywhere', ...mine ? MINE : THEIRS }}>
        <Typography>{row.body}</Typography>
        {row.details.length > 0 && (
          <Box component="dl" sx={{ display: 'grid', gap: 1, m: 0, mt: 1, pt: 1, borderTop: 1, borderColor: mine ? COLOURS.muted : COLOURS.hairline }}>
            {row.details.map(({ label, value }, index) => (
              <div key={index}>
                <Typography component="dt" variant="body2" sx={{ color: mine ? COLOURS.hairline : COLOURS.muted }}>{label}</Typography>
                <Typography component="dd" sx={{ fontWeight: 600 }}>{value}</Typography>
              </div>
            ))}
          </Box>
        )}
      </Box>
      <Typography variant={failed ? 'body2' : 'caption'} role={failed ? 'alert' : undefined} color={failed ? 'error' : 'textSecondary'}>{row.caption}</Typography>
      {failed && (
        <Box sx={{ display: 'flex', gap: 1 }}>
          <Button onClick={() => sendQueue.discard(row.clientId)}>{words('discard')}</Button>
          <Button variant="outlined" onClick={() => sendQueue.retry(conversationId)}>{words('retry')}</Button>
        </Box>
      )}
    </Box>
  )
}

/** The messages. A reversed column scrolls from its foot, so it opens at the latest and older pages move nothing. */
export const Timeline = ({ conversation }: { conversation: Conversation }): ReactElement => {
  const { timeline, older } = useTimeline(conversation)
  const scroller = useRef<HTMLDivElement>(null)
  const last = timeline.data?.at(-1)
  const justWritten = last?.state === 'sending' && last.key
  useEffect(() => {
    if (justWritten) {
      scroller.current?.scrollTo({ top: 0 })
    }
  }, [justWritten])

  return (
    <Box ref={scroller} role="log" tabIndex={0} aria-label={words('thread', { name: conversation.otherParty.displayName })} sx={{ flex: 1, display: 'flex', flexDirection: 'column-reverse', minHeight: '8rem', overflowY: 'auto', px: 2, py: 1, outlineOffset: -2 }}>
      <Loadable query={timeline}>
        {(rows) => (
          <div>
            <ListFoot list={older} />
            {rows.map((row) => (
              <div key={row.key}>
                {row.day && <Aside>{row.day}</Aside>}
                {row.from === 'system' ? <Aside>{row.body}</Aside> : <Bubble row={row} conversationId={conversation.id} />}
              </div>
            ))}
          </div>
        )}
      </Loadable>
    </Box>
  )
}
