import { AppState } from 'react-native'
import { flushOfflineCache } from '@latchkey/client/cache/offlineCache'
import { setInFront } from '@latchkey/client/device/online'

/** Refreshes on coming to the front, and saves on leaving it, since the app may then be killed with no warning. */
export const watchAppState = (): void => void AppState.addEventListener('change', (state) => {
  setInFront(state === 'active')
  flushOfflineCache()
})
