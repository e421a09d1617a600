import fc from 'fast-check'
import { milesBetween, roundPoint, withinBounds } from '@latchkey/contract/rules/geometry'
import { MAP_ZOOM, toPixel } from '@latchkey/contract/rules/mapProjection'
import { groupPins, PIN_ROOM, pinText } from '../../src/map/groupPins'
import { HOME_AREA_METRES, keepWithin } from '../../src/map/homeArea'
import { METRES_A_MILE } from '../../src/map/visiblePins'

const SEEDED = { seed: 8, numRuns: 150 }

const ukPoint = fc.record({ lat: fc.double({ min: 49.9, max: 60.9, noNaN: true }), lng: fc.double({ min: -8.2, max: 1.8, noNaN: true }) })
const zoom = fc.integer({ min: MAP_ZOOM.least, max: MAP_ZOOM.mostForRenters })

/** Rounded points around somewhere, from tightly packed to scattered, and often astride Greenwich. */
const pins = fc.tuple(fc.oneof(ukPoint, fc.constant({ lat: 51.5, lng: 0 })), fc.constantFrom(3, 12, 70)).chain(([centre, reach]) =>
  fc.uniqueArray(fc.tuple(fc.integer({ min: -reach, max: reach }), fc.integer({ min: -reach, max: reach }), fc.integer({ min: 1, max: 400 })), { selector: ([up, across]) => `${up},${across}`, maxLength: 45, size: 'max' })
    .map((cells) => cells.map(([up, across, count]) => ({ ...roundPoint({ lat: roundPoint(centre).lat + up / 100, lng: roundPoint(centre).lng + across / 100 }), count }))))

const sum = (counted) => counted.reduce((total, { count }) => total + count, 0)

test('every home is in one pin, and a pin\'s bounds ask for exactly its own homes', () => {
  fc.assert(fc.property(pins, zoom, (points, level) => {
    const groups = groupPins(points, level)
    expect(sum(groups)).toBe(sum(points))
    expect(groups.map(({ bounds }) => sum(points.filter((point) => withinBounds(point, bounds))))).toEqual(groups.map(({ count }) => count))
    expect(new Set(groups.map(({ key }) => key)).size).toBe(groups.length)
  }), SEEDED)
})

test('no two pins overlap, and none strays more than half a pin from its homes', () => {
  fc.assert(fc.property(pins, zoom, (points, level) => {
    const groups = groupPins(points, level)
    const places = groups.map((group) => toPixel(group, level))
    const gaps = places.flatMap((one, index) => places.slice(index + 1).map((other) => Math.max(Math.abs(one.x - other.x), Math.abs(one.y - other.y))))
    expect(Math.min(...gaps)).toBeGreaterThan(PIN_ROOM - 0.01)
    const strays = groups.map(({ bounds: { south, west, north, east } }, index) => {
      const [least, most, { x, y }] = [toPixel({ lat: north, lng: west }, level), toPixel({ lat: south, lng: east }, level), places[index]]
      return Math.max(least.x - x, x - most.x, least.y - y, y - most.y)
    })
    expect(Math.max(...strays)).toBeLessThanOrEqual(PIN_ROOM / 2)
  }), SEEDED)
})

test('zooming in only splits pins', () => {
  fc.assert(fc.property(pins, zoom, (points, level) => {
    const wider = groupPins(points, level)
    const holders = groupPins(points, level + 1).map(({ bounds: { south, west, north, east } }) =>
      wider.filter(({ bounds }) => withinBounds({ lat: south, lng: west }, bounds) && withinBounds({ lat: north, lng: east }, bounds)).length)
    expect(holders.filter((count) => count !== 1)).toEqual([])
  }), SEEDED)
})

test('however far a map zooms, a pin is the rounded point and never finer', () => {
  fc.assert(fc.property(pins, fc.double({ min: MAP_ZOOM.mostForRenters, max: 22, noNaN: true }), (points, level) => {
    const asText = (list) => list.map(({ lat, lng, count }) => `${Math.round(lat * 1e6)} ${Math.round(lng * 1e6) + 0} ${count}`).sort()
    expect(asText(groupPins(points, level))).toEqual(asText(points))
  }), SEEDED)
})

test('a count fits its pin and is never overstated', () => {
  expect([1, 999, 1_000, 1_299, 9_999, 55_800].map(pinText)).toEqual(['1', '999', '1k', '1.2k', '9.9k', '55k'])
})

test('a home is always inside its circle', () => {
  fc.assert(fc.property(ukPoint, fc.constantFrom(-0.005, 0.005), fc.constantFrom(-0.005, 0.005), (point, up, across) => {
    const centre = roundPoint(point)
    expect(milesBetween(centre, { lat: centre.lat + up, lng: centre.lng + across }) * METRES_A_MILE).toBeLessThan(HOME_AREA_METRES)
  }), SEEDED)
})

test('a landlord\'s pin goes where it is put, or stops at the limit', () => {
  fc.assert(fc.property(ukPoint, ukPoint, fc.constantFrom(10, 300), (origin, point, miles) => {
    const distance = milesBetween(origin, keepWithin(origin, miles, point))
    expect(distance).toBeLessThanOrEqual(miles)
    expect(distance).toBeGreaterThanOrEqual(Math.min(milesBetween(origin, point), miles * 0.9))
  }), SEEDED)
})
