import { expect, PHONE, test } from './support/fixtures'
import { inspect } from './support/inspect'
import { signInToSite } from './support/signIn'

// Demo homes alone are here: other tests publish theirs elsewhere.
const SEARCH = 'q=Sheffield&radius=15'

const pinsOf = (page) => page.getByRole('button', { name: /^[\d,]+ homes?\. (List them|Show it)\.$/ })

const countsOn = async (page) => (await pinsOf(page).allTextContents()).map(Number)

const sum = (counts) => counts.reduce((total, count) => total + count, 0)

const untilDrawn = async (page) => {
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeAttached()
  await expect(page.locator('.leaflet-tile:not(.leaflet-tile-loaded), .leaflet-zoom-anim')).toHaveCount(0)
}

/** Zooms in until the button will go no further, and gives the deepest tile that was asked for. */
const zoomRightIn = async (page) => {
  const zoomIn = page.getByRole('button', { name: 'Zoom in' })
  await expect(async () => {
    await zoomIn.click({ force: true })
    await expect(zoomIn).toBeDisabled({ timeout: 400 })
  }).toPass({ intervals: [0] })
  await untilDrawn(page)
  return Math.max(...await page.locator('.leaflet-tile').evaluateAll((tiles) => tiles.map((tile) => Number(/tiles\/(\d+)/.exec(tile.src)[1]))))
}

const biggestPin = async (page) => {
  const counts = await countsOn(page)
  const count = Math.max(...counts)
  return { count, pin: pinsOf(page).nth(counts.indexOf(count)) }
}

test('the website loads Leaflet only for the map, which shows every match and works by keyboard', async ({ site, server }) => {
  const { count } = (await server.guest.get(`/listings?${SEARCH}&limit=0`)).body
  expect(count).toBeGreaterThan(20)
  await site.goto(`/search?${SEARCH}`)
  await expect(site.getByRole('article').first()).toBeVisible()
  expect(await site.evaluate('typeof window.L')).toBe('undefined')

  await site.getByRole('link', { name: 'Map', exact: true }).click()
  await untilDrawn(site)
  expect(await site.evaluate('typeof window.L')).toBe('object')
  await expect.poll(async () => sum(await countsOn(site))).toBe(count)
  await site.reload()
  await untilDrawn(site)
  await inspect(site, 'map-site')

  const { pin, count: here } = await biggestPin(site)
  await pin.press('Enter')
  const list = site.getByRole('region', { name: `${here} homes here` })
  await expect(list.getByRole('heading').first()).toBeFocused()
  await expect(list.getByRole('article')).toHaveCount(here)
  await expect(site.getByRole('button', { pressed: true, name: `${here} homes` })).toBeVisible()
  await site.keyboard.press('Escape')
  await expect(list).toHaveCount(0)
  await expect(site.locator('.map-pin:focus')).toHaveText(String(here))

  await site.keyboard.press('Space')
  await expect(list.getByRole('article')).toHaveCount(here)
  await inspect(site, 'map-site-chosen')
  await list.getByRole('link').first().click()
  await site.getByText('Loading the map').or(site.getByRole('group', { name: /^Map of the area/ })).scrollIntoViewIfNeeded()
  await expect(site.locator('.map-home-area')).toBeVisible()
  await expect(site.locator('.leaflet-marker-icon')).toHaveCount(0)
  expect(await zoomRightIn(site)).toBe(12)
})

