import { defineConfig } from '@playwright/test'
import { systemChromium } from '../scripts/chromium'

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results/runs',
  globalSetup: './support/startStandIn.ts',
  fullyParallel: true,
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    // Tests of loading with no connection allow them.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: systemChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
})
