import SearchIcon from '@mui/icons-material/Search'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import type { FormEvent, ReactElement } from 'react'
import { useNavigate } from 'react-router'
import { common } from '@latchkey/client/lang/common'
import { useSearchForm } from '@latchkey/client/search/useSearchForm'
import { searchPath } from '@latchkey/contract/rules/searchPath'
import { COLOURS } from '@latchkey/web-ui/theme'
import { PlaceField } from './PlaceField'
import { RadiusField, RadiusHint } from './RadiusField'

/** The height of a label, which the button beside the fields has none of. */
const UNDER_LABELS = 'calc(0.875rem * 1.5 + 4px)'

export const SearchCard = (): ReactElement => {
  const navigate = useNavigate()
  const form = useSearchForm((search) => void navigate(searchPath(search)))
  const submit = (event: FormEvent): void => {
    event.preventDefault()
    void form.submit()
  }
  return (
    <Box component="form" role="search" onSubmit={submit} sx={{ display: 'grid', gap: 1, p: { xs: 2, md: 3 }, borderRadius: 1, bgcolor: COLOURS.paper, boxShadow: '0 4px 24px rgb(26 26 26 / 18%)' }}>
      <Box sx={{ display: 'grid', gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: 'minmax(0, 1fr) 13rem auto' }, alignItems: 'start', gap: 1.5 }}>
        <PlaceField large entry={form.entry} />
        <RadiusField large value={form.radius} onChange={form.setRadius} />
        <Button type="submit" variant="contained" startIcon={<SearchIcon />} loading={form.entry.resolving} loadingPosition="start" sx={{ minHeight: 56, mt: { xs: 0.5, md: UNDER_LABELS }, px: 4, fontSize: '1.125rem' }}>
          {common('search')}
        </Button>
      </Box>
      <RadiusHint place={form.entry.place} radius={form.radius} />
    </Box>
  )
}
