// The specification of a search, read as plainly as possible. It shares no code with the product.
import fc from 'fast-check'
import { Listing } from '@/models/Listing'
import { User } from '@/models/User'

const TYPES = ['flat', 'house', 'maisonette', 'bungalow', 'studio', 'room']

/** The angle between two unit vectors, which is not the formula that the product uses. */
const miles = (from, to) => {
  const [a, b] = [from, to].map(({ lat, lng }) => {
    const [phi, lambda] = [lat, lng].map((degrees) => degrees * Math.PI / 180)
    return [Math.cos(phi) * Math.cos(lambda), Math.cos(phi) * Math.sin(lambda), Math.sin(phi)]
  })
  return 3958.8 * 2 * Math.asin(Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]) / 2)
}

const inside = (home, { south, west, north, east }) => south <= home.approxLat && home.approxLat <= north && west <= home.approxLng && home.approxLng <= east

export const milesTo = (home, place) => miles(place, { lat: home.approxLat, lng: home.approxLng })

const near = (home, place, radius) => {
  if (radius > 0) {
    return milesTo(home, place) <= radius
  }
  return place.bounds && !['postcode', 'station'].includes(place.kind) ? inside(home, place.bounds) : milesTo(home, place) <= 1
}

const suits = (home, { minRent, maxRent, minBeds, maxBeds, types, furnished, pets, students }) => ![
  minRent !== undefined && home.rentPcm < minRent,
  maxRent !== undefined && home.rentPcm > maxRent,
  minBeds !== undefined && home.bedrooms < minBeds,
  maxBeds !== undefined && maxBeds !== 6 && home.bedrooms > maxBeds,
  types?.length > 0 && !types.includes(home.propertyType),
  furnished === true && !['furnished', 'part'].includes(home.furnished),
  pets === true && !home.petsAllowed,
  students === true && !home.studentsSuitable,
].includes(true)

/** Every home that a stranger may see, straight from the database. */
export const visibleHomes = async () => {
  const active = new Set((await User.find({ status: 'active' }).distinct('_id')).map(String))
  return (await Listing.find().lean())
    .filter((home) => home.status === 'live' && !home.demo && active.has(String(home.ownerId)))
    .map((home) => ({ ...home, id: String(home._id) }))
}

export const expectedHomes = (homes, { place, radius, filters, sort }) => homes
  .filter((home) => near(home, place, radius) && suits(home, filters))
  .sort((a, b) => b.id.localeCompare(a.id))
  .sort((a, b) => b.publishedAt - a.publishedAt)
  .sort((a, b) => ({ newest: 0, priceAsc: a.rentPcm - b.rentPcm, priceDesc: b.rentPcm - a.rentPcm })[sort])

// Few distinct rents and times, so that ties and values on a filter's edge are common.
const rent = fc.constantFrom(0, 45_000, 80_000, 80_001, 130_000, 250_000, 2_000_000)

export const anyFacts = (places) => fc.record({
  at: fc.tuple(fc.constantFrom(...places), fc.constantFrom(2, 10, 60), fc.integer({ min: -100, max: 100 }), fc.integer({ min: -100, max: 100 })),
  rentPcm: fc.oneof({ weight: 9, arbitrary: rent }, fc.constant(9_000_000)),
  bedrooms: fc.integer({ min: 0, max: 10 }),
  propertyType: fc.constantFrom(...TYPES),
  furnished: fc.constantFrom('furnished', 'part', 'unfurnished'),
  petsAllowed: fc.boolean(),
  studentsSuitable: fc.boolean(),
  publishedAt: fc.integer({ min: 0, max: 5 }).map((day) => new Date(Date.UTC(2026, 5, 1 + day))),
  status: fc.oneof({ weight: 5, arbitrary: fc.constant('live') }, fc.constantFrom('draft', 'let', 'withdrawn', 'hidden')),
}).map(({ at: [place, spread, north, east], ...facts }) => ({
  ...facts,
  approxLat: Math.round(place.lat * 100 + north * spread / 100) / 100,
  approxLng: Math.round(place.lng * 100 + east * spread / 100) / 100 + 0,
}))

const sometimes = (arbitrary) => fc.oneof({ weight: 2, arbitrary: fc.constant(undefined) }, arbitrary)
const beds = fc.integer({ min: 0, max: 6 })

export const anySearch = (places) => fc.record({
  place: fc.constantFrom(...places),
  radius: fc.constantFrom(0, 1, 3, 5, 10, 15, 20, 25),
  sort: fc.constantFrom('newest', 'priceAsc', 'priceDesc'),
  limit: fc.constantFrom(7, 20, 100),
  filters: fc.record({
    minRent: sometimes(rent),
    maxRent: sometimes(rent),
    minBeds: sometimes(beds),
    maxBeds: sometimes(beds),
    types: sometimes(fc.subarray(TYPES)),
    furnished: sometimes(fc.boolean()),
    pets: sometimes(fc.boolean()),
    students: sometimes(fc.boolean()),
  }).filter(({ minRent = 0, maxRent = Infinity, minBeds = 0, maxBeds = 6 }) => minRent <= maxRent && minBeds <= maxBeds),
})
