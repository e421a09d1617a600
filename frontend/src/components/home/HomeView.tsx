import Box from '@mui/material/Box'
import Skeleton from '@mui/material/Skeleton'
import type { ReactElement, ReactNode } from 'react'
import { describeHome } from '@latchkey/client/homes/describeHome'
import { useUser } from '@latchkey/client/session/session'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { COLOURS, HEADER_HEIGHT } from '@latchkey/web-ui/theme'
import { Gallery, GALLERY_FRAME } from './Gallery'
import { HomeActions } from './HomeActions'
import { HomeDetails } from './HomeDetails'
import { HomeSummary } from './HomeSummary'
import { ServedPhoto } from './ServedPhoto'

const COLUMNS = {
  display: 'grid',
  gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: 'minmax(0, 1fr) 400px' },
  gridTemplateRows: { md: 'auto 1fr' },
  alignItems: 'start',
  gap: { xs: 2.5, md: 4 },
  maxWidth: 'lg',
  mx: 'auto',
  px: { md: 3 },
  pt: { md: 3 },
  pb: 6,
}

const PANEL = {
  'gridRow': { md: 'span 2' },
  'p': { xs: '0 16px', md: 3 },
  'border': { md: `1px solid ${COLOURS.hairline}` },
  'borderRadius': 1,
  'bgcolor': { md: COLOURS.paper },
  // Only where it fits, or its foot could never be scrolled to.
  '@media (min-width: 960px) and (min-height: 50em)': { position: 'sticky', top: HEADER_HEIGHT + 24 },
}

/** The gallery on the left, with the details under it, and the summary on the right. On a phone they stack. */
const Columns = ({ gallery, summary, details }: Record<'gallery' | 'summary' | 'details', ReactNode>): ReactElement => (
  <Box sx={COLUMNS}>
    <div>{gallery}</div>
    <Box sx={PANEL}>{summary}</Box>
    <Box sx={{ px: { xs: 2, md: 0 }, pt: { xs: 1.5, md: 0 } }}>{details}</Box>
  </Box>
)

interface HomeViewProps {
  home: Listing
  /** The listing may not be saved yet, so it has no actions. */
  preview?: boolean
  /** Leaves out the details, for a first render that should be quick. */
  topOnly?: boolean
}

/** A home's whole page. */
export const HomeView = ({ home, preview, topOnly }: HomeViewProps): ReactElement => {
  const text = describeHome(home, useUser()?.id === home.ownerId)
  return (
    <Columns
      gallery={<Gallery photos={home.photos} />}
      summary={<HomeSummary home={home} text={text}>{!preview && <HomeActions home={home} action={text.action} />}</HomeSummary>}
      details={!topOnly && <HomeDetails home={home} text={text} />}
    />
  )
}

const lines = (...widths: string[]): ReactElement[] => widths.map((width, index) => <Skeleton key={index} width={width} height={44} />)

export const HomeViewSkeleton = (): ReactElement =>
  <Columns gallery={<Box sx={GALLERY_FRAME}><ServedPhoto /></Box>} summary={lines('90%', '50%', '40%', '100%', '100%', '100%')} details={lines('35%', '100%', '80%')} />
