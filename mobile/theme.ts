import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native'
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper'

export const RADIUS = 10
export const GUTTER = 16
export const TOUCH_TARGET = 44
/** Content stays a readable column on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const

interface Extras { heart: string, success: string, warning: string, onWarning: string }

export type AppTheme = MD3Theme & { colors: Extras }

const LIGHT = {
  primary: '#0d63c9',
  onPrimary: '#ffffff',
  primaryContainer: '#e1edfc',
  onPrimaryContainer: '#073a77',
  background: '#f6f7f9',
  surface: '#ffffff',
  surfaceVariant: '#eceef2',
  onSurface: '#1a1a1a',
  onSurfaceVariant: '#535861',
  outline: '#767c87',
  outlineVariant: '#dcdfe4',
  error: '#b3261e',
  heart: '#c81e45',
  success: '#1b6e37',
  warning: '#f7b644',
  onWarning: '#1a1a1a',
}

const DARK: typeof LIGHT = {
  primary: '#8bbcfa',
  onPrimary: '#04264f',
  primaryContainer: '#12396b',
  onPrimaryContainer: '#dbe9fd',
  background: '#101216',
  surface: '#1b1e24',
  surfaceVariant: '#292d35',
  onSurface: '#f1f2f4',
  onSurfaceVariant: '#b4b9c2',
  outline: '#8b919c',
  outlineVariant: '#363b45',
  error: '#f5a9a3',
  heart: '#ff7d9a',
  success: '#82d69e',
  warning: '#f7b644',
  onWarning: '#1a1a1a',
}

const paperTheme = (base: MD3Theme, colours: typeof LIGHT): AppTheme => ({
  ...base,
  roundness: RADIUS / 5,
  colors: {
    ...base.colors,
    ...colours,
    onBackground: colours.onSurface,
    secondaryContainer: colours.primaryContainer,
    onSecondaryContainer: colours.onPrimaryContainer,
    backdrop: 'rgba(0, 0, 0, 0.5)',
    // Paper would tint raised surfaces purple.
    elevation: { level0: 'transparent', level1: colours.surface, level2: colours.surface, level3: colours.surface, level4: colours.surface, level5: colours.surface },
  },
})

const navigationTheme = (base: Theme, colours: typeof LIGHT): Theme => ({
  ...base,
  colors: { primary: colours.primary, background: colours.background, card: colours.surface, text: colours.onSurface, border: colours.outlineVariant, notification: LIGHT.heart },
})

export const THEMES = {
  light: { paper: paperTheme(MD3LightTheme, LIGHT), navigation: navigationTheme(DefaultTheme, LIGHT) },
  dark: { paper: paperTheme(MD3DarkTheme, DARK), navigation: navigationTheme(DarkTheme, DARK) },
}

/** The colours of the light or dark look, whichever is on. */
export const useColours = (): AppTheme['colors'] => useTheme<AppTheme>().colors
