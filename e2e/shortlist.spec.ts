import { publishHome } from '../backend/__tests__/support/publishing'
import { expect, PHONE, test } from './support/fixtures'
import { inspect } from './support/inspect'
import { reloadOffline, untilKeptOffline } from './support/offline'
import { searchInApp } from './support/search'
import { completeSignIn, openTab, signInToApp, signInToSite } from './support/signIn'

const hearts = (page, name) => page.getByRole('button', { name }).filter({ visible: true })
const savedIds = async (user) => (await user.get('/shortlist')).body.items.map((home) => home.id)

/** A renter with two saved homes, one of which has since been let. */
const renterWithShortlist = async (server) => {
  const [landlord, renter] = [await server.signIn(), await server.signIn()]
  const [kept, gone] = [await publishHome(landlord, { title: 'Still to let' }), await publishHome(landlord, { title: 'Gone already' })]
  for (const home of [kept, gone]) {
    await renter.put(`/shortlist/${home.id}`).expect(204)
  }
  await landlord.patch(`/listings/${gone.id}`, { status: 'let' }).expect(200)
  return { renter, kept }
}

test('Acceptance check 2: a guest taps a heart, signs in, and the home is in the shortlist', async ({ app, server }) => {
  await app.goto('/app/')
  await searchInApp(app, 'Leeds')
  const card = app.getByRole('link', { name: /a month/ }).first()
  const [rent] = /£[\d,]+/.exec(await card.textContent())
  await hearts(app, 'Save to shortlist').first().click()
  await completeSignIn(app, server)
  await expect(hearts(app, 'Remove from shortlist')).toHaveCount(1)
  await app.goBack()
  await openTab(app, 'Shortlist')
  await expect(app.getByRole('link', { name: /a month/ })).toHaveCount(1)
  await expect(app.getByRole('link', { name: /a month/ })).toContainText(rent)
})

test('Acceptance check 3: a home saved in the app is in the shortlist on the website', async ({ app, site, server }) => {
  const home = await publishHome(await server.signIn(), { title: 'Saved on a phone' })
  const email = await signInToApp(app, server)
  await app.goto(`/app/homes/${home.id}`)
  await Promise.all([app.waitForResponse(`**/shortlist/${home.id}`), hearts(app, 'Save to shortlist').click()])

  await signInToSite(site, server, email)
  await site.getByRole('link', { name: 'Shortlist' }).click()
  await expect(site.getByRole('article')).toHaveCount(1)
  await expect(site.getByRole('link', { name: 'Saved on a phone' })).toBeVisible()
})

test('on the website a guest\'s heart opens sign-in over the results, and is then saved', async ({ site, server }) => {
  await site.goto('/search?q=Leeds&radius=5')
  await hearts(site, 'Save to shortlist').first().click()
  await inspect(site, 'site-sign-in-dialog')
  await completeSignIn(site, server)
  await expect(hearts(site, 'Remove from shortlist')).toHaveCount(1)
  await site.getByRole('link', { name: 'Shortlist' }).click()
  await expect(site.getByRole('article')).toHaveCount(1)
})

test('a heart stays filled when results that were read before the tap arrive after it', async ({ site, server }) => {
  await site.goto('/search?q=Leeds&radius=5')
  await hearts(site, 'Save to shortlist').first().click()
  // Signing in fetches the results again, just as it saves the home.
  let read
  const wasRead = new Promise((resolve) => read = resolve)
  const saved = site.waitForEvent('requestfinished', (request) => request.method() === 'PUT')
  await site.route('**/api/shortlist/*', (route) => wasRead.then(() => route.continue()))
  await site.route((url) => url.pathname === '/api/listings' && url.searchParams.get('limit') !== '0', async (route) => {
    const json = await (await route.fetch()).json()
    read()
    await saved
    await route.fulfill({ json: { ...json, count: 4_321 } })
  })
  await completeSignIn(site, server)
  await expect(site.getByRole('heading', { name: /4,321 homes/ })).toBeVisible()
  await expect.poll(() => site.evaluate(() => localStorage.getItem('latchkey.web.kept.hearts'))).toContain('"taps":[]')
  await expect(hearts(site, 'Remove from shortlist')).toHaveCount(1)
})

for (const [name, root, signIn] of [['app', '/app', signInToApp], ['site', '', signInToSite]]) {
  test(`${name}: a let home is labelled and can be removed, offline and across a reload`, async ({ device, server }) => {
    const { renter, kept } = await renterWithShortlist(server)
    const page = await device(PHONE, { serviceWorkers: 'allow' })
    await signIn(page, server, renter.email)
    await page.goto(`${root}/shortlist`)
    await expect(page.getByText('No longer available')).toBeVisible()
    await inspect(page, `${name}-shortlist`)
    await untilKeptOffline(page)

    await page.context().setOffline(true)
    await hearts(page, 'Remove from shortlist').first().click()
    await reloadOffline(page)
    await expect(page.getByText(/^Offline\./).filter({ visible: true })).toBeVisible()
    await expect(page.getByText('Still to let')).toBeVisible()
    await expect(page.getByText('Gone already')).toHaveCount(0)
    await inspect(page, `${name}-shortlist-offline`)
    expect(await savedIds(renter)).toHaveLength(2)

    await page.context().setOffline(false)
    await expect.poll(() => savedIds(renter)).toEqual([kept.id])
  })

  test(`${name}: the last of several taps on a heart wins, however slow the server`, async ({ device, server }) => {
    const [renter, home] = [await server.signIn(), await publishHome(await server.signIn())]
    const page = await device(PHONE)
    await signIn(page, server, renter.email)
    await page.goto(`${root}/homes/${home.id}`)
    await server.faults([{ route: 'PUT /shortlist', delayMs: 1_500 }])
    const undone = page.waitForResponse((response) => response.request().method() === 'DELETE')
    for (const label of ['Save to shortlist', 'Remove from shortlist', 'Save to shortlist', 'Remove from shortlist']) {
      await hearts(page, label).click()
    }
    await undone
    await expect(hearts(page, 'Save to shortlist')).toBeVisible()
    await expect.poll(() => savedIds(renter)).toEqual([])
  })

  test(`${name}: the shortlist shows when it is slow, refused or asked too often, and tries again`, async ({ device, server }) => {
    const { renter } = await renterWithShortlist(server)
    const page = await device(PHONE)
    await signIn(page, server, renter.email)
    await server.faults([{ route: 'GET /shortlist', status: 429, delayMs: 1_500 }])
    await page.goto(`${root}/shortlist`)
    await expect(page.getByRole('status', { name: 'Loading' })).toBeVisible()
    await expect(page.getByRole('alert')).toContainText('Try again in 30 seconds')
    await inspect(page, `${name}-shortlist-429`)
    await server.faults([{ route: 'GET /shortlist', status: 403 }])
    await page.getByRole('button', { name: 'Try again' }).click()
    await expect(page.getByRole('alert')).toContainText('not allowed')
    await server.faults([])
    await page.getByRole('button', { name: 'Try again' }).click()
    await expect(page.getByText('Still to let')).toBeVisible()
  })
}
