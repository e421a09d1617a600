import { readFile } from 'node:fs/promises'
import { enquire, neighbours, report } from '../backend/__tests__/closing/lives'
import { newEmail } from '../backend/__tests__/support/callers'
import { runCli } from '../backend/__tests__/support/processes'
import { INTERFACES } from './support/accounts'
import { DESKTOP, expect, PHONE, test } from './support/fixtures'
import { inspect } from './support/inspect'
import { signInToSite } from './support/signIn'

for (const { name, where, open } of INTERFACES) {
  test(`Account shows and changes the name, preferences, blocks, reports and devices, ${where}`, async ({ device, server }) => {
    const { landlord, home } = await neighbours(server)
    await landlord.patch('/me', { displayName: 'W'.repeat(60) }).expect(200)
    const elsewhere = await server.signIn({ email: newEmail('a-rather-long-address-that-has-to-wrap-somewhere') })
    await report(elsewhere, 'listing', home, { reason: 'misleading' })
    await enquire(elsewhere, home)
    await elsewhere.post('/blocks', { userId: landlord.id }).expect(204)
    const page = await open(device, server, elsewhere.email, '/account')

    await expect(page.getByText(elsewhere.email)).toBeVisible()
    await expect(page.getByText(/^Misleading, reported on/)).toBeVisible()
    await expect(page.getByText('Received')).toBeVisible()
    await expect(page.getByText('This device', { exact: true })).toBeVisible()
    await inspect(page, `${name}-account`, { fullPage: true })
    await page.getByRole('heading', { name: 'My reports' }).evaluate((heading) => heading.scrollIntoView({ block: 'center' }))
    await inspect(page, `${name}-account-lists`)

    const nameField = page.getByRole('textbox', { name: 'Name' })
    await nameField.fill('   ')
    await page.getByRole('button', { name: 'Save name' }).click()
    await expect(page.getByRole('alert').filter({ hasText: 'This is required.' })).toBeVisible()
    await nameField.fill('  Siân  <b>O\'Neill</b> ')
    await nameField.press('Enter')
    await expect(nameField).toHaveValue('Siân <b>O\'Neill</b>')
    await page.getByRole('switch', { name: 'Push for messages' }).click()
    await expect.poll(async () => (await elsewhere.get('/me')).body).toMatchObject({ displayName: 'Siân <b>O\'Neill</b>', pushMessages: false, emailMessages: true })

    await page.getByRole('button', { name: /^Unblock W+$/ }).click()
    await expect(page.getByText('You haven\'t blocked anyone.')).toBeVisible()

    const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: 'Download my data' }).click()])
    expect(download.suggestedFilename()).toMatch(/^latchkey-data-[\d-]+\.json$/)
    const text = await readFile(await download.path(), 'utf8')
    expect(text).toContain(`\n    "email": "${elsewhere.email}",\n`)
    expect(JSON.parse(text).reports).toHaveLength(1)

    await page.getByRole('button', { name: 'Sign out Unknown device' }).click()
    await expect(page.getByText('Unknown device')).toHaveCount(0)
    await elsewhere.get('/me').expect(401)
    await page.getByRole('main').or(page.locator('#root')).last().getByRole('button', { name: 'Sign out', exact: true }).click()
    await expect(page.getByText(elsewhere.email)).toHaveCount(0)
  })

  test(`Account says when it is slow, refused or asked too often, and loses nothing, ${where}`, async ({ device, server }) => {
    await server.faults([
      { route: 'GET /blocks', delayMs: 60_000 },
      { route: 'GET /reports', status: 403 },
      { route: 'GET /me/sessions', status: 429 },
      { route: 'GET /me/export', status: 429 },
      { route: 'PATCH /me', status: 403 },
    ])
    const page = await open(device, server, newEmail(), '/account')
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(1)
    await expect(page.getByText('We couldn\'t load this. You are not allowed to do that.')).toBeVisible()
    await expect(page.getByText(/We couldn't load this\. .* Try again in 30 seconds\./)).toBeVisible()

    await page.getByRole('textbox', { name: 'Name' }).fill('Sam')
    await page.getByRole('button', { name: 'Save name' }).click()
    await page.getByText('Email for messages').click()
    await expect(page.getByText('That wasn\'t saved. You are not allowed to do that.')).toHaveCount(2)
    await expect(page.getByRole('switch', { name: 'Email for messages' })).toBeChecked()
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Sam')
    await page.getByRole('button', { name: 'Download my data' }).click()
    await expect(page.getByText(/^Nothing was downloaded\. .* Try again in 30 seconds\./)).toBeVisible()
    await inspect(page, `${name}-account-trouble`, { fullPage: true })

    await server.faults([])
    await page.getByText('We couldn\'t load this. You are not').locator('..').getByRole('button', { name: 'Try again' }).click()
    await expect(page.getByText('You haven\'t reported anything.')).toBeVisible()
  })

  test(`a suspended user reads why, and can close but not shed it, ${where}`, async ({ device, server }) => {
    const [user, moderator] = await Promise.all([server.signIn(), server.signIn()])
    expect((await runCli(['moderator', 'add', moderator.email], { LATCHKEY_DATA_DIR: server.dataDir })).code).toBe(0)
    await moderator.post(`/admin/accounts/${user.id}/suspend`, { reason: 'Asked for money before a viewing.' }).expect(204)
    const page = await open(device, server, user.email, '/account')
    await expect(page.getByText('The reason given: Asked for money before a viewing.')).toBeVisible()
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveCount(0)
    await expect(page.getByRole('switch')).toHaveCount(0)
    await expect(page.getByRole('button', { name: 'Download my data' })).toBeVisible()
    await inspect(page, `${name}-account-suspended`)
    await page.getByText('Close account', { exact: true }).click()
    await page.getByLabel('Type DELETE to confirm').fill('delete')
    await page.getByRole('button', { name: 'Close my account' }).click()
    await expect(page.getByRole('heading', { name: 'Your account is closed' })).toBeVisible()
    expect((await (await server.signIn({ email: user.email })).get('/me')).body.status).toBe('suspended')
  })
}

for (const { name, where, root, open } of INTERFACES) {
  test(`the credits name each source and its licence, ${where}`, async ({ device }) => {
    const page = await device(name === 'app' ? PHONE : DESKTOP)
    await page.goto(`${root}/credits`)
    for (const credit of ['Contains OS data © Crown copyright', '© OpenStreetMap contributors', 'Licence: LGPL-3.0']) {
      await expect(page.getByText(credit).first()).toBeAttached()
    }
    await inspect(page, `${name}-credits`)
  })

  test(`a report needs a reason, survives a refusal and a dismissal, and is then listed, ${where}`, async ({ device, server }) => {
    const { renter, home } = await neighbours(server)
    const page = await open(device, server, renter.email, `/homes/${home.id}`)
    const openSheet = () => page.getByRole('button', { name: /^Report/ }).click()
    const submit = () => page.getByRole('button', { name: 'Submit' }).click()
    await openSheet()
    await submit()
    await expect(page.getByText('Choose a reason.')).toBeVisible()
    await page.getByRole('radio', { name: 'Already let' }).click()
    await page.getByLabel('Details (optional)').fill('The agent says it went last week.')
    for (const [status, message] of [[403, 'You are not allowed to do that.'], [429, 'Try again in 30 seconds.']]) {
      await server.faults([{ route: 'POST /reports', status }])
      await submit()
      await expect(page.getByText(message)).toBeVisible()
    }
    await inspect(page, `${name}-report`)

    await page.keyboard.press('Escape')
    await expect(page.getByRole('radio')).toHaveCount(0)
    await server.faults([{ route: 'POST /reports', delayMs: 300 }])
    await openSheet()
    await expect(page.getByRole('radio', { name: 'Already let' })).toBeChecked()
    await submit()
    await expect(page.getByText('Thanks, our team will review this.')).toBeVisible()
    await inspect(page, `${name}-report-sent`)
    await page.getByRole('button', { name: 'Done' }).click()
    expect((await renter.get('/reports/mine')).body.items).toMatchObject([{ targetId: home.id, reason: 'alreadyLet', details: 'The agent says it went last week.' }])
  })
}

test('the privacy page quotes the real periods, and leads to closing', async ({ site }) => {
  await site.goto('/privacy')
  await expect(site.getByText('until 90 days after they are settled')).toBeVisible()
  await expect(site.getByRole('main')).not.toContainText('undefined')
  await inspect(site, 'site-privacy', { fullPage: true })
  await site.getByRole('main').getByRole('link', { name: 'Close your account' }).click()
  await expect(site).toHaveURL('/close-account')
})

test('with no connection the website cannot sign out, and says that it has not', async ({ site, server }) => {
  await signInToSite(site, server)
  await site.goto('/account')
  const signOut = site.getByRole('main').getByRole('button', { name: 'Sign out', exact: true })
  await expect(signOut).toBeVisible()
  await site.context().setOffline(true)
  await signOut.click()
  await expect(site.getByText('You are still signed in, and nothing was removed.')).toBeVisible()
})
