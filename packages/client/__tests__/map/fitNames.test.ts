import fc from 'fast-check'
import { fitNames } from '@latchkey/client/map/fitNames'
import { fromPixel, toPixel } from '@latchkey/contract/rules/mapProjection'

const ZOOM = 11
const LEEDS = { name: 'Leeds', lat: 53.8, lng: -1.55, lettering: 'city', order: 0 }
const MIDDLE = toPixel(LEEDS, ZOOM)
const near = ([across, down]) => fromPixel({ x: MIDDLE.x + across, y: MIDDLE.y + down }, ZOOM)

test('a name with room stays on its place', () => {
  expect(fitNames([LEEDS], [near([0, 80])], ZOOM, 1)).toEqual([{ ...LEEDS, ...MIDDLE, size: 16 }])
})

test('a name steps out from under a pin', () => {
  expect(fitNames([LEEDS], [near([0, -1])], ZOOM, 1)).toMatchObject([{ x: MIDDLE.x, y: MIDDLE.y + 27 }])
})

test('the more important name keeps its place, whichever tile came first', () => {
  const area = { ...LEEDS, name: 'Holbeck', lettering: 'area', order: 9 }
  expect(fitNames([area, LEEDS], [], ZOOM, 2)).toMatchObject([{ name: 'Leeds', ...MIDDLE, size: 32 }, { name: 'Holbeck', y: MIDDLE.y + 27, size: 12 }])
})

test('no name touches a pin or another name, at any text size', () => {
  const point = fc.tuple(fc.integer({ min: -150, max: 150 }), fc.integer({ min: -150, max: 150 })).map(near)
  const place = fc.record({ point, name: fc.string({ minLength: 3, maxLength: 20 }), lettering: fc.constantFrom('city', 'town', 'area', 'station') })
  fc.assert(fc.property(fc.array(place, { minLength: 1 }), fc.array(point), fc.constantFrom(1, 1.5, 2), (places, pins, scale) => {
    const names = fitNames(places.map(({ point: at, ...rest }, order) => ({ ...at, ...rest, order })), pins, ZOOM, scale)
      .map(({ x, y, name, size }) => ({ x, y, across: name.length * size * 0.3, up: size / 2 }))
    const all = [...names, ...pins.map((pin) => ({ ...toPixel(pin, ZOOM), across: 15, up: 15 }))]
    expect(names.filter((one) => all.some((other) => other !== one && Math.abs(one.x - other.x) < one.across + other.across && Math.abs(one.y - other.y) < one.up + other.up))).toEqual([])
  }), { seed: 1 })
})
