import MoreHoriz from '@mui/icons-material/MoreHoriz'
import Alert from '@mui/material/Alert'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import CircularProgress from '@mui/material/CircularProgress'
import IconButton from '@mui/material/IconButton'
import Menu from '@mui/material/Menu'
import MenuItem from '@mui/material/MenuItem'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { Link } from 'react-router'
import { changeStatus, deleteDraft } from '@latchkey/client/listings/ownListings'
import { reasonOf } from '@latchkey/client/listings/reasonOf'
import { deskWords, formWords } from '@latchkey/client/listings/words'
import { homePath } from '@latchkey/contract/product'
import { NEXT_STATUSES, type OwnerStatus } from '@latchkey/contract/rules/listingRules'
import type { OwnListing } from '@latchkey/contract/schemas/listingDesk'
import { ConfirmDialog } from '@latchkey/web-ui/ConfirmDialog'
import { TOUCH_TARGET } from '@latchkey/web-ui/theme'
import { AddressHolders } from './AddressHolders'

const DeleteDraft = ({ listing: { id, title }, onClose }: { listing: OwnListing, onClose: () => void }): ReactElement => {
  const { mutate, isPending, error } = useMutation({ mutationFn: () => deleteDraft(id), onSuccess: onClose })
  return (
    <ConfirmDialog danger title={deskWords('deleteTitle')} confirmLabel={deskWords('delete')} busy={isPending} error={error} onConfirm={() => mutate()} onCancel={onClose}>
      {deskWords('deleteBody', { title })}
    </ConfirmDialog>
  )
}

const labelFor = (next: OwnerStatus, isDraft: boolean): string =>
  deskWords(next === 'let' ? 'markLet' : next === 'withdrawn' ? 'withdraw' : isDraft ? 'publish' : 'relist')

/** Editing and the likeliest change of status as buttons, and the rest in a menu. */
export const ListingActions = ({ listing }: { listing: OwnListing }): ReactElement => {
  const { id, status, title } = listing
  const isDraft = status === 'draft'
  const [likeliest, ...others] = NEXT_STATUSES[status]
  const [menu, setMenu] = useState<HTMLElement>()
  const [dialog, setDialog] = useState<'holders' | 'delete'>()
  const move = useMutation({ mutationFn: (next: OwnerStatus) => changeStatus(id, next) })
  const closeMenu = (): void => setMenu(undefined)
  const closeDialog = (): void => setDialog(undefined)

  return (
    <>
      {move.error && <Alert severity="error">{reasonOf(move.error)}</Alert>}
      <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1 }}>
        <Button component={Link} to={`/my-listings/${id}/edit`} variant="outlined">{deskWords('edit')}</Button>
        {likeliest && (
          // Disabling it would drop the keyboard's focus. It takes on a new job once pressed, which a double click must not set off.
          <Button
            variant={isDraft ? 'contained' : 'outlined'}
            aria-disabled={move.isPending}
            endIcon={move.isPending && <CircularProgress aria-hidden size="1em" color="inherit" />}
            onClick={({ detail: clicks }) => clicks < 2 && !move.isPending && move.mutate(likeliest)}
          >
            {labelFor(likeliest, isDraft)}
          </Button>
        )}
        {!isDraft && <Button onClick={() => setDialog('holders')}>{deskWords('holders')}</Button>}
        <IconButton aria-label={deskWords('moreActions', { title })} aria-haspopup="menu" sx={{ ml: 'auto' }} onClick={({ currentTarget }) => setMenu(currentTarget)}><MoreHoriz /></IconButton>
      </Box>
      <Menu anchorEl={menu} open={Boolean(menu)} onClose={closeMenu} onClick={closeMenu} sx={{ '& [role=menuitem]': { minHeight: TOUCH_TARGET, whiteSpace: 'normal' } }}>
        <MenuItem component={Link} to={`${homePath(id)}?as=stranger`}>{formWords('preview')}</MenuItem>
        {others.map((next) => <MenuItem key={next} onClick={() => move.mutate(next)}>{labelFor(next, isDraft)}</MenuItem>)}
        {isDraft && <MenuItem onClick={() => setDialog('delete')} sx={{ color: 'error.main' }}>{deskWords('delete')}</MenuItem>}
      </Menu>
      {dialog === 'holders' && <AddressHolders listingId={id} onClose={closeDialog} />}
      {dialog === 'delete' && <DeleteDraft listing={listing} onClose={closeDialog} />}
    </>
  )
}
