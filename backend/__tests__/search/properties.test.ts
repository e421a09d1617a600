import fc from 'fast-check'
import { Listing } from '@/models/Listing'
import { User } from '@/models/User'
import { refreshSearch } from '@/services/search'
import { spawnServer } from '../support/processes'
import { storedHome } from '../support/records'
import { useServer } from '../support/server'
import { eventually } from '../support/waiting'
import { anyFacts, anySearch, expectedHomes, milesTo, visibleHomes } from './bruteForce'
import { allPages, idsOf, newOwner, placeCalled, queryOf } from './searching'

const server = useServer()
let places
let owners
let ids

const draw = (arbitrary, numRuns, seed) => fc.sample(arbitrary, { numRuns, seed, unbiased: true })

beforeAll(async () => {
  const named = await Promise.all(['Leeds', 'London', 'LS6 1AN', 'Lerwick'].map((q) => placeCalled(server.guest, q)))
  // One point sits on the Greenwich meridian, where longitudes change sign.
  places = [...named, { lat: 51.4779, lng: 0 }, { lat: 53.805, lng: -1.555 }]
  owners = await Promise.all(['active', 'active', 'active', 'active', 'suspended', 'closed'].map((status) => newOwner({ status })))
  const homes = draw(anyFacts(places), 700, 1).map((facts, at) => storedHome(owners[at % owners.length], { ...facts, demo: at % 23 === 0 }))
  ids = (await Listing.insertMany(homes)).map((home) => home._id)
  await refreshSearch({ listingIds: ids })
})

/** Checks the count, the pins and all pages joined, and gives how many homes matched. The first two go first, since pages can heal the index. */
const expectAgreement = async (caller, homes, search) => {
  const expected = expectedHomes(homes, search)
  const query = queryOf(search)
  expect((await caller.get('/listings').query({ ...query, limit: 0 })).body).toMatchObject({ items: [], count: expected.length, nextCursor: null })

  const pins = (await caller.get('/listings/pins').query(query).expect(200)).body
  expect(pins.count).toBe(expected.length)
  expect(pins.items.flatMap(({ lat, lng, count }) => Array(count).fill(`${lat},${lng}`)).sort()).toEqual(expected.map((home) => `${home.approxLat},${home.approxLng}`).sort())

  const pages = await allPages(caller, query)
  expect(idsOf(pages)).toEqual(expected.map((home) => home.id))
  expect(pages.map((page) => page.count)).toEqual(Array(Math.max(1, Math.ceil(expected.length / search.limit))).fill(expected.length))
  pages[0].items.forEach((card, at) => expect(card.distanceMiles).toBeCloseTo(milesTo(expected[at], search.place), 1))
  return expected.length
}

/** A burst of writes that tell the index nothing, as another node's would not. */
const editAtRandom = (seed) => Promise.all(draw(fc.tuple(fc.nat(9), fc.nat(), anyFacts(places)), 40, seed).map(async ([kind, pick, facts]) => {
  if (kind === 0) {
    await User.updateOne({ _id: owners[pick % owners.length] }, { status: pick % 5 ? 'active' : 'suspended' })
  } else if (kind === 1) {
    await Listing.deleteOne({ _id: ids[pick % ids.length] })
  } else if (kind < 4) {
    await Listing.create(storedHome(owners[pick % owners.length], facts))
  } else {
    await Listing.updateOne({ _id: ids[pick % ids.length] }, facts)
  }
}))

const expectAgreementAfterEdits = async (callers, seed) => {
  const searches = [...draw(anySearch(places), 4, seed), ...places.slice(0, 2).map((place) => ({ place, radius: 25, filters: {}, sort: 'priceAsc', limit: 100 }))]
  await editAtRandom(seed)
  const homes = await visibleHomes()
  for (const caller of callers) {
    for (const search of searches) {
      await eventually(() => expectAgreement(caller, homes, search))
    }
  }
}

test('pages, count and pins equal a brute-force reading of the specification', async () => {
  const homes = await visibleHomes()
  const sizes = []
  await fc.assert(fc.asyncProperty(anySearch(places), async (search) => {
    sizes.push(await expectAgreement(server.guest, homes, search))
  }), { seed: 2, numRuns: 150, unbiased: true })
  expect(sizes.filter((size) => size > 7).length).toBeGreaterThan(30)
  expect(sizes).toContain(0)
})

test('they still do under a stream of edits', async () => {
  for (let seed = 10; seed < 16; seed++) {
    await expectAgreementAfterEdits([server.guest], seed)
  }
})

test('they do on a second node, which started in the middle of the edits', async () => {
  const [other] = await Promise.all([spawnServer(server.env), editAtRandom(20).then(() => editAtRandom(21))])
  try {
    await expectAgreementAfterEdits([other.guest, server.guest], 22)
    await expectAgreementAfterEdits([other.guest], 23)
  } finally {
    await other.stop()
  }
}, 240_000)

test('paging never repeats or skips a home that stayed as it was, while others come, go and move', async () => {
  for (const [at, sort] of ['newest', 'priceAsc', 'priceDesc'].entries()) {
    const search = { place: places[0], radius: 25, filters: {}, sort, limit: 40 }
    const before = expectedHomes(await visibleHomes(), search)
    const [edited, steady] = [0, 1].map((half) => before.filter((_, index) => index % 2 === half).map((home) => home.id))
    await refreshSearch({ ownerIds: owners })
    let seed = 30 + 10 * at
    const pages = await allPages(server.guest, queryOf(search), () =>
      Promise.all(draw(fc.tuple(fc.constantFrom(...edited), anyFacts(places)), 10, seed++).map(([_id, facts]) => Listing.updateOne({ _id }, facts))))
    expect(pages.length).toBeGreaterThan(1)
    expect(idsOf(pages).filter((id) => steady.includes(id))).toEqual(steady)
  }
})
