import Check from '@mui/icons-material/Check'
import Box from '@mui/material/Box'
import Typography from '@mui/material/Typography'
import type { ReactElement, ReactNode } from 'react'
import type { HomeText } from '@latchkey/client/homes/describeHome'
import { homeWords } from '@latchkey/client/homes/words'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { AreaMap } from '@latchkey/map/AreaMap'
import { Rows } from './Rows'

const Section = ({ title, children }: { title: string, children: ReactNode }): ReactElement => (
  <Box component="section" sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: 1.25 }}>
    <Typography variant="h2">{title}</Typography>
    {children}
  </Box>
)

const Ticks = ({ items }: { items: string[] }): ReactElement => (
  <Box component="ul" sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(min(100%, 14rem), 1fr))', gap: 1, m: 0, p: 0, listStyle: 'none' }}>
    {items.map((item, index) => <Box key={index} component="li" sx={{ display: 'flex', gap: 1, overflowWrap: 'anywhere' }}><Check color="success" />{item}</Box>)}
  </Box>
)

/** All that there is to read about a home. */
export const HomeDetails = ({ home, text }: { home: Listing, text: HomeText }): ReactElement => (
  <Box sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: 4 }}>
    {(home.description || text.maskedNote) && (
      <Section title={homeWords('description')}>
        <Typography sx={{ whiteSpace: 'pre-line', lineHeight: 1.6 }}>{home.description}</Typography>
        {text.maskedNote && <Typography variant="body2" color="textSecondary">{text.maskedNote}</Typography>}
      </Section>
    )}
    {home.features.length > 0 && <Section title={homeWords('features')}><Ticks items={home.features} /></Section>}
    <Section title={homeWords('inclusions')}>
      {home.inclusions.length > 0 ? <Ticks items={home.inclusions} /> : <Typography color="textSecondary">{homeWords('nothingIncluded')}</Typography>}
    </Section>
    <Section title={homeWords('material')}><Rows rows={text.material} /></Section>
    <Section title={homeWords('location')}>
      <AreaMap centre={{ lat: home.approxLat, lng: home.approxLng }} areaName={home.approxArea} height={300} />
      <Typography variant="body2" color="textSecondary">{homeWords('approximate')}</Typography>
    </Section>
  </Box>
)
