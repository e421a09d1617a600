import { randomUUID } from 'node:crypto'
import { jest } from '@jest/globals'
import { subDays } from 'date-fns'
import { Listing } from '@/models/Listing'
import { Publication } from '@/models/Publication'
import { homeFields, publishHome, uploadPhoto } from '../support/publishing'
import { setClock, useServer } from '../support/server'

const server = useServer({ LATCHKEY_LISTINGS_PER_DAY: '8' })

const CARDIFF = 'CF10 1EP'
const EDINBURGH = 'EH1 1YZ'
const BELFAST = 'BT7 1NN'

let landlord
beforeEach(async () => {
  landlord = await server.signIn({ displayName: 'Pat' })
})
afterEach(() => jest.useRealTimers())

const draft = (fields?) => publishHome(landlord, { status: 'draft', photos: [], ...fields })
const refusal = async (fields) => (await landlord.post('/listings', homeFields({ status: 'draft', ...fields })).expect(400)).body.fields
const edit = async (home, changes, status = 200) => (await landlord.patch(`/listings/${home.id}`, changes).expect(status)).body
const enquire = async (home, displayName = 'Sam') => {
  const renter = await server.signIn({ displayName })
  const { body } = await renter.post('/conversations', { listingId: home.id, body: 'Is it free?', answers: [], clientId: randomUUID() }).expect(200)
  return { ...renter, conversationId: body.id }
}

