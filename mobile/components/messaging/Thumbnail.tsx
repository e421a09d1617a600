import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { serverUrl } from '@latchkey/client/api/serverUrl'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import { Glyph } from '@/components/Glyph'
import { RADIUS, useColours } from '@/theme'

/** A home's first photo, over an icon that stands in while there is none. */
export const Thumbnail = ({ url, size }: { url?: string, size: number }): ReactElement => (
  <View aria-hidden style={[styles.frame, { width: size, height: size, backgroundColor: useColours().surfaceVariant }]}>
    <Glyph name="home-outline" size={size / 2} />
    {url && <Image source={serverUrl(cardPhotoUrl(url))} recyclingKey={url} alt="" style={StyleSheet.absoluteFill} />}
  </View>
)

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS } })
