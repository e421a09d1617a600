import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import type { Refine } from '@latchkey/client/search/offers'
import { useFilterForm, useLiveCount } from '@latchkey/client/search/useFilterForm'
import { searchWords } from '@latchkey/client/search/words'
import type { Radius } from '@latchkey/contract/choices'
import type { Search, SearchTerms } from '@latchkey/contract/rules/search'
import type { Filters } from '@latchkey/contract/schemas/search'
import { useColours } from '@/theme'
import { Button } from '../Button'
import { Sheet } from '../Sheet'
import { FilterFields } from './FilterFields'
import { RadiusField } from './RadiusField'

export interface FiltersProps {
  terms: SearchTerms
  /** Given over the results, where the sheet is also the way to change the radius. */
  search?: Search
  refine: Refine
}

export const FiltersSheet = ({ terms, search, refine, onClose }: FiltersProps & { onClose: () => void }): ReactElement => {
  const colours = useColours()
  const form = useFilterForm(terms.filters)
  const [radiusMiles, setRadius] = useState<Radius | undefined>(terms.radiusMiles)
  const count = useLiveCount({ ...terms, radiusMiles }, form.filters)
  const leaveWith = (filters: Filters | undefined): void => {
    onClose()
    refine({ filters, radiusMiles })
  }
  const footer = (
    <>
      <Text aria-live="polite" variant="titleMedium" style={[styles.count, !count.settled && { color: colours.onSurfaceVariant }]}>{count.sentence}</Text>
      <View style={styles.buttons}>
        <Button mode="outlined" onPress={() => leaveWith({})}>{searchWords('reset')}</Button>
        <Button disabled={!form.filters} onPress={() => leaveWith(form.filters)} style={styles.apply}>{searchWords('apply')}</Button>
      </View>
    </>
  )
  return (
    <Sheet title={searchWords('filters')} onClose={onClose} footer={footer}>
      <FilterFields form={form} />
      {search && <RadiusField place={search} value={radiusMiles ?? search.radiusMiles} onChange={setRadius} />}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  count: { fontWeight: '600', textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: 10 },
  apply: { flex: 1 },
})
