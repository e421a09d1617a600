import type { ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'
import type { TypedListing } from '@latchkey/client/listings/form'
import { formWords, SUGGESTED_FEATURES } from '@latchkey/client/listings/words'
import { FURNISHINGS, PROPERTY_TYPES } from '@latchkey/contract/choices'
import { formatBeds } from '@latchkey/contract/lang/format'
import { furnishingLabel, propertyTypeLabel } from '@latchkey/contract/lang/labels'
import { LISTING_LIMITS } from '@latchkey/contract/schemas/listingInput'
import { Choice, PublicEntry, Tags, Tick } from './fields'
import { Row, Section } from './Section'

const BEDROOMS = Array.from({ length: LISTING_LIMITS.bedrooms + 1 }, (_, count) => String(count))
const BEDROOMS_OF: Record<string, string> = { studio: '0', room: '1' }

export const HomeSection = (): ReactElement => {
  const { setValue, clearErrors } = useFormContext<TypedListing>()
  const suggestBedrooms = (type: string): void => {
    if (BEDROOMS_OF[type]) {
      setValue('bedrooms', BEDROOMS_OF[type])
      clearErrors('bedrooms')
    }
  }
  return (
    <Section title={formWords('home')}>
      <Row>
        <Choice name="propertyType" label={formWords('propertyType')} blank={formWords('unchosen')} choices={PROPERTY_TYPES} labelOf={propertyTypeLabel} onEdit={suggestBedrooms} />
        <Choice name="bedrooms" label={formWords('bedrooms')} blank={formWords('unchosen')} choices={BEDROOMS} labelOf={(count) => formatBeds(Number(count))} />
        <Choice name="furnished" label={formWords('furnished')} blank={formWords('unchosen')} choices={FURNISHINGS} labelOf={furnishingLabel} />
      </Row>
      <div>
        <Tick name="petsAllowed" label={formWords('petsAllowed')} />
        <Tick name="studentsSuitable" label={formWords('studentsSuitable')} />
      </div>
      <PublicEntry name="title" label={formWords('title')} hint={formWords('titleHint')} />
      <PublicEntry name="description" label={formWords('optional', { label: formWords('description') })} multiline minRows={5} />
      <Tags name="features" label={formWords('optional', { label: formWords('features') })} suggestions={SUGGESTED_FEATURES} />
    </Section>
  )
}
