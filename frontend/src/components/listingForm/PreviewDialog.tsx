import Button from '@mui/material/Button'
import Dialog from '@mui/material/Dialog'
import DialogActions from '@mui/material/DialogActions'
import DialogContent from '@mui/material/DialogContent'
import type { ReactElement } from 'react'
import { formWords } from '@latchkey/client/listings/words'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { COLOURS } from '@latchkey/web-ui/theme'
import { HomeView } from '@/components/home/HomeView'

/** The unsaved form as the page that a stranger would get. */
const PreviewDialog = ({ home, onClose }: { home: Listing, onClose: () => void }): ReactElement => (
  <Dialog open fullScreen onClose={onClose} slotProps={{ paper: { 'aria-label': formWords('preview'), 'sx': { m: 0, bgcolor: COLOURS.page } } }}>
    <DialogContent dividers tabIndex={0} sx={{ p: 0 }}><HomeView home={home} preview /></DialogContent>
    <DialogActions sx={{ justifyContent: 'center' }}><Button variant="contained" onClick={onClose}>{formWords('backToForm')}</Button></DialogActions>
  </Dialog>
)

export default PreviewDialog
