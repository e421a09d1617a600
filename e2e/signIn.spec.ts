import { newEmail } from '../backend/__tests__/support/callers'
import { expect, test } from './support/fixtures'
import { inspect } from './support/inspect'
import { askForCode, completeSignIn, openTab, signInToApp, signInToSite } from './support/signIn'

const otherThan = (code) => code === '111111' ? '222222' : '111111'

const lockOut = async (page, server, name) => {
  const email = newEmail()
  await inspect(page, `${name}-sign-in`)
  const code = await askForCode(page, server, email)
  const boxes = page.getByLabel('Six-digit code')
  await expect(page.getByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled()
  for (let tries = 0; tries < 5; tries++) {
    await Promise.all([page.waitForResponse('**/auth/verify'), boxes.pressSequentially(otherThan(code))])
    await expect(page.getByRole('alert')).toContainText(tries < 4 ? 'That code is wrong' : 'try again in 15 minutes')
  }
  await expect(boxes).not.toBeEditable()
  await inspect(page, `${name}-locked`)
  await server.guest.post('/auth/verify', { email, code }).expect(429)

  await page.reload()
  await page.getByRole('textbox', { name: 'Email address' }).fill(email)
  await page.getByRole('button', { name: 'Send code' }).click()
  await expect(page.getByRole('alert')).toContainText('try again in 15 minutes')
}

test('Acceptance check 10: five wrong codes lock sign-in for 15 minutes, in the app', async ({ app, server }) => {
  await app.goto('/app/sign-in')
  await lockOut(app, server, 'app')
})

test('Acceptance check 10: five wrong codes lock sign-in for 15 minutes, on the website', async ({ site, server }) => {
  await site.goto('/sign-in')
  await lockOut(site, server, 'site')
})

test('a pasted code fills the boxes and is sent once', async ({ app, server }) => {
  const sent = []
  app.on('request', (request) => request.url().endsWith('/auth/verify') && sent.push(request.postDataJSON().code))
  await app.goto('/app/shortlist')
  await app.getByRole('button', { name: 'Sign in' }).click()
  const code = await askForCode(app, server, newEmail())
  await app.getByLabel('Six-digit code').focus()
  await app.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)}\n`)
  await expect(app.getByRole('button', { name: 'Search for homes' })).toBeVisible()
  expect(sent).toEqual([code])
})

test('a bad email is named, and what was typed stays', async ({ site }) => {
  await site.goto('/sign-in')
  await site.getByRole('textbox', { name: 'Email address' }).fill('sam@example')
  await site.keyboard.press('Enter')
  await expect(site.getByRole('alert')).toHaveText('Enter an email address, like name@example.com.')
  await expect(site.getByRole('textbox', { name: 'Email address' })).toHaveValue('sam@example')
})

test('the app\'s web build does not borrow the website\'s session', async ({ site, server }) => {
  await signInToSite(site, server)
  const checked = site.waitForResponse((response) => response.url().endsWith('/auth/session') && response.request().resourceType() === 'fetch')
  await site.goto('/app/')
  expect(await (await checked).json()).toEqual({ user: null })
  await openTab(site, 'Shortlist')
  await site.getByRole('button', { name: 'Sign in' }).click()
  await completeSignIn(site, server)
  await inspect(site, 'app-wide-shortlist-empty')
})

test('someone who is signed in is not asked again by a link to sign-in', async ({ app, server }) => {
  await signInToApp(app, server)
  await app.goto('/app/sign-in')
  await expect(app.getByRole('tab', { name: 'Shortlist' })).toBeVisible()
  await expect(app.getByRole('textbox', { name: 'Email address' })).toHaveCount(0)
})

test('an expired token is refreshed unseen', async ({ app, server }) => {
  await signInToApp(app, server)
  const expired = { status: 401, json: { code: 'token_expired', message: 'Expired' } }
  await app.route('**/api/shortlist*', (route) => route.fulfill(expired), { times: 1 })
  await Promise.all([app.waitForResponse('**/auth/refresh'), openTab(app, 'Shortlist')])
  await expect(app.getByRole('button', { name: 'Search for homes' })).toBeVisible()
})
