import Box from '@mui/material/Box'
import type { ReactElement } from 'react'
import { RADIUS_CHOICES, radiusHint } from '@latchkey/client/search/radiusChoice'
import { searchWords } from '@latchkey/client/search/words'
import type { Radius } from '@latchkey/contract/choices'
import type { SearchPlace } from '@latchkey/contract/rules/search'
import { ChoiceField } from './ChoiceField'

export const RadiusField = (props: { value: Radius, onChange: (radius: Radius) => void, hideLabel?: boolean, large?: boolean }): ReactElement =>
  <ChoiceField label={searchWords('radius')} choices={RADIUS_CHOICES} {...props} />

/** Says so when the radius leaves out part of the place. */
export const RadiusHint = ({ place, radius }: { place?: SearchPlace, radius: Radius }): ReactElement | null => {
  const hint = radiusHint(place, radius)
  return hint ? <Box aria-live="polite" sx={{ color: 'text.secondary', fontSize: '0.875rem' }}>{hint}</Box> : null
}
