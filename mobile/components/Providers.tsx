import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ClientProvider } from '@latchkey/client/cache/ClientProvider'
import { THEMES } from '@/theme'
import { Glyph, type GlyphName } from './Glyph'
import { Toasts } from './Toasts'

const PAPER_SETTINGS = { icon: ({ name, size, color }: { name: string, size: number, color?: string }) => <Glyph name={name as GlyphName} size={size} colour={color} /> }

/** All that any screen expects to have around it. */
export const Providers = ({ children }: { children: ReactNode }): ReactElement => (
  <GestureHandlerRootView style={styles.fill}>
    <SafeAreaProvider>
      <ClientProvider>
        <PaperProvider theme={THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'].paper} settings={PAPER_SETTINGS}>
          <StatusBar style="auto" />
          {children}
          <Toasts />
        </PaperProvider>
      </ClientProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
)

const styles = StyleSheet.create({ fill: { flex: 1 } })
