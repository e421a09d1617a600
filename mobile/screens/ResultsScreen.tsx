import { useLayoutEffect, useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { offersOf, type Refine } from '@latchkey/client/search/offers'
import { useResults } from '@latchkey/client/search/useResults'
import { searchWords } from '@latchkey/client/search/words'
import { parseSearchParams, searchParamsOf } from '@latchkey/contract/rules/searchPath'
import type { Card } from '@latchkey/contract/schemas/listingViews'
import { SaveAlertButton } from '@/components/alerts/SaveAlertButton'
import { Button } from '@/components/Button'
import { HomeCardSkeleton } from '@/components/HomeCard'
import { HomeList } from '@/components/HomeList'
import { ListFoot } from '@/components/ListFoot'
import { Loadable } from '@/components/Loadable'
import { Notice } from '@/components/Notice'
import { RoundButton } from '@/components/RoundButton'
import { ScrollScreen } from '@/components/ScrollScreen'
import { FiltersButton } from '@/components/search/FiltersButton'
import { ResultsHead } from '@/components/search/ResultsHead'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'
import type { ScreenProps } from '@/navigation/routes'
import { COLUMN, GUTTER, useColours } from '@/theme'

const NO_HOMES: Card[] = []

export const ResultsScreen = ({ navigation, route: { params } }: ScreenProps<'Results'>): ReactElement => {
  const colours = useColours()
  const { bottom } = useSafeAreaInsets()
  const terms = useMemo(() => parseSearchParams(params ?? {}), [params])
  const { list, search, placeFault } = useResults(terms)
  const pull = usePullToRefresh(list.refetch)
  const refine: Refine = (change) => navigation.replaceParams(searchParamsOf({ ...terms, ...change }))
  const title = search?.placeLabel || terms.placeLabel || searchWords('homesToRent')
  useLayoutEffect(() => navigation.setOptions({
    title,
    // The header keeps only an icon's width clear of a long title.
    headerRight: () => !placeFault && <RoundButton icon="map-outline" label={searchWords('mapView')} onPress={() => navigation.navigate('Map', params)} />,
  }), [navigation, params, placeFault, title])

  if (placeFault) {
    return (
      <ScrollScreen>
        <Notice role="alert" icon="map-search-outline" title={searchWords('whereTitle')} hint={placeFault}>
          <Button onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}>{searchWords('changeSearch')}</Button>
        </Notice>
      </ScrollScreen>
    )
  }
  const empty = (
    <Loadable query={list} skeleton={<HomeCardSkeleton />}>
      {({ alternatives }) => (
        <Notice icon="home-search-outline" title={searchWords('noHomesTitle')} hint={searchWords('noHomes')}>
          {offersOf(alternatives, terms.filters).map(({ label, change }, index) => (
            <Button key={label} mode={index === 0 ? 'contained' : 'outlined'} onPress={() => refine(change)}>{label}</Button>
          ))}
        </Notice>
      )}
    </Loadable>
  )
  const foot = (
    <View style={{ paddingBottom: bottom }}>
      <ListFoot list={list} />
      {Boolean(list.data?.count) && !list.hasNextPage && <Text variant="bodyMedium" style={[styles.end, { color: colours.onSurfaceVariant }]}>{searchWords('seenAll')}</Text>}
    </View>
  )
  return (
    <>
      <View style={[styles.toolbar, { borderColor: colours.outlineVariant, backgroundColor: colours.surface }]}>
        <View style={styles.tools}>
          <FiltersButton compact terms={terms} search={search} refine={refine} style={styles.tool} />
          {search && <SaveAlertButton search={search} style={styles.tool} />}
        </View>
      </View>
      <HomeList
        // Another search starts at its top.
        key={JSON.stringify(params)}
        homes={list.data?.homes ?? NO_HOMES}
        paging={list}
        ListHeaderComponent={search && <ResultsHead search={search} count={list.data?.count} refine={refine} />}
        ListEmptyComponent={empty}
        ListFooterComponent={foot}
        {...pull}
      />
    </>
  )
}

const styles = StyleSheet.create({
  toolbar: { borderBottomWidth: 1 },
  tools: { ...COLUMN, flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
  tool: { flexGrow: 1 },
  end: { padding: GUTTER, textAlign: 'center' },
})
