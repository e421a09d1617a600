import Paper from '@mui/material/Paper'
import type { ReactElement } from 'react'
import { common } from '@latchkey/client/lang/common'
import { Inbox } from '@/components/messaging/Inbox'
import { Page } from '@/components/Page'

const MessagesPage = (): ReactElement => (
  <Page title={common('messages')}>
    <Paper variant="outlined" sx={{ overflow: 'hidden' }}><Inbox /></Paper>
  </Page>
)

export default MessagesPage
