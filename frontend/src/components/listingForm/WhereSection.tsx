import LockOutlined from '@mui/icons-material/LockOutlined'
import Box from '@mui/material/Box'
import InputAdornment from '@mui/material/InputAdornment'
import type { ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'
import { toApiError } from '@latchkey/client/api/ApiError'
import { typedListingOf, type TypedListing } from '@latchkey/client/listings/form'
import { barePostcode, splitAddress, usePostcodeLocation } from '@latchkey/client/listings/location'
import { reasonOf } from '@latchkey/client/listings/reasonOf'
import { formWords } from '@latchkey/client/listings/words'
import { nationLabel } from '@latchkey/contract/lang/labels'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { Choice, Entry } from './fields'
import { PinField } from './PinField'
import { Row, Section } from './Section'
import { useNation, useTyped } from './useTyped'

const LOCKED = { endAdornment: <InputAdornment position="end"><LockOutlined fontSize="small" /></InputAdornment> }

export const WhereSection = ({ listing }: { listing?: Listing }): ReactElement => {
  const { getValues, setValue, clearErrors } = useFormContext<TypedListing>()
  const postcode = useTyped('postcode')
  const nation = useNation()
  const { data: location, error, isFetching } = usePostcodeLocation(postcode)

  // The pin and the nation belong to a postcode. Going back to the saved one brings them back.
  const follow = (next: string): void => {
    if (barePostcode(next) !== barePostcode(postcode)) {
      const saved = typedListingOf(barePostcode(next) === barePostcode(listing?.postcode ?? '') ? listing : undefined)
      setValue('pin', saved.pin)
      setValue('nation', saved.nation)
      clearErrors(['pin', 'nation'])
    }
  }

  // A postcode that is left in the address would have to be typed twice, and then be shown twice.
  const liftPostcode = (): void => {
    const split = splitAddress(getValues('addressFull'))
    if (split && ['', barePostcode(split.postcode)].includes(barePostcode(postcode))) {
      follow(split.postcode)
      setValue('addressFull', split.addressFull)
      setValue('postcode', split.postcode)
      clearErrors('postcode')
    }
  }

  return (
    <Section title={formWords('where')} note={formWords('whereNote')}>
      <Entry name="addressFull" label={formWords('private', { label: formWords('address') })} hint={formWords('addressHint')} slotProps={{ input: LOCKED, htmlInput: { onBlur: liftPostcode } }} />
      <Row>
        <Entry
          name="postcode"
          label={formWords('private', { label: formWords('postcode') })}
          onEdit={follow}
          error={Boolean(error) && toApiError(error).status === 400}
          hint={isFetching ? formWords('locating') : error ? reasonOf(error) : undefined}
          slotProps={{ input: LOCKED, htmlInput: { autoCapitalize: 'characters', spellCheck: false } }}
        />
        {location && location.nations.length > 1
          ? <Choice name="nation" label={formWords('nation')} hint={formWords('nationHint')} value={nation} choices={location.nations} labelOf={nationLabel} />
          : <Box sx={{ display: { xs: 'none', sm: 'block' } }} />}
      </Row>
      {location && <PinField key={location.postcode} location={location} />}
    </Section>
  )
}
