import { expect, PHONE, test } from './support/fixtures'
import { inspect } from './support/inspect'
import { listOn, middleText } from './support/scroll'
import { countOf, rentsOf, rentsShown, searchInApp } from './support/search'
import { openTab } from './support/signIn'

const LONDON = { q: 'London', radius: 10 }
const button = (page, name) => page.getByRole('button', { name, exact: true })
const cards = (page) => page.getByRole('link', { name: /a month/ })

test('Acceptance check 1: in the app, a guest searches Leeds within 5 miles, sees no filled heart, and has an empty shortlist', async ({ app }) => {
  await app.goto('/app/')
  await expect(app.getByRole('button', { name: /^London, [\d,]+ homes$/ })).toBeVisible()
  await inspect(app, 'app-search')
  await app.getByRole('textbox', { name: 'Town, area or postcode' }).fill('Lee')
  await expect(button(app, 'Leeds, City')).toBeVisible()
  await inspect(app, 'app-search-suggestions')

  await searchInApp(app, 'Leeds', 'Within 5 miles')
  await expect(app.getByRole('heading', { name: /^\d+ homes within 5 miles of the centre of Leeds$/ })).toBeVisible()
  await expect(cards(app).first()).toHaveAccessibleName(/£[\d,]+ a month £[\d,]+ a week .* away .*Available/)
  await expect(button(app, 'Save to shortlist').first()).toBeInViewport()
  await expect(button(app, 'Remove from shortlist')).toHaveCount(0)
  await inspect(app, 'app-results')

  await app.goBack()
  await openTab(app, 'Shortlist')
  await expect(app.getByText('Tap the heart on a home to keep it here.')).toBeVisible()
  // The Search tab lies underneath, and must be out of the keyboard's reach.
  const covered = app.getByRole('textbox', { name: 'Town, area or postcode', includeHidden: true })
  await covered.focus()
  await expect(covered).not.toBeFocused()
})

test('Acceptance check 7: in the app, a minimum rent above the maximum disables Apply, with an error', async ({ app, server }) => {
  await app.goto('/app/search?q=London&radius=10')
  await button(app, 'Filters').click()
  await expect(app.getByText(`${await countOf(server, LONDON)} homes match`)).toBeVisible()
  await app.getByRole('textbox', { name: 'Min rent' }).fill('£2,000')
  await app.getByRole('textbox', { name: 'Max rent' }).fill('£1,000')
  await expect(app.getByRole('alert')).toHaveText('The minimum rent is higher than the maximum.')
  await expect(button(app, 'Apply')).toBeDisabled()
  await inspect(app, 'app-filters-error')

  await app.getByRole('textbox', { name: 'Max rent' }).fill('3000')
  await app.getByRole('radiogroup', { name: 'Min bedrooms' }).getByRole('radio', { name: '2' }).click()
  await app.getByRole('checkbox', { name: 'Flat' }).click()
  await app.getByRole('switch', { name: 'Furnished' }).click()
  const filters = { minRent: 200_000, maxRent: 300_000, minBeds: 2, types: ['flat'] }
  const count = await countOf(server, LONDON, { ...filters, furnished: true })
  await expect(app.getByText(`${count} homes match`)).toBeVisible()
  await inspect(app, 'app-filters')
  await button(app, 'Apply').click()
  await expect(app.getByRole('heading', { name: `${count} homes within 10 miles` })).toBeVisible()
  await inspect(app, 'app-results-filtered')

  await button(app, 'Remove filter: Furnished').click()
  await expect(app.getByRole('heading', { name: `${await countOf(server, LONDON, filters)} homes within 10 miles` })).toBeVisible()
  await button(app, 'Filters (3)').click()
  await button(app, 'Reset').click()
  await expect(app.getByRole('heading', { name: `${await countOf(server, LONDON)} homes within 10 miles` })).toBeVisible()
})

