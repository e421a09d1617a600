import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { describeRecent, forgetSearches, searchKey, useRecentSearches } from '@latchkey/client/search/recentSearches'
import { usePopularPlaces } from '@latchkey/client/search/usePopularPlaces'
import { searchWords } from '@latchkey/client/search/words'
import type { Search } from '@latchkey/contract/rules/search'
import { TOUCH_TARGET } from '@/theme'
import { Button } from '../Button'
import { Heading } from '../Heading'
import { Panel } from './Panel'
import { PlaceRow } from './PlaceRow'

interface ShortcutProps { onSearch: (search: Search) => void }

export const RecentSearches = ({ onSearch }: ShortcutProps): ReactElement | null => {
  const searches = useRecentSearches()
  return searches.length === 0 ? null : (
    <View role="group" aria-label={searchWords('recent')}>
      <View style={styles.head}>
        <Heading style={styles.fill}>{searchWords('recent')}</Heading>
        <Button compact mode="text" aria-label={searchWords('clearRecentLabel')} onPress={forgetSearches}>{searchWords('clearRecent')}</Button>
      </View>
      <Panel>
        {searches.map((search) => <PlaceRow key={searchKey(search)} icon="history" label={search.placeLabel} detail={describeRecent(search)} onPress={() => onSearch(search)} />)}
      </Panel>
    </View>
  )
}

/** Only a convenience, so it is simply absent until it has loaded. */
export const PopularPlaces = ({ onSearch }: ShortcutProps): ReactElement | null => {
  const { data: places } = usePopularPlaces()
  return !places ? null : (
    <View role="group" aria-label={searchWords('popular')}>
      <View style={styles.head}><Heading>{searchWords('popular')}</Heading></View>
      <View style={styles.tiles}>
        {places.map(({ search, homes }) => (
          <Panel key={search.placeId} style={styles.tile}><PlaceRow label={search.placeLabel} detail={homes} onPress={() => onSearch(search)} /></Panel>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  fill: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexBasis: '40%' },
})
