import { picture } from '../../backend/__tests__/support/publishing'
import { completeSignIn, signInToSite } from './signIn'

export const field = (page, name) => page.getByRole('textbox', { name, exact: true })
export const press = (page, name) => page.getByRole('button', { name, exact: true }).click()
export const choose = (page, name, label) => page.getByRole('combobox', { name, exact: true }).selectOption({ label })
export const jpeg = async (name, width, colour) => ({ name, mimeType: 'image/jpeg', buffer: await picture(width, 400, colour).jpeg().toBuffer() })
export const addPhotos = (page, files) => page.locator('input[type=file]').setInputFiles(files)
export const stored = (page) => page.evaluate(() => JSON.stringify(localStorage))
/** Reads the API with the page's own session. */
export const ownListings = async (page) => (await (await page.request.get('/api/me/listings')).json()).items

export const fillBasics = async (page, postcode = 'ls62qt') => {
  await field(page, 'Full address (private)').fill('47 Alder Road, Leeds')
  await field(page, 'Postcode (private)').fill(postcode)
  await choose(page, 'Property type', 'House')
  await choose(page, 'Bedrooms', '2 beds')
  await choose(page, 'Furnishing', 'Part furnished')
  await field(page, 'Title').fill('Bright two-bed terrace')
  await field(page, 'Monthly rent').fill('£1,300')
  await field(page, 'Deposit').fill('1300.00')
  await field(page, 'Your name').fill('Pat')
}

export const openNewForm = async (page, server) => {
  await page.goto('/my-listings/new')
  return completeSignIn(page, server)
}

/** Signs the page in, and gives an API caller on the page's own session. */
export const signInAsLandlord = async (page, server) => {
  await signInToSite(page, server)
  const cookies = (await page.context().cookies()).map(({ name, value }) => `${name}=${value}`).join('; ')
  const send = (method) => (path, body?) => server.guest[method](path, body).set({ Cookie: cookies, Origin: server.url })
  await send('patch')('/me', { displayName: 'Pat' }).expect(200)
  return { post: send('post'), patch: send('patch'), delete: send('delete') }
}
