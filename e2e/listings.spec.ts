import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { publishHome } from '../backend/__tests__/support/publishing'
import { expect, PHONE, test } from './support/fixtures'
import { inspect } from './support/inspect'
import { addPhotos, choose, field, fillBasics, jpeg, openNewForm, ownListings, press, signInAsLandlord, stored } from './support/listingForm'
import { completeSignIn, signInToSite } from './support/signIn'

test('a new landlord publishes a home with photos and questions', async ({ site, server }) => {
  await signInToSite(site, server)
  await site.goto('/my-listings')
  await site.getByRole('main').getByRole('link', { name: 'List a home' }).click()
  await press(site, 'Publish')
  await expect(field(site, 'Full address (private)')).toBeFocused()
  await expect(site.getByText('Add at least one photo to publish this home.')).toBeVisible()
  await inspect(site, 'listing-form-faults', { fullPage: true })

  await fillBasics(site)
  await expect(site.getByText(/Renters will see “.*Leeds”/)).toBeVisible()
  await expect(site.getByText('£300 a week')).toBeVisible()
  await field(site, 'Your name').fill('Mill Road Lettings')
  await expect(site.locator('mark')).toHaveText(['Mill Road'])
  await field(site, 'Your name').fill('Pat')
  await field(site, 'Description (optional)').fill('Come and see 47 Alder Road, Leeds LS6 2QT, a short walk from the park. No DSS.')
  await expect(site.locator('mark')).toHaveText(['47 Alder Road', 'LS6 2QT'])
  await expect(site.getByRole('listitem').filter({ hasText: 'LS6 2QT' })).toHaveCount(1)
  await expect(site.getByText('“No DSS” turns away people on benefits.')).toBeVisible()
  await site.getByRole('checkbox', { name: 'Pets allowed' }).check()
  await site.getByRole('combobox', { name: 'Features' }).fill('Gard')
  await site.getByRole('option', { name: 'Garden' }).click()
  await site.getByRole('combobox', { name: 'Features' }).fill('Cellar')
  const outlineOf = (label) => site.locator('fieldset', { hasText: label }).evaluate((outline) => getComputedStyle(outline).borderColor)
  expect(await outlineOf('Available from')).toBe(await outlineOf('Deposit'))
  await site.getByRole('spinbutton', { name: 'Day' }).click()
  await site.keyboard.type('01032030')
  await choose(site, 'Council tax band', 'C')
  await field(site, 'Parking').fill('On the street')

  const heic = { name: 'IMG_1.HEIC', mimeType: '', buffer: await readFile(new URL('../backend/__tests__/listings/fixtures/sideways.heic', import.meta.url)) }
  const notes = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('hello') }
  await addPhotos(site, [heic, await jpeg('a.jpg', 601, '#9bb58a'), notes, await jpeg('b.jpg', 602, '#d9b38c'), await jpeg('c.jpg', 603, '#8ca6d9')])
  await expect(site.getByText('This file is not a JPEG, PNG, WebP, AVIF or HEIC photo.', { exact: true })).toBeVisible()
  await site.getByRole('button', { name: 'Move photo 4 earlier' }).focus()
  await site.keyboard.press('Enter')
  await site.keyboard.press('Enter')
  await site.getByRole('button', { name: 'Move photo 1 later' }).focus()
  await site.keyboard.press('Enter')
  await expect(site.getByRole('button', { name: 'Move photo 2 later' })).toBeFocused()
  await press(site, 'Remove photo 3')
  await site.getByRole('img', { name: 'Photo 3' }).dragTo(site.getByRole('img', { name: 'Photo 2' }))

  await press(site, 'Add a question')
  await field(site, 'Question 1').fill('How long would you stay?')
  await choose(site, 'Answer', 'One of a list')
  await field(site, 'Answers to choose from').fill('A year\n\nLonger\n')
  await site.getByRole('checkbox', { name: 'Must be answered' }).check()
  await press(site, 'Publish')
  await expect(site.getByText('Some photos did not upload.')).toBeVisible()
  await inspect(site, 'listing-form', { fullPage: true })
  await press(site, 'Remove notes.jpg')
  await expect(site.getByText('Some photos did not upload.')).toHaveCount(0)

  await press(site, 'See it as a stranger does')
  await expect(site.getByRole('dialog')).toContainText('a short walk from the park')
  await expect(site.getByRole('dialog')).toContainText('Pat')
  await expect(site.getByRole('dialog')).not.toContainText('Alder')
  await inspect(site, 'listing-form-preview')
  await press(site, 'Back to the form')
  await press(site, 'Publish')

  await expect(site.getByRole('article', { name: 'Bright two-bed terrace' })).toContainText('Live')
  expect(await ownListings(site)).toMatchObject([{
    owner: { displayName: 'Pat' },
    postcode: 'LS6 2QT',
    rentPcm: 130_000,
    deposit: 130_000,
    availableFrom: '2030-03-01',
    furnished: 'part',
    petsAllowed: true,
    features: ['Garden', 'Cellar'],
    material: { councilTaxBand: 'C', parking: 'On the street' },
    photos: [{ width: 603 }, { width: 602 }, { width: 96 }],
    questions: [{ kind: 'choice', options: ['A year', 'Longer'], required: true }],
  }])
  expect(await stored(site)).not.toContain('Alder')
})

