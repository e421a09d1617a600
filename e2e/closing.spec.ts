import { busyUser, neighbours } from '../backend/__tests__/closing/lives'
import { newEmail } from '../backend/__tests__/support/callers'
import { INTERFACES } from './support/accounts'
import { expect, test } from './support/fixtures'
import { inspect } from './support/inspect'
import { askForCode, completeSignIn, signInToSite } from './support/signIn'

const closeButton = (page) => page.getByRole('button', { name: 'Close my account' })
const confirmation = (page) => page.getByRole('heading', { name: 'Your account is closed' })
const storedOn = (page) => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }))

const confirmClosing = async (page) => {
  await page.getByLabel('Type DELETE to confirm').fill('DELETE')
  await closeButton(page).click()
}

for (const [index, { name, where, open }] of INTERFACES.entries()) {
  const other = INTERFACES[1 - index]

  test(`Acceptance check 12: closing the account signs out everywhere and ends its alerts, ${where}`, async ({ device, server }) => {
    const others = await neighbours(server)
    const user = await busyUser(server, others, 'Quillfeather', 'instant')
    const second = await other.open(device, server, user.email, '/shortlist')
    const [socket] = await Promise.all([second.waitForEvent('websocket'), second.reload()])
    await socket.waitForEvent('framereceived')
    await expect.poll(() => storedOn(second)).toContain(others.home.id)

    const page = await open(device, server, user.email, '/account')
    await page.getByText('Close account', { exact: true }).click()
    for (const line of ['1 alert', '1 saved home', '1 live listing, with its address, text and photos', 'Your sign-in on 3 devices']) {
      await expect(page.getByText(line, { exact: true })).toBeVisible()
    }
    await inspect(page, `${name}-closing`, { fullPage: true })
    await page.getByLabel('Type DELETE to confirm').fill('DELET')
    await expect(closeButton(page)).toBeDisabled()
    await page.getByLabel('Type DELETE to confirm').fill('Delete ')
    await closeButton(page).click()

    await expect(confirmation(page)).toBeVisible()
    await expect(page.getByText('This account has been closed')).toHaveCount(0)
    await inspect(page, `${name}-closed`)
    await expect(second.getByText('This account has been closed')).toBeVisible()
    await inspect(second, `${other.name}-closed-elsewhere`)
    for (const each of [page, second]) {
      await expect.poll(() => storedOn(each)).not.toMatch(new RegExp(`quillfeather|${user.id}|${others.home.id}|Token`, 'i'))
      await expect.poll(() => each.context().cookies()).toEqual([])
    }
    await user.get('/alerts').expect(401)
    await expect.poll(async () => (await server.outbox(user.email)).map(({ subject }) => subject)).toEqual(['Your Latchkey account is closed'])
    expect((await (await server.signIn({ email: user.email })).get('/alerts')).body.items).toEqual([])
  })

  test(`offline, refused or cut off, it says that nothing was closed, and a lost reply still ends on the confirmation, ${where}`, async ({ device, server }) => {
    const user = await server.signIn()
    await server.faults([{ route: 'GET /account/closure', delayMs: 60_000 }])
    const page = await open(device, server, user.email, '/close-account')
    await expect(page.getByText('Counting what you have…')).toBeVisible()
    const says = async (message) => {
      await confirmClosing(page)
      await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible()
      await user.get('/me').expect(200)
    }

    await page.context().setOffline(true)
    await says('You\'re offline, so nothing was closed.')
    await inspect(page, `${name}-closing-offline`)
    await page.context().setOffline(false)
    await expect(page.getByText(/^Offline\./)).toHaveCount(0)
    for (const [status, message] of [[429, /^Nothing was closed\. .* Try again in 30 seconds/], [403, 'Nothing was closed. You are not allowed'], [503, 'Nothing was closed. We can\'t reach our database']]) {
      await server.faults([{ route: 'DELETE /account', status }])
      await says(message)
    }
    await server.faults([])
    await page.route('**/api/account', (route) => route.abort(), { times: 1 })
    await says('Nothing was closed. We couldn\'t reach the server.')

    await page.route('**/api/account', async (route) => {
      await route.fetch()
      await route.abort()
    })
    await closeButton(page).click()
    await expect(confirmation(page)).toBeVisible()
    await user.get('/me').expect(401)
  })

  test(`when the connection goes with the reply, it does not guess, and confirms on coming back, ${where}`, async ({ device, server }) => {
    const user = await server.signIn()
    const page = await open(device, server, user.email, '/close-account')
    await page.route('**/api/account', async (route) => {
      await page.context().setOffline(true)
      await route.abort()
    })
    await confirmClosing(page)
    await expect(page.getByText('we can\'t tell yet whether your account closed')).toBeVisible()
    await user.delete('/account').expect(204)
    await page.context().setOffline(false)
    await expect(confirmation(page)).toBeVisible()
    await expect(page.getByText('This account has been closed')).toHaveCount(0)
  })

  test(`a device that was signed out before the closing loses its unsent work too, ${where}`, async ({ device, server }) => {
    const { renter, home } = await neighbours(server)
    const page = await open(device, server, renter.email, `/homes/${home.id}`)
    await page.getByRole('button', { name: /^Report/ }).click()
    await page.getByLabel('Details (optional)').fill('Half written')
    const { id } = (await renter.get('/me/sessions')).body.items.find(({ current }) => !current)
    await renter.delete(`/me/sessions/${id}`).expect(204)
    await expect(page.getByText('You have been signed out')).toBeVisible()
    expect(await storedOn(page)).toContain('Half written')

    await renter.delete('/account').expect(204)
    await page.reload()
    await expect(page.getByText('This account has been closed')).toBeVisible()
    await expect.poll(() => storedOn(page)).not.toMatch(new RegExp(`Half written|${renter.id}`))
  })
}

