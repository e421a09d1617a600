import { focusManager } from '@tanstack/react-query'
import { startOfflineCache } from './cache/offlineCache'
import { queryClient } from './cache/queryClient'
import { loadDevice } from './device/deviceStore'
import { onConnectionChange } from './device/online'
import { setPlatform, type Platform } from './platform'
import { checkSession } from './session/checkSession'
import { onAccountChange, onSessionEnded } from './session/session'
import { loadTokens } from './session/tokens'

const followAccount = (_userId: string | null, previousId: string | null): void => {
  if (previousId) {
    // What one user was shown, addresses included, must not reach the next.
    queryClient.getMutationCache().clear()
    void queryClient.resetQueries()
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 })
  } else {
    // A guest who signs in keeps their place, and the same screens gain their hearts.
    void queryClient.invalidateQueries()
  }
}

/** Readies the session and the cache from the device alone, so that the first screen needs no connection. */
export const startClient = async (platform: Platform): Promise<void> => {
  setPlatform(platform)
  await Promise.all([loadDevice(), loadTokens()])
  startOfflineCache()
  onAccountChange(followAccount)
  onSessionEnded(checkSession)

  const checkIf = (back: boolean): void => void (back && checkSession())
  onConnectionChange(checkIf)
  focusManager.subscribe(checkIf)
  checkIf(true)
}
