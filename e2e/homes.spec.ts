import { randomUUID } from 'node:crypto'
import { picture, publishHome, sendPhoto } from '../backend/__tests__/support/publishing'
import { DESKTOP, expect, PHONE, test } from './support/fixtures'
import { inspect } from './support/inspect'
import { reloadOffline, untilKeptOffline } from './support/offline'
import { completeSignIn, openTab, signInToApp, signInToSite } from './support/signIn'

const ADDRESS = '47 Quillfeather Road, Leeds, LS6 2QT'
const GIVE_AWAYS = /quillfeather|LS6\W{0,3}2QT|53\.8213|1\.5786/i
const PENDING = 'The full address appears when you send an enquiry'

const listHome = async (server, fields = {}, colours = ['#5b8fb9']) => {
  const landlord = await server.signIn({ displayName: 'Test Landlord' })
  const photos = await Promise.all(colours.map(async (colour) => (await sendPhoto(landlord, await picture(900, 600, colour).jpeg().toBuffer()).expect(200)).body))
  const home = await publishHome(landlord, {
    title: 'Bright terrace on Quillfeather Road',
    description: 'Come and see 47 Quillfeather Rd (LS6 2QT).\nThe number 47 bus stops nearby.',
    addressFull: '47 Quillfeather Road, Leeds',
    pin: { lat: 53.821379, lng: -1.578643 },
    inclusions: ['Broadband'],
    features: ['South-facing garden'],
    material: { councilTaxBand: 'B' },
    photos,
    ...fields,
  })
  return { ...home, landlord }
}

/** Collects every reply and socket frame that reaches a page, scripts and pictures aside. */
const recordTraffic = (page) => {
  const bodies = []
  page.on('response', (response) => bodies.push(['document', 'xhr', 'fetch'].includes(response.request().resourceType())
    ? response.text().then((text) => response.url() + JSON.stringify(response.headers()) + text, () => response.url())
    : response.url()))
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => bodies.push(String(payload))))
  return async () => (await Promise.all(bodies)).join('\n')
}

/** All that the browser holds for this site. */
const deviceContents = (page) => page.evaluate(async () => {
  const cached = await Promise.all((await caches.keys()).map(async (name) => {
    const cache = await caches.open(name)
    const pages = (await cache.keys()).filter(({ url }) => !/\.(js|css|png|ttf|svg)\b/.test(url))
    return Promise.all(pages.map(async (request) => (await cache.match(request)).text()))
  }))
  return JSON.stringify([{ ...localStorage }, { ...sessionStorage }, history.state, document.title, document.body.textContent, cached])
})

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true })
const action = (page, name) => page.getByRole('button', { name, exact: true }).or(page.getByRole('link', { name, exact: true }))

const INTERFACES = [
  { name: 'app', viewport: PHONE, root: '/app', signIn: signInToApp, openAccount: (page) => page.goto('/app').then(() => openTab(page, 'Account')) },
  { name: 'website', viewport: DESKTOP, root: '', signIn: signInToSite, openAccount: (page) => page.goto('/account') },
]

