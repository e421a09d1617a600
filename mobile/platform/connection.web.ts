import { setOnline } from '@latchkey/client/device/online'

/** The client follows the browser's own events from here on. */
export const watchConnection = (): void => setOnline(navigator.onLine)
