import { flushOfflineCache } from '@latchkey/client/cache/offlineCache'
import { loadDevice } from '@latchkey/client/device/deviceStore'
import { loadTokens } from '@latchkey/client/session/tokens'
import { PREFIX, TOKENS } from './appPlatform'
import './browserPage.css'

/** Tabs share one disk, so a tab that did not follow the others would write over their unsent messages. */
const followOtherTab = ({ key }: StorageEvent): void => {
  if (key === null || key === TOKENS) {
    void loadTokens()
  }
  if (key === null || key.startsWith(PREFIX)) {
    void loadDevice()
  }
}

/** react-native-web lets Space press only a button. */
const chooseBySpace = (event: KeyboardEvent): void => {
  if (event.key === ' ' && event.target instanceof HTMLElement && event.target.matches('[role=radio], [role=checkbox], [role=menuitem]')) {
    event.preventDefault()
    event.target.click()
  }
}

/** What a page in a browser needs, and an app on a phone does not. */
export const watchBrowserPage = (): void => {
  window.addEventListener('pagehide', flushOfflineCache)
  window.addEventListener('storage', followOtherTab)
  window.addEventListener('keydown', chooseBySpace)
}
