import Box from '@mui/material/Box'
import useMediaQuery from '@mui/material/useMediaQuery'
import type { ReactElement } from 'react'
import { useParams } from 'react-router'
import { useConversation } from '@latchkey/client/messaging/useConversation'
import { conversationWords as words } from '@latchkey/client/messaging/words'
import { useTitle } from '@latchkey/web-ui/hooks/useTitle'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { ConversationPane } from '@/components/messaging/ConversationPane'
import { Inbox } from '@/components/messaging/Inbox'

const INBOX_WIDTH = 360
const EDGES = { borderWidth: { xs: 0, md: '0 1px' }, borderStyle: 'solid', borderColor: 'divider' }

const ConversationPage = (): ReactElement => {
  const conversation = useConversation(useParams().id ?? '')
  const wide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true })
  useTitle(words('title'))
  return (
    <Box sx={{ display: 'flex', height: '100%', maxWidth: 'lg', mx: 'auto', ...EDGES }}>
      {wide && (
        <Box component="nav" aria-label={words('back')} sx={{ flex: 'none', width: INBOX_WIDTH, overflowY: 'auto', borderRight: 1, borderColor: 'divider', bgcolor: 'background.paper' }}>
          <Inbox />
        </Box>
      )}
      <Box sx={{ flex: 1, display: 'flex', flexDirection: 'column', minWidth: 0, overflowY: 'auto' }}>
        <Loadable query={conversation}>{(loaded) => <ConversationPane key={loaded.id} conversation={loaded} />}</Loadable>
      </Box>
    </Box>
  )
}

export default ConversationPage
