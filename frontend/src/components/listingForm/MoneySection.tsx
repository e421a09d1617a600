import { AdapterDateFns } from '@mui/x-date-pickers/AdapterDateFns'
import { DatePicker } from '@mui/x-date-pickers/DatePicker'
import { LocalizationProvider } from '@mui/x-date-pickers/LocalizationProvider'
import { format, parseISO } from 'date-fns'
import { enGB } from 'date-fns/locale/en-GB'
import type { ReactElement } from 'react'
import { useController, useFormState } from 'react-hook-form'
import type { TypedListing } from '@latchkey/client/listings/form'
import { parseMoney } from '@latchkey/client/listings/money'
import { formWords, SUGGESTED_INCLUSIONS } from '@latchkey/client/listings/words'
import { formatWeeklyRent } from '@latchkey/contract/lang/format'
import { describeDepositCap } from '@latchkey/contract/rules/listingRules'
import { weeklyRent } from '@latchkey/contract/rules/rent'
import { COLOURS } from '@latchkey/web-ui/theme'
import { Entry, Tags } from './fields'
import { Row, Section } from './Section'
import { useNation, useTyped } from './useTyped'

const MONEY = { placeholder: '£', slotProps: { htmlInput: { inputMode: 'decimal' } } } as const

/** The picker has a text box of its own, which the theme's does not reach. */
const LIKE_OTHER_FIELDS = { '& fieldset': { borderColor: COLOURS.outline } }

const AvailableFrom = (): ReactElement => {
  const { field: { onChange }, fieldState: { error } } = useController<TypedListing, 'availableFrom'>({ name: 'availableFrom' })
  // The picker keeps a half-typed date itself, which the form could not hold. It starts again when the form is given other values.
  const first = useFormState<TypedListing>({ name: 'availableFrom' }).defaultValues?.availableFrom
  return (
    <LocalizationProvider dateAdapter={AdapterDateFns} adapterLocale={enGB}>
      <DatePicker
        label={formWords('availableFrom')}
        key={first}
        defaultValue={first ? parseISO(first) : null}
        onChange={(date, { validationError }) => onChange(date && !validationError ? format(date, 'yyyy-MM-dd') : '')}
        slotProps={{ textField: { fullWidth: true, sx: LIKE_OTHER_FIELDS, error: Boolean(error), helperText: error?.message } }}
      />
    </LocalizationProvider>
  )
}

export const MoneySection = (): ReactElement => {
  const rent = parseMoney(useTyped('rentPcm'))
  const nation = useNation()
  return (
    <Section title={formWords('money')}>
      <Row>
        <Entry name="rentPcm" label={formWords('rent')} hint={rent ? formatWeeklyRent(weeklyRent(rent)) : undefined} {...MONEY} />
        <Entry name="deposit" label={formWords('deposit')} hint={rent && nation ? describeDepositCap(nation, rent) : undefined} {...MONEY} />
        <AvailableFrom />
      </Row>
      <Tags name="inclusions" label={formWords('optional', { label: formWords('inclusions') })} suggestions={SUGGESTED_INCLUSIONS} />
    </Section>
  )
}
