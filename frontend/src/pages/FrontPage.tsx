import ChatOutlined from '@mui/icons-material/ChatOutlined'
import FactCheckOutlined from '@mui/icons-material/FactCheckOutlined'
import NotificationsOutlined from '@mui/icons-material/NotificationsOutlined'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import { searchWords } from '@latchkey/client/search/words'
import { useTitle } from '@latchkey/web-ui/hooks/useTitle'
import { COLOURS } from '@latchkey/web-ui/theme'
import { SearchCard } from '@/components/search/SearchCard'
import { PopularPlaces, RecentSearches } from '@/components/search/SearchTiles'
import { Terrace } from '@/components/search/Terrace'
import { frontWords } from '@/lang/front'

const PROMISES = [['direct', <ChatOutlined />], ['facts', <FactCheckOutlined />], ['alerts', <NotificationsOutlined />]] as const

const Hero = (): ReactElement => (
  <Box sx={{ pt: { xs: 3, md: 9 }, bgcolor: COLOURS.ink, textAlign: 'center' }}>
    <Typography sx={{ px: 2, color: COLOURS.accent, fontSize: { xs: '1.0625rem', md: '1.5rem' }, fontWeight: 600 }}>{searchWords('tagline')}</Typography>
    <Typography variant="h1" sx={{ mt: 1, mb: { xs: 2, md: 4 }, px: 2, color: COLOURS.paper, fontSize: { xs: '2.125rem', md: '3.5rem' }, letterSpacing: '-0.02em', lineHeight: 1.1, textWrap: 'balance' }}>{searchWords('headline')}</Typography>
    <Terrace />
  </Box>
)

const Promises = (): ReactElement => (
  <Box component="section" aria-label={frontWords('promises')} sx={{ display: 'grid', gridTemplateColumns: { md: 'repeat(3, 1fr)' }, gap: { xs: 3, md: 5 }, py: { md: 2 } }}>
    {PROMISES.map(([promise, icon]) => (
      <Box key={promise} sx={{ display: 'flex', alignItems: 'start', gap: 2 }}>
        <Box sx={{ display: 'flex', p: 1.25, borderRadius: 1, bgcolor: COLOURS.accent, color: COLOURS.ink }}>{icon}</Box>
        <div>
          <Typography variant="h3" component="h2">{frontWords(`${promise}Title`)}</Typography>
          <Typography color="textSecondary" sx={{ mt: 0.5 }}>{frontWords(promise)}</Typography>
        </div>
      </Box>
    ))}
  </Box>
)

const ForLandlords = (): ReactElement => (
  <Box component="section" sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 2, p: { xs: 2.5, md: 4 }, borderRadius: 1, bgcolor: COLOURS.ink, color: COLOURS.hairline }}>
    <div>
      <Typography variant="h2" sx={{ mb: 0.5, color: COLOURS.paper }}>{frontWords('landlordTitle')}</Typography>
      {frontWords('landlord')}
    </div>
    <Button component={Link} to="/my-listings/new" variant="contained" color="secondary" sx={{ px: 3 }}>{frontWords('listHome')}</Button>
  </Box>
)

const FrontPage = (): ReactElement => {
  useTitle(frontWords('title'))
  return (
    <>
      <Hero />
      <Box sx={{ position: 'relative', maxWidth: 960, mx: 'auto', mt: { xs: -3, md: -6 }, px: { xs: 2, md: 3 } }}><SearchCard /></Box>
      <Box sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: { xs: 4, md: 5 }, maxWidth: 'lg', mx: 'auto', px: { xs: 2, md: 3 }, pt: { xs: 3, md: 5 }, pb: 6 }}>
        <RecentSearches />
        <PopularPlaces />
        <Promises />
        <ForLandlords />
      </Box>
    </>
  )
}

export default FrontPage
