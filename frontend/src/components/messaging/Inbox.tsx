import ChatBubbleOutlineOutlined from '@mui/icons-material/ChatBubbleOutlineOutlined'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import ListItemButton from '@mui/material/ListItemButton'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { Link, useLocation, useSearchParams } from 'react-router'
import { common } from '@latchkey/client/lang/common'
import { inboxRowOf, subjectOf } from '@latchkey/client/messaging/inboxRow'
import { useInbox } from '@latchkey/client/messaging/useInbox'
import { inboxWords as words } from '@latchkey/client/messaging/words'
import { conversationPath } from '@latchkey/contract/product'
import type { ConversationSummary } from '@latchkey/contract/schemas/messaging'
import { ListFoot } from '@latchkey/web-ui/ListFoot'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { Notice } from '@latchkey/web-ui/Notice'
import { COLOURS } from '@latchkey/web-ui/theme'
import { UnreadCount } from '@/components/UnreadCount'
import { Thumbnail } from './Thumbnail'

const LINE = { display: 'flex', alignItems: 'center', gap: 1 }

const Item = ({ conversation }: { conversation: ConversationSummary }): ReactElement => {
  const { pathname, search } = useLocation()
  const { id, unread } = conversation
  const row = inboxRowOf(conversation)
  const open = pathname === conversationPath(id)
  return (
    <li>
      <ListItemButton component={Link} to={conversationPath(id) + search} divider selected={open} aria-current={open && 'page'} sx={{ 'gap': 1.5, 'py': 1.5, '&.Mui-focusVisible': { outlineOffset: -2 } }}>
        <Thumbnail url={row.photoUrl} size={64} />
        <Box sx={{ flex: 1, minWidth: 0 }}>
          <Box sx={LINE}>
            <Typography noWrap sx={{ flex: 1, fontWeight: 700, color: COLOURS.ink }}>{row.name}</Typography>
            <Typography variant="body2" color="textSecondary">{row.when}</Typography>
          </Box>
          <Typography noWrap variant="body2" color="textSecondary">{[row.notice, row.title].filter(Boolean).join(' · ')}</Typography>
          <Box sx={LINE}>
            <Typography noWrap variant="body2" sx={{ flex: 1, ...unread > 0 && { fontWeight: 700, color: COLOURS.ink } }}>{row.snippet}</Typography>
            {unread > 0 && <Box role="img" aria-label={row.unreadLabel} sx={LINE}><UnreadCount count={unread} /></Box>}
          </Box>
        </Box>
      </ListItemButton>
    </li>
  )
}

/** The list of conversations. `?listingId=` in the page's address narrows it to one home. */
export const Inbox = (): ReactElement => {
  const listingId = useSearchParams()[0].get('listingId') ?? undefined
  const inbox = useInbox(listingId)
  const first = inbox.data?.[0]
  return (
    <>
      {listingId && (
        <Box sx={{ ...LINE, pl: 2, pr: 1, py: 0.5, bgcolor: COLOURS.wash }}>
          <Typography variant="body2" sx={{ flex: 1, minWidth: 0 }}>{first ? words('narrowedTo', { title: subjectOf(first.listing).title }) : words('narrowed')}</Typography>
          <Button component={Link} to={{ search: '' }}>{words('showAll')}</Button>
        </Box>
      )}
      <Loadable query={inbox}>
        {(conversations) => conversations.length === 0 && !inbox.hasNextPage ? (
          <Notice icon={<ChatBubbleOutlineOutlined />} title={words('emptyTitle')} hint={words(listingId ? 'emptyForHome' : 'empty')}>
            {!listingId && <Button component={Link} to="/" variant="contained">{common('searchHomes')}</Button>}
          </Notice>
        ) : (
          <>
            <Box component="ul" sx={{ m: 0, mb: '-1px', p: 0, listStyle: 'none' }}>{conversations.map((conversation) => <Item key={conversation.id} conversation={conversation} />)}</Box>
            <ListFoot list={inbox} />
          </>
        )}
      </Loadable>
    </>
  )
}
