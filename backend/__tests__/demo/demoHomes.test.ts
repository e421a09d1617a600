import sharp from 'sharp'
import supertest from 'supertest'
import { NATIONS, PROPERTY_TYPES } from '@latchkey/contract/choices'
import { milesBetween, roundPoint } from '@latchkey/contract/rules/geometry'
import { faultsOf } from '@latchkey/contract/rules/listingRules'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import { settings } from '@/config/settings'
import { Listing } from '@/models/Listing'
import { User } from '@/models/User'
import { drawPicture } from '@/services/demoPictures/pool'
import { useServer } from '../support/server'

const server = useServer({ LATCHKEY_DEMO: 'true' })

let homes
beforeAll(async () => {
  homes = await Listing.find().lean()
})

const shareOf = (matches) => homes.filter(matches).length / homes.length
const near = (point, miles) => (home) => milesBetween(point, { lat: home.approxLat, lng: home.approxLng }) < miles
const medianRent = (...tests) => {
  const rents = homes.filter((home) => tests.every((matches) => matches(home))).map(({ rentPcm }) => rentPcm / 100).sort((a, b) => a - b)
  return rents[rents.length >> 1]
}
const LONDON = { lat: 51.51, lng: -0.13 }

test('a first start has 2,000 homes that a search finds, marked as demo', async () => {
  const { items, count } = (await server.guest.get('/listings?q=Leeds&radius=5').expect(200)).body
  expect(homes).toHaveLength(2_000)
  expect(count).toBeGreaterThan(5)
  expect(items.filter((card) => !card.demo || !card.photo)).toEqual([])
  expect(homes.filter((home) => !home.demo || !home.description.includes('demo data'))).toEqual([])
  expect((await User.find().lean()).filter(({ demo, displayName, email }) => !demo || !/^Demo (landlord|agent) \d+$/.test(displayName) || !email.endsWith('.example'))).toEqual([])
})

test('they are spread over the four nations as people are, in every type', () => {
  const people = { england: 0.84, scotland: 0.08, wales: 0.05, northernIreland: 0.03 }
  for (const nation of NATIONS) {
    expect(shareOf((home) => home.nation === nation) / people[nation]).toBeGreaterThan(0.6)
    expect(shareOf((home) => home.nation === nation) / people[nation]).toBeLessThan(1.5)
  }
  expect(shareOf(near(LONDON, 15))).toBeGreaterThan(0.08)
  expect(new Set(homes.map((home) => home.propertyType))).toEqual(new Set(PROPERTY_TYPES))
  expect(new Set(homes.map((home) => home.title)).size).toBeGreaterThan(700)
})

test('rents suit the place and the size', () => {
  const beds = (count) => (home) => home.bedrooms === count && home.propertyType !== 'room'
  const inWales = (home) => home.nation === 'wales'
  expect(medianRent(beds(2), near(LONDON, 10))).toBeGreaterThan(2 * medianRent(beds(2), inWales))
  expect(medianRent(beds(2), inWales)).toBeGreaterThan(600)
  expect(medianRent(beds(4))).toBeGreaterThan(medianRent(beds(3)))
  expect(medianRent(beds(3))).toBeGreaterThan(medianRent((home) => home.propertyType === 'room'))
})

test('each is lawful, on the grid, and never names its own street or postcode', () => {
  expect(homes.map(faultsOf).filter((faults) => Object.keys(faults).length > 0)).toEqual([])
  expect(homes.filter(({ approxLat: lat, approxLng: lng }) => roundPoint({ lat, lng }).lat !== lat || roundPoint({ lat, lng }).lng !== lng)).toEqual([])
  expect(homes.filter(({ masked, addressFull, postcode }) => [/\d+ (\w+ \w+),/.exec(addressFull)[1], postcode].some((part) => JSON.stringify(masked).includes(part)))).toEqual([])
})

test('every picture that they use can be drawn, and no home shows one twice', () => {
  const urls = new Set(homes.flatMap(({ photos }) => photos.map(({ url }) => url)))
  expect(homes.filter(({ photos }) => new Set(photos.map(({ url }) => url)).size < Math.max(5, photos.length))).toEqual([])
  expect([...urls].filter((url) => {
    const svg = drawPicture(url.replace('/photos/', ''))
    return !svg.endsWith('</svg>') || /NaN|undefined/.test(svg)
  })).toEqual([])
})

test('a picture is served in both sizes, but only where demo data is', async () => {
  const [{ url, width, height }] = homes[0].photos
  const sizeOf = async (path) => sharp((await supertest(server.url).get(path).expect(200).expect('Content-Type', 'image/jpeg')).body).metadata()
  const [gallery, card] = await Promise.all([url, cardPhotoUrl(url), url].map(sizeOf))
  expect(gallery).toMatchObject({ width, height })
  expect(card.width).toBe(800)
  await supertest(server.url).get('/photos/demo-terrace-999.jpg').expect(404)
  settings.DEMO = false
  const { status } = await supertest(server.url).get(url)
  settings.DEMO = true
  expect(status).toBe(404)
})

test('a demo landlord can save a home as it stands, drop its pictures and leave, and other homes keep theirs', async () => {
  const landlord = await server.signIn({ email: 'landlord1@demo.example' })
  const { _id } = homes.find(({ ownerId }) => String(ownerId) === landlord.id)
  const home = (await landlord.get(`/listings/${_id}`).expect(200)).body
  const saved = (await landlord.patch(`/listings/${_id}`, { ...home, photos: home.photos.slice(1) }).expect(200)).body
  expect(saved).toMatchObject({ demo: true, approxArea: home.approxArea, questions: home.questions, photos: home.photos.slice(1) })
  await landlord.delete('/account').expect(204)
  for (const { url } of home.photos.slice(0, 2)) {
    await supertest(server.url).get(cardPhotoUrl(url)).expect(200)
  }
})
