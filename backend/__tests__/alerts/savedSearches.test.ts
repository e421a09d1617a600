import { leedsAlert } from '../support/alerts'
import { useServer } from '../support/server'

const server = useServer()
const placeFor = async (q) => (await server.guest.get('/places').query({ q }).expect(200)).body.items[0]

test('an alert with no place id is saved, listed, changed and deleted', async () => {
  const renter = await server.signIn()
  const body = leedsAlert({ filters: { maxRent: 150_000, types: ['flat'], pets: false }, sort: 'priceAsc', frequency: 'weekly' })
  const { body: alert } = await renter.post('/alerts', body).expect(200)
  expect(alert).toMatchObject({ ...body, userId: renter.id, lastSentAt: null, placeId: (await placeFor('Leeds')).id })
  await renter.get('/alerts').expect(200, { items: [alert], nextCursor: null })

  await renter.patch(`/alerts/${alert.id}`, { name: '  Near\r\nwork ' }).expect(200, { ...alert, name: 'Near work' })
  await renter.patch(`/alerts/${alert.id}`, { active: false, filters: {} }).expect(200, { ...alert, name: 'Near work', active: false, filters: {} })
  await renter.delete(`/alerts/${alert.id}`).expect(204)
  await renter.get('/alerts').expect(200, { items: [], nextCursor: null })
})

test('moving an alert takes the new place\'s id and bounds, and a bare point has neither', async () => {
  const renter = await server.signIn()
  const york = await placeFor('York')
  const { body: { id } } = await renter.post('/alerts', leedsAlert()).expect(200)
  const moved = await renter.patch(`/alerts/${id}`, { placeLabel: york.label, lat: york.lat, lng: york.lng }).expect(200)
  expect(moved.body).toMatchObject({ placeId: york.id, bounds: york.bounds, kind: york.kind })
  await renter.patch(`/alerts/${id}`, { placeLabel: 'My office', lat: 53.5, lng: -1.2 }).expect(200)
  const [bare] = (await renter.get('/alerts')).body.items
  expect([bare.lat, bare.placeId, bare.bounds, bare.kind]).toEqual([53.5, undefined, undefined, undefined])
})

test('fifteen at once leave exactly ten, and deleting one makes room', async () => {
  const renter = await server.signIn()
  const replies = await Promise.all(Array.from({ length: 15 }, () => renter.post('/alerts', leedsAlert())))
  expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(200), ...Array(5).fill(409)])
  expect(replies.find(({ status }) => status === 409).body.message).toBe('You can have up to 10 alerts. Delete one to make room.')
  const { items } = (await renter.get('/alerts')).body
  expect(items).toHaveLength(10)
  await renter.delete(`/alerts/${items[0].id}`).expect(204)
  await renter.post('/alerts', leedsAlert()).expect(200)
})

test('bad input is refused by field', async () => {
  const renter = await server.signIn()
  for (const [field, fields] of [
    ['name', { name: ' ' }],
    ['name', { name: 'x'.repeat(41) }],
    ['radiusMiles', { radiusMiles: 7 }],
    ['frequency', { frequency: 'hourly' }],
    ['lat', { lat: 91 }],
    ['filters.minRent', { filters: { minRent: 200_000, maxRent: 100_000 } }],
  ]) {
    expect(Object.keys((await renter.post('/alerts', leedsAlert(fields)).expect(400)).body.fields)).toEqual([field])
  }
})

test('an alert is its owner\'s alone', async () => {
  const [owner, other] = await Promise.all([server.signIn(), server.signIn()])
  const { body: alert } = await owner.post('/alerts', leedsAlert({ userId: other.id })).expect(200)
  await other.patch(`/alerts/${alert.id}`, { active: false }).expect(404)
  await other.delete(`/alerts/${alert.id}`).expect(404)
  await other.get('/alerts').expect(200, { items: [], nextCursor: null })
  await owner.get('/alerts').expect(200, { items: [alert], nextCursor: null })
})
