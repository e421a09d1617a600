import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import type { HomeText } from '@latchkey/client/homes/describeHome'
import { homeWords } from '@latchkey/client/homes/words'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { Glyph } from '@/components/Glyph'
import { Heading } from '@/components/Heading'
import { AreaMap } from '@/platform/AreaMap'
import { useColours } from '@/theme'
import { Rows } from './Rows'

const Section = ({ title, note, children }: { title: string, note?: string, children?: ReactNode }): ReactElement => {
  const colours = useColours()
  return (
    <View style={styles.section}>
      <Heading>{title}</Heading>
      {children}
      {note && <Text variant="bodyMedium" style={{ color: colours.onSurfaceVariant }}>{note}</Text>}
    </View>
  )
}

const Ticks = ({ items }: { items: string[] }): ReactElement[] => {
  const { success } = useColours()
  return items.map((item, index) => (
    <View key={index} style={styles.tick}>
      <Glyph name="check" size={22} colour={success} />
      <Text variant="bodyLarge" style={styles.tickText}>{item}</Text>
    </View>
  ))
}

/** All that there is to read about a home. */
export const HomeDetails = ({ home, text }: { home: Listing, text: HomeText }): ReactElement => (
  <>
    {Boolean(home.description || text.maskedNote) && (
      <Section title={homeWords('description')} note={text.maskedNote}><Text selectable variant="bodyLarge">{home.description}</Text></Section>
    )}
    {home.features.length > 0 && <Section title={homeWords('features')}><Ticks items={home.features} /></Section>}
    <Section title={homeWords('inclusions')} note={home.inclusions.length > 0 ? undefined : homeWords('nothingIncluded')}><Ticks items={home.inclusions} /></Section>
    <Section title={homeWords('material')}><Rows rows={text.material} /></Section>
    <Section title={homeWords('location')} note={homeWords('approximate')}>
      <AreaMap centre={{ lat: home.approxLat, lng: home.approxLng }} areaName={home.approxArea} />
    </Section>
    <Section title={text.listedBy} note={text.listedOn} />
  </>
)

const styles = StyleSheet.create({
  section: { gap: 8 },
  tick: { flexDirection: 'row', gap: 8 },
  tickText: { flex: 1, minWidth: 0 },
})
