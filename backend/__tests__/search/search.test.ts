import { Listing } from '@/models/Listing'
import { refreshSearch } from '@/services/search'
import { insertHome, storedHome } from '../support/records'
import { useServer } from '../support/server'
import { allPages, idsOf, newOwner, placeCalled } from './searching'

const server = useServer()
let owner

beforeAll(async () => {
  owner = await newOwner()
})

afterEach(async () => {
  const listingIds = await Listing.distinct('_id')
  await Listing.deleteMany()
  await refreshSearch({ listingIds })
})

const add = async (fields = {}) => {
  const id = await insertHome(owner, fields)
  await refreshSearch({ listingIds: [id] })
  return id
}

const search = async (query, caller = server.guest) => (await caller.get('/listings').query(query).expect(200)).body

describe('naming the place', () => {
  test('an id, a name with its point, and a name alone all mean the same place', async () => {
    const id = await add()
    const leeds = await placeCalled(server.guest, 'Leeds')
    for (const query of [{ placeId: leeds.id }, { q: leeds.label, lat: leeds.lat, lng: leeds.lng }, { q: ' leeds ' }, { placeId: 'gone', q: 'Leeds' }]) {
      expect(await search({ ...query, radius: 0 })).toMatchObject({ count: 1, place: leeds, items: [{ id }] })
    }
  })

  test('"This area only" is a mile around a bare point', async () => {
    const near = await add({ approxLat: 53.81 })
    await add({ approxLat: 53.82 })
    const found = await search({ lat: 53.8, lng: -1.58, radius: 0 })
    expect(found.items).toMatchObject([{ id: near, distanceMiles: 0.69 }])
    expect(found.place).toBeUndefined()
  })

  test('the edges of a place count as inside it', async () => {
    const { id, bounds } = await placeCalled(server.guest, 'Leeds')
    const inside = [await add({ approxLat: bounds.south, approxLng: bounds.west }), await add({ approxLat: bounds.north, approxLng: bounds.east })]
    await add({ approxLat: Number((bounds.north + 0.01).toFixed(2)), approxLng: bounds.east })
    expect(idsOf([await search({ placeId: id, radius: 0 })]).sort()).toEqual(inside)
  })

  test('with no radius, a postcode gets five miles and London gets all of itself', async () => {
    const london = await placeCalled(server.guest, 'London')
    await add({ approxLat: london.bounds.north, approxLng: london.bounds.east })
    await add({ approxLat: 53.87, approxLng: -1.56 })
    await add({ approxLat: 53.89, approxLng: -1.56 })
    expect((await search({ q: 'London' })).count).toBe(1)
    expect((await search({ q: 'LS6 1AN' })).count).toBe(1)
  })

  test.each([{ q: 'qqzzxxw' }, { placeId: 'gone' }])('%j names no place', async (query) => {
    const { body } = await server.guest.get('/listings').query(query).expect(404)
    expect(body.message).toBe('We couldn\'t find that place. Try a town or full postcode.')
  })

  test.each([[90, 0], [-90, 180], [48.85, 2.35]])('a point abroad (%d, %d) finds nothing', async (lat, lng) => {
    await add()
    expect(await search({ lat, lng, radius: 25 })).toMatchObject({ count: 0, items: [], alternatives: [] })
  })
})

test.each([
  ['', 'q'],
  ['lat=53.8', 'lng'],
  ['lat=&lng=', 'lat'],
  ['q=Leeds&radius=2', 'radius'],
  ['q=Leeds&q=York', 'q'],
  ['q=Leeds&sort=cheapest', 'sort'],
  ['q=Leeds&limit=101', 'limit'],
  ['q=Leeds&cursor=20', 'cursor'],
  [`q=Leeds&sort=priceAsc&cursor=newest.1.1.${'a'.repeat(24)}`, 'cursor'],
  ['q=Leeds&filters={', 'filters'],
  ['q=Leeds&filters=[]', 'filters'],
  ['q=Leeds&filters={"minRent":"900"}', 'filters.minRent'],
  ['q=Leeds&filters={"minRent":200000,"maxRent":100000}', 'filters.minRent'],
  ['q=Leeds&filters={"minBeds":3,"maxBeds":2}', 'filters.minBeds'],
  ['q=Leeds&filters={"types":["castle"]}', 'filters.types.0'],
  ['q=Leeds&within=1,2,3', 'within.3'],
])('?%s is refused, naming %s', async (query, field) => {
  const { body } = await server.guest.get(`/listings?${query}`).expect(400)
  expect(Object.keys(body.fields)).toContain(field)
})

test('a card has what the list shows, and the caller\'s own heart', async () => {
  const [saved, other] = [await add({ rentPcm: 130_000 }), await add({ rentPcm: 140_000 })]
  const renter = await server.signIn()
  await renter.put(`/shortlist/${saved}`).expect(204)
  const query = { q: 'Leeds', radius: 5, sort: 'priceAsc' }
  expect((await search(query, renter)).items).toMatchObject([{ id: saved, saved: true, rentPw: 30_000, approxArea: 'Headingley, Leeds' }, { id: other, saved: false }])
  expect((await search(query)).items.map((card) => card.saved)).toEqual([false, false])
})

test.each(['newest', 'priceAsc', 'priceDesc'])('45 homes with one rent and one time are paged once each by %s', async (sort) => {
  const publishedAt = new Date()
  const ids = (await Listing.insertMany(Array.from({ length: 45 }, () => storedHome(owner, { publishedAt })))).map((home) => String(home._id))
  await refreshSearch({ listingIds: ids })
  const pages = await allPages(server.guest, { q: 'Leeds', radius: 5, sort })
  expect(pages.map((page) => page.items.length)).toEqual([20, 20, 5])
  expect(idsOf(pages)).toEqual(ids.sort().reverse())
})

test('a pin lists the homes that it counted', async () => {
  const behind = [await add({ petsAllowed: true }), await add({ petsAllowed: true })]
  await add()
  await add({ approxLat: 53.83, petsAllowed: true })
  const query = { q: 'Leeds', radius: 5, filters: '{"pets":true}' }
  const { items } = (await server.guest.get('/listings/pins').query(query).expect(200)).body
  expect(items).toEqual([{ lat: 53.82, lng: -1.58, count: 2 }, { lat: 53.83, lng: -1.58, count: 1 }])
  expect(idsOf([await search({ ...query, within: '53.82,-1.58,53.82,-1.58' })]).sort()).toEqual(behind)
})

test('an empty search offers the nearest radius and each dropped filter that finds homes', async () => {
  await add({ approxLat: 53.93, petsAllowed: true, bedrooms: 4 })
  await add({ approxLat: 54.1, petsAllowed: true, bedrooms: 4 })
  await add({ bedrooms: 4 })
  await add({ petsAllowed: true })
  await add({ petsAllowed: true })
  const query = { lat: 53.82, lng: -1.58, radius: 1, filters: JSON.stringify({ pets: true, minBeds: 3, maxRent: 200_000 }) }
  expect((await search(query)).alternatives).toEqual([{ radius: 10, count: 1 }, { without: 'beds', count: 2 }, { without: 'pets', count: 1 }])
  expect((await search({ ...query, radius: 10 })).alternatives).toBeUndefined()
})

test('a popular place has the count that searching it gives', async () => {
  await add()
  const { items } = (await server.guest.get('/listings/popular').expect(200)).body
  expect(items).toHaveLength(12)
  expect(items[0]).toMatchObject({ place: { label: 'Leeds' }, count: (await search({ placeId: items[0].place.id })).count })
  expect(items.map(({ count }) => count)).toEqual([1, ...Array(11).fill(0)])
})
