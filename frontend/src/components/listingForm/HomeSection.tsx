import type { ReactElement } from 'react'
import { formWords, SUGGESTED_FEATURES } from '@latchkey/client/listings/words'
import { FURNISHINGS, PROPERTY_TYPES } from '@latchkey/contract/choices'
import { formatBeds } from '@latchkey/contract/lang/format'
import { furnishingLabel, propertyTypeLabel } from '@latchkey/contract/lang/labels'
import { LISTING_LIMITS } from '@latchkey/contract/schemas/listingInput'
import { Choice, PublicEntry, Tags, Tick } from './fields'
import { Row, Section } from './Section'

const BEDROOMS = Array.from({ length: LISTING_LIMITS.bedrooms + 1 }, (_, count) => String(count))

export const HomeSection = (): ReactElement => (
  <Section title={formWords('home')}>
    <Row>
      <Choice name="propertyType" label={formWords('propertyType')} blank="" choices={PROPERTY_TYPES} labelOf={propertyTypeLabel} />
      <Choice name="bedrooms" label={formWords('bedrooms')} blank="" choices={BEDROOMS} labelOf={(count) => formatBeds(Number(count))} />
      <Choice name="furnished" label={formWords('furnished')} blank="" choices={FURNISHINGS} labelOf={furnishingLabel} />
    </Row>
    <div>
      <Tick name="petsAllowed" label={formWords('petsAllowed')} />
      <Tick name="studentsSuitable" label={formWords('studentsSuitable')} />
    </div>
    <PublicEntry name="title" label={formWords('title')} hint={formWords('titleHint')} />
    <PublicEntry name="description" label={formWords('description')} multiline minRows={5} />
    <Tags name="features" label={formWords('optional', { label: formWords('features') })} suggestions={SUGGESTED_FEATURES} />
  </Section>
)
