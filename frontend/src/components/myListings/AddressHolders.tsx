import List from '@mui/material/List'
import ListItem from '@mui/material/ListItem'
import ListItemButton from '@mui/material/ListItemButton'
import ListItemText from '@mui/material/ListItemText'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import { common } from '@latchkey/client/lang/common'
import { useAddressHolders } from '@latchkey/client/listings/ownListings'
import { deskWords } from '@latchkey/client/listings/words'
import { formatDate } from '@latchkey/contract/lang/format'
import { conversationPath } from '@latchkey/contract/product'
import { ConfirmDialog } from '@latchkey/web-ui/ConfirmDialog'
import { ListFoot } from '@latchkey/web-ui/ListFoot'
import { Loadable } from '@latchkey/web-ui/Loadable'

/** Who has been given a home's address and when, each leading to their conversation. */
export const AddressHolders = ({ listingId, onClose }: { listingId: string, onClose: () => void }): ReactElement => {
  const holders = useAddressHolders(listingId)
  return (
    <ConfirmDialog title={deskWords('holders')} confirmLabel={common('close')} onConfirm={onClose}>
      <Loadable query={holders}>
        {(items) => (
          <>
            <Typography color="textSecondary">{deskWords(items.length > 0 ? 'holdersNote' : 'noHolders')}</Typography>
            <List>
              {items.map(({ conversationId, person, since }) => (
                <ListItem key={conversationId} disablePadding divider>
                  <ListItemButton component={Link} to={conversationPath(conversationId)} disableGutters>
                    <ListItemText primary={person.displayName} secondary={deskWords('since', { date: formatDate(since, 'd MMM yyyy, HH:mm') })} />
                  </ListItemButton>
                </ListItem>
              ))}
            </List>
            <ListFoot list={holders} />
          </>
        )}
      </Loadable>
    </ConfirmDialog>
  )
}
