import fc from 'fast-check'
import { PROPERTY_TYPES, RADII } from '@latchkey/contract/choices'
import { formatDate } from '@latchkey/contract/lang/format'
import { nextSendAt } from '@latchkey/contract/rules/alerts'
import { inArea, searchArea } from '@latchkey/contract/rules/matching'
import { tileOf, tilesUnder } from '@/services/alerts/tiles'
import { homesIn, insertNewHome, isAlertMail, runAlerts } from '../support/alerts'
import { useServer } from '../support/server'
import { eventually } from '../support/waiting'

const server = useServer()
const seed = 7
const between = (min, max, scale) => fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale)

test('an alert tells of exactly the homes that its search shows, at every radius and for "This area only"', async () => {
  const [landlord, ...renters] = await Promise.all([0, 1, 2].map(() => server.signIn()))
  const filters = [{}, { maxRent: 120_000 }, { minBeds: 2, pets: true }, { types: ['flat', 'house'], furnished: true }]
  const alerts = []
  for (const [index, q] of ['Leeds', 'LS6 1AN'].entries()) {
    const { label, lat, lng } = (await server.guest.get('/places').query({ q })).body.items[0]
    for (const [position, radiusMiles] of RADII.entries()) {
      const alert = { name: `${radiusMiles} from ${q}`, placeLabel: label, lat, lng, radiusMiles, filters: filters[position % filters.length], frequency: 'instant' }
      await renters[index].post('/alerts', alert).expect(200)
      alerts.push(alert)
    }
  }
  const spread = (scale) => fc.record({
    approxLat: fc.integer({ min: -scale, max: scale }).map((cells) => (5381 + cells) / 100),
    approxLng: fc.integer({ min: -scale, max: scale }).map((cells) => (-156 + cells) / 100),
    rentPcm: fc.constantFrom(90_000, 120_000, 120_001),
    bedrooms: fc.integer({ min: 0, max: 4 }),
    propertyType: fc.constantFrom(...PROPERTY_TYPES),
    furnished: fc.constantFrom('furnished', 'part', 'unfurnished'),
    petsAllowed: fc.boolean(),
  })
  const homes = [1, 15, 60].flatMap((scale) => fc.sample(spread(scale), { seed, numRuns: 20, unbiased: true }))
  await Promise.all(homes.map((home) => insertNewHome(landlord.id, home)))
  await eventually(async () => expect((await server.guest.get('/listings').query({ lat: 53.81, lng: -1.56, radius: 3 })).body.count).toBeGreaterThanOrEqual(20))
  await runAlerts()

  const mails = (await server.outbox()).filter(isAlertMail)
  expect(mails.length).toBeGreaterThan(12)
  for (const { name, placeLabel, lat, lng, radiusMiles, filters } of alerts) {
    const mail = mails.find(({ subject }) => subject.endsWith(` for ${name}`))
    await eventually(async () => {
      const { body } = await server.guest.get('/listings').query({ q: placeLabel, lat, lng, radius: radiusMiles, filters: JSON.stringify(filters), limit: 100 }).expect(200)
      expect([name, mail ? parseInt(mail.subject) : 0]).toEqual([name, body.count])
      expect(body.items.map(({ id }) => id)).toEqual(expect.arrayContaining(mail ? homesIn(mail) : []))
    })
  }
})

test('a home inside an area is always on one of that area\'s tiles', () => {
  fc.assert(fc.property(between(48, 63, 1000), between(-11, 4, 1000), fc.constantFrom(...RADII), between(-1, 1, 1000), between(-1, 1, 1000), (lat, lng, radius, up, across) => {
    const area = searchArea({ lat, lng }, radius)
    const { south, west, north, east } = area.bounds
    const point = { lat: lat + up * (north - south) / 2, lng: lng + across * (east - west) / 2 }
    return !inArea(point, area) || tilesUnder(area.bounds).includes(tileOf(point))
  }), { seed, numRuns: 2_000 })
})

test('the next send is always the very next 08:00 in London', () => {
  const times = fc.date({ min: new Date('2027-01-01'), max: new Date('2032-01-01'), noInvalidDate: true })
  fc.assert(fc.property(times, fc.constantFrom(['daily', 'HH:mm:ss.SSS', '08:00:00.000', 25], ['weekly', 'EEE HH:mm', 'Mon 08:00', 169]), (now, [frequency, pattern, reads, hours]) => {
    const next = nextSendAt(frequency, now)
    expect(formatDate(next, pattern)).toBe(reads)
    expect(next > now && next - now <= hours * 3_600_000).toBe(true)
    expect(nextSendAt(frequency, new Date(next - 1))).toEqual(next)
  }), { seed, numRuns: 300 })
})
