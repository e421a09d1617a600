import ExpandLess from '@mui/icons-material/ExpandLess'
import ExpandMore from '@mui/icons-material/ExpandMore'
import Alert from '@mui/material/Alert'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import { useState, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import type { TypedListing } from '@latchkey/client/listings/form'
import { usePostcodeLocation } from '@latchkey/client/listings/location'
import { formWords } from '@latchkey/client/listings/words'
import { PIN_MILES, pinFault } from '@latchkey/contract/rules/listingRules'
import type { PostcodeLocation } from '@latchkey/contract/schemas/listingDesk'
import { PinPicker } from '@latchkey/map/PinPicker'
import { FieldFault } from './FieldFault'

/** Where the postcode falls on the map, with the pin to move and nearby places to send it to. */
export const PinField = ({ location }: { location: PostcodeLocation }): ReactElement => {
  const { field: { value: pin, onChange }, fieldState: { error } } = useController<TypedListing, 'pin'>({ name: 'pin' })
  const area = usePostcodeLocation(location.postcode, pin).data?.approxArea
  const asking = !location.exact && !pin
  const [choosing, setChoosing] = useState(!location.exact)
  const nearby = location.nearby.filter((place) => !pinFault(location.point, place))
  return (
    <Box sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: 1.5 }}>
      {asking && <Alert severity="warning">{formWords('districtOnly')}</Alert>}
      <Box sx={{ border: 1, borderColor: 'divider', borderRadius: 1 }}>
        <PinPicker origin={location.point} value={pin ?? undefined} onChange={onChange} maxMiles={PIN_MILES} />
      </Box>
      {!asking && <Typography role="status" color="textSecondary">{formWords('shownAs', { area: area ?? '…' })}</Typography>}
      <FieldFault message={error?.message} />
      <Box role="group" aria-label={formWords('nearby')} sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1 }}>
        {nearby.length > 0 && (
          <Button aria-expanded={choosing} endIcon={choosing ? <ExpandLess /> : <ExpandMore />} onClick={() => setChoosing(!choosing)}>{formWords('nearby')}</Button>
        )}
        {choosing && nearby.map(({ id, label, lat, lng }) => (
          <Button key={id} variant={pin?.lat === lat && pin.lng === lng ? 'contained' : 'outlined'} sx={{ fontSize: '0.875rem', fontWeight: 400 }} onClick={() => onChange({ lat, lng })}>
            {label.split(',')[0]}
          </Button>
        ))}
        {asking && <Button onClick={() => onChange(location.point)}>{formWords('pinIsRight')}</Button>}
      </Box>
    </Box>
  )
}
