import { toast } from 'react-toastify'
import type { Platform } from '@latchkey/client/platform'

/** The website and the back office share one cookie, so they share what is stored for its user too. */
export const STORAGE_PREFIX = 'latchkey.web.'

export const browserPlatform: Platform = {
  origin: window.location.origin,
  disk: {
    readAll: async () => Object.fromEntries(
      Object.entries<string>(localStorage).filter(([key]) => key.startsWith(STORAGE_PREFIX)).map(([key, value]) => [key.slice(STORAGE_PREFIX.length), value]),
    ),
    write: async (key, value) => localStorage.setItem(STORAGE_PREFIX + key, value),
    remove: async (key) => localStorage.removeItem(STORAGE_PREFIX + key),
  },
  // The same message is never shown twice at once.
  notify: (message, type) => void toast(message, { type, toastId: message }),
}