for (const { name, viewport, root, signIn, openAccount } of INTERFACES) {
  test.describe(`in the ${name}`, () => {
    const open = (device, options = {}) => device(viewport, { permissions: ['clipboard-read', 'clipboard-write'], ...options })
    const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText())

    test('Acceptance check 4: a rent of £1,300 a month shows as £300 a week', async ({ device, server }) => {
      const { id } = await listHome(server, { rentPcm: 130_000 })
      const page = await open(device)
      await page.goto(`${root}/homes/${id}`)
      await expect(shown(page, '£1,300')).not.toHaveCount(0)
      await expect(shown(page, '£300 a week')).toBeVisible()
      for (const text of ['Deposit', 'Available from', 'Broadband', 'South-facing garden', 'Council tax band', 'Mobile coverage', 'Accessibility']) {
        await expect(shown(page, text).first()).toBeVisible()
      }
      await expect(shown(page, 'Not provided')).toHaveCount(8)
      await inspect(page, `home-${name}`, { fullPage: true })
    })

    test('Acceptance check 5: only the area shows until an enquiry is sent, and then the full address', async ({ device, server }) => {
      const { id, approxArea } = await listHome(server)
      const page = await open(device)
      const traffic = recordTraffic(page)
      await page.goto(`${root}/homes/${id}`)
      await expect(shown(page, approxArea).first()).toBeVisible()
      await expect(shown(page, PENDING)).toBeVisible()
      await expect(page.getByText('Come and see [hidden] ([hidden]).')).toContainText('The number 47 bus')

      await action(page, 'Enquire').click()
      await completeSignIn(page, server)
      await page.getByRole('textbox', { name: 'Your name' }).fill('Test Renter')
      expect(await traffic()).toContain('Bright terrace on [hidden]')
      expect(await traffic() + await deviceContents(page)).not.toMatch(GIVE_AWAYS)

      await action(page, 'Send enquiry').click()
      await expect(page).toHaveURL(/\/messages\//)
      await expect(shown(page, ADDRESS)).toBeVisible()
      expect(await traffic()).toMatch(GIVE_AWAYS)

      await page.goBack()
      await expect(action(page, 'Open conversation')).toBeVisible()
      await expect(shown(page, ADDRESS)).toBeVisible()
      await expect(shown(page, 'Bright terrace on Quillfeather Road')).toBeVisible()
      await action(page, 'Copy address').click()
      await expect.poll(() => clipboard(page)).toBe(ADDRESS)
      await inspect(page, `home-${name}-contact`)
    })

    test('the address can be read offline, and signing out leaves none of it on the device', async ({ device, server }) => {
      const { id } = await listHome(server)
      const renter = await server.signIn({ displayName: 'Test Renter' })
      await renter.post('/conversations', { listingId: id, body: 'Hello', clientId: randomUUID() }).expect(200)
      const page = await open(device, { serviceWorkers: 'allow' })
      await signIn(page, server, renter.email)
      await page.goto(`${root}/homes/${id}`)
      await expect(shown(page, ADDRESS)).toBeVisible()
      await page.waitForFunction(() => JSON.stringify({ ...localStorage }).includes('Quillfeather'))
      await untilKeptOffline(page)

      await page.context().setOffline(true)
      await reloadOffline(page)
      await expect(shown(page, ADDRESS)).toBeVisible()
      await page.context().setOffline(false)

      await openAccount(page)
      await action(page, 'Sign out').click()
      await expect.poll(() => deviceContents(page)).not.toMatch(GIVE_AWAYS)
      await page.goto(`${root}/homes/${id}`)
      await expect(shown(page, PENDING)).toBeVisible()
      expect(await deviceContents(page)).not.toMatch(GIVE_AWAYS)
    })

    test('photos can be stepped through and enlarged, and the shared link has a preview with no address', async ({ device, server }) => {
      const { id } = await listHome(server, {}, ['#5b8fb9', '#b98f5b', '#6b9b6b'])
      const page = await open(device)
      await page.goto(`${root}/homes/${id}`)
      await action(page, 'Next photo').click()
      await expect(shown(page, '2 / 3')).toBeVisible()
      await action(page, 'View photos full screen').click()
      const viewer = page.getByRole('dialog', { name: 'Photos' })
      await expect(viewer.getByRole('img', { name: 'Photo 2 of 3' }).first()).toBeInViewport({ ratio: 0.9 })
      await action(viewer, 'Next photo').click()
      await expect(viewer.getByRole('img', { name: 'Photo 3 of 3' }).first()).toBeInViewport({ ratio: 0.9 })
      await inspect(page, `home-${name}-viewer`)
      await action(viewer, 'Close').click()
      await expect(page.getByRole('img', { name: 'Photo 3 of 3' }).first()).toBeInViewport({ ratio: 0.9 })

      await action(page, 'Share').click()
      if (name === 'app') {
        await action(page, 'Copy link').click()
      }
      await expect.poll(() => clipboard(page)).toBe(`${server.url}/homes/${id}`)
      const served = await (await page.request.get(await clipboard(page))).text()
      expect(served).toContain('<meta property="og:title" content="Bright terrace on [hidden]">')
      expect(served).not.toMatch(GIVE_AWAYS)
    })

    test('a home that is let says so and takes no enquiry, a missing one says that, and a failure offers a retry', async ({ device, server }) => {
      const { id, landlord } = await listHome(server)
      await landlord.patch(`/listings/${id}`, { status: 'let' }).expect(200)
      const page = await open(device)
      await server.faults([{ route: `GET /listings/${id}`, status: 403 }])
      await page.goto(`${root}/homes/${id}`)
      await expect(action(page, 'Try again')).toBeVisible()
      await server.faults([])
      await action(page, 'Try again').click()
      await expect(shown(page, 'No longer available')).toBeVisible()
      await expect(action(page, 'Enquire')).toHaveCount(0)
      await inspect(page, `home-${name}-let`)

      await page.goto(`${root}/homes/${'f'.repeat(24)}`)
      await expect(shown(page, 'We couldn\'t find this home')).toBeVisible()
    })

    test('a demo home says that it is one, and a guest who reports it signs in first', async ({ device, server }) => {
      const { items } = (await server.guest.get('/listings?q=London&radius=10').expect(200)).body
      const page = await open(device)
      await page.goto(`${root}/homes/${items.find((home) => home.demo).id}`)
      await expect(shown(page, 'Demo home')).toBeVisible()
      await page.waitForFunction(() => [...document.images].some((image) => image.naturalWidth > 0))
      await inspect(page, `home-${name}-demo`, { fullPage: true })
      await action(page, 'Report').click()
      await completeSignIn(page, server)
      await expect(page.getByRole('dialog').getByText('Scam or fraud')).toBeVisible()
    })
  })
}

test('an owner sees their address on the website, and can see the page as a stranger does', async ({ site, server }) => {
  const { id, landlord } = await listHome(server)
  await signInToSite(site, server, landlord.email)
  await site.goto(`/homes/${id}`)
  await expect(shown(site, ADDRESS)).toBeVisible()
  expect(await site.title()).not.toMatch(GIVE_AWAYS)
  await action(site, 'See it as a stranger does').click()
  await expect(site.getByRole('heading', { level: 1 })).toHaveText('Bright terrace on [hidden]')
  await expect(site.getByRole('main')).not.toContainText(GIVE_AWAYS)
  await inspect(site, 'home-website-as-stranger')
})
