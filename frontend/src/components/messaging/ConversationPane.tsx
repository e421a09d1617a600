import ArrowBack from '@mui/icons-material/ArrowBack'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import IconButton from '@mui/material/IconButton'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { Link, useLocation } from 'react-router'
import { messageOf } from '@latchkey/client/api/ApiError'
import { conversationWords as words } from '@latchkey/client/messaging/words'
import { useUnblock } from '@latchkey/client/safety/useBlocks'
import type { Conversation } from '@latchkey/contract/schemas/messaging'
import { RevealedAddress } from '@/components/home/RevealedAddress'
import { Composer } from './Composer'
import { ConversationMenu } from './ConversationMenu'
import { HomeLink } from './HomeLink'
import { Timeline } from './Timeline'

const BAR = { px: 2, bgcolor: 'background.paper', borderColor: 'divider' }

const Blocked = ({ userId }: { userId: string }): ReactElement => {
  const unblock = useUnblock()
  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: 2, rowGap: 1 }}>
      <Typography>{words('blocked')}</Typography>
      <Button variant="outlined" loading={unblock.isPending} onClick={() => unblock.mutate(userId)}>{words('unblock')}</Button>
      {unblock.error && <Typography role="alert" color="error" align="center" sx={{ width: '100%' }}>{messageOf(unblock.error)}</Typography>}
    </Box>
  )
}

/** An open conversation: who and where, the messages, and the input or why there is none. */
export const ConversationPane = ({ conversation }: { conversation: Conversation }): ReactElement => {
  const { search } = useLocation()
  const { id, listing, otherParty, status, blockedByMe } = conversation
  return (
    <>
      <Box sx={{ ...BAR, pt: 0.5, pb: { xs: 0.5, md: 1.5 }, pr: 1, borderBottomWidth: 1, borderBottomStyle: 'solid' }}>
        <Box sx={{ display: 'flex', alignItems: 'center' }}>
          <IconButton component={Link} to={`/messages${search}`} aria-label={words('back')} sx={{ display: { md: 'none' }, ml: -1.5 }}><ArrowBack /></IconButton>
          <Typography noWrap variant="h2" component="h1" sx={{ flex: 1 }}>{otherParty.displayName}</Typography>
          <ConversationMenu conversation={conversation} />
        </Box>
        <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: 3 }}>
          <HomeLink listing={listing} />
          {!listing.withheld && listing.addressFull && <RevealedAddress compact addressFull={listing.addressFull} postcode={listing.postcode ?? ''} />}
        </Box>
      </Box>
      <Timeline conversation={conversation} />
      <Box sx={{ ...BAR, py: 1.5, borderTopWidth: 1, borderTopStyle: 'solid' }}>
        {status === 'closed' && <Typography color="textSecondary" align="center">{words('ended')}</Typography>}
        {status === 'open' && (blockedByMe ? <Blocked userId={otherParty.id} /> : <Composer conversationId={id} />)}
      </Box>
    </>
  )
}
