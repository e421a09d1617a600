import { Image } from 'expo-image'
import { useState, type ReactElement } from 'react'
import { Modal, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { serverUrl } from '@latchkey/client/api/serverUrl'
import { cardWords } from '@latchkey/client/cards/describeCard'
import { galleryWords } from '@latchkey/client/homes/words'
import { common } from '@latchkey/client/lang/common'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import type { Photo } from '@latchkey/contract/schemas/listingViews'
import { RoundButton } from '@/components/RoundButton'
import { THEMES, useColours } from '@/theme'
import { PhotoCarousel, type PhotoChoice } from './PhotoCarousel'

export const GALLERY_RATIO = 3 / 2
const TAP_SLOP = 10

/** The card's size shows first, since a list has usually loaded it already. */
const drawPhoto = (fit: 'cover' | 'contain') => ({ url }: Photo, label: string): ReactElement =>
  <Image accessible accessibilityLabel={label} source={serverUrl(url)} placeholder={serverUrl(cardPhotoUrl(url))} contentFit={fit} placeholderContentFit={fit} style={styles.fill} />

const PhotoViewer = ({ onClose, ...choice }: PhotoChoice & { onClose: () => void }): ReactElement => {
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={galleryWords('gallery')} onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.fill}>
          <PhotoCarousel {...choice} draw={drawPhoto('contain')} />
          <View style={[styles.corner, styles.top]}><RoundButton raised icon="close" label={common('close')} onPress={onClose} /></View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  )
}

/** A home's photos. A tap opens them on the full screen. */
export const Gallery = ({ photos }: { photos: Photo[] }): ReactElement => {
  const [chosen, onChange] = useState(0)
  const [enlarged, setEnlarged] = useState(false)
  const choice = { photos, index: Math.min(chosen, photos.length - 1), onChange }
  const tappable = (photo: Photo, label: string): ReactElement => (
    <GestureDetector touchAction="pan-y" gesture={Gesture.Tap().runOnJS(true).maxDistance(TAP_SLOP).onStart(() => setEnlarged(true))}>
      <View collapsable={false} style={styles.fill}>{drawPhoto('cover')(photo, label)}</View>
    </GestureDetector>
  )
  return (
    <View style={[styles.frame, { backgroundColor: useColours().outlineVariant }]}>
      {photos.length === 0 ? <Text>{cardWords('noPhoto')}</Text> : (
        <>
          <PhotoCarousel {...choice} draw={tappable} />
          <View style={[styles.corner, styles.bottom]}><RoundButton raised icon="fullscreen" label={galleryWords('enlarge')} onPress={() => setEnlarged(true)} /></View>
        </>
      )}
      {enlarged && <PhotoViewer {...choice} onClose={() => setEnlarged(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { alignItems: 'center', justifyContent: 'center', aspectRatio: GALLERY_RATIO },
  viewer: { flex: 1, backgroundColor: THEMES.dark.paper.colors.background },
  corner: { position: 'absolute', right: 8 },
  top: { top: 8 },
  bottom: { bottom: 8 },
})