test('in the app a tap lists a pin\'s homes, going back keeps them, and zooming stops short of streets', async ({ app }) => {
  await app.goto(`/app/search?${SEARCH}`)
  await app.getByRole('button', { name: 'Map view' }).tap()
  await untilDrawn(app)
  await inspect(app, 'map-app')

  const { pin, count } = await biggestPin(app)
  await pin.tap()
  const heading = app.getByRole('heading', { name: `${count} homes here` })
  const firstHome = app.getByRole('link', { name: /a month/ }).first()
  await expect(heading).toBeVisible()
  await expect(app.getByRole('button', { pressed: true, name: `${count} homes` })).toBeInViewport()
  await expect(firstHome).toBeVisible()
  await inspect(app, 'map-app-chosen')
  await firstHome.tap()
  await expect(app).toHaveURL(/\/app\/homes\//)
  await app.goBack()
  await expect(heading).toBeVisible()

  await app.getByRole('button', { name: 'Close this list' }).tap()
  expect(await zoomRightIn(app)).toBe(12)
})

test('on a small, dark screen with large text, every pin is in view and none covers a name', async ({ device, server }) => {
  const page = await device(PHONE, { colorScheme: 'dark' })
  await page.addInitScript(() => addEventListener('DOMContentLoaded', () => document.documentElement.style.fontSize = '200%'))
  await page.goto(`/app/map?${SEARCH}`)
  await untilDrawn(page)
  await expect(page.locator('[data-name=Sheffield]')).toBeInViewport()
  await expect(page.locator('[data-name=Leeds]')).toHaveCSS('font-size', '32px')
  await expect(page.locator('.leaflet-tile-pane')).toHaveCSS('filter', /invert/)
  expect(sum(await countsOn(page))).toBe((await server.guest.get(`/listings?${SEARCH}&limit=0`)).body.count)
  const boxesOf = (selector) => page.locator(selector).evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()))
  const [pins, names] = [await boxesOf('.map-pin span'), await boxesOf('[data-name]')]
  expect(pins.filter(({ left, right }) => left < 0 || right > PHONE.width)).toEqual([])
  expect(names.filter((name) => pins.some((pin) => pin.left < name.right && name.left < pin.right && pin.top < name.bottom && name.top < pin.bottom))).toEqual([])
  await inspect(page, 'map-app-dark-large-text')
})

test('the app\'s map says when it has no homes, fails or has no background, and recovers', async ({ app, server }) => {
  await app.goto(`/app/map?${SEARCH}&minRent=19000`)
  await expect(app.getByText('No homes match. Try a wider radius or fewer filters.')).toBeVisible()

  await server.faults([{ route: 'GET /listings/pins', status: 403 }])
  await app.route('**/api/map/tiles/**', (route) => route.abort())
  await app.goto(`/app/map?${SEARCH}`)
  await expect(app.getByRole('button', { name: 'Try again' })).toBeVisible()
  await server.faults([])
  await app.getByRole('button', { name: 'Try again' }).tap()
  await expect(pinsOf(app).first()).toBeVisible()
  await expect(app.getByText('The map could not load.')).toBeVisible()
  await app.context().setOffline(true)
  await inspect(app, 'map-app-offline')

  await app.unroute('**/api/map/tiles/**')
  await app.context().setOffline(false)
  await untilDrawn(app)
  await expect(app.getByText('The map could not load.')).toHaveCount(0)
})

test('a landlord moves the pin by keys, by a click and by dragging, but never past ten miles', async ({ site, server }) => {
  await signInToSite(site, server)
  await site.goto('/my-listings/new')
  const located = []
  site.on('request', (request) => request.url().endsWith('/listings/locate') && located.push(request.postDataJSON().pin))
  await site.getByRole('textbox', { name: 'Postcode (private)' }).fill('LS6 2QT')
  await site.getByText(/^Renters will see/).scrollIntoViewIfNeeded()
  const { point } = await server.signIn().then(async (caller) => (await caller.post('/listings/locate', { postcode: 'LS6 2QT' })).body)
  const pin = site.getByRole('button', { name: /^Your home\./ })
  const map = site.getByRole('group', { name: 'Map for placing your home' })
  const north = () => located.at(-1)?.lat - point.lat
  const east = () => located.at(-1)?.lng - point.lng

  await pin.press('ArrowUp')
  await expect.poll(north).toBeGreaterThan(0.004)
  await map.click({ position: { x: 90, y: 170 } })
  await expect.poll(east).toBeLessThan(-0.015)
  await pin.dragTo(map, { targetPosition: { x: (await map.boundingBox()).width - 110, y: 170 }, steps: 5 })
  await expect.poll(east).toBeGreaterThan(0.005)
  await untilDrawn(site)
  await inspect(site, 'map-picker')

  for (let press = 0; press < 25; press++) {
    await pin.press('ArrowUp')
  }
  await expect.poll(north).toBeGreaterThan(0.13)
  expect(north()).toBeLessThan(0.152)
  await expect(pin).toBeInViewport()
})
