import { expect } from '@playwright/test'
import { newEmail } from '../../backend/__tests__/support/callers'
import { codeBroughtBy } from '../../backend/__tests__/support/outbox'

/** Asks for a code on the sign-in form that is showing, in the app or on the website, and gives it. */
export const askForCode = async (page, server, email) => {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email)
  return codeBroughtBy(server.dataDir, email, () => page.getByRole('button', { name: 'Send code' }).click())
}

/** Completes the sign-in form that is showing, and gives the email that it used. */
export const completeSignIn = async (page, server, email = newEmail()) => {
  const code = await askForCode(page, server, email)
  await page.getByLabel('Six-digit code').fill(code)
  await expect(page.getByLabel('Six-digit code')).toHaveCount(0)
  return email
}

export const signInToApp = async (page, server, email?) => {
  await page.goto('/app/sign-in')
  return completeSignIn(page, server, email)
}

export const signInToSite = async (page, server, email?) => {
  await page.goto('/sign-in')
  return completeSignIn(page, server, email)
}

/** Goes to one of the app's tabs. */
export const openTab = (page, name) => page.getByRole('tab', { name }).click()
