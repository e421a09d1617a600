import Box from '@mui/material/Box'
import Link from '@mui/material/Link'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { Link as RouterLink } from 'react-router'
import { subjectOf } from '@latchkey/client/messaging/inboxRow'
import { homePath } from '@latchkey/contract/product'
import type { ListingOrWithheld } from '@latchkey/contract/schemas/listingViews'
import { TOUCH_TARGET } from '@latchkey/web-ui/theme'
import { Thumbnail } from './Thumbnail'

/** The home that a conversation or an enquiry is about, leading to its page. */
export const HomeLink = ({ listing }: { listing: ListingOrWithheld }): ReactElement => {
  const { title, photoUrl, notice, facts } = subjectOf(listing)
  return (
    <Link component={RouterLink} to={homePath(listing.id)} underline="none" sx={{ 'display': 'flex', 'alignItems': 'center', 'gap': 1.5, 'minWidth': 0, '&:hover strong': { textDecoration: 'underline' } }}>
      <Thumbnail url={photoUrl} size={TOUCH_TARGET} />
      <Box sx={{ minWidth: 0 }}>
        <Typography noWrap><strong>{title}</strong></Typography>
        <Typography noWrap variant="body2" color={notice ? 'error' : 'textSecondary'}>{notice ?? facts}</Typography>
      </Box>
    </Link>
  )
}
