import Alert from '@mui/material/Alert'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import FormControl from '@mui/material/FormControl'
import FormControlLabel from '@mui/material/FormControlLabel'
import FormHelperText from '@mui/material/FormHelperText'
import FormLabel from '@mui/material/FormLabel'
import OutlinedInput, { type OutlinedInputProps } from '@mui/material/OutlinedInput'
import Radio from '@mui/material/Radio'
import RadioGroup from '@mui/material/RadioGroup'
import Typography from '@mui/material/Typography'
import { useId, type ReactElement, type SubmitEvent } from 'react'
import { flushSync } from 'react-dom'
import { choicesFor, PET_CHOICES, questionLabel, type Choice } from '@latchkey/client/messaging/enquiryDraft'
import { useEnquiry, type EnquiryField } from '@latchkey/client/messaging/useEnquiry'
import { enquiryWords as words } from '@latchkey/client/messaging/words'
import { ukToday } from '@latchkey/contract/lang/format'
import { answerField } from '@latchkey/contract/rules/answers'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { TOUCH_TARGET } from '@latchkey/web-ui/theme'
import { HomeLink } from './HomeLink'

type AnswerProps = EnquiryField & { label: string, hint?: string, choices?: Choice[], optional?: boolean } & Omit<OutlinedInputProps, 'onChange' | 'error'>

/** Text, or one of some choices. The label is above, where a landlord's long question can wrap. */
const Answer = ({ label, hint, choices = [], optional, value, onChange, error, ...input }: AnswerProps): ReactElement => {
  const id = useId()
  const note = error ?? hint
  const described = { 'aria-labelledby': `${id}label`, 'aria-describedby': note && `${id}note` }
  return (
    <FormControl fullWidth error={Boolean(error)}>
      <FormLabel id={`${id}label`} htmlFor={id} sx={{ mb: 0.75, color: 'text.primary', fontWeight: 600 }}>{label}</FormLabel>
      {choices.length === 0 ? <OutlinedInput id={id} value={value} onChange={({ target }) => onChange(target.value)} aria-describedby={described['aria-describedby']} {...input} /> : (
        <RadioGroup row value={value} aria-invalid={Boolean(error)} onChange={(_event, chosen) => onChange(chosen)} {...described}>
          {choices.map((choice) => (
            // Pressing the chosen one takes an optional answer back.
            <FormControlLabel key={choice.value} {...choice} control={<Radio onClick={() => optional && choice.value === value && onChange('')} />} sx={{ minHeight: TOUCH_TARGET, overflowWrap: 'anywhere' }} />
          ))}
        </RadioGroup>
      )}
      {note && <FormHelperText id={`${id}note`}>{note}</FormHelperText>}
    </FormControl>
  )
}

export const EnquiryForm = ({ listing }: { listing: Listing }): ReactElement => {
  const { field, send, sending, failure } = useEnquiry(listing)
  const submit = (event: SubmitEvent<HTMLFormElement>): void => {
    event.preventDefault()
    flushSync(send)
    event.currentTarget.querySelector<HTMLElement>(':is(input, textarea)[aria-invalid=true], [aria-invalid=true] input')?.focus()
  }
  return (
    <Box component="form" noValidate onSubmit={submit} sx={{ display: 'flex', flexDirection: 'column', gap: 2.5 }}>
      <HomeLink listing={listing} />
      <Answer label={words('message', { name: listing.owner.displayName })} multiline minRows={3} {...field('body')} />
      <Answer label={words('name')} hint={words('nameHint')} autoComplete="name" {...field('displayName')} />
      {listing.questions.length > 0 && <Typography variant="h2">{words('questions')}</Typography>}
      {listing.questions.map((question) => <Answer key={question.id} label={questionLabel(question)} choices={choicesFor(question)} optional={!question.required} multiline {...field(answerField(question.id))} />)}
      <Typography variant="h2">{words('aboutYou')}</Typography>
      <Box sx={{ display: 'flex', flexDirection: { xs: 'column', sm: 'row' }, gap: 2.5 }}>
        <Answer label={words('moveIn')} type="date" inputProps={{ min: ukToday() }} {...field('moveIn')} />
        <Answer label={words('household')} inputProps={{ inputMode: 'numeric' }} {...field('householdSize')} />
      </Box>
      <Answer label={words('pets')} choices={PET_CHOICES} optional {...field('pets')} />
      {failure && <Alert severity="error">{failure}</Alert>}
      <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 2 }}>
        <Button type="submit" variant="contained" size="large" loading={sending} sx={{ width: { xs: '100%', sm: 'auto' } }}>{words('send')}</Button>
        <Typography variant="body2" color="textSecondary">{words('promise')}</Typography>
      </Box>
    </Box>
  )
}