test('a tab whose cookie another tab has used up still says that the account is closed', async ({ site, server }) => {
  const user = await server.signIn()
  // A silent socket, so that the news has to come by an ordinary call.
  await site.routeWebSocket('**/ws', () => undefined)
  await signInToSite(site, server, user.email)
  await user.delete('/account').expect(204)
  await site.context().clearCookies()
  await site.locator('a[href="/alerts"]').first().dispatchEvent('click')
  await expect(site.getByText('This account has been closed')).toBeVisible()
})

test('someone with no app, signed out, finds the page from the footer, signs in by code and closes', async ({ site, server }) => {
  const user = await server.signIn()
  await site.goto('/privacy')
  await site.getByRole('contentinfo').getByRole('link', { name: 'Close your account' }).click()
  await expect(site.getByRole('heading', { name: 'What stays, and for how long' })).toBeVisible()
  await inspect(site, 'site-closing-guest', { fullPage: true })
  await completeSignIn(site, server, user.email)
  await site.keyboard.press('Tab')
  await expect(site.getByRole('button', { name: 'Download my data' })).toBeFocused()
  await confirmClosing(site)
  await expect(confirmation(site)).toBeVisible()
  await site.keyboard.press('Tab')
  await expect(site.getByRole('link', { name: 'Done' })).toBeFocused()
  await user.get('/me').expect(401)
})

test('an unknown email is told that there is no account, and is left with none', async ({ site, server }) => {
  const email = newEmail()
  await site.goto('/close-account')
  const code = await askForCode(site, server, email)
  await site.getByLabel('Six-digit code').fill(code)
  await expect(site.getByRole('alert')).toHaveText('There is no account for this email address.')
  await expect(site.getByRole('textbox', { name: 'Email address' })).toBeFocused()
  await inspect(site, 'site-closing-unknown')
  expect(await site.context().cookies()).toEqual([])
})

test('the sign-in form takes no focus on arrival, and keeps it once it is in use', async ({ site, server }) => {
  await site.goto('/close-account')
  const field = site.getByRole('textbox', { name: 'Email address' })
  await expect(field).toBeVisible()
  await expect(field).not.toBeFocused()
  await field.fill('not an email')
  await site.getByRole('button', { name: 'Send code' }).press('Enter')
  await expect(field).toHaveAttribute('aria-invalid', 'true')
  await expect(field).toBeFocused()

  await askForCode(site, server, newEmail())
  await site.getByRole('button', { name: 'Use a different email' }).press('Enter')
  await expect(field).toBeFocused()
})
