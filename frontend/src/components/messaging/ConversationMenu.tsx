import MoreVert from '@mui/icons-material/MoreVert'
import IconButton from '@mui/material/IconButton'
import Menu from '@mui/material/Menu'
import MenuItem from '@mui/material/MenuItem'
import { useState, type ReactElement } from 'react'
import { Link } from 'react-router'
import { conversationWords as words, inboxWords } from '@latchkey/client/messaging/words'
import { useBlock } from '@latchkey/client/safety/useBlocks'
import type { Conversation } from '@latchkey/contract/schemas/messaging'
import { ConfirmDialog } from '@latchkey/web-ui/ConfirmDialog'
import { ReportSheet } from '@/components/ReportSheet'

export const ConversationMenu = ({ conversation }: { conversation: Conversation }): ReactElement => {
  const { id, listingId, role, otherParty, blockedByMe, status } = conversation
  const block = useBlock()
  const [anchor, setAnchor] = useState<HTMLElement | null>(null)
  const [dialog, setDialog] = useState<'report' | 'block'>()
  const close = (): void => setDialog(undefined)
  return (
    <>
      <IconButton aria-label={words('menu')} aria-haspopup="menu" onClick={({ currentTarget }) => setAnchor(currentTarget)}><MoreVert /></IconButton>
      <Menu open={anchor !== null} anchorEl={anchor} onClose={() => setAnchor(null)} onClick={() => setAnchor(null)} sx={{ '& .MuiMenuItem-root': { py: 1.25, whiteSpace: 'normal' } }}>
        {role === 'landlord' && <MenuItem component={Link} to={`/messages?listingId=${listingId}`}>{inboxWords('narrow')}</MenuItem>}
        <MenuItem onClick={() => setDialog('report')}>{words('report')}</MenuItem>
        {!blockedByMe && status === 'open' && <MenuItem onClick={() => setDialog('block')}>{words('block')}</MenuItem>}
      </Menu>
      <ReportSheet target={{ targetType: 'conversation', targetId: id }} open={dialog === 'report'} onClose={close} />
      {dialog === 'block' && (
        <ConfirmDialog danger title={words('blockTitle', { name: otherParty.displayName })} confirmLabel={words('blockConfirm')} busy={block.isPending} error={block.error} onConfirm={() => block.mutate(otherParty.id, { onSuccess: close })} onCancel={close}>
          {words('blockText')}
        </ConfirmDialog>
      )}
    </>
  )
}