describe('creating and editing', () => {
  test('a live home can be found at once, and a draft by its owner alone', async () => {
    const [home, unpublished] = [await publishHome(landlord), await draft()]
    expect(home).toMatchObject({ ...homeFields(), view: 'owner', ownerId: landlord.id, advertiser: 'landlord', nation: 'england', rentPw: 30_000 })
    expect(unpublished.publishedAt).toBeNull()
    const found = (await server.guest.get('/listings?q=Leeds&radius=5').expect(200)).body.items.map(({ id }) => id)
    expect(found).toContain(home.id)
    expect(found).not.toContain(unpublished.id)
    await server.guest.get(`/listings/${unpublished.id}`).expect(404)
  })

  test('fields as people type them are tidied', async () => {
    expect(await draft({
      title: ' Bright\r\nflat ',
      postcode: ' ls62qt',
      addressFull: '47 Alder Road,\n\n Leeds',
      features: ['Garden', ' ', 'Garden '],
      material: { councilTaxBand: 'band c', epcRating: 'd', parking: ' ', bills: null },
    })).toEqual(expect.objectContaining({
      title: 'Bright flat',
      postcode: 'LS6 2QT',
      addressFull: '47 Alder Road, Leeds',
      features: ['Garden'],
      material: { councilTaxBand: 'C', epcRating: 'D' },
    }))
  })

  test.each([
    ['title', { title: 'x'.repeat(121) }],
    ['description', { description: 'x'.repeat(10_001) }],
    ['bedrooms', { bedrooms: 11 }],
    ['rentPcm', { rentPcm: 1300.5, deposit: 0 }],
    ['availableFrom', { availableFrom: '2027-02-30' }],
    ['postcode', { postcode: 'LS6' }],
    ['postcode', { postcode: 'ZZ9 9ZZ' }],
    ['status', { status: 'hidden' }],
    ['photos', { status: 'live' }],
    ['photos', { photos: Array(31).fill({ url: '/photos/a.jpg' }) }],
    ['questions', { questions: Array(11).fill({ text: 'Why?', kind: 'text' }) }],
    ['questions.0.options', { questions: [{ text: 'How long?', kind: 'choice', options: ['A year', 'A year'] }] }],
    ['material.epcRating', { material: { epcRating: '1234-5678-9012-3456-7890' } }],
  ])('a bad %s is named', async (field, fields) => expect(Object.keys(await refusal(fields))).toEqual([field]))

  test('an edit changes only what it names, and never what the server sets', async () => {
    const home = await publishHome(landlord, { petsAllowed: true, features: ['Garden'], advertiser: 'agent', material: { parking: 'Drive' } })
    const edited = await edit(home, { title: 'New title', ownerId: '0'.repeat(24), approxLat: 51, publishedAt: '2030-01-01T00:00:00Z', demo: true })
    expect(edited).toEqual({ ...home, title: 'New title', updatedAt: expect.any(String) })
  })

  test('a corrected address is masked afresh', async () => {
    const home = await publishHome(landlord, { description: 'Come to 12 Birch Grove.' })
    await edit(home, { addressFull: '12 Birch Grove, Leeds' })
    expect((await server.guest.get(`/listings/${home.id}`)).body.description).not.toContain('Birch')
  })

  test('another user\'s listing is as good as absent', async () => {
    const { id } = await draft()
    const other = await server.signIn()
    await other.patch(`/listings/${id}`, { title: 'Mine' }).expect(404)
    await other.delete(`/listings/${id}`).expect(404)
    await other.get(`/listings/${id}/contacts`).expect(404)
    await other.post('/listings/preview', homeFields({ id })).expect(404)
  })

  test('a retried save makes one listing, with the latest fields', async () => {
    const tries = await Promise.all([draft({ clientId: 'a' }), draft({ clientId: 'a' })])
    await draft({ clientId: 'a', title: 'Second thoughts' })
    expect((await landlord.get('/me/listings')).body.items).toMatchObject([{ id: tries[1].id, title: 'Second thoughts' }])
  })

  test('a retried save does not undo an edit that came between', async () => {
    const home = await draft({ clientId: 'a' })
    await edit(home, { title: 'Edited elsewhere' })
    expect((await landlord.post('/listings', homeFields({ status: 'draft', clientId: 'a' })).expect(409)).body.code).toBe('edited_elsewhere')
    expect((await landlord.get('/me/listings')).body.items).toMatchObject([{ title: 'Edited elsewhere' }])
  })

  test('of edits made from one copy only one is saved, even in the same millisecond, and an edit that names no copy always is', async () => {
    setClock(new Date())
    const home = await draft()
    const replies = await Promise.all(['One', 'Two', 'Three'].map((title) => landlord.patch(`/listings/${home.id}`, { title, ifUpdatedAt: home.updatedAt })))
    expect(replies.map(({ status, body }) => [status, body.code]).sort()).toEqual([[200, undefined], [409, 'edited_elsewhere'], [409, 'edited_elsewhere']])
    const { title } = replies.find(({ ok }) => ok).body
    const { updatedAt } = await edit(home, { bedrooms: 3 })
    expect(await edit(home, { bedrooms: 4, ifUpdatedAt: updatedAt })).toMatchObject({ title, bedrooms: 4 })
    expect(await Listing.collection.findOne({ ifUpdatedAt: { $exists: true } })).toBeNull()
  })

  test('questions keep their ids when they are moved or reworded', async () => {
    const home = await draft({ questions: [{ text: 'Do you smoke?', kind: 'yesno' }, { text: 'Your job?', kind: 'text' }, { text: 'Why?', kind: 'text' }] })
    const [smoke, job, why] = home.questions
    const { questions } = await edit(home, {
      questions: [{ id: 'made-up', text: 'New?', kind: 'text' }, { ...job, text: 'What work do you do?' }, { text: smoke.text, kind: 'yesno' }, job],
    })
    const ids = questions.map(({ id }) => id)
    expect(ids.slice(1, 3)).toEqual([job.id, smoke.id])
    expect(new Set([...ids, why.id, 'made-up']).size).toBe(6)
  })

  test('the daily limit holds under parallel requests, and refused listings do not count', async () => {
    await refusal({ postcode: 'ZZ9 9ZZ' })
    const replies = await Promise.all(Array.from({ length: 10 }, () => landlord.post('/listings', homeFields({ status: 'draft' }))))
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(8).fill(200), 429, 429])
    expect(replies.find(({ status }) => status === 429).body.message).toMatch(/limit of 8 new listings a day/)
  })
})

