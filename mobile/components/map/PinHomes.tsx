import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { PinGroup } from '@latchkey/client/map/groupPins'
import { usePinHomes } from '@latchkey/client/map/useResultsMap'
import { mapWords } from '@latchkey/client/map/words'
import type { SearchTerms } from '@latchkey/contract/rules/search'
import { GUTTER, useColours } from '@/theme'
import { Heading } from '../Heading'
import { HomeCardSkeleton } from '../HomeCard'
import { HomeList } from '../HomeList'
import { Loadable } from '../Loadable'
import { RoundButton } from '../RoundButton'

/** The homes behind one pin, below the map, which stays in use. */
export const PinHomes = ({ search, group, onClose }: { search: SearchTerms, group: PinGroup, onClose: () => void }): ReactElement => {
  const colours = useColours()
  const homes = usePinHomes(search, group)
  return (
    <View style={[styles.panel, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View aria-live="polite" style={[styles.head, { borderColor: colours.outlineVariant, backgroundColor: colours.surface }]}>
        <Heading style={styles.heading}>{mapWords('homesHere', { count: group.count })}</Heading>
        <RoundButton icon="close" label={mapWords('close')} onPress={onClose} />
      </View>
      <Loadable query={homes} skeleton={<HomeCardSkeleton />}>
        {(cards) => <HomeList homes={cards} paging={homes} ListEmptyComponent={<Text variant="bodyLarge" style={styles.gone}>{mapWords('gone')}</Text>} />}
      </Loadable>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { flex: 2, overflow: 'hidden' },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 4, borderTopWidth: 1, borderBottomWidth: 1 },
  heading: { flex: 1 },
  gone: { padding: GUTTER },
})