test('the app sorts, loads more on scroll, and keeps its place when a home is opened and left', async ({ app, server }) => {
  await app.goto('/app/search?q=London&radius=10')
  for (const [name, sort] of [['Price high–low', 'priceDesc'], ['Newest', 'newest'], ['Price low–high', 'priceAsc']]) {
    await app.getByRole('radio', { name }).click()
    await expect.poll(async () => (await rentsShown(app)).slice(0, 2)).toEqual(await rentsOf(server, { ...LONDON, sort, limit: 2 }))
  }
  const beyondTwoPages = (await rentsOf(server, { ...LONDON, sort: 'priceAsc', limit: 45 })).at(-1)
  const list = await listOn(app)
  await expect.poll(async () => {
    await list.evaluate((element) => element.scrollBy(0, 2_500))
    return Math.max(...await rentsShown(app))
  }, { intervals: [100], timeout: 60_000 }).toBeGreaterThan(beyondTwoPages)
  expect(await cards(app).count()).toBeLessThan(20)

  let text
  await expect.poll(async () => text = await middleText(cards(app))).toBeTruthy()
  const home = cards(app).filter({ hasText: text })
  await home.click()
  await expect(button(app, 'Enquire')).toBeVisible()
  // The last scroll event can come after the tap. If it read zero, the list would come back blank.
  expect(await list.evaluate((element) => element.scrollTop)).toBeGreaterThan(0)
  await app.goBack()
  await expect(home).toBeInViewport({ ratio: 0.5 })
})

test('the app keeps the last five searches, and shows their results with no connection', async ({ app }) => {
  await app.goto('/app/')
  for (const place of ['York', 'Bath', 'Cardiff', 'Glasgow', 'Belfast', 'Bristol']) {
    await searchInApp(app, place)
    await app.goBack()
  }
  await app.reload()
  const recent = app.getByRole('group', { name: 'Recent searches' }).getByRole('button', { name: /,/ })
  await expect(recent).toHaveText([/Bristol/, /Belfast/, /Glasgow/, /Cardiff/, /Bath/])
  await recent.last().scrollIntoViewIfNeeded()
  await inspect(app, 'app-search-recent')

  await app.context().setOffline(true)
  await app.getByRole('textbox', { name: 'Town, area or postcode' }).fill('glasgow')
  await button(app, 'Search').click()
  await expect(cards(app).first()).toBeVisible()
  await expect(app.getByText(/^Offline\./).last()).toBeVisible()
  await app.getByRole('radio', { name: 'Price low–high' }).click()
  await expect(app.getByText('You\'re offline')).toBeVisible()
  await app.context().setOffline(false)
  await expect(cards(app).first()).toBeVisible()
})

test('the app explains a place that it cannot find, a failure and an empty search', async ({ device, server }) => {
  const app = await device(PHONE, { hasTouch: true, colorScheme: 'dark' })
  await app.goto('/app/')
  await button(app, 'Search').click()
  await expect(app.getByRole('alert')).toHaveText('Enter a town, area or postcode.')
  await app.getByRole('textbox', { name: 'Town, area or postcode' }).fill('qqzzxxw')
  await expect(app.getByRole('alert')).toHaveText('We couldn\'t find that place. Try a town or full postcode.')
  await inspect(app, 'app-search-not-found-dark')

  await server.faults([{ route: 'GET /listings', status: 403 }])
  await app.goto('/app/search?q=London&radius=10&maxRent=1')
  await expect(app.getByText('We couldn\'t load this')).toBeVisible()
  await server.faults([])
  await button(app, 'Try again').click()
  await expect(app.getByText('No homes match. Try a wider radius or fewer filters.')).toBeVisible()
  await inspect(app, 'app-results-empty-dark')
  await button(app, `Without “Up to £1”: ${await countOf(server, LONDON)} homes`).click()
  await expect(cards(app).first()).toBeVisible()
})

test('on a small phone, a long place name stays clear of Map view and the toolbar is one row', async ({ device }) => {
  const app = await device(PHONE)
  await app.goto('/app/search?q=Llanfairpwllgwyngyll&pets=true')
  const boxes = [app.getByRole('heading', { name: 'Llanfairpwllgwyngyll, Anglesey', exact: true }), ...['Map view', 'Filters (1)', 'Save as alert'].map((name) => button(app, name))]
  await expect(button(app, 'Save as alert')).toBeVisible()
  const [title, map, filters, alert] = await Promise.all(boxes.map((each) => each.boundingBox()))
  expect(title.x + title.width).toBeLessThanOrEqual(map.x)
  expect(alert.y).toBe(filters.y)
})
