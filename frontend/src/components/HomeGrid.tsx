import Box from '@mui/material/Box'
import Skeleton from '@mui/material/Skeleton'
import type { ReactElement } from 'react'
import type { CardOrWithheld } from '@latchkey/contract/schemas/listingViews'
import { CARD_PHOTO_RATIO, HomeCard } from './HomeCard'

const GRID = { display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(min(100%, 20rem), 1fr))', gap: { xs: 2, md: 2.5 }, m: 0, p: 0, listStyle: 'none' }

export const HomeGrid = ({ homes }: { homes: CardOrWithheld[] }): ReactElement => (
  <Box component="ul" sx={GRID}>
    {homes.map((home, index) => <li key={home.id}><HomeCard home={home} eager={index === 0} /></li>)}
  </Box>
)

export const HomeGridSkeleton = (): ReactElement => (
  <Box sx={GRID}>
    {[0, 1, 2, 3, 4, 5].map((index) => (
      <div key={index}>
        <Skeleton variant="rounded" sx={{ height: 'auto', aspectRatio: CARD_PHOTO_RATIO }} />
        <Skeleton width="45%" height={48} />
        <Skeleton width="85%" />
        <Skeleton width="60%" sx={{ mb: 5 }} />
      </div>
    ))}
  </Box>
)
