import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text, TextInput } from 'react-native-paper'
import { BED_CHOICES, BED_FIELDS, RENT_FIELDS, TOGGLES, toggleType } from '@latchkey/client/search/filterDraft'
import type { FilterForm } from '@latchkey/client/search/useFilterForm'
import { searchWords } from '@latchkey/client/search/words'
import { PROPERTY_TYPES } from '@latchkey/contract/choices'
import { describeFilter } from '@latchkey/contract/lang/describeSearch'
import { propertyTypeLabel } from '@latchkey/contract/lang/labels'
import { GUTTER, TOUCH_TARGET, useColours } from '@/theme'
import { ErrorText } from '../ErrorText'
import { Field } from '../Field'
import { Switch } from '../Switch'
import { Chip, ChipRow } from './Chip'

/** Room for "£20,000" at the usual text size. Larger text puts the two rents one above the other. */
const RENT_WIDTH = 120

/** Every filter, for the sheet and for an alert. */
export const FilterFields = ({ form: { draft, faults, change } }: { form: FilterForm }): ReactElement => {
  const colours = useColours()
  const { fontScale } = useWindowDimensions()
  return (
    <View style={styles.fields}>
      <View style={styles.group}>
        <View style={styles.pair}>
          {RENT_FIELDS.map((field) => (
            <View key={field} style={[styles.rent, { flexBasis: RENT_WIDTH * fontScale }]}>
              <Field
                label={searchWords(field)}
                placeholder={searchWords(field === 'minRent' ? 'noMin' : 'noMax')}
                value={draft[field]}
                onChangeText={(typed) => change({ [field]: typed })}
                inputMode="decimal"
                aria-invalid={Boolean(faults[field])}
                outlineColor={faults[field] && colours.error}
                activeOutlineColor={faults[field] && colours.error}
                left={<TextInput.Affix text="£" />}
              />
            </View>
          ))}
        </View>
        {RENT_FIELDS.map((field) => faults[field] && <ErrorText key={field}>{faults[field]}</ErrorText>)}
        {!faults.minRent && !faults.maxRent && <Text variant="bodyMedium" style={{ color: colours.onSurfaceVariant }}>{searchWords('rent')}</Text>}
      </View>
      {BED_FIELDS.map((field) => (
        <View key={field} style={styles.group}>
          <Text aria-hidden variant="titleSmall">{searchWords(field)}</Text>
          <ChipRow tight role="radiogroup" label={searchWords(field)}>
            {BED_CHOICES.map(({ value, label }) => <Chip key={value} role="radio" label={label} on={draft[field] === value} onPress={() => change({ [field]: value })} style={styles.bed} />)}
          </ChipRow>
          {field === 'maxBeds' && faults.minBeds && <ErrorText>{faults.minBeds}</ErrorText>}
        </View>
      ))}
      <View style={styles.group}>
        <Text aria-hidden variant="titleSmall">{searchWords('types')}</Text>
        <ChipRow label={searchWords('types')}>
          {PROPERTY_TYPES.map((type) => (
            <Chip key={type} role="checkbox" label={propertyTypeLabel(type)} on={draft.types.includes(type)} onPress={() => change({ types: toggleType(draft.types, type) })} style={styles.type} />
          ))}
        </ChipRow>
      </View>
      <View>
        {TOGGLES.map((toggle) => (
          <View key={toggle} style={styles.toggle}>
            <Text aria-hidden variant="bodyLarge" style={styles.fill}>{describeFilter({}, toggle)}</Text>
            <Switch label={describeFilter({}, toggle)} on={draft[toggle]} onChange={(on) => change({ [toggle]: on })} />
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: GUTTER },
  group: { gap: 6 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  rent: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
  bed: { flexGrow: 1, paddingHorizontal: 2 },
  type: { flexGrow: 1, minWidth: '31%' },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH_TARGET + 4 },
})
