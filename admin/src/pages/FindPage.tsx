import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import TextField from '@mui/material/TextField'
import { useState, type FormEvent, type ReactElement } from 'react'
import { toApiError } from '@latchkey/client/api/ApiError'
import { Screen } from '@/components/Sections'
import { useFind } from '@/hooks/useFind'
import { words } from '@/lang/words'

const FindPage = (): ReactElement => {
  const [typed, setTyped] = useState('')
  const { mutate, isPending, error } = useFind()
  const failure = error && toApiError(error)
  const submit = (event: FormEvent): void => {
    event.preventDefault()
    mutate(typed)
  }
  return (
    <Screen title={words('find')}>
      <Box component="form" role="search" onSubmit={submit} sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'flex-start', gap: 1.5, maxWidth: 640 }}>
        <TextField
          label={words('findLabel')}
          value={typed}
          onChange={(event) => setTyped(event.target.value)}
          error={Boolean(failure)}
          helperText={failure ? failure.fields.email ?? failure.message : words('findHint')}
          autoFocus
          autoComplete="off"
          slotProps={{ formHelperText: { 'aria-live': 'polite' } }}
          sx={{ flex: '1 1 280px' }}
        />
        <Button type="submit" variant="contained" loading={isPending} sx={{ minHeight: 56, px: 3 }}>{words('find')}</Button>
      </Box>
    </Screen>
  )
}

export default FindPage
