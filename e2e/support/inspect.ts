import { fileURLToPath } from 'node:url'
import { expect } from '@playwright/test'
import axe from 'axe-core'
import { PHONE } from './fixtures'

const check = async (page, name, fullPage) => {
  const path = fileURLToPath(new URL(`../../test-results/screens/${name}.png`, import.meta.url))
  // This also finishes any fade, in the middle of which contrast would be misjudged.
  await page.screenshot({ path, fullPage, animations: 'disabled' })
  if (!await page.evaluate('Boolean(window.axe)')) {
    await page.evaluate(axe.source)
  }
  await expect.poll(() => page.evaluate(async () => (await window.axe.run({ resultTypes: ['violations'] })).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.slice(0, 3).map((node) => `${id}: ${node.html.slice(0, 300)}\n${node.failureSummary}`))), { message: `axe on ${name}`, timeout: 20_000, intervals: [500, 5_000] }).toEqual([])
  expect(await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth), `${name} scrolls sideways`).toBeLessThanOrEqual(0)
}

/**
 * Fails on anything serious that axe finds, or on sideways scrolling, and saves a picture under test-results/screens.
 * A desktop page is checked again at phone width.
 */
export const inspect = async (page, name, { fullPage = false } = {}) => {
  await check(page, name, fullPage)
  const viewport = page.viewportSize()
  if (viewport.width > PHONE.width) {
    await page.setViewportSize(PHONE)
    await check(page, `${name}-phone`, fullPage)
    await page.setViewportSize(viewport)
  }
}
