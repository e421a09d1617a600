import { useNavigation } from '@react-navigation/native'
import { Image } from 'expo-image'
import { memo, type ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { serverUrl } from '@latchkey/client/api/serverUrl'
import { cardWords, describeCard } from '@latchkey/client/cards/describeCard'
import { messages } from '@latchkey/contract/lang/messages'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import type { Card, CardOrWithheld } from '@latchkey/contract/schemas/listingViews'
import { RADIUS, useColours } from '@/theme'
import { Fact } from './Fact'
import { Glyph } from './Glyph'
import { Heart } from './Heart'
import { Skeleton } from './Skeleton'

const PHOTO_RATIO = 3 / 2

const Details = ({ card }: { card: Card }): ReactElement => {
  const text = describeCard(card)
  const muted = { color: useColours().onSurfaceVariant }
  return (
    <View style={styles.details}>
      <View style={styles.rents}>
        <Text variant="bodyMedium" style={!card.available && muted}>
          <Text style={[styles.rent, !card.available && muted]}>{text.monthly}</Text>
          {` ${cardWords('aMonth')}`}
        </Text>
        <Text variant="bodyMedium" style={muted}>{text.weekly}</Text>
      </View>
      <Text variant="titleMedium" numberOfLines={2} style={[styles.title, !card.available && muted]}>{card.title}</Text>
      <Text variant="bodyMedium" style={muted}>{[card.approxArea, text.distance].filter(Boolean).join(' · ')}</Text>
      <View style={styles.facts}>
        {text.beds && <Fact icon="bed-outline">{text.beds}</Fact>}
        <Fact icon="home-outline">{text.type}</Fact>
        {card.available && <Fact icon="calendar-outline">{text.availability}</Fact>}
      </View>
    </View>
  )
}

/** A home in any list. */
export const HomeCard = memo(({ home }: { home: CardOrWithheld }): ReactElement => {
  const navigation = useNavigation()
  const colours = useColours()
  return (
    <View style={[styles.card, { borderColor: colours.outlineVariant, backgroundColor: home.available ? colours.surface : colours.surfaceVariant }]}>
      <Pressable
        role="link"
        onPress={() => navigation.navigate('Listing', { id: home.id })}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <View style={[styles.photo, { backgroundColor: colours.outlineVariant }]}>
          <Glyph name="home-outline" size={48} colour={colours.surface} />
          {!home.withheld && home.photo && (
            <Image accessibilityLabel="" recyclingKey={home.id} source={serverUrl(cardPhotoUrl(home.photo.url))} style={[StyleSheet.absoluteFill, !home.available && styles.faded]} />
          )}
          {!home.withheld && home.demo && <Text style={[styles.tag, styles.top]}>{cardWords('demo')}</Text>}
          {!home.available && <Text style={[styles.tag, styles.bottom]}>{messages('noLongerAvailable')}</Text>}
        </View>
        {!home.withheld && <Details card={home} />}
      </Pressable>
      <View style={styles.heart}><Heart home={home} /></View>
    </View>
  )
})

export const HomeCardSkeleton = (): ReactElement => (
  <>
    <Skeleton aspectRatio={PHOTO_RATIO} />
    <Skeleton width="45%" height={26} />
    <Skeleton width="80%" height={18} />
    <Skeleton width="60%" height={18} />
  </>
)

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS },
  pressed: { opacity: 0.8 },
  photo: { alignItems: 'center', justifyContent: 'center', aspectRatio: PHOTO_RATIO },
  faded: { opacity: 0.35 },
  // On a photo, so the same in the light and dark looks.
  tag: { position: 'absolute', left: 10, overflow: 'hidden', paddingHorizontal: 8, paddingVertical: 3, borderRadius: 6, backgroundColor: '#1a1a1a', color: '#fff', fontSize: 13, fontWeight: '600' },
  top: { top: 10 },
  bottom: { bottom: 10 },
  heart: { position: 'absolute', top: 8, right: 8 },
  details: { gap: 2, padding: 14, paddingTop: 10 },
  rents: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between', columnGap: 8 },
  rent: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  title: { fontWeight: '600', letterSpacing: 0 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 8 },
})
