import type { ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { TextInput } from 'react-native-paper'
import { PLACE_ICONS, type PlaceIcon } from '@latchkey/client/search/placeIcon'
import type { PlaceEntry } from '@latchkey/client/search/usePlaceEntry'
import { searchWords } from '@latchkey/client/search/words'
import { placeKindLabel } from '@latchkey/contract/lang/labels'
import { LIMITS } from '@latchkey/contract/limits'
import { Field } from '../Field'
import type { GlyphName } from '../Glyph'
import { Panel } from './Panel'
import { PlaceRow } from './PlaceRow'

const ICONS: Record<PlaceIcon, GlyphName> = { town: 'city-variant-outline', area: 'map-marker-outline', station: 'train', postcode: 'mailbox-outline' }

/** About as many as fit above a keyboard, with one more to show that there are others. */
const MOST_SHOWN = 6

/** The location box, with its suggestions beneath it. */
export const PlaceField = ({ entry, onSubmit }: { entry: PlaceEntry, onSubmit?: () => void }): ReactElement => (
  <View style={styles.field}>
    <Field
      label={searchWords('place')}
      placeholder={searchWords('placeExample')}
      value={entry.text}
      onChangeText={entry.type}
      onSubmitEditing={() => onSubmit?.()}
      error={entry.error}
      maxLength={LIMITS.placeQuery}
      autoCorrect={false}
      autoComplete="off"
      autoCapitalize="words"
      enterKeyHint="search"
      right={entry.text ? <TextInput.Icon icon="close" aria-label={searchWords('clearPlace')} hitSlop={4} onPress={() => entry.type('')} /> : undefined}
    />
    {entry.suggestions.length > 0 && (
      <Panel role="group" aria-label={searchWords('suggestions')}>
        {entry.suggestions.slice(0, MOST_SHOWN).map((place) => (
          <PlaceRow
            key={place.id}
            icon={ICONS[PLACE_ICONS[place.kind]]}
            label={place.label}
            detail={[placeKindLabel(place.kind), place.note].filter(Boolean).join(' · ')}
            onPress={() => {
              entry.choose(place)
              Keyboard.dismiss()
            }}
          />
        ))}
      </Panel>
    )}
  </View>
)

const styles = StyleSheet.create({ field: { gap: 6 } })
