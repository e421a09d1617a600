/** Waits until a page would load again with no connection. Its device needs `serviceWorkers: 'allow'`. */
export const untilKeptOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated')

/** Runs before a page's own scripts, since a window's listeners are called in the order that they were added. */
export const ignoreOnlineWhileLeaving = () => addEventListener('online', (event) => window.isLeaving && event.stopImmediatePropagation())

/** Chromium ends its offline emulation for a page that is unloading. Told that it was back online, that page would send what it had queued. */
export const reloadOffline = async (page) => {
  await page.evaluate(() => window.isLeaving = true)
  await page.reload()
}
