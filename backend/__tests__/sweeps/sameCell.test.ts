import fc from 'fast-check'
import { useServer } from '../support/server'
import { requestsFor, ROUTE_KEYS, send } from './requests'
import { walkPages } from './walk'
import { buildWorld } from './world'

const server = useServer()

const CELL = { lat: 53.82, lng: -1.58 }
const TIMESTAMP = /\d{4}-\d\d-\d\dT[\d:.]+Z/g

const near = (centre, reach) => fc.record({
  lat: fc.integer({ min: -reach, max: reach }).map((step) => centre.lat + step / 100_000),
  lng: fc.integer({ min: -reach, max: reach }).map((step) => centre.lng + step / 100_000),
})

const whereabouts = fc.record({
  addressFull: fc.tuple(fc.constantFrom('', 'Flat 2, ', 'Rose Cottage, '), fc.integer({ min: 1, max: 300 }), fc.constantFrom('Alder Road', 'Park Lane', 'The Close', 'Quiet Street'))
    .map(([building, number, street]) => `${building}${number} ${street}, Leeds`),
  postcode: fc.constantFrom('LS6 2QT', 'LS6 3EW', 'LS4 2PR', 'LS16 5AA', 'LS1 4AP'),
  pin: near(CELL, 499),
})

const searches = fc.array(fc.record({ point: near(CELL, 3_000), radius: fc.constantFrom(0, 1, 3), sort: fc.constantFrom('newest', 'priceAsc') }), { minLength: 5, maxLength: 5 })

test('moving a home within its cell changes no byte that a stranger or a moderator can get', async () => {
  const built = await buildWorld(server)
  const [{ id, photos: [photo] }] = built.nearby
  const [owner] = built.crowd
  const { stranger, guest, moderator } = built.people
  await stranger.put(`/shortlist/${id}`).expect(204)
  const report = await stranger.post('/reports', { targetType: 'listing', targetId: id, reason: 'other', details: 'Is it near the shops?' }).expect(200)
  const home = { state: 'moving', id, photo, reportIds: [report.body.id] }
  const world = { ...built, homes: [home], live: home }
  const reads = (await Promise.all(ROUTE_KEYS.filter((key) => key.startsWith('GET ')).map((key) => requestsFor(key, world)))).flat()

  const readEverything = async (changes, probes) => {
    await owner.patch(`/listings/${id}`, changes).expect(200)
    const queries = probes.map(({ point, ...rest }) => ({ ...point, ...rest }))
    const requests = [...reads, ...queries.flatMap((query) => ['GET /listings', 'GET /listings/pins'].map((key) => ({ key, method: 'GET', query })))]
    const replies = await Promise.all([guest, stranger, moderator].flatMap((caller) => requests.map((request) => send(caller, request))))
    const pages = await walkPages(world)
    return [...replies, ...pages].map(({ status, text }) => `${status} ${text.replace(TIMESTAMP, '')}`)
  }

  await fc.assert(fc.asyncProperty(whereabouts, whereabouts, searches, async (first, second, probes) => {
    const before = await readEverything(first, probes)
    expect(before.filter((text) => text.includes(id)).length).toBeGreaterThan(10)
    expect(await readEverything(second, probes)).toEqual(before)
  }), { seed: 2027, numRuns: 6, endOnFailure: true })
}, 300_000)
