import { expect } from '@playwright/test'

/** Searches from the app's Search tab, by the first suggestion, and waits for the results. */
export const searchInApp = async (page, place, radius = undefined) => {
  await page.getByRole('textbox', { name: 'Town, area or postcode' }).fill(place)
  await page.getByRole('group', { name: 'Suggested places' }).getByRole('button', { name: new RegExp(`^${place},`) }).first().click()
  if (radius) {
    await page.getByRole('combobox', { name: 'Search radius' }).selectOption({ label: radius })
  }
  await page.getByRole('button', { name: 'Search', exact: true }).click()
  await expect(page.getByRole('heading', { name: /^[\d,]+ homes? / })).toBeVisible()
}

/** The monthly rents on the cards, in the order that they are drawn, in the app or on the website. */
export const rentsShown = (page) => page.getByText(/^£[\d,]+$/).evaluateAll((rents) => rents
  .filter((rent) => rent.checkVisibility({ visibilityProperty: true }))
  .map((rent) => ({ pounds: Number(rent.textContent.replace(/\D/g, '')), box: rent.getBoundingClientRect() }))
  .sort((one, other) => Math.round(one.box.top - other.box.top) || one.box.left - other.box.left)
  .map(({ pounds }) => pounds))

/** The same rents as the API gives them. Other tests publish homes in Leeds, so compare only elsewhere. */
export const rentsOf = async (server, query) => (await server.guest.get('/listings').query(query)).body.items.map((home) => home.rentPcm / 100)

export const countOf = async (server, query, filters = {}) => (await server.guest.get('/listings').query({ ...query, filters: JSON.stringify(filters), limit: 0 })).body.count

/** Holds the suggestions for one text until the returned function is called. `asked` resolves when they are requested. */
export const holdSuggestions = async (page, text) => {
  const isHeld = (url) => url.pathname === '/api/places' && url.searchParams.get('q') === text
  let release
  const released = new Promise((resolve) => release = resolve)
  await page.route(isHeld, (route) => released.then(() => route.continue()).catch(() => undefined))
  return { asked: page.waitForRequest((request) => isHeld(new URL(request.url()))), release }
}
