import type { ReactElement } from 'react'
import { formWords, materialHint } from '@latchkey/client/listings/words'
import { MATERIAL_FIELDS } from '@latchkey/contract/choices'
import { materialLabel } from '@latchkey/contract/lang/labels'
import { messages } from '@latchkey/contract/lang/messages'
import { EPC_RATINGS, hasDomesticRates, LETTING_LAW } from '@latchkey/contract/rules/lettingLaw'
import { Choice, PublicEntry } from './fields'
import { Row, Section } from './Section'
import { useNation, useTyped } from './useTyped'

const IN_WORDS = MATERIAL_FIELDS.filter((field) => field !== 'councilTaxBand' && field !== 'epcRating')

export const MaterialSection = (): ReactElement => {
  const nation = useNation() ?? 'england'
  const { councilTaxBands, registration } = LETTING_LAW[nation]
  const band = useTyped('material.councilTaxBand')
  // A band that was chosen for another nation stays in the list, so that it can be seen and changed.
  const bands = [...new Set([...councilTaxBands, band])].filter(Boolean)
  return (
    <Section title={formWords('material')} note={formWords('materialNote')}>
      <Row least="16rem">
        {hasDomesticRates(nation)
          ? <PublicEntry name="material.councilTaxBand" label={formWords('domesticRates')} hint={formWords('domesticRatesHint')} />
          : <Choice name="material.councilTaxBand" label={materialLabel('councilTaxBand')} blank={messages('notProvided')} choices={bands} />}
        <Choice name="material.epcRating" label={materialLabel('epcRating')} blank={messages('notProvided')} choices={EPC_RATINGS} />
        {IN_WORDS.map((field) => <PublicEntry key={field} name={`material.${field}`} label={materialLabel(field)} hint={materialHint(field)} multiline />)}
        {registration && <PublicEntry name="landlordRegistration" label={formWords('registration')} />}
      </Row>
    </Section>
  )
}
