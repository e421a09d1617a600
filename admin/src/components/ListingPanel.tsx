import Box from '@mui/material/Box'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { MATERIAL_FIELDS } from '@latchkey/contract/choices'
import { formatBeds, formatMoney, formatMonthlyRent } from '@latchkey/contract/lang/format'
import { materialLabel, propertyTypeLabel } from '@latchkey/contract/lang/labels'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import type { ListingFile, ReportFile } from '@latchkey/contract/schemas/moderation'
import { words } from '@/lang/words'
import { PartyLink } from './Links'
import { ListingPill } from './Pill'
import { Facts, Panel } from './Sections'

/** All that an owner writes freely, which is where an offence would be. */
export const ListingWords = ({ text }: { text: NonNullable<ReportFile['textWhenReported']> }): ReactElement => (
  <>
    <Typography variant="h3">{text.title}</Typography>
    <Typography sx={{ whiteSpace: 'pre-line' }}>{text.description}</Typography>
    <Facts
      facts={[
        [words('features'), text.features.join(', ')],
        [words('inclusions'), text.inclusions.join(', ')],
        ...MATERIAL_FIELDS.map((field): [string, string | undefined] => [materialLabel(field), text.material[field]]),
        [words('questions'), text.questions.map((question) => [question.text, ...question.options].join(' · ')).join('\n')],
      ]}
    />
  </>
)

export const ListingPanel = ({ file: { listing, owner } }: { file: ListingFile }): ReactElement => (
  <Panel title={words('listing')}>
    <Facts
      facts={[
        [words('status'), <ListingPill status={listing.status} />],
        [words('owner'), <PartyLink party={owner} />],
        [words('home'), [formatBeds(listing.bedrooms), propertyTypeLabel(listing.propertyType), listing.approxArea].join(' · ')],
        [words('rent'), formatMonthlyRent(listing.rentPcm)],
        [words('deposit'), formatMoney(listing.deposit)],
      ]}
    />
    <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(140px, 1fr))', gap: 1 }}>
      {listing.photos.map(({ url }, index) => (
        <a key={url} href={url} target="_blank" rel="noreferrer">
          <Box component="img" src={cardPhotoUrl(url)} alt={words('photo', { number: index + 1 })} loading="lazy" sx={{ display: 'block', width: '100%', aspectRatio: '3 / 2', objectFit: 'cover', borderRadius: 1 }} />
        </a>
      ))}
    </Box>
    <ListingWords text={listing} />
  </Panel>
)
