import { randomUUID } from 'node:crypto'
import { test as base, expect } from '@playwright/test'
import { callerAt, signInAt } from '../../backend/__tests__/support/callers'
import { readOutbox } from '../../backend/__tests__/support/outbox'
import { ignoreOnlineWhileLeaving } from './offline'

export const PHONE = { width: 360, height: 740 }
export const DESKTOP = { width: 1280, height: 860 }

export const test = base.extend({
  /** The shared stand-in. `faults([{ route, status, delayMs }])` applies to this test's pages alone. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const where = { url: process.env.STAND_IN_URL, dataDir: process.env.STAND_IN_DATA_DIR }
    const tag = randomUUID()
    const guest = callerAt(where.url)
    await use({
      ...where,
      tag,
      guest,
      signIn: (who) => signInAt(where, who),
      outbox: (to) => readOutbox(where.dataDir, to),
      faults: (faults) => guest.put('/stand-in/faults', faults).set('X-Stand-In', tag).expect(204),
    })
  },

  /** Opens a page on a device of its own. The test fails if the page throws, breaks the content policy or calls another host. */
  device: async ({ browser, server }, use) => {
    const contexts = []
    const faults = []
    await use(async (viewport, { baseURL = server.url, ...options } = {}) => {
      const context = await browser.newContext({ baseURL, viewport, extraHTTPHeaders: { 'X-Stand-In': server.tag }, ...options })
      contexts.push(context)
      await context.addInitScript(ignoreOnlineWhileLeaving)
      context.on('weberror', (thrown) => faults.push(`Uncaught: ${thrown.error().stack}`))
      context.on('console', (line) => line.text().includes('Content Security Policy') && faults.push(line.text()))
      context.on('request', (request) => /^https?:/.test(request.url()) && !request.url().startsWith(baseURL) && faults.push(`Another host: ${request.url()}`))
      return context.newPage()
    })
    await Promise.all(contexts.map((context) => context.close()))
    expect(faults).toEqual([])
  },

  /** A phone, for the app at `/app`. */
  app: async ({ device }, use) => use(await device(PHONE, { hasTouch: true })),

  /** A desktop browser, for the website and the back office. */
  site: async ({ device }, use) => use(await device(DESKTOP)),
})

export { expect }
