import NativeSelect from '@mui/material/NativeSelect'
import OutlinedInput from '@mui/material/OutlinedInput'
import { useId, type ComponentProps, type ReactElement } from 'react'
import { TOUCH_TARGET } from '@latchkey/web-ui/theme'
import { Labelled } from './Labelled'

interface ChoiceFieldProps<Value> extends Pick<ComponentProps<typeof Labelled>, 'label' | 'hideLabel' | 'sx'> {
  choices: readonly { value: Value, label: string }[]
  value: Value
  onChange: (value: Value) => void
  /** The id of the fault that concerns this choice. */
  faultId?: string
  large?: boolean
}

/** The browser's own drop-down, which suits every phone and screen reader. */
export const ChoiceField = <Value extends string | number>({ choices, value, onChange, faultId, large, ...labelled }: ChoiceFieldProps<Value>): ReactElement => {
  const id = useId()
  return (
    <Labelled id={id} {...labelled}>
      <NativeSelect
        fullWidth
        value={value}
        onChange={({ target }) => onChange(choices[target.selectedIndex]?.value ?? value)}
        error={Boolean(faultId)}
        input={<OutlinedInput size={large ? 'medium' : 'small'} sx={{ 'minHeight': TOUCH_TARGET, '& svg': { right: 6 } }} />}
        inputProps={{ id, 'aria-describedby': faultId }}
      >
        {choices.map((choice) => <option key={choice.value} value={choice.value}>{choice.label}</option>)}
      </NativeSelect>
    </Labelled>
  )
}
