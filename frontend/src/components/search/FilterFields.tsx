import Box from '@mui/material/Box'
import Checkbox from '@mui/material/Checkbox'
import OutlinedInput from '@mui/material/OutlinedInput'
import { useId, type ReactElement, type ReactNode } from 'react'
import { BED_CHOICES, BED_FIELDS, RENT_FIELDS, TOGGLES, toggleType } from '@latchkey/client/search/filterDraft'
import type { FilterForm } from '@latchkey/client/search/useFilterForm'
import { searchWords } from '@latchkey/client/search/words'
import { PROPERTY_TYPES } from '@latchkey/contract/choices'
import { describeFilter } from '@latchkey/contract/lang/describeSearch'
import { propertyTypeLabel } from '@latchkey/contract/lang/labels'
import { TOUCH_TARGET } from '@latchkey/web-ui/theme'
import { ChoiceField } from './ChoiceField'
import { Fault, LABEL, Labelled } from './Labelled'

const PAIR = { display: 'grid', gridTemplateColumns: 'repeat(auto-fit, minmax(max(7rem, 40%), 1fr))', columnGap: 1.5 }

const Group = ({ legend, children }: { legend: string, children: ReactNode }): ReactElement => (
  <Box component="fieldset" sx={{ minWidth: 0, m: 0, p: 0, border: 0 }}>
    <Box component="legend" sx={{ ...LABEL, mb: 0 }}>{legend}</Box>
    {children}
  </Box>
)

const Tick = ({ label, checked, onChange }: { label: string, checked: boolean, onChange: () => void }): ReactElement => (
  <Box component="label" sx={{ display: 'flex', alignItems: 'center', minHeight: TOUCH_TARGET, ml: -1.5, cursor: 'pointer' }}>
    <Checkbox checked={checked} onChange={onChange} sx={{ p: 1.25 }} />
    {label}
  </Box>
)

/** Every filter, for the rail, the sheet and an alert. */
export const FilterFields = ({ form: { draft, faults, change } }: { form: FilterForm }): ReactElement => {
  const id = useId()
  return (
    <Box sx={{ display: 'grid', gap: 2 }}>
      <div>
        <Box sx={{ ...PAIR, rowGap: 1.5 }}>
          {RENT_FIELDS.map((field) => (
            <Labelled key={field} id={id + field} label={searchWords(field)}>
              <OutlinedInput
                id={id + field}
                fullWidth
                size="small"
                value={draft[field]}
                onChange={({ target }) => change({ [field]: target.value })}
                error={Boolean(faults[field])}
                placeholder={searchWords(field === 'minRent' ? 'noMin' : 'noMax')}
                startAdornment={<Box aria-hidden sx={{ mr: 0.75, color: 'text.secondary' }}>£</Box>}
                inputProps={{ 'inputMode': 'decimal', 'autoComplete': 'off', 'aria-describedby': faults[field] ? `${id}${field}-fault` : `${id}hint` }}
                sx={{ minHeight: TOUCH_TARGET }}
              />
            </Labelled>
          ))}
        </Box>
        {RENT_FIELDS.map((field) => <Fault key={field} id={`${id}${field}-fault`}>{faults[field]}</Fault>)}
        {!faults.minRent && !faults.maxRent && <Box id={`${id}hint`} sx={{ mt: 0.5, color: 'text.secondary', fontSize: '0.875rem' }}>{searchWords('rent')}</Box>}
      </div>
      <div>
        <Box sx={{ ...PAIR, rowGap: 1.5 }}>
          {BED_FIELDS.map((field) => (
            <ChoiceField key={field} label={searchWords(field)} choices={BED_CHOICES} value={draft[field]} onChange={(beds) => change({ [field]: beds })} faultId={faults.minBeds && `${id}beds-fault`} />
          ))}
        </Box>
        <Fault id={`${id}beds-fault`}>{faults.minBeds}</Fault>
      </div>
      <Group legend={searchWords('types')}>
        <Box sx={PAIR}>
          {PROPERTY_TYPES.map((type) => <Tick key={type} label={propertyTypeLabel(type)} checked={draft.types.includes(type)} onChange={() => change({ types: toggleType(draft.types, type) })} />)}
        </Box>
      </Group>
      <Group legend={searchWords('mustHave')}>
        {TOGGLES.map((toggle) => <Tick key={toggle} label={describeFilter({}, toggle)} checked={draft[toggle]} onChange={() => change({ [toggle]: !draft[toggle] })} />)}
      </Group>
    </Box>
  )
}
