import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import { APP_LINK_PATHS, DEFAULT_APP_ID, PRODUCT_NAME } from '../packages/contract/src/product'

const { EXPO_PUBLIC_LATCHKEY_URL: serverUrl, LATCHKEY_APP_ID: appId = DEFAULT_APP_ID, LATCHKEY_ANDROID_MAP_KEY: mapKey } = process.env

/** Links to a home, a search or a conversation open the app, where the server is on HTTPS. */
const linkHost = serverUrl?.startsWith('https:') ? new URL(serverUrl).host : undefined

const config: ExpoConfig = {
  name: PRODUCT_NAME,
  slug: 'latchkey',
  scheme: 'latchkey',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
  },
  android: {
    package: appId,
    // A backup would carry revealed addresses off the device.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#0d63c9' },
    intentFilters: linkHost
      ? [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data: APP_LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })) }]
      : [],
  },
  web: { favicon: './assets/icon.png', lang: 'en-GB' },
  plugins: [
    'expo-secure-store',
    'expo-notifications',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: '#0d63c9' }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
  ],
  extra: { hasAndroidMapKey: Boolean(mapKey) },
  experiments: { baseUrl: '/app' },
}

export default config
