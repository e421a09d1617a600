import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen'
import { COLUMN, GUTTER, useColours } from '@/theme'

/** Controls at the foot of a screen, clear of the home bar unless the keyboard covers that. */
export const FootBar = ({ children }: { children: ReactNode }): ReactElement => {
  const { surface, outlineVariant } = useColours()
  const { bottom } = useSafeAreaInsets()
  return (
    <View style={{ paddingBottom: useKeyboardOpen() ? 0 : bottom, borderTopWidth: 1, borderColor: outlineVariant, backgroundColor: surface }}>
      <View style={styles.controls}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({ controls: { ...COLUMN, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 } })
