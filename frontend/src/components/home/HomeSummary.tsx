import BedOutlined from '@mui/icons-material/BedOutlined'
import ChairOutlined from '@mui/icons-material/ChairOutlined'
import HomeOutlined from '@mui/icons-material/HomeOutlined'
import LockOutlined from '@mui/icons-material/LockOutlined'
import PetsOutlined from '@mui/icons-material/PetsOutlined'
import SchoolOutlined from '@mui/icons-material/SchoolOutlined'
import Box from '@mui/material/Box'
import Typography from '@mui/material/Typography'
import type { ReactElement, ReactNode } from 'react'
import { cardWords } from '@latchkey/client/cards/describeCard'
import type { Banner, FactKind, HomeText } from '@latchkey/client/homes/describeHome'
import { addressWords } from '@latchkey/client/homes/words'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { COLOURS } from '@latchkey/web-ui/theme'
import { Fact } from '@/components/Fact'
import { RevealedAddress } from './RevealedAddress'
import { Rows } from './Rows'

const ICONS: Record<FactKind, ReactElement> = { beds: <BedOutlined />, type: <HomeOutlined />, furnishing: <ChairOutlined />, pets: <PetsOutlined />, students: <SchoolOutlined /> }

const Note = ({ tone, title, text }: Banner): ReactElement => (
  <Box sx={{ px: 1.5, py: 1, borderRadius: 1, bgcolor: tone === 'warning' ? COLOURS.accent : COLOURS.wash, color: COLOURS.ink }}>
    <Typography sx={{ fontWeight: 700 }}>{title}</Typography>
    <Typography variant="body2">{text}</Typography>
  </Box>
)

/** What decides whether a home is worth a look. `children` is its actions. */
export const HomeSummary = ({ home, text, children }: { home: Listing, text: HomeText, children: ReactNode }): ReactElement => (
  <Box sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: 2 }}>
    {text.banners.map((banner) => <Note key={banner.title} {...banner} />)}
    <div>
      <Typography variant="h1" sx={{ fontSize: '1.5rem' }}>{home.title}</Typography>
      <Typography color="textSecondary" sx={{ mt: 0.5 }}>{home.approxArea}</Typography>
    </div>
    <Typography sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 0.75 }}>
      <Box component="strong" sx={{ fontSize: '2rem', lineHeight: 1.1, color: COLOURS.ink }}>{text.monthly}</Box>
      {` ${cardWords('aMonth')} `}
      <Box component="span" sx={{ ml: 'auto', color: 'text.secondary' }}>{text.weekly}</Box>
    </Typography>
    <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 0.75 }}>
      {text.facts.map(({ kind, label }) => <Fact key={kind} icon={ICONS[kind]}>{label}</Fact>)}
    </Box>
    {text.address && <RevealedAddress {...text.address} />}
    {text.addressPending && (
      <Typography variant="body2" color="textSecondary" sx={{ display: 'flex', gap: 0.75 }}><LockOutlined fontSize="small" />{addressWords('pending')}</Typography>
    )}
    {children}
    <Rows rows={text.terms} />
    <div>
      <Typography sx={{ fontWeight: 600 }}>{text.listedBy}</Typography>
      <Typography variant="body2" color="textSecondary">{text.listedOn}</Typography>
    </div>
  </Box>
)
