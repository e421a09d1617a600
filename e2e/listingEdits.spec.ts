// One listing, or one form, open in two places at once.
import { publishHome, uploadPhoto } from '../backend/__tests__/support/publishing'
import { expect, test } from './support/fixtures'
import { inspect } from './support/inspect'
import { addPhotos, field, jpeg, openNewForm, ownListings, press, signInAsLandlord, stored } from './support/listingForm'

const openForm = async (page, path) => {
  await page.goto(`/my-listings/${path}`)
  await expect(field(page, 'Title')).toBeVisible()
  return page
}
const save = async (page, button = 'Save changes') => {
  await press(page, button)
  await expect(page).toHaveURL(/my-listings$/)
}

test('two tabs that change different things both keep their changes', async ({ site, server }) => {
  const { id } = await publishHome(await signInAsLandlord(site, server))
  await openForm(site, `${id}/edit`)
  const other = await openForm(await site.context().newPage(), `${id}/edit`)
  await field(site, 'Title').fill('A new title')
  await field(site, 'Parking').fill('On the street')
  await field(other, 'Monthly rent').fill('1350')
  await field(other, 'Broadband').fill('Fibre')
  await addPhotos(other, [await jpeg('a.jpg', 601, '#9bb58a')])
  await expect(other.getByRole('img', { name: 'Photo 2' })).toBeVisible()
  await save(other)
  await save(site)
  expect(await ownListings(site)).toMatchObject([{ title: 'A new title', rentPcm: 135_000, material: { parking: 'On the street', broadband: 'Fibre' }, photos: [{}, { width: 601 }] }])
  expect(await stored(site)).not.toContain('Alder')
})

test('where both changed the same thing the landlord chooses, and the question outlives a reload', async ({ site, server }) => {
  const landlord = await signInAsLandlord(site, server)
  const { id, photos } = await publishHome(landlord)
  await openForm(site, `${id}/edit`)
  await field(site, 'Title').fill('Typed here')
  await field(site, 'Monthly rent').fill('1400')
  await addPhotos(site, [await jpeg('a.jpg', 601, '#9bb58a')])
  await expect(site.getByRole('img', { name: 'Photo 2' })).toBeVisible()
  await landlord.patch(`/listings/${id}`, { title: 'Saved elsewhere', rentPcm: 135_000, availableFrom: '2031-04-05', photos: [...photos, await uploadPhoto(landlord)] }).expect(200)

  await press(site, 'Save changes')
  const dialog = site.getByRole('dialog', { name: 'This listing was also changed somewhere else' })
  await expect(dialog.getByRole('radiogroup')).toHaveText([/Typed here.*Saved elsewhere/, /£1,400.*£1,350/, /Both/])
  await inspect(site, 'listing-form-clashes')
  await press(dialog, 'Back to the form')
  await expect(site.getByRole('spinbutton', { name: 'Year' })).toHaveText('2031')
  expect(await ownListings(site)).toMatchObject([{ title: 'Saved elsewhere' }])

  await site.reload()
  await expect(field(site, 'Title')).toHaveValue('Typed here')
  await press(site, 'Save changes')
  await dialog.getByRole('radio', { name: /£1,350/ }).check()
  await save(site, 'Save these')
  expect(await ownListings(site)).toMatchObject([{ title: 'Typed here', rentPcm: 135_000, availableFrom: '2031-04-05', photos: [{}, { width: 601 }, { width: 40 }] }])
})

test('a form kept from days ago opens with what has been saved since', async ({ site, server }) => {
  const landlord = await signInAsLandlord(site, server)
  const { id } = await publishHome(landlord)
  await openForm(site, `${id}/edit`)
  await field(site, 'Title').fill('Half typed')
  await site.goto('/my-listings')
  await landlord.patch(`/listings/${id}`, { rentPcm: 135_000 }).expect(200)
  await openForm(site, `${id}/edit`)
  await expect(field(site, 'Monthly rent')).toHaveValue('£1,350')
  await save(site)
  expect(await ownListings(site)).toMatchObject([{ title: 'Half typed', rentPcm: 135_000 }])
})

test('an open draft that was deleted elsewhere is saved anew, and one that was let elsewhere is not relisted', async ({ site, server }) => {
  const landlord = await signInAsLandlord(site, server)
  const deleted = await publishHome(landlord, { status: 'draft' })
  await openForm(site, `${deleted.id}/edit`)
  await field(site, 'Title').fill('Still wanted')
  await landlord.delete(`/listings/${deleted.id}`).expect(204)
  await save(site, 'Save draft')
  const [{ id, title }] = await ownListings(site)
  expect(title).toBe('Still wanted')

  await openForm(site, `${id}/edit`)
  await field(site, 'Title').fill('Too late')
  for (const status of ['live', 'let']) {
    await landlord.patch(`/listings/${id}`, { status }).expect(200)
  }
  await save(site, 'Publish')
  expect(await ownListings(site)).toMatchObject([{ title: 'Too late', status: 'let' }])
})

test('each of two tabs keeps its own half-filled form, even when the other is discarded', async ({ site, server }) => {
  await openNewForm(site, server)
  await field(site, 'Title').fill('The first home')
  const other = await openForm(await site.context().newPage(), 'new')
  await press(other, 'Discard it')
  await press(other.getByRole('dialog'), 'Discard it')
  await field(other, 'Title').fill('The second home')
  await expect.poll(() => stored(site)).toContain('The second home')
  await site.reload()
  await expect(field(site, 'Title')).toHaveValue('The first home')
  await other.reload()
  await expect(field(other, 'Title')).toHaveValue('The second home')
})