test('the form follows each nation\'s rules, and asks for the pin where only the district is known', async ({ site, server }) => {
  const urls = []
  site.on('request', (request) => urls.push(request.url()))
  await openNewForm(site, server)
  await fillBasics(site, 'ZZ9 9ZZ')
  await expect(site.getByText('We don\'t know that postcode.')).toBeVisible()
  await field(site, 'Postcode (private)').fill('EH1 1YZ')
  await expect(field(site, 'Landlord registration number')).toBeVisible()
  await field(site, 'Postcode (private)').fill('CH1 2HS')
  await choose(site, 'Nation', 'Wales')
  await choose(site, 'Council tax band', 'I')

  await field(site, 'Postcode (private)').fill('BT7 1NN')
  await expect(site.getByText('We know only the district of this postcode.')).toBeVisible()
  await field(site, 'Deposit').fill('1,300.01')
  await press(site, 'Save draft')
  await expect(site.getByText('Move the pin to the home, or choose the nearest place.', { exact: true })).toBeFocused()
  await expect(field(site, 'Deposit')).toHaveAccessibleDescription('In Northern Ireland the deposit can be at most 1 month\'s rent, which is £1,300.')
  await expect(field(site, 'Deposit')).toHaveAttribute('aria-invalid', 'true')
  await inspect(site, 'listing-form-pin')

  await site.getByRole('group', { name: 'Choose a nearby place' }).getByRole('button').nth(2).click()
  await field(site, 'Deposit').fill('1300')
  await field(site, 'Domestic rates').fill('£950 a year')
  await press(site, 'Save draft')
  await expect(site.getByRole('article')).toContainText('Draft')
  expect(await ownListings(site)).toMatchObject([{ nation: 'northernIreland', material: { councilTaxBand: '£950 a year' } }])
  expect(urls.filter((url) => /1YZ|2HS|1NN/i.test(url))).toEqual([])
})

test('a hurried landlord pastes a whole address, picks a studio and publishes before the photo has arrived', async ({ site, server }) => {
  const sent = []
  await site.route('**/api/photos', (route) => void sent.push(route))
  await openNewForm(site, server)
  await fillBasics(site, '')
  await field(site, 'Full address (private)').fill('Flat 2, 47 Alder Road, Leeds, ls6 2qt')
  await site.keyboard.press('Tab')
  await expect(site.getByText(/Renters will see “.*Leeds”/)).toBeVisible()
  await choose(site, 'Property type', 'Studio')
  await addPhotos(site, [await jpeg('a.jpg', 600, '#9bb58a')])
  await press(site, 'Publish')
  await expect(site.getByRole('alert')).toHaveText('Wait for your photos to finish uploading.')
  await expect.poll(() => sent.length).toBe(1)
  await sent[0].continue()
  await expect(site.getByRole('img', { name: 'Photo 1' })).toBeVisible()
  await press(site, 'Publish')
  await expect(site.getByRole('article')).toContainText('Flat 2, 47 Alder Road, Leeds, LS6 2QT')
  expect(await ownListings(site)).toMatchObject([{ addressFull: 'Flat 2, 47 Alder Road, Leeds', bedrooms: 0 }])
})

