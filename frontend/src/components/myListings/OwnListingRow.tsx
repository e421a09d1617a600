import HomeOutlined from '@mui/icons-material/HomeOutlined'
import LockOutlined from '@mui/icons-material/LockOutlined'
import Alert from '@mui/material/Alert'
import Box from '@mui/material/Box'
import Chip, { type ChipProps } from '@mui/material/Chip'
import Link from '@mui/material/Link'
import Paper from '@mui/material/Paper'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { Link as RouterLink } from 'react-router'
import { deskWords } from '@latchkey/client/listings/words'
import type { ListingStatus } from '@latchkey/contract/choices'
import { formatMonthlyRent } from '@latchkey/contract/lang/format'
import { listingStatusLabel } from '@latchkey/contract/lang/labels'
import { homePath } from '@latchkey/contract/product'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import type { OwnListing } from '@latchkey/contract/schemas/listingDesk'
import { COLOURS } from '@latchkey/web-ui/theme'
import { CARD_PHOTO_RATIO } from '@/components/HomeCard'
import { ListingActions } from './ListingActions'

const TONES: Record<ListingStatus, ChipProps['color']> = { draft: 'secondary', live: 'success', let: 'info', withdrawn: 'default', hidden: 'error' }

/** One of a landlord's own homes, with what they can do to it. */
export const OwnListingRow = ({ listing }: { listing: OwnListing }): ReactElement => {
  const [cover] = listing.photos
  return (
    <Paper component="article" variant="outlined" aria-label={listing.title} sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'start', gap: 2, p: 2 }}>
      <Box sx={{ display: 'grid', placeItems: 'center', width: { xs: 88, sm: 168 }, overflow: 'hidden', aspectRatio: CARD_PHOTO_RATIO, borderRadius: 1, bgcolor: COLOURS.wash, color: COLOURS.muted }}>
        {cover ? <Box component="img" src={cardPhotoUrl(cover.url)} alt="" loading="lazy" sx={{ width: '100%', aspectRatio: CARD_PHOTO_RATIO, objectFit: 'cover' }} /> : <HomeOutlined />}
      </Box>
      <Box sx={{ flex: '1 1 11rem', display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: 0.5 }}>
        <Box sx={{ display: 'flex', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 2, rowGap: 0.5 }}>
          <Typography variant="h3" component="h2" sx={{ minWidth: 0 }}>
            <Link component={RouterLink} to={homePath(listing.id)} underline="hover" sx={{ color: 'inherit' }}>{listing.title}</Link>
          </Typography>
          <Chip size="small" color={TONES[listing.status]} label={listingStatusLabel(listing.status)} sx={{ height: 'auto', py: 0.25, borderRadius: 1, fontWeight: 600 }} />
        </Box>
        <Typography>{formatMonthlyRent(listing.rentPcm)}</Typography>
        <Typography variant="body2">{listing.approxArea}</Typography>
        <Typography variant="body2" color="textSecondary">
          <LockOutlined sx={{ mr: 0.5, fontSize: '1rem', verticalAlign: 'text-bottom' }} />
          {listing.addressFull}, <Box component="span" sx={{ whiteSpace: 'nowrap' }}>{listing.postcode}</Box>
        </Typography>
        {listing.status !== 'draft' && (
          <Typography variant="body2" color="textSecondary">
            {listing.enquiryCount > 0
              ? <Link component={RouterLink} to={`/messages?listingId=${listing.id}`} sx={{ display: 'inline-block', my: -1.5, py: 1.5, fontWeight: 600 }}>{deskWords('enquiries', { count: listing.enquiryCount })}</Link>
              : deskWords('enquiries', { count: 0 })}
          </Typography>
        )}
      </Box>
      <Box sx={{ width: '100%', display: 'grid', gap: 1.5 }}>
        {listing.status === 'hidden' && <Alert role="note" severity="error">{deskWords('hiddenNote')}</Alert>}
        <ListingActions listing={listing} />
      </Box>
    </Paper>
  )
}
