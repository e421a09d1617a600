import CssBaseline from '@mui/material/CssBaseline'
import { ThemeProvider } from '@mui/material/styles'
import { startTransition, StrictMode, type ReactElement } from 'react'
import { createRoot } from 'react-dom/client'
import { ToastContainer } from 'react-toastify'
import { ClientProvider } from '@latchkey/client/cache/ClientProvider'
import { flushOfflineCache } from '@latchkey/client/cache/offlineCache'
import { loadDevice } from '@latchkey/client/device/deviceStore'
import { setOnline } from '@latchkey/client/device/online'
import { startClient } from '@latchkey/client/startClient'
import { browserPlatform, STORAGE_PREFIX } from './browserPlatform'
import { theme } from './theme'

/** Starts the shared client in a browser, and draws a site inside the theme. */
export const mountSite = async (site: ReactElement): Promise<void> => {
  setOnline(navigator.onLine)
  await startClient(browserPlatform)
  window.addEventListener('pagehide', flushOfflineCache)
  // Tabs share a session, so signing in or out in one shows in all.
  window.addEventListener('storage', ({ key }) => void ((key ?? STORAGE_PREFIX).startsWith(STORAGE_PREFIX) && loadDevice()))

  const root = createRoot(document.getElementById('root') as HTMLElement)
  // As a transition the first render goes in slices, between which the browser can paint and scroll.
  startTransition(() => root.render(
    <StrictMode>
      <ThemeProvider theme={theme}>
        <CssBaseline />
        <ClientProvider>{site}</ClientProvider>
        <ToastContainer position="bottom-center" theme="dark" hideProgressBar />
      </ThemeProvider>
    </StrictMode>,
  ))
}
