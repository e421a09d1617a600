import Autocomplete from '@mui/material/Autocomplete'
import Checkbox from '@mui/material/Checkbox'
import FormControlLabel from '@mui/material/FormControlLabel'
import TextField, { type TextFieldProps } from '@mui/material/TextField'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { formWords } from '@latchkey/client/listings/words'
import { TOUCH_TARGET } from '@latchkey/web-ui/theme'
import { TextAdvice } from './TextAdvice'
import type { FieldName } from './useTyped'

interface Labelled { name: FieldName, label: string }

type EntryProps = Labelled & Omit<TextFieldProps, 'name' | 'onChange' | 'onBlur'> & {
  hint?: string
  /** Called before the form takes the new text. */
  onEdit?: (text: string) => void
}

/** A text box, with its fault in place of its hint. */
export const Entry = ({ name, hint, onEdit, ...props }: EntryProps): ReactElement => {
  const { field: { ref, onChange, ...field }, fieldState: { error } } = useController({ name })
  const edit = (text: string): void => {
    onEdit?.(text)
    onChange(text)
  }
  return (
    <TextField
      fullWidth
      autoComplete="off"
      {...field}
      {...props}
      inputRef={ref}
      onChange={({ target }) => edit(target.value)}
      error={Boolean(error) || props.error}
      helperText={error?.message ?? hint}
    />
  )
}

/** A text box that strangers will read, so it shows what they will not. */
export const PublicEntry = (props: EntryProps): ReactElement => (
  <div>
    <Entry {...props} />
    <TextAdvice name={props.name} />
  </div>
)

type ChoiceProps<Value> = EntryProps & {
  choices: readonly Value[]
  labelOf?: (value: Value) => string
  /** The words for choosing nothing, where that is offered. */
  blank?: string
}

export const Choice = <Value extends string>({ choices, labelOf = String, blank, ...props }: ChoiceProps<Value>): ReactElement => (
  <Entry {...props} select slotProps={{ select: { native: true }, inputLabel: { shrink: true } }}>
    {blank !== undefined && <option value="">{blank}</option>}
    {choices.map((choice) => <option key={choice} value={choice}>{labelOf(choice)}</option>)}
  </Entry>
)

export const Tick = ({ name, label }: Labelled): ReactElement => {
  const { field: { value, onChange } } = useController({ name })
  return <FormControlLabel label={label} control={<Checkbox checked={value} onChange={onChange} sx={{ p: 1.25 }} />} />
}

const TAG = { 'height': 'auto', 'minHeight': TOUCH_TARGET, 'borderRadius': 1, 'fontSize': '1rem', '& .MuiChip-label': { whiteSpace: 'normal' }, '& .MuiChip-deleteIcon': { boxSizing: 'content-box', m: 0, ml: -1.5, p: '11px', color: 'text.secondary' } }

/** A list of short phrases. One that is still being typed is added on leaving the box. */
export const Tags = ({ name, label, suggestions }: Labelled & { suggestions: string[] }): ReactElement => {
  const { field: { value, onChange }, fieldState: { error } } = useController({ name })
  return (
    <div>
      <Autocomplete
        multiple
        freeSolo
        filterSelectedOptions
        disableClearable
        clearOnBlur
        slotProps={{ chip: { sx: TAG } }}
        options={suggestions}
        value={value as string[]}
        onChange={(_event, tags) => onChange(tags)}
        onBlur={({ target }) => target instanceof HTMLInputElement && target.value.trim() && onChange([...new Set([...value, target.value.trim()])])}
        renderInput={(params) => <TextField {...params} label={label} error={Boolean(error)} helperText={error?.message ?? formWords('tagsHint')} />}
      />
      <TextAdvice name={name} />
    </div>
  )
}
