import { publishHome, picture, sendPhoto } from '../backend/__tests__/support/publishing'
import { INTERFACES } from './support/accounts'
import { DESKTOP, expect, PHONE, test } from './support/fixtures'
import { inspect } from './support/inspect'
import { completeSignIn, openTab, signInToApp } from './support/signIn'

// Each has a rent of its own, so that no other test's home matches its alert.
const RENTS = { app: 1_711, site: 1_713 }

const button = (page, name) => page.getByRole('button', { name, exact: true })

const saveAlert = async (page, base, query) => {
  await page.goto(`${base}/search?${query}`)
  await button(page, 'Save as alert').click()
}

for (const { name, where, root: base, open } of INTERFACES) {
  const rent = RENTS[name]

  test(`Acceptance check 8: a guest saves an instant alert ${where}, and is emailed a matching home`, async ({ device, server }) => {
    const page = await (name === 'app' ? device(PHONE, { hasTouch: true }) : device(DESKTOP))
    await saveAlert(page, base, `q=Harrogate&radius=5&minRent=${rent}&maxRent=${rent}`)
    const email = await completeSignIn(page, server)
    await expect(page.getByRole('heading', { name: 'Alert saved' })).toBeVisible()
    await expect(page.getByRole('radio', { name: /^Instant/ })).toBeChecked()
    await inspect(page, `${name}-alert-saved`)
    await button(page, 'Done').click()
    await expect(button(page, 'Alert on')).toBeVisible()

    const landlord = await server.signIn({ displayName: 'Lee' })
    const photos = [(await sendPhoto(landlord, await picture(900, 600).jpeg().toBuffer())).body]
    const home = await publishHome(landlord, { title: 'Sunny <b>two-bed</b> near the Stray', postcode: 'HG1 1BS', rentPcm: rent * 100, photos })
    const alertMail = async () => (await server.outbox(email)).find(({ subject }) => subject.startsWith('1 new home for Harrogate'))
    await expect.poll(alertMail, { timeout: 60_000 }).toBeDefined()

    const reader = await device(DESKTOP)
    const { html } = await alertMail()
    await reader.goto('/api/health')
    await reader.setContent(html)
    await expect(reader.getByRole('link', { name: home.title })).toHaveAttribute('href', `${server.url}/homes/${home.id}`)
    await inspect(reader, 'alert-mail')
    await reader.getByRole('link', { name: 'See all' }).click()
    await expect(reader.locator(`a[href="/homes/${home.id}"]`)).toHaveText(home.title)

    await reader.setContent(html)
    await reader.getByRole('link', { name: 'Unsubscribe' }).click()
    await inspect(reader, 'alert-unsubscribe')
    await button(reader, 'Turn off this alert').click()
    await expect(reader.getByRole('heading', { name: 'This alert is off' })).toBeVisible()
    await page.goto(`${base}/alerts`)
    await expect(page.getByRole('switch')).not.toBeChecked()
  })

  test(`an alert is renamed, edited, turned off, run and deleted ${where}`, async ({ device, server }) => {
    const page = await open(device, server, undefined, '/alerts')
    await expect(page.getByText('No alerts yet')).toBeVisible()
    await saveAlert(page, base, 'q=Leeds&radius=3&maxRent=1200&pets=true')
    await page.getByRole('radio', { name: 'Weekly: Mondays, 08:00 UK time' }).click()
    await button(page, 'Done').click()
    await expect(button(page, 'Done')).toHaveCount(0)
    await page.goto(`${base}/alerts`)
    await expect(page.getByText('Homes within 3 miles of the centre of Leeds · Up to £1,200 · Pets allowed')).toBeVisible()
    await expect(page.getByText(/^Weekly: Mondays, 08:00 UK time\. Next on Mon/)).toBeVisible()

    const renamed = `<b>${'W'.repeat(33)}</b>`
    await button(page, 'Rename Leeds').click()
    await page.getByRole('textbox', { name: 'Name' }).fill(' ')
    await button(page, 'Save').click()
    await expect(page.getByText('This is required.')).toBeVisible()
    await page.getByRole('textbox', { name: 'Name' }).fill(renamed)
    await server.faults([{ route: 'PATCH /alerts', status: 403 }])
    await button(page, 'Save').click()
    await expect(page.getByText('You are not allowed to do that.')).toBeVisible()
    await server.faults([])
    await button(page, 'Save').click()

    await button(page, `Edit ${renamed}`).click()
    await page.getByRole('radio', { name: /^Daily/ }).click()
    await inspect(page, `${name}-alert-edit`)
    await page.getByLabel('Min rent').fill('2000')
    await expect(button(page, 'Save')).toBeDisabled()
    await page.getByLabel('Min rent').fill('£900')
    await page.getByLabel('Town, area or postcode').first().fill('york')
    await button(page, 'Save').click()
    await expect(page.getByText(/^Homes within 3 miles of the centre of York.* · £900 to £1,200 · Pets allowed$/)).toBeVisible()
    await inspect(page, `${name}-alerts`)

    await Promise.all([page.waitForResponse((response) => response.request().method() === 'PATCH'), page.getByRole('switch').click()])
    await page.reload()
    await expect(page.getByText('Off. No emails are sent.')).toBeVisible()
    await page.getByText(renamed).click()
    await expect(page).toHaveURL(/\/search\?.*q=York.*minRent=900/)
    await page.goBack()
    await button(page, `Delete ${renamed}`).click()
    await button(page, 'Delete').click()
    await expect(page.getByText('No alerts yet')).toBeVisible()
  })

  test(`a double click saves one alert ${where}, and one deleted on another device leaves the list`, async ({ device, server }) => {
    const renter = await server.signIn()
    const page = await open(device, server, renter.email, '/search?q=York&radius=5')
    await expect(button(page, 'Save as alert')).toBeVisible()
    await button(page, 'Save as alert').evaluate((control) => [control.click(), control.click()])
    await button(page, 'Done').click()
    await page.goto(page.url().replace(/search.*/, 'alerts'))
    await expect(page.getByText('1 of 10 alerts')).toBeVisible()

    // 21 pixels below its middle is off the switch as drawn, and still within a thumb's reach.
    const { x, y, width, height } = await page.getByRole('switch').boundingBox()
    await page.mouse.click(x + width / 2, y + height / 2 + 21)
    await expect(page.getByText('Off. No emails are sent.')).toBeVisible()
    await page.getByRole('switch').click()
    await expect(page.getByRole('switch')).toBeChecked()

    await page.getByRole(name === 'app' ? 'button' : 'link', { name: /^York/ }).press('Enter')
    await expect(page).toHaveURL(/\/search\?.*q=York/)
    await page.goBack()
    await button(page, 'Rename York').click()
    await renter.delete(`/alerts/${(await renter.get('/alerts')).body.items[0].id}`).expect(204)
    await page.getByRole('textbox', { name: 'Name' }).fill('Too late')
    await page.keyboard.press('Enter')
    await expect(page.getByText('That alert no longer exists.')).toBeVisible()
    await expect(page.getByText('No alerts yet')).toBeVisible()
  })
}

