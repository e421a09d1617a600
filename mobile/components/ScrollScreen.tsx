import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN, GUTTER } from '@/theme'
import { AboveKeyboard } from './AboveKeyboard'

/** A screen that scrolls, and stays usable with the keyboard open. */
export const ScrollScreen = ({ children }: { children: ReactNode }): ReactElement => (
  <AboveKeyboard>
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { paddingBottom: useSafeAreaInsets().bottom + 2 * GUTTER }]}>
      {children}
    </ScrollView>
  </AboveKeyboard>
)

const styles = StyleSheet.create({ content: { ...COLUMN, gap: GUTTER, padding: GUTTER } })
