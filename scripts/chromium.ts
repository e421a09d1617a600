import which from 'which'
import { ensureDebianPackage } from './debian'
import { startNode, succeeds, TOOLS } from './shell'

/** The system's browser, if it has one. Otherwise Playwright uses its own. */
export const systemChromium = (): string | undefined =>
  ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true })).find(Boolean) ?? undefined

/** Installs Debian's Chromium where that needs no password, and Playwright's own build elsewhere. */
export const ensureChromium = async (): Promise<void> => {
  if (!systemChromium()) {
    ensureDebianPackage('chromium', ['chromium', 'fonts-liberation'])
  }
  if (!systemChromium() && !await succeeds(startNode([TOOLS.playwright, 'install', 'chromium']))) {
    throw new Error('Chromium is not installed and could not be fetched. Put chromium on PATH.')
  }
}
