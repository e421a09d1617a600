import Close from '@mui/icons-material/Close'
import LocationCityOutlined from '@mui/icons-material/LocationCityOutlined'
import MarkunreadMailboxOutlined from '@mui/icons-material/MarkunreadMailboxOutlined'
import PlaceOutlined from '@mui/icons-material/PlaceOutlined'
import TrainOutlined from '@mui/icons-material/TrainOutlined'
import Box from '@mui/material/Box'
import IconButton from '@mui/material/IconButton'
import OutlinedInput from '@mui/material/OutlinedInput'
import useAutocomplete from '@mui/material/useAutocomplete'
import type { ReactElement } from 'react'
import { PLACE_ICONS, type PlaceIcon } from '@latchkey/client/search/placeIcon'
import type { PlaceEntry } from '@latchkey/client/search/usePlaceEntry'
import { searchWords } from '@latchkey/client/search/words'
import { placeKindLabel } from '@latchkey/contract/lang/labels'
import { LIMITS } from '@latchkey/contract/limits'
import type { SearchPlace } from '@latchkey/contract/rules/search'
import type { Place } from '@latchkey/contract/schemas/places'
import { COLOURS, TOUCH_TARGET } from '@latchkey/web-ui/theme'
import { Fault, Labelled, SPOKEN_ONLY } from './Labelled'

interface PlaceFieldProps { entry: PlaceEntry, onChoose?: (place: SearchPlace) => void, hideLabel?: boolean, large?: boolean }

const ICONS: Record<PlaceIcon, ReactElement> = { town: <LocationCityOutlined />, area: <PlaceOutlined />, station: <TrainOutlined />, postcode: <MarkunreadMailboxOutlined /> }

const LIST = { position: 'absolute', zIndex: 3, left: 0, right: 0, maxHeight: '22rem', overflowY: 'auto', m: 0, mt: 0.5, px: 0, py: 0.5, border: 1, borderColor: 'divider', borderRadius: 1, bgcolor: COLOURS.paper, boxShadow: 6 }
const OPTION = {
  'display': 'flex',
  'alignItems': 'center',
  'gap': 1.5,
  'minHeight': 48,
  'px': 1.5,
  'py': 0.5,
  'cursor': 'pointer',
  '& svg': { color: COLOURS.muted },
  '&.Mui-focused': { bgcolor: COLOURS.wash },
  '&.Mui-focusVisible': { outline: `2px solid ${COLOURS.link}`, outlineOffset: -2 },
}

/** The location box: a combobox whose suggestions work by pointer, keyboard and screen reader. */
export const PlaceField = ({ entry, onChoose, hideLabel, large }: PlaceFieldProps): ReactElement => {
  const { id, groupedOptions: places, getRootProps, getInputProps, getClearProps, getListboxProps, getOptionProps, setAnchorEl } = useAutocomplete<Place, false, false, true>({
    freeSolo: true,
    value: null,
    options: entry.suggestions,
    filterOptions: (options) => options,
    getOptionLabel: (option) => typeof option === 'string' ? option : option.label,
    inputValue: entry.text,
    onInputChange: (_event, text, reason) => (reason === 'input' || reason === 'clear') && entry.type(text),
    // Enter on plain text is left to the form, which searches the best place for it.
    onChange: (_event, option) => {
      if (option && typeof option !== 'string') {
        const place = entry.choose(option)
        onChoose?.(place)
      }
    },
  })
  const faultId = `${id}-fault`
  return (
    <Labelled id={id} label={searchWords('place')} hideLabel={hideLabel}>
      <div {...getRootProps()}>
        <OutlinedInput
          ref={setAnchorEl}
          fullWidth
          size={large ? 'medium' : 'small'}
          error={Boolean(entry.error)}
          placeholder={searchWords(hideLabel ? 'place' : 'placeExample')}
          inputProps={{ ...getInputProps(), 'maxLength': LIMITS.placeQuery, 'enterKeyHint': 'search', 'autoCorrect': 'off', 'aria-describedby': entry.error && faultId }}
          startAdornment={<PlaceOutlined sx={{ mr: 1, color: COLOURS.muted }} />}
          endAdornment={entry.text && <IconButton {...getClearProps()} color="default" aria-label={searchWords('clearPlace')}><Close fontSize="small" /></IconButton>}
          sx={{ minHeight: TOUCH_TARGET, pl: 1.25, pr: 0 }}
        />
      </div>
      {places.length > 0 && (
        <Box component="ul" {...getListboxProps()} sx={LIST}>
          {places.map((option, index) => (
            <Box component="li" {...getOptionProps({ option, index })} key={option.id} sx={OPTION}>
              {ICONS[PLACE_ICONS[option.kind]]}
              <Box sx={{ flex: 1, minWidth: 0 }}>
                {option.label}
                {option.note && <Box sx={{ color: COLOURS.muted, fontSize: '0.875rem' }}>{option.note}</Box>}
              </Box>
              {' '}
              <Box sx={{ maxWidth: '35%', color: COLOURS.muted, fontSize: '0.875rem', textAlign: 'right' }}>{placeKindLabel(option.kind)}</Box>
            </Box>
          ))}
        </Box>
      )}
      <Box aria-live="polite" sx={SPOKEN_ONLY}>{places.length > 0 && searchWords('suggestionCount', { count: places.length })}</Box>
      <Fault id={faultId}>{entry.error}</Fault>
    </Labelled>
  )
}