test('a photo over the server\'s size limit is refused by name without being sent', async ({ site, server }) => {
  await site.route('**/api/site', async (route) => route.fulfill({ json: { ...await (await route.fetch()).json(), maxPhotoBytes: 1.5 * 1024 * 1024 } }))
  const sent = []
  await site.route('**/api/photos', (route) => void sent.push(route))
  await openNewForm(site, server)
  await expect(site.getByText('1.5 MB each')).toBeVisible()
  const small = await jpeg('a.jpg', 600, '#9bb58a')
  const large = { ...small, name: 'The living room seen from the hall.jpg', buffer: Buffer.concat([small.buffer], 1.5 * 1024 * 1024 + 1) }
  // It is told even while the uploads ahead of it are held up.
  await addPhotos(site, [small, small, small, large])
  await expect(site.getByRole('alert')).toHaveText(`${large.name}This photo is larger than the limit of 1.5 MB.`)
  await expect(site.getByRole('button', { name: /^Try .* again$/ })).toHaveCount(0)
  await inspect(site, 'listing-form-too-large', { fullPage: true })
  await expect.poll(() => sent.length).toBe(3)
  await Promise.all(sent.map((route) => route.continue()))
  await expect(site.getByRole('img', { name: 'Photo 3' })).toBeVisible()
  expect(sent).toHaveLength(3)
})

