import AsyncStorage from '@react-native-async-storage/async-storage'
import Toast from 'react-native-toast-message'
import type { Platform } from '@latchkey/client/platform'
import { deleteSecret, readSecret, writeSecret } from './secrets'
import { HTTP_OPTIONS, SERVER_ORIGIN } from './server'

export const PREFIX = 'latchkey.app.'
export const TOKENS = 'latchkey.tokens'

export const appPlatform: Platform = {
  origin: SERVER_ORIGIN,
  http: HTTP_OPTIONS,
  disk: {
    readAll: async () => {
      const stored = await AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)))
      return Object.fromEntries(stored.map(([key, value]) => [key.slice(PREFIX.length), value ?? '']))
    },
    write: (key, value) => AsyncStorage.setItem(PREFIX + key, value),
    remove: (key) => AsyncStorage.removeItem(PREFIX + key),
  },
  vault: {
    // A keychain that cannot be read means signing in again, not a blank screen.
    read: async () => JSON.parse(await readSecret(TOKENS).catch(() => null) ?? 'null'),
    write: (tokens) => tokens ? writeSecret(TOKENS, JSON.stringify(tokens)) : deleteSecret(TOKENS),
  },
  notify: (message, tone) => Toast.show({ type: 'message', text1: message, props: { tone } }),
}
