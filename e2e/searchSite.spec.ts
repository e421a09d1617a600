import { gzipSync } from 'node:zlib'
import { expect, PHONE, test } from './support/fixtures'
import { inspect } from './support/inspect'
import { countOf, holdSuggestions, rentsOf, rentsShown } from './support/search'

const LONDON = { q: 'London', radius: 10 }
const button = (page, name) => page.getByRole('button', { name, exact: true })
const placeBox = (page) => page.getByRole('combobox', { name: 'Town, area or postcode' })
const suggestions = (page) => page.getByRole('listbox').getByRole('option')
const heading = (page) => page.getByRole('heading', { level: 1 })

test('Acceptance check 1: on the website, a guest searches Leeds within 5 miles, sees no filled heart, and has an empty shortlist', async ({ site }) => {
  await site.goto('/')
  await expect(site.getByRole('link', { name: /^London [\d,]+ homes$/ })).toBeVisible()
  await inspect(site, 'site-front', { fullPage: true })
  await placeBox(site).fill('Lee')
  await expect(suggestions(site).first()).toHaveText('Leeds City')
  await inspect(site, 'site-front-suggestions')
  await suggestions(site).first().click()
  await site.getByLabel('Search radius').selectOption('5')
  await button(site, 'Search').click()

  await expect(heading(site)).toHaveText(/^\d+ homes within 5 miles of the centre of Leeds$/)
  await expect(button(site, 'Save to shortlist').first()).toBeVisible()
  await expect(button(site, 'Remove from shortlist')).toHaveCount(0)
  await expect(site.getByText(/homes match$/)).toBeVisible()
  await inspect(site, 'site-results')
  await site.getByRole('link', { name: 'Shortlist' }).click()
  await expect(site.getByText('Tap the heart on a home to keep it here.')).toBeVisible()
})

test('Acceptance check 7: on the website, a minimum rent above the maximum disables Apply, with an error', async ({ device, server }) => {
  const phone = await device(PHONE)
  await phone.goto('/search?q=London&radius=10')
  await expect(phone.getByRole('article').first().getByRole('link')).toBeInViewport()
  await button(phone, 'Filters').click()
  await phone.getByLabel('Min rent').fill('£2,000')
  await phone.getByLabel('Max rent').fill('£1,000')
  await expect(phone.getByLabel('Min rent')).toHaveAccessibleDescription('The minimum rent is higher than the maximum.')
  await expect(button(phone, 'Apply')).toBeDisabled()
  await inspect(phone, 'site-filters-error')

  await phone.getByLabel('Max rent').fill('3000')
  const count = await countOf(server, LONDON, { minRent: 200_000, maxRent: 300_000 })
  await expect(phone.getByText(`${count} homes match`)).toBeVisible()
  await button(phone, 'Apply').click()
  await expect(heading(phone)).toContainText(`${count} homes`)
})

test('the suggestion box works by keyboard, and a late reply never replaces a newer one', async ({ site }) => {
  await site.goto('/')
  const late = await holdSuggestions(site, 'Man')
  await placeBox(site).fill('Man')
  await late.asked
  await placeBox(site).fill('Newp')
  await expect(suggestions(site).first()).toContainText('Newport')
  late.release()
  await expect(site.getByText(/^\d+ places suggested$/)).toBeAttached()

  await placeBox(site).press('Escape')
  await expect(placeBox(site)).toHaveAttribute('aria-expanded', 'false')
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowUp']) {
    await placeBox(site).press(key)
  }
  await expect(placeBox(site)).toHaveAttribute('aria-activedescendant', await suggestions(site).first().getAttribute('id'))
  await placeBox(site).press('Enter')
  await expect(placeBox(site)).toHaveValue(/^Newport/)
  await placeBox(site).press('Enter')
  await expect(heading(site)).toContainText('Newport')

  await placeBox(site).fill('qqzzxxw')
  await placeBox(site).press('Enter')
  await expect(site.getByRole('alert')).toHaveText('We couldn\'t find that place. Try a town or full postcode.')
  await placeBox(site).fill('london')
  await placeBox(site).press('Enter')
  await expect(heading(site)).toHaveText(/ homes in London$/)
  await site.getByLabel('Search radius').selectOption('3')
  await expect(site.getByText('This radius covers only part of London.')).toBeVisible()
  await site.goBack()
  await site.goBack()
  await expect(placeBox(site)).toHaveValue(/^Newport/)
})

test('a corrected spelling is announced, whether it came from Enter or from the address', async ({ site }) => {
  await site.goto('/')
  await placeBox(site).fill('Londno')
  await placeBox(site).press('Enter')
  await expect(site.getByRole('alert').filter({ hasText: 'We don\'t know Londno, so this is the closest spelling: London.' })).toBeVisible()
  await expect(heading(site)).toHaveText(/ homes in London$/)

  await site.goto('/search?q=Manchster')
  await expect(site.getByRole('alert').filter({ hasText: 'We don\'t know Manchster, so this is the closest spelling: Manchester.' })).toBeVisible()
})

