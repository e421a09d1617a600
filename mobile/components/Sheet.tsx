import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { common } from '@latchkey/client/lang/common'
import { COLUMN, GUTTER, RADIUS, useColours } from '@/theme'
import { Heading } from './Heading'
import { RoundButton } from './RoundButton'

interface SheetProps {
  title: string
  onClose: () => void
  children: ReactNode
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode
}

const DRAG_TO_CLOSE = 120
const RISE = 80

/** A sheet over the screen, open for as long as it is drawn. Dragging its head down closes it. */
export const Sheet = ({ title, onClose, children, footer }: SheetProps): ReactElement => {
  const colours = useColours()
  const insets = useSafeAreaInsets()
  const offset = useSharedValue(RISE)
  const moved = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))
  const settle = (): void => offset.set(withTiming(0, { duration: 180 }))
  const drag = Gesture.Pan().runOnJS(true).activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      settle()
      if (translationY > DRAG_TO_CLOSE) {
        onClose()
      }
    })

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onShow={settle} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colours.backdrop }]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={[styles.fill, { minHeight: insets.top + GUTTER }]} />
          <Animated.View style={[styles.sheet, { backgroundColor: colours.surface, paddingBottom: insets.bottom }, moved]}>
            <GestureDetector gesture={drag}>
              <View collapsable={false} style={[styles.head, { borderColor: colours.outlineVariant }]}>
                <Heading style={styles.fill}>{title}</Heading>
                <RoundButton icon="close" label={common('close')} onPress={onClose} />
              </View>
            </GestureDetector>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>{children}</ScrollView>
            {footer && <View style={[styles.footer, { borderColor: colours.outlineVariant }]}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { ...COLUMN, flexShrink: 1, borderTopLeftRadius: 2 * RADIUS, borderTopRightRadius: 2 * RADIUS },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, padding: 8, borderBottomWidth: 1 },
  content: { gap: GUTTER, padding: GUTTER },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12, borderTopWidth: 1 },
})
