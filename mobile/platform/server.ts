import type { Platform } from '@latchkey/client/platform'

/** Set when the app is built. `npm run phone` sets it to this machine's address. */
export const SERVER_ORIGIN = (process.env.EXPO_PUBLIC_LATCHKEY_URL ?? 'http://127.0.0.1:4000').replace(/\/+$/, '')

/** Where the app's own links start. */
export const LINK_ROOT: string | undefined = undefined

export const HTTP_OPTIONS: Platform['http'] = {}