test('each search on the website is an address, to reload and go back to', async ({ site, server }) => {
  await site.goto('/search?q=London&radius=10')
  await site.getByLabel('Min bedrooms').selectOption('2')
  await site.getByLabel('Flat', { exact: true }).check()
  await site.getByRole('checkbox', { name: 'Furnished' }).check()
  await button(site, 'Apply').click()
  await site.getByLabel('Sort').selectOption('priceDesc')
  await expect(site).toHaveURL('/search?q=London&radius=10&minBeds=2&types=flat&furnished=true&sort=priceDesc')
  await site.reload()
  const filters = { minBeds: 2, types: ['flat'], furnished: true }
  await expect.poll(async () => (await rentsShown(site)).slice(0, 5)).toEqual(await rentsOf(server, { ...LONDON, filters: JSON.stringify(filters), sort: 'priceDesc', limit: 5 }))
  await inspect(site, 'site-results-filtered')

  await button(site, 'Remove filter: Furnished').click()
  await expect(site.getByRole('checkbox', { name: 'Furnished' })).not.toBeChecked()
  await site.goBack()
  await expect(site.getByRole('checkbox', { name: 'Furnished' })).toBeChecked()
  await site.getByRole('link', { name: 'Map' }).click()
  await expect(site.locator('.leaflet-marker-icon').first()).toBeVisible()
  await inspect(site, 'site-results-map')

  await site.goto('/')
  await expect(site.getByRole('region', { name: 'Recent searches' }).getByRole('link').first()).toHaveText('London Within 10 miles · 2 beds or more · Flat · Furnished')
})

test('going back from a home keeps the list and the scroll position', async ({ site }) => {
  await site.goto('/search?q=London&radius=10')
  await site.getByRole('article').nth(19).scrollIntoViewIfNeeded()
  const link = site.getByRole('article').nth(30).getByRole('link')
  await link.scrollIntoViewIfNeeded()
  const [href, { y }] = [await link.getAttribute('href'), await link.boundingBox()]
  await link.click()
  await expect(site.getByRole('search')).toHaveCount(0)
  await site.goBack()
  await expect(link).toHaveAttribute('href', href)
  await expect.poll(async () => (await link.boundingBox()).y).toBeCloseTo(y, -1)
})

test('the website explains an empty search, an unknown place and a failure', async ({ site, server }) => {
  await site.goto('/search?q=Bakewell&radius=1&minBeds=4')
  await expect(site.getByText('No homes match. Try a wider radius or fewer filters.')).toBeVisible()
  await inspect(site, 'site-results-empty')
  const offer = site.getByRole('button', { name: /^Within \d+ miles: / })
  const [, miles, homes] = /(\d+ miles): (.+)/.exec(await offer.textContent())
  await offer.click()
  await expect(heading(site)).toContainText(`${homes} within ${miles} of the centre of Bakewell`)

  await site.goto('/search?q=qqzzxxw')
  await expect(site.getByRole('alert')).toContainText('We couldn\'t find that place. Try a town or full postcode.')

  await server.faults([{ route: 'GET /listings', status: 403 }])
  await site.goto('/search?q=Glasgow')
  await expect(site.getByText('We couldn\'t load this')).toBeVisible()
  await server.faults([])
  await button(site, 'Try again').click()
  await expect(site.getByRole('article').first()).toBeVisible()
})

for (const path of ['/', '/search?q=London&radius=10&pets=true']) {
  test(`${path} is light, holds still as it loads, and survives doubled text on a phone`, async ({ device, server }) => {
    const phone = await device(PHONE)
    const scripts = []
    phone.on('response', (response) => response.request().resourceType() === 'script' && scripts.push(response.body()))
    await server.faults([{ route: 'GET /listings', delayMs: 300 }, { route: 'GET /listings/popular', delayMs: 300 }])
    await phone.goto(path)
    await expect(phone.getByText(/\d homes/).first()).toBeVisible()
    const bytes = (await Promise.all(scripts)).reduce((sum, script) => sum + gzipSync(script).length, 0)
    expect(bytes).toBeLessThan(250_000)
    const shift = await phone.evaluate(async () => {
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))
      const observer = new PerformanceObserver(() => undefined)
      observer.observe({ type: 'layout-shift', buffered: true })
      return observer.takeRecords().reduce((sum, entry) => sum + entry.value, 0)
    })
    expect(shift).toBeLessThan(0.01)

    await phone.evaluate(() => document.documentElement.style.fontSize = '200%')
    await inspect(phone, `site-${path === '/' ? 'front' : 'results'}-large-text`, { fullPage: path === '/' })
  })
}
