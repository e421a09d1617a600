import { Picker } from '@react-native-picker/picker'
import { useState, type ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { RADIUS_CHOICES, radiusHint } from '@latchkey/client/search/radiusChoice'
import { searchWords } from '@latchkey/client/search/words'
import type { Radius } from '@latchkey/contract/choices'
import { radiusLabel } from '@latchkey/contract/lang/describeSearch'
import type { SearchPlace } from '@latchkey/contract/rules/search'
import { useColours } from '@/theme'
import { Button } from '../Button'
import { Panel } from './Panel'

/** The platform's own picker. On an iPhone that is a tall wheel, so it stays folded until it is asked for. */
export const RadiusField = ({ place, value, onChange }: { place?: SearchPlace, value: Radius, onChange: (radius: Radius) => void }): ReactElement => {
  const colours = useColours()
  const [unfolded, setUnfolded] = useState(false)
  const wheel = Platform.OS === 'ios'
  const hint = radiusHint(place, value)
  const ink = { color: colours.onSurface, backgroundColor: colours.surface }
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="titleSmall">{searchWords('radius')}</Text>
      {wheel && (
        <Button mode="outlined" icon={unfolded ? 'chevron-up' : 'chevron-down'} aria-label={`${searchWords('radius')}, ${radiusLabel(value)}`} onPress={() => setUnfolded(!unfolded)}>
          {radiusLabel(value)}
        </Button>
      )}
      {(!wheel || unfolded) && (
        <Panel style={!wheel && [styles.box, { borderColor: colours.outline }]}>
          <Picker
            accessibilityLabel={searchWords('radius')}
            aria-label={searchWords('radius')}
            mode="dropdown"
            selectedValue={value}
            onValueChange={(_value, index) => onChange(RADIUS_CHOICES[index]?.value ?? value)}
            dropdownIconColor={colours.onSurfaceVariant}
            itemStyle={ink}
            style={[styles.picker, ink]}
          >
            {RADIUS_CHOICES.map((choice) => <Picker.Item key={choice.value} {...choice} style={ink} />)}
          </Picker>
        </Panel>
      )}
      {hint && <Text aria-live="polite" variant="bodyMedium" style={{ color: colours.onSurfaceVariant }}>{hint}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { paddingRight: 8 },
  picker: { minHeight: 54, paddingHorizontal: 12, borderWidth: 0, fontSize: 16 },
})