describe('where a home is', () => {
  const pin = { lat: 53.834567, lng: -1.598765 }

  test('the exact point is never stored', async () => {
    const home = await draft({ pin })
    await edit(home, { pin })
    expect(home).toMatchObject({ approxLat: 53.83, approxLng: -1.6 })
    expect(JSON.stringify(await Listing.collection.find().toArray())).not.toMatch(/53\.\d{3}|-1\.\d{3}/)
  })

  test('the pin stays within ten miles of the postcode', async () => {
    await draft({ pin: { lat: 53.95, lng: -1.57 } })
    expect(await refusal({ pin: { lat: 53.98, lng: -1.57 } })).toEqual({ pin: expect.stringContaining('10 miles') })
  })

  test('an edit keeps the point unless the postcode changes', async () => {
    const home = await draft({ pin })
    expect(await edit(home, { postcode: 'ls6 2qt', addressFull: '49 Alder Road' })).toMatchObject({ approxLat: 53.83, approxLng: -1.6 })
    expect(await edit(home, { postcode: CARDIFF })).toMatchObject({ approxLat: 51.48, nation: 'wales' })
  })

  test('a point that rounding took past ten miles can be sent back with an edit', async () => {
    const home = await draft()
    await Listing.updateOne({ _id: home.id }, { approxLat: 53.97 })
    expect(await edit(home, { postcode: home.postcode, nation: 'england', pin: { lat: 53.97, lng: home.approxLng } })).toMatchObject({ approxLat: 53.97 })
  })

  test('a postcode that the data lacks is accepted in a known district, and the form is told', async () => {
    expect((await landlord.post('/listings/locate', { postcode: 'ls6 9zz' }).expect(200)).body).toMatchObject({ postcode: 'LS6 9ZZ', exact: false })
    expect((await landlord.post('/listings/locate', { postcode: 'LS6 2QT', pin }).expect(200)).body)
      .toMatchObject({ exact: true, nations: ['england'], approxArea: (await draft({ pin })).approxArea })
    expect((await draft({ postcode: 'LS6 9ZZ' })).postcode).toBe('LS6 9ZZ')
  })

  test('after an enquiry the address can be corrected, but not moved to another district', async () => {
    const home = await publishHome(landlord)
    await enquire(home)
    await edit(home, { addressFull: '49 Alder Road', postcode: 'LS6 1AN' })
    expect((await edit(home, { postcode: 'LS1 4AP' }, 409)).fields.postcode).toMatch(/same postcode district/)
  })
})

describe('the law of each nation', () => {
  test.each([['LS6 2QT', 115_384, '£1,153.84'], [EDINBURGH, 200_000, '£2,000'], [BELFAST, 100_000, '£1,000']])(
    'at %s the deposit on £1,000 a month stops at %d pence',
    async (postcode, deposit, cap) => {
      const home = await draft({ postcode, rentPcm: 100_000, deposit })
      expect((await refusal({ postcode, rentPcm: 100_000, deposit: deposit + 1 })).deposit).toContain(cap)
      expect((await edit(home, { rentPcm: 99_000 }, 400)).fields).toHaveProperty('deposit')
    },
  )

  test('Wales has no cap and a band I, and Northern Ireland has rates', async () => {
    await draft({ postcode: CARDIFF, deposit: 900_000, material: { councilTaxBand: 'I' } })
    await draft({ postcode: BELFAST, material: { councilTaxBand: '£950 a year' } })
    expect((await refusal({ material: { councilTaxBand: 'I' } }))['material.councilTaxBand']).toMatch(/A to H/)
    expect((await refusal({ postcode: BELFAST, material: { councilTaxBand: 'C' } }))['material.councilTaxBand']).toMatch(/domestic rates/)
  })

  test('only a Scottish listing has a registration number, which can be cleared', async () => {
    const landlordRegistration = '123456/230/01234'
    const scottish = await draft({ postcode: EDINBURGH, landlordRegistration })
    expect([scottish.landlordRegistration, (await draft({ landlordRegistration })).landlordRegistration]).toEqual([landlordRegistration, undefined])
    await edit(scottish, { landlordRegistration: '' })
    expect((await landlord.get(`/listings/${scottish.id}`)).body).not.toHaveProperty('landlordRegistration')
  })

  test('the nation can be corrected near a border, but not to dodge a cap elsewhere', async () => {
    const home = await draft({ postcode: 'CH1 2HS', nation: 'wales', deposit: 900_000 })
    expect((await edit(home, { title: 'By the Dee' })).nation).toBe('wales')
    expect(await refusal({ nation: 'wales', deposit: 900_000 })).toEqual({ nation: 'This postcode is in England.' })
  })

  test('a home that breaks a newer rule can still be withdrawn, but not relisted', async () => {
    const home = await publishHome(landlord)
    await Listing.updateOne({ _id: home.id }, { deposit: 900_000 })
    await edit(home, { status: 'withdrawn' })
    await edit(home, { status: 'live' }, 400)
  })
})