test('a half-filled form survives a reload, a failed save, a lost reply and an expired session', async ({ site, server }) => {
  const email = await openNewForm(site, server)
  await fillBasics(site)
  await addPhotos(site, [await jpeg('a.jpg', 600, '#9bb58a')])
  await expect(site.getByRole('img', { name: 'Photo 1' })).toBeVisible()
  await site.reload()
  await expect(site.getByText('We kept what you had typed and not saved.')).toBeVisible()

  await site.route('**/api/listings', (route) => route.abort(), { times: 1 })
  await press(site, 'Publish')
  await expect(site.getByText('Nothing that you typed has been lost.')).toBeVisible()

  await site.context().clearCookies()
  await press(site, 'Publish')
  await site.getByRole('dialog').getByRole('button').last().click()
  await completeSignIn(site, server, email)
  await expect(field(site, 'Monthly rent')).toHaveValue('£1,300')

  await site.route('**/api/listings', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await press(site, 'Publish')
  await expect(site.getByText('Nothing that you typed has been lost.')).toBeVisible()
  await press(site, 'Publish')
  await expect(site.getByRole('article')).toContainText('47 Alder Road')
  expect(await ownListings(site)).toMatchObject([{ status: 'live', photos: [{ width: 600 }] }])
})

test('a half-filled form can be discarded, and is wiped for another account and at sign-out', async ({ site, server }) => {
  const address = field(site, 'Full address (private)')
  const type = async () => {
    await expect(address).toHaveValue('')
    await address.fill('47 Alder Road')
    await expect.poll(() => stored(site)).toContain('Alder')
  }
  await openNewForm(site, server)
  await type()
  await site.reload()
  await press(site, 'Discard it')
  await press(site.getByRole('dialog'), 'Discard it')
  await type()

  await site.context().clearCookies()
  await site.reload()
  await site.getByRole('dialog').getByRole('button').last().click()
  await completeSignIn(site, server)
  await type()

  await site.goto('/account')
  await press(site.getByRole('main'), 'Sign out')
  await expect(site.getByRole('dialog')).toContainText('unsaved work on a listing')
  await inspect(site, 'site-sign-out-unsent')
  await press(site.getByRole('dialog'), 'Sign out anyway')
  await expect.poll(() => stored(site)).not.toContain('Alder')
})

test('a landlord edits a home, sees who has its address, lets it and deletes a draft', async ({ site, server }) => {
  const landlord = await signInAsLandlord(site, server)
  await publishHome(landlord, { status: 'draft', photos: [], title: `An unfinished draft with ${'a very long title '.repeat(5)}`.trim() })
  const home = await publishHome(landlord, { pin: { lat: 53.84, lng: -1.6 }, questions: [{ text: 'Do you smoke?', kind: 'yesno' }] })
  const renter = await server.signIn({ displayName: 'Sam' })
  await renter.post('/conversations', { listingId: home.id, body: 'Is it free?', answers: [], clientId: randomUUID() }).expect(200)

  await site.goto('/my-listings')
  const [live, draft] = [site.getByRole('article', { name: home.title }), site.getByRole('article', { name: 'An unfinished draft' })]
  await expect(live.getByRole('link', { name: '1 enquiry' })).toBeVisible()
  await press(draft, 'Publish')
  await expect(draft.getByRole('alert')).toHaveText('Add at least one photo to publish this home.')
  await inspect(site, 'my-listings')
  await press(live, 'Who has the address')
  await expect(site.getByRole('dialog').getByRole('link')).toHaveText(/^SamSince \d+ \w+ \d{4}/)
  await inspect(site, 'address-holders')
  await press(site.getByRole('dialog'), 'Close')

  await live.getByRole('link', { name: 'Edit' }).click()
  await field(site, 'Postcode (private)').fill('LS1 4AP')
  await press(site, 'Save changes')
  await expect(field(site, 'Postcode (private)')).toHaveAccessibleDescription(/must stay in the same postcode district/)
  await field(site, 'Postcode (private)').fill('LS6 2QT')
  await field(site, 'Monthly rent').fill('1350')
  await field(site, 'Question 1').fill('Does anyone smoke?')
  await press(site, 'Save changes')
  await expect(live).toContainText('£1,350 a month')
  expect((await ownListings(site))[0]).toMatchObject({ approxLat: 53.84, approxLng: -1.6, questions: [{ id: home.questions[0].id, text: 'Does anyone smoke?' }] })

  const asked = []
  site.on('request', (request) => request.method() === 'PATCH' && asked.push(request.postDataJSON().status))
  await live.getByRole('button', { name: 'Mark as let' }).press('Enter')
  await expect(live.getByRole('button', { name: 'Relist', disabled: false })).toBeFocused()
  await press(live, 'Relist')
  // The second half of a slow double click lands on what the button has become.
  await expect(live.getByRole('button', { name: 'Mark as let' })).toBeEnabled()
  await live.getByRole('button', { name: 'Mark as let' }).evaluate((button) => button.dispatchEvent(new MouseEvent('click', { bubbles: true, detail: 2 })))
  await expect(live.getByText('Live', { exact: true })).toBeVisible()
  await live.getByRole('button', { name: 'More actions' }).click()
  await site.getByRole('menuitem', { name: 'Withdraw' }).click()
  await expect(live.getByText('Withdrawn', { exact: true })).toBeVisible()
  expect(asked).toEqual(['let', 'live', 'withdrawn'])
  await draft.getByRole('button', { name: 'More actions' }).click()
  await site.getByRole('menuitem', { name: 'Delete draft' }).click()
  await press(site.getByRole('dialog'), 'Delete draft')
  await expect(site.getByRole('article')).toHaveCount(1)
  await site.getByRole('tab', { name: 'Live' }).click()
  await expect(site.getByText('You have no listings with this status')).toBeVisible()
})

test('the pages hold together with text at 200%, and a failed upload or load can be tried again', async ({ device, server }) => {
  const page = await device(PHONE)
  const home = await publishHome(await signInAsLandlord(page, server), { features: ['Off-street parking'] })
  const enlarge = () => page.evaluate(() => document.documentElement.style.fontSize = '200%')
  await page.route('**/api/me/listings*', (route) => route.fulfill({ status: 500 }), { times: 1 })
  await page.goto('/my-listings')
  await press(page, 'Try again')
  await enlarge()
  await expect(page.getByRole('article')).toBeVisible()
  await inspect(page, 'my-listings-large-text', { fullPage: true })

  await page.getByRole('link', { name: 'Edit', exact: true }).click()
  await page.getByText('Renters will see').scrollIntoViewIfNeeded()
  await page.getByRole('button', { name: /pin/i }).press('ArrowUp')
  await page.context().setOffline(true)
  await addPhotos(page, [await jpeg('a.jpg', 600, '#9bb58a')])
  await expect(page.getByText('We couldn\'t reach the server.')).toBeVisible()
  await page.context().setOffline(false)
  await press(page, 'Try a.jpg again')
  await expect(page.getByRole('img', { name: 'Photo 2' })).toBeVisible()
  await inspect(page, 'listing-form-large-text', { fullPage: true })
  await press(page, 'Save changes')
  await expect(page.getByRole('article')).toBeVisible()
  expect((await ownListings(page))[0].approxLat).toBeCloseTo(home.approxLat + 0.01)
})
