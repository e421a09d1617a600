import { useEffect, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View, type LayoutRectangle } from 'react-native'
import { Text } from 'react-native-paper'
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel'
import { galleryWords } from '@latchkey/client/homes/words'
import type { Photo } from '@latchkey/contract/schemas/listingViews'
import { RoundButton } from '@/components/RoundButton'
import { useColours } from '@/theme'

export interface PhotoChoice { photos: Photo[], index: number, onChange: (index: number) => void }

const SWIPE_FROM = 10
const PHOTOS_MOUNTED = 3

/** Sideways only, so that the screen still scrolls under a thumb that starts on a photo. */
const swipeSideways = (pan: CarouselPanGesture): void => {
  pan.activeOffsetX([-SWIPE_FROM, SWIPE_FROM]).failOffsetY([-SWIPE_FROM, SWIPE_FROM]).config.touchAction = 'pan-y'
}

/** Photos to swipe through, with arrows for those who cannot. It fills its parent. */
export const PhotoCarousel = ({ photos, index, onChange, draw }: PhotoChoice & { draw: (photo: Photo, label: string) => ReactElement }): ReactElement => {
  const colours = useColours()
  const carousel = useRef<CarouselRef>(null)
  const [frame, setFrame] = useState<LayoutRectangle>()
  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) {
      carousel.current?.scrollTo({ index, animated: true })
    }
  }, [index])
  const total = photos.length

  return (
    <View style={StyleSheet.absoluteFill} testID="photos" onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}>
      {frame && (
        <Carousel
          ref={carousel}
          data={photos}
          loop={false}
          defaultIndex={index}
          renderWindowSize={PHOTOS_MOUNTED}
          onConfigurePanGesture={swipeSideways}
          onSnapToItem={onChange}
          renderItem={({ item, index: at }) => draw(item, galleryWords('photo', { number: at + 1, total }))}
          style={{ width: frame.width, height: frame.height }}
        />
      )}
      {index > 0 && <View style={[styles.arrow, styles.left]}><RoundButton raised icon="chevron-left" label={galleryWords('previous')} onPress={() => onChange(index - 1)} /></View>}
      {index < total - 1 && <View style={[styles.arrow, styles.right]}><RoundButton raised icon="chevron-right" label={galleryWords('next')} onPress={() => onChange(index + 1)} /></View>}
      {total > 1 && <Text aria-live="polite" style={[styles.count, { backgroundColor: colours.surface }]}>{galleryWords('position', { number: index + 1, total })}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', top: '50%', transform: [{ translateY: '-50%' }] },
  left: { left: 8 },
  right: { right: 8 },
  count: { position: 'absolute', left: 10, bottom: 10, overflow: 'hidden', paddingHorizontal: 8, paddingVertical: 3, borderRadius: 6, fontWeight: '600' },
})
