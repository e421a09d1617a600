import sharp from 'sharp'
import { LETTER_SIZES } from '@latchkey/contract/rules/mapLettering'
import { TILE_PIXELS, toPixel } from '@latchkey/contract/rules/mapProjection'
import { useServer } from '../support/server'

const server = useServer()

const addressOf = (point, zoom, across = 0) => {
  const { x, y } = toPixel(point, zoom)
  return `${zoom - 1}/${Math.floor(x / TILE_PIXELS) + across}/${Math.floor(y / TILE_PIXELS)}`
}

const namesAt = async (...where) => (await server.guest.get(`/map/names/${addressOf(...where)}`).expect(200)).body.items

/** What a reader sees at a point, under any name. */
const groundAt = async (point) => {
  const { body: svg } = await server.guest.get(`/map/tiles/${addressOf(point, 13)}`).buffer().expect(200)
  const [left, top] = Object.values(toPixel(point, 13)).map((pixel) => Math.floor(pixel % TILE_PIXELS))
  const [red, green, blue] = await sharp(svg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()
  return blue > green ? 'water' : green > red ? 'country' : 'town'
}

const LEEDS = { lat: 53.8, lng: -1.55 }

test.each([
  ['the middle of Leeds', LEEDS, 'town'],
  ['the middle of Belfast, which has no postcodes', { lat: 54.59, lng: -5.93 }, 'town'],
  ['Richmond Park', { lat: 51.441, lng: -0.275 }, 'country'],
  ['the Cairngorms', { lat: 57.08, lng: -3.67 }, 'country'],
  ['the Thames at Woolwich', { lat: 51.4968, lng: 0.06 }, 'water'],
  ['Lough Neagh', { lat: 54.62, lng: -6.4 }, 'water'],
  ['the North Sea', { lat: 55, lng: 1 }, 'water'],
  ['the other side of the world', { lat: -40, lng: -150 }, 'water'],
])('%s is drawn as it is', async (_name, point, ground) => {
  expect(await groundAt(point)).toBe(ground)
})

test.each([['tiles', 'image/svg+xml'], ['names', 'application/json']])('anyone may keep the %s', async (layer, type) => {
  const response = await server.guest.get(`/map/${layer}/${addressOf(LEEDS, 11)}`).expect(200)
  expect(response.type).toBe(type)
  expect(response.headers['cache-control']).toMatch(/^public, max-age=\d{5,}/)
  expect(response.headers['set-cookie']).toBeUndefined()
})

test('cities are named from afar, and their parts from close to', async () => {
  const headingley = { lat: 53.82, lng: -1.58 }
  const [far, near] = [await namesAt(headingley, 7), [...await namesAt(headingley, 13, -1), ...await namesAt(headingley, 13)]].map((names) => names.map(({ name }) => name))
  expect(far).toContain('Leeds')
  expect(far).not.toContain('Headingley')
  expect(near).toContain('Headingley')
})

test.each([6, 8, 10, 12, 14])('at zoom %i names do not overlap, even across the edge of a tile', async (zoom) => {
  const london = { lat: 51.51, lng: -0.13 }
  const labels = [...await namesAt(london, zoom), ...await namesAt(london, zoom, 1)].map((place) => ({ ...place, ...toPixel(place, zoom), size: LETTER_SIZES[place.lettering] }))
  const halfWidth = ({ name, size }) => name.length * size * 0.3
  const overlaps = labels.flatMap((one, index) => labels.slice(index + 1)
    .filter((other) => Math.abs(one.x - other.x) < halfWidth(one) + halfWidth(other) && Math.abs(one.y - other.y) < (one.size + other.size) / 2)
    .map((other) => `${one.name} and ${other.name}`))
  expect(labels.length).toBeGreaterThan(3)
  expect(overlaps).toEqual([])
})

test.each(['3/3/2', '14/8000/5000', '7/128/41', '7/62/128', '7/-1/41', '7/6.5/41', '7/1e1/41', 'z/x/y', '7/62/99999999999999999999'])('there is no tile %s', async (address) => {
  for (const layer of ['tiles', 'names']) {
    const { body, headers } = await server.guest.get(`/map/${layer}/${address}`).expect(404)
    expect(body.code).toBe('not_found')
    expect(headers['cache-control']).toBe('no-store')
  }
})