describe('status', () => {
  test('a draft needs a photo to go live, and then is never a draft again', async () => {
    const home = await draft()
    await edit(home, { status: 'let' }, 409)
    expect((await edit(home, { status: 'live' }, 400)).fields).toHaveProperty('photos')
    expect(await Publication.exists({ _id: home.id })).toBeNull()
    expect((await edit(home, { status: 'live', photos: [await uploadPhoto(landlord)] })).publishedAt).not.toBeNull()
    expect(await Publication.exists({ _id: home.id })).not.toBeNull()
    await edit(home, { photos: [] }, 400)
    for (const status of ['live', 'let', 'withdrawn']) {
      expect((await edit(home, { status })).status).toBe(status)
      await edit(home, { status: 'draft' }, 409)
      await landlord.delete(`/listings/${home.id}`).expect(409)
    }
  })

  test.each([[0, false], [13, false], [15, true]])('relisted after %d days off the market, a home counts as new: %s', async (days, isNew) => {
    const home = await publishHome(landlord)
    const publishedAt = subDays(new Date(), 60)
    await edit(home, { status: 'withdrawn' })
    await Listing.updateOne({ _id: home.id }, { publishedAt, ...days > 0 && { unlistedAt: subDays(new Date(), days) } })
    await Publication.deleteOne({ _id: home.id })
    await edit(home, { status: 'let' })
    expect((await edit(home, { status: 'live' })).publishedAt !== publishedAt.toISOString()).toBe(isNew)
    expect(await Publication.countDocuments({ _id: home.id })).toBe(Number(isNew))
  })

  test('an owner can mend a hidden listing, but not bring it back', async () => {
    const home = await publishHome(landlord, { clientId: 'a' })
    await Listing.updateOne({ _id: home.id }, { status: 'hidden', statusBeforeHiding: 'live' })
    for (const status of ['draft', 'live', 'let', 'withdrawn']) {
      await edit(home, { status }, 403)
    }
    await landlord.post('/listings', homeFields({ clientId: 'a', photos: home.photos })).expect(403)
    await landlord.delete(`/listings/${home.id}`).expect(409)
    await edit(home, { photos: [] }, 400)
    await edit(home, { title: 'Mended' })
    expect(await Listing.findById(home.id).lean()).toMatchObject({ title: 'Mended', status: 'hidden', statusBeforeHiding: 'live' })
  })
})

describe('the landlord\'s desk', () => {
  test('my listings come newest first, by page and by status, with their enquiries', async () => {
    const [home, first, second] = [await publishHome(landlord), await draft(), await draft()]
    await Promise.all([enquire(home), enquire(home), publishHome(await server.signIn())])
    const page = (await landlord.get('/me/listings?limit=2').expect(200)).body
    expect(page.items).toMatchObject([{ id: second.id, status: 'draft', enquiryCount: 0 }, { id: first.id }])
    const rest = { items: [{ id: home.id, enquiryCount: 2 }], nextCursor: null }
    expect((await landlord.get(`/me/listings?cursor=${page.nextCursor}`)).body).toMatchObject(rest)
    expect((await landlord.get('/me/listings?status=live')).body).toMatchObject(rest)
  })

  test('the owner sees who has the address and since when, and a contact does not', async () => {
    const home = await publishHome(landlord)
    const [sam, alex] = [await enquire(home), await enquire(home, 'Alex')]
    await sam.get(`/listings/${home.id}/contacts`).expect(404)
    await alex.delete('/account').expect(204)
    expect((await landlord.get(`/listings/${home.id}/contacts`).expect(200)).body.items).toEqual([
      { conversationId: alex.conversationId, person: { id: alex.id, displayName: 'Former user' }, since: expect.any(String) },
      { conversationId: sam.conversationId, person: { id: sam.id, displayName: 'Sam' }, since: expect.any(String) },
    ])
  })

  test('a preview is what a stranger then gets, and saves nothing', async () => {
    const home = await publishHome(landlord)
    const fields = homeFields({ description: 'Find us at 47 Alder Road, LS6 2QT.', photos: home.photos })
    const preview = async (id?) => (await landlord.post('/listings/preview', { ...fields, id }).expect(200)).body
    const [unsaved, edited] = [await preview(), await preview(home.id)]
    expect(JSON.stringify([unsaved, edited])).not.toMatch(/Alder|2QT/)
    expect((await landlord.get('/me/listings')).body.items).toMatchObject([{ description: home.description }])
    await edit(home, fields)
    expect((await server.guest.get(`/listings/${home.id}`)).body).toEqual({ ...edited, updatedAt: expect.any(String) })
  })
})
