import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useResultsMap } from '@latchkey/client/map/useResultsMap'
import { mapWords } from '@latchkey/client/map/words'
import type { SearchTerms } from '@latchkey/contract/rules/search'
import { parseSearchParams } from '@latchkey/contract/rules/searchPath'
import { Button } from '@/components/Button'
import { Heading } from '@/components/Heading'
import { Loadable } from '@/components/Loadable'
import { PinHomes } from '@/components/map/PinHomes'
import { Notice } from '@/components/Notice'
import { ScrollScreen } from '@/components/ScrollScreen'
import { Skeleton } from '@/components/Skeleton'
import type { ScreenProps } from '@/navigation/routes'
import { canDrawMap, ResultsMap } from '@/platform/ResultsMap'
import { GUTTER, useColours } from '@/theme'

const MappedResults = ({ search }: { search: SearchTerms }): ReactElement => {
  const colours = useColours()
  const { bottom } = useSafeAreaInsets()
  const { map, chosen, choose } = useResultsMap(search)
  return (
    <Loadable query={map} skeleton={<Skeleton height={480} />}>
      {({ area, pins, heading, hint }) => (
        <>
          <View style={styles.map}><ResultsMap key={Object.values(area.bounds).join()} area={area} pins={pins} chosen={chosen} onChoose={choose} /></View>
          {chosen ? <PinHomes key={chosen.key} search={search} group={chosen} onClose={() => choose()} /> : (
            <View style={[styles.summary, { paddingBottom: bottom + GUTTER, borderColor: colours.outlineVariant, backgroundColor: colours.surface }]}>
              <Heading style={styles.heading}>{heading}</Heading>
              <Text variant="bodyMedium" style={{ color: colours.onSurfaceVariant }}>{hint}</Text>
            </View>
          )}
        </>
      )}
    </Loadable>
  )
}

export const MapScreen = ({ navigation, route: { params } }: ScreenProps<'Map'>): ReactElement => canDrawMap() ? <MappedResults search={parseSearchParams(params ?? {})} /> : (
  <ScrollScreen>
    <Notice icon="map-outline" title={mapWords('noMapTitle')} hint={mapWords('noMap')}>
      <Button onPress={() => navigation.popTo('Results', params)}>{mapWords('showList')}</Button>
    </Notice>
  </ScrollScreen>
)

const styles = StyleSheet.create({
  map: { flex: 1 },
  summary: { gap: 4, padding: GUTTER, borderTopWidth: 1 },
  heading: { fontSize: 16 },
})