test('the same search is saved once, the eleventh alert is refused, and the list is there offline', async ({ app, server }) => {
  const verified = app.waitForResponse('**/auth/verify')
  await signInToApp(app, server)
  const { accessToken } = await (await verified).json()
  for (const maxRent of Array.from({ length: 10 }, (_, index) => (index + 1) * 10_000)) {
    await server.guest.post('/alerts', { name: `Up to ${maxRent / 100}`, placeLabel: 'Work', lat: 53.5, lng: -1.2, radiusMiles: 1, filters: { maxRent }, frequency: 'daily' })
      .auth(accessToken, { type: 'bearer' }).expect(200)
  }
  await saveAlert(app, '/app', 'q=Leeds')
  await expect(app.getByText('You can have up to 10 alerts. Delete one to make room.')).toBeVisible()

  await app.goto('/app/alerts')
  await app.getByText('Up to 500', { exact: true }).click()
  await button(app, 'Alert on').click()
  await expect(app.getByRole('textbox', { name: 'Name' })).toHaveValue('Up to 500')
  await button(app, 'Done').click()
  await app.goBack()
  await app.context().setOffline(true)
  await openTab(app, 'Alerts')
  await expect(app.getByText('10 of 10 alerts')).toBeVisible()
  await app.getByRole('switch').first().click()
  await expect(app.getByText('We couldn\'t reach the server.')).toBeVisible()
  await expect(app.getByRole('switch').first()).toBeChecked()
})
