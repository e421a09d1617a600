import { RouterProvider } from 'react-router/dom'
import { LiveMessages } from '@latchkey/client/messaging/live'
import { startHearts } from '@latchkey/client/shortlist/hearts'
import { mountSite } from '@latchkey/web-ui/mountSite'
import { router } from '@/router'

const OFFLINE_COPY_AFTER_MS = 3_000

void mountSite(<><RouterProvider router={router} /><LiveMessages /></>).then(startHearts)

// The offline copy of the site waits until the first page has had the connection to itself.
if (import.meta.env.PROD) {
  setTimeout(() => void navigator.serviceWorker?.register('/sw.js').catch(() => undefined), OFFLINE_COPY_AFTER_MS)
}
