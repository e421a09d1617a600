import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { common } from '@latchkey/client/lang/common'
import type { Refine } from '@latchkey/client/search/offers'
import { useSearchForm } from '@latchkey/client/search/useSearchForm'
import type { Search } from '@latchkey/contract/rules/search'
import { GUTTER } from '@/theme'
import { Button } from '../Button'
import { FilterChips } from './FilterChips'
import { FiltersButton } from './FiltersButton'
import { Panel } from './Panel'
import { PlaceField } from './PlaceField'
import { RadiusField } from './RadiusField'

/** The search form. What is typed lives here, so typing redraws nothing else on the screen. */
export const SearchCard = ({ onSearch }: { onSearch: (search: Search) => void }): ReactElement => {
  const form = useSearchForm(onSearch)
  const refine: Refine = ({ filters = {} }) => form.setFilters(filters)
  return (
    <Panel style={styles.card}>
      <PlaceField entry={form.entry} onSubmit={form.submit} />
      <RadiusField place={form.entry.place} value={form.radius} onChange={form.setRadius} />
      <FilterChips filters={form.filters} refine={refine} />
      <View style={styles.buttons}>
        <FiltersButton terms={form.terms} refine={refine} style={styles.button} />
        <Button icon="magnify" loading={form.entry.resolving} onPress={form.submit} style={styles.button}>{common('search')}</Button>
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: GUTTER },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 2 },
  button: { flexGrow: 1 },
})
