import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import FormControlLabel from '@mui/material/FormControlLabel'
import Switch from '@mui/material/Switch'
import TextField from '@mui/material/TextField'
import Typography from '@mui/material/Typography'
import type { FormEvent, ReactElement } from 'react'
import { useNameForm, usePreference, type PreferenceName } from '@latchkey/client/account/useProfile'
import { accountWords } from '@latchkey/client/account/words'
import { LIMITS } from '@latchkey/contract/limits'
import type { User } from '@latchkey/contract/schemas/users'

export const NameField = ({ user }: { user: User }): ReactElement => {
  const form = useNameForm(user)
  const submit = (event: FormEvent): void => {
    event.preventDefault()
    form.save()
  }
  return (
    <Box component="form" noValidate onSubmit={submit} sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'start', gap: 1.5, mt: 1 }}>
      <TextField
        label={accountWords('name')}
        autoComplete="name"
        value={form.name}
        onChange={(event) => form.setName(event.target.value)}
        error={Boolean(form.error)}
        helperText={form.error ?? accountWords('nameHint')}
        slotProps={{ htmlInput: { maxLength: LIMITS.displayName }, formHelperText: { role: form.error && 'alert' } }}
        sx={{ flex: '1 1 16rem' }}
      />
      <Button type="submit" variant="contained" disabled={!form.changed} loading={form.busy} sx={{ minHeight: { sm: 56 } }}>{accountWords('saveName')}</Button>
    </Box>
  )
}

export const PreferenceSwitch = ({ user, name }: { user: User, name: PreferenceName }): ReactElement => {
  const { label, hint, on, error, set } = usePreference(user, name)
  return (
    <div>
      <FormControlLabel
        labelPlacement="start"
        disableTypography
        control={<Switch color="info" checked={on} onChange={(_event, checked) => set(checked)} />}
        label={(
          <Box component="span" sx={{ minWidth: 0 }}>
            <Typography component="span" sx={{ display: 'block', fontWeight: 600 }}>{label}</Typography>
            <Typography component="span" variant="body2" color="textSecondary">{hint}</Typography>
          </Box>
        )}
        sx={{ display: 'flex', justifyContent: 'space-between', gap: 1, ml: 0 }}
      />
      {error && <Typography role="alert" color="error">{error}</Typography>}
    </div>
  )
}
