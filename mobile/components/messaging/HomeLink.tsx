import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { subjectOf } from '@latchkey/client/messaging/inboxRow'
import type { ListingOrWithheld } from '@latchkey/contract/schemas/listingViews'
import { Glyph } from '@/components/Glyph'
import { TOUCH_TARGET, useColours } from '@/theme'
import { Thumbnail } from './Thumbnail'

/** The home that a conversation or an enquiry is about, leading to its screen. */
export const HomeLink = ({ listing }: { listing: ListingOrWithheld }): ReactElement => {
  const colours = useColours()
  const navigation = useNavigation()
  const { title, photoUrl, notice, facts } = subjectOf(listing)
  const caption = notice ?? facts
  return (
    <TouchableRipple role="link" onPress={() => navigation.navigate('Listing', { id: listing.id }, { pop: true })}>
      <View style={styles.row}>
        <Thumbnail url={photoUrl} size={TOUCH_TARGET} />
        <View style={styles.fill}>
          <Text variant="titleSmall" numberOfLines={1}>{title}</Text>
          {caption && <Text variant="bodyMedium" numberOfLines={1} style={{ color: notice ? colours.error : colours.onSurfaceVariant }}>{caption}</Text>}
        </View>
        <Glyph name="chevron-right" size={24} />
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 12 }, fill: { flex: 1 } })
