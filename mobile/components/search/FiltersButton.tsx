import { useState, type ComponentProps, type ReactElement } from 'react'
import { Keyboard } from 'react-native'
import { searchWords } from '@latchkey/client/search/words'
import { activeFilterGroups } from '@latchkey/contract/rules/filters'
import { Button } from '../Button'
import { FiltersSheet, type FiltersProps } from './FiltersSheet'

/** Opens the sheet, which it owns, so that opening and editing it redraws nothing behind. */
export const FiltersButton = ({ compact, style, ...filters }: FiltersProps & Pick<ComponentProps<typeof Button>, 'compact' | 'style'>): ReactElement => {
  const [open, setOpen] = useState(false)
  const show = (): void => {
    Keyboard.dismiss()
    setOpen(true)
  }
  return (
    <>
      <Button mode="outlined" icon="tune-variant" compact={compact} style={style} onPress={show}>
        {searchWords('filtersWithCount', { count: activeFilterGroups(filters.terms.filters).length })}
      </Button>
      {open && <FiltersSheet {...filters} onClose={() => setOpen(false)} />}
    </>
  )
}
