import fc from 'fast-check'
import { PROPERTY_TYPES, RADII, SORTS } from '../src/choices'
import { describeSearch, filterChips } from '../src/lang/describeSearch'
import { tidyFilters } from '../src/rules/filters'
import { coversLessThanPlace, defaultRadius } from '../src/rules/radius'
import { matchQueryOf } from '../src/rules/search'
import { parseSearchParams, searchPath } from '../src/rules/searchPath'
import { searchQuerySchema } from '../src/schemas/search'

const parse = (path) => parseSearchParams(Object.fromEntries(new URL(path, 'https://homes.example').searchParams))
const range = (max) => fc.tuple(fc.nat(max), fc.nat(max)).map((ends) => ends.sort((a, b) => a - b))

test('any search comes back whole from its address', () => {
  const filters = fc.tuple(range(2_000_000), range(6), fc.subarray([...PROPERTY_TYPES]), fc.boolean(), fc.boolean())
    .map(([[minRent, maxRent], [minBeds, maxBeds], types, pets, furnished]) => tidyFilters({ minRent, maxRent, minBeds, maxBeds, types, pets, furnished }))
  fc.assert(fc.property(fc.record({
    placeId: fc.string({ minLength: 1 }),
    placeLabel: fc.string({ unit: 'grapheme', maxLength: 10 }).map((label) => label.trim()),
    lat: fc.double({ min: 49, max: 61, noNaN: true }),
    lng: fc.double({ min: -9, max: 2, noNaN: true }).map((lng) => lng + 0),
    radiusMiles: fc.constantFrom(...RADII),
    sort: fc.constantFrom(...SORTS),
    filters,
  }), (search) => {
    expect(parse(searchPath(search))).toEqual(search)
  }), { seed: 1, numRuns: 300 })
})

test('however an address is mangled, the server accepts the search that is read from it', () => {
  const value = fc.oneof(fc.string(), fc.double().map(String), fc.integer({ min: -2, max: 30 }).map(String), fc.constantFrom('true', 'flat,castle', 'priceAsc'))
  const name = fc.constantFrom('q', 'radius', 'minRent', 'maxRent', 'minBeds', 'maxBeds', 'types', 'pets', 'sort', 'lat', 'lng')
  fc.assert(fc.property(fc.dictionary(name, value), (params) => {
    const search = parseSearchParams(params)
    expect(searchQuerySchema.safeParse({ ...matchQueryOf(search), sort: search.sort }).error).toBeUndefined()
  }), { seed: 2, numRuns: 1_000 })
})

test('the radius starts at five miles, unless the place reaches further', () => {
  const around = (degrees, kind) => ({ lat: 52, lng: 0, kind, bounds: { south: 52 - degrees, north: 52 + degrees, west: -degrees, east: degrees } })
  expect([around(0.05, 'town'), around(0.2, 'county'), around(0.2, 'station'), { lat: 52, lng: 0 }].map(defaultRadius)).toEqual([5, 0, 5, 5])
  expect(RADII.filter((radius) => coversLessThanPlace(around(0.2, 'county'), radius))).toEqual([1, 3, 5, 10])
})

test.each([
  [{ placeLabel: 'Leeds', kind: 'city', radiusMiles: 5, filters: {} }, 'Homes within 5 miles of the centre of Leeds'],
  [{ placeLabel: 'Kent', kind: 'county', radiusMiles: 0, filters: { maxRent: 120_000, pets: true } }, 'Homes in Kent · Up to £1,200 · Pets allowed'],
  [{ placeLabel: 'LS6 2QT', kind: 'postcode', radiusMiles: 0, filters: { minRent: 0, maxBeds: 6, types: [], pets: false } }, 'Homes within 1 mile of LS6 2QT'],
])('%j is put into words', (search, sentence) => {
  expect(describeSearch(search)).toBe(sentence)
})

test.each([
  [{ minRent: 80_000, maxRent: 120_000 }, '£800 to £1,200'],
  [{ minRent: 80_000 }, '£800 or more'],
  [{ maxRent: 0 }, 'Up to £0'],
  [{ minBeds: 2, maxBeds: 3 }, '2 to 3 beds'],
  [{ minBeds: 2, maxBeds: 6 }, '2 beds or more'],
  [{ maxBeds: 0 }, 'Studio'],
  [{ maxBeds: 1 }, 'Up to 1 bed'],
  [{ types: ['room', 'flat'] }, 'Flat, Room'],
])('the chip for %j says %s', (filters, label) => {
  expect(filterChips(filters).map((chip) => chip.label)).toEqual([label])
})
