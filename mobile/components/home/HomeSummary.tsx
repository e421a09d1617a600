import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { cardWords } from '@latchkey/client/cards/describeCard'
import type { Banner, FactKind, HomeText } from '@latchkey/client/homes/describeHome'
import { addressWords } from '@latchkey/client/homes/words'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { Fact } from '@/components/Fact'
import { Glyph, type GlyphName } from '@/components/Glyph'
import { Heading } from '@/components/Heading'
import { RADIUS, useColours } from '@/theme'
import { RevealedAddress } from './RevealedAddress'
import { Rows } from './Rows'

const ICONS: Record<FactKind, GlyphName> = { beds: 'bed-outline', type: 'home-outline', furnishing: 'sofa-outline', pets: 'paw-outline', students: 'school-outline' }

const Note = ({ tone, title, text }: Banner): ReactElement => {
  const colours = useColours()
  const [backgroundColor, color] = tone === 'warning' ? [colours.warning, colours.onWarning] : [colours.surfaceVariant, colours.onSurface]
  return (
    <View accessible style={[styles.note, { backgroundColor }]}>
      <Text variant="titleSmall" style={[styles.bold, { color }]}>{title}</Text>
      <Text variant="bodyMedium" style={{ color }}>{text}</Text>
    </View>
  )
}

/** What decides whether a home is worth a look. */
export const HomeSummary = ({ home, text }: { home: Listing, text: HomeText }): ReactElement => {
  const muted = { color: useColours().onSurfaceVariant }
  return (
    <View style={styles.summary}>
      {text.banners.map((banner) => <Note key={banner.title} {...banner} />)}
      <View style={styles.heading}>
        <View style={styles.rents}>
          <Text variant="bodyLarge"><Text style={styles.rent}>{text.monthly}</Text>{` ${cardWords('aMonth')}`}</Text>
          <Text variant="bodyLarge" style={muted}>{text.weekly}</Text>
        </View>
        <Heading>{home.title}</Heading>
        <Text variant="bodyLarge" style={muted}>{home.approxArea}</Text>
      </View>
      {text.address && <RevealedAddress {...text.address} />}
      {text.addressPending && (
        <View style={styles.pending}>
          <Glyph name="lock-outline" size={18} />
          <Text variant="bodyMedium" style={[styles.shrinking, muted]}>{addressWords('pending')}</Text>
        </View>
      )}
      <View style={styles.facts}>{text.facts.map(({ kind, label }) => <Fact key={kind} icon={ICONS[kind]}>{label}</Fact>)}</View>
      <Rows rows={text.terms} />
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: 14 },
  note: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS },
  bold: { fontWeight: '700' },
  heading: { gap: 2 },
  rents: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between', columnGap: 12 },
  rent: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  pending: { flexDirection: 'row', gap: 6 },
  shrinking: { flexShrink: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
})
