import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import type { Refine } from '@latchkey/client/search/offers'
import { radiusHint } from '@latchkey/client/search/radiusChoice'
import { searchWords } from '@latchkey/client/search/words'
import { SORTS } from '@latchkey/contract/choices'
import { describeArea, sortLabel } from '@latchkey/contract/lang/describeSearch'
import { formatHomeCount } from '@latchkey/contract/lang/format'
import type { Search } from '@latchkey/contract/rules/search'
import { COLUMN, GUTTER, useColours } from '@/theme'
import { Chip, ChipRow } from './Chip'
import { FilterChips } from './FilterChips'

/** What was found, with the order and the filters in force. `count` is absent while it loads. */
export const ResultsHead = ({ search, count, refine }: { search: Search, count?: number, refine: Refine }): ReactElement => {
  const muted = { color: useColours().onSurfaceVariant }
  const hint = radiusHint(search, search.radiusMiles)
  return (
    <View style={styles.head}>
      <Text role="heading" aria-level={2} aria-live="polite" variant="bodyMedium" style={muted}>
        <Text style={styles.count}>{count === undefined ? searchWords('homesToRent') : formatHomeCount(count)}</Text>
        {count !== undefined && ` ${describeArea(search)}`}
      </Text>
      {hint && <Text variant="bodyMedium" style={[styles.hint, muted]}>{hint}</Text>}
      <FilterChips filters={search.filters} refine={refine} />
      {count !== 0 && (
        <ChipRow tight role="radiogroup" label={searchWords('sort')}>
          {SORTS.map((sort) => <Chip key={sort} role="radio" label={sortLabel(sort)} on={sort === search.sort} onPress={() => refine({ sort })} style={styles.sort} />)}
        </ChipRow>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  head: { ...COLUMN, gap: 10, paddingHorizontal: GUTTER, paddingVertical: 4 },
  count: { fontSize: 18, lineHeight: 26, fontWeight: '700' },
  hint: { marginTop: -8 },
  sort: { flexGrow: 1, paddingHorizontal: 6 },
})
