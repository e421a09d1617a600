import BedOutlined from '@mui/icons-material/BedOutlined'
import EventOutlined from '@mui/icons-material/EventOutlined'
import HomeOutlined from '@mui/icons-material/HomeOutlined'
import Box from '@mui/material/Box'
import Typography from '@mui/material/Typography'
import { memo, type ReactElement } from 'react'
import { Link } from 'react-router'
import { cardWords, describeCard } from '@latchkey/client/cards/describeCard'
import { messages } from '@latchkey/contract/lang/messages'
import { homePath } from '@latchkey/contract/product'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import type { Card, CardOrWithheld } from '@latchkey/contract/schemas/listingViews'
import { COLOURS } from '@latchkey/web-ui/theme'
import { Fact } from './Fact'
import { Heart } from './Heart'

export const CARD_PHOTO_RATIO = '3 / 2'

const TAG = { position: 'absolute', left: 10, px: 1, py: 0.25, borderRadius: 1, bgcolor: COLOURS.ink, color: COLOURS.paper, fontSize: '0.8125rem', fontWeight: 600 }
// The title's link is stretched over the card, so the heart need not sit inside a link.
const STRETCHED = { 'color': 'inherit', 'textDecoration': 'none', '&::after': { content: '""', position: 'absolute', inset: 0 } }

const Details = ({ card }: { card: Card }): ReactElement => {
  const text = describeCard(card)
  return (
    <>
      <Typography sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 0.75 }}>
        <Box component="strong" sx={{ fontSize: '1.375rem', color: card.available ? COLOURS.ink : 'inherit' }}>{text.monthly}</Box>
        {` ${cardWords('aMonth')} `}
        <Box component="span" sx={{ ml: 'auto', color: 'text.secondary', fontSize: '0.875rem' }}>{text.weekly}</Box>
      </Typography>
      <Typography variant="h3" component="h2" sx={{ fontSize: '1rem', color: 'inherit' }}>
        <Box component={Link} to={homePath(card.id)} sx={STRETCHED}>{card.title || card.approxArea}</Box>
      </Typography>
      <Typography variant="body2" color="textSecondary">{[card.approxArea, text.distance].filter(Boolean).join(' · ')}</Typography>
      <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 0.75, mt: 'auto', pt: 1 }}>
        {text.beds && <Fact icon={<BedOutlined />}>{text.beds}</Fact>}
        <Fact icon={<HomeOutlined />}>{text.type}</Fact>
        {card.available && <Fact icon={<EventOutlined />}>{text.availability}</Fact>}
      </Box>
    </>
  )
}

/** A home in any list. `eager` is for the first, whose photo should neither wait nor share the connection. */
export const HomeCard = memo(({ home, eager }: { home: CardOrWithheld, eager?: boolean }): ReactElement => (
  <Box
    component="article"
    sx={{ 'position': 'relative', 'display': 'flex', 'flexDirection': 'column', 'height': '100%', 'overflow': 'hidden', 'border': 1, 'borderColor': 'divider', 'borderRadius': 1, 'bgcolor': home.available ? COLOURS.paper : COLOURS.wash, 'color': home.available ? COLOURS.text : COLOURS.muted, '&:hover': { borderColor: COLOURS.muted } }}
  >
    <Box sx={{ position: 'relative', display: 'grid', placeItems: 'center', aspectRatio: CARD_PHOTO_RATIO, bgcolor: COLOURS.hairline }}>
      <HomeOutlined sx={{ fontSize: 48, color: COLOURS.page }} />
      {!home.withheld && home.photo && (
        <Box
          component="img"
          src={cardPhotoUrl(home.photo.url)}
          alt=""
          loading={eager ? 'eager' : 'lazy'}
          fetchPriority={eager ? 'high' : 'auto'}
          sx={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover', filter: home.available ? undefined : 'grayscale(1) opacity(0.6)' }}
        />
      )}
      {!home.withheld && home.demo && <Box sx={{ ...TAG, top: 10 }}>{cardWords('demo')}</Box>}
      {!home.available && <Box sx={{ ...TAG, bottom: 10 }}>{messages('noLongerAvailable')}</Box>}
    </Box>
    {!home.withheld && <Box sx={{ flex: 1, display: 'flex', flexDirection: 'column', gap: 0.25, p: 2, pt: 1.5 }}><Details card={home} /></Box>}
    <Box sx={{ position: 'absolute', top: 8, right: 8 }}><Heart home={home} /></Box>
  </Box>
))
