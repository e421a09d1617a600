import sharp from 'sharp'
import { TILE_PIXELS, toPixel } from '@latchkey/contract/rules/mapProjection'
import { useServer } from '../support/server'

const server = useServer()

const tileAt = async (point, zoom, across = 0) => {
  const { x, y } = toPixel(point, zoom)
  const response = await server.guest.get(`/map/tiles/${zoom - 1}/${Math.floor(x / TILE_PIXELS) + across}/${Math.floor(y / TILE_PIXELS)}`).buffer().expect(200)
  return { response, svg: String(response.body), left: Math.floor(x % TILE_PIXELS), top: Math.floor(y % TILE_PIXELS) }
}

const labelsOf = (svg) => [...svg.matchAll(/<text x="(.+?)" y="(.+?)" font-size="(.+?)".*?>(.*?)</g)].map(([, x, y, size, name]) => ({ x: Number(x), y: Number(y), size: Number(size), name }))

/** What a reader sees at a point, under any name. */
const groundAt = async (point) => {
  const { svg, left, top } = await tileAt(point, 13)
  const [red, green, blue] = await sharp(Buffer.from(svg.replace(/<text.*<\/text>/, ''))).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()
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

test('a tile is an SVG that anyone may keep', async () => {
  const { response } = await tileAt(LEEDS, 11)
  expect(response.type).toBe('image/svg+xml')
  expect(response.headers['cache-control']).toMatch(/^public, max-age=\d{5,}/)
  expect(response.headers['set-cookie']).toBeUndefined()
})

test('cities are named from afar, and their parts from close to', async () => {
  const headingley = { lat: 53.82, lng: -1.58 }
  const [far, near] = [await tileAt(headingley, 7), await tileAt(headingley, 13)].map(({ svg }) => labelsOf(svg).map(({ name }) => name))
  expect(far).toContain('Leeds')
  expect(far).not.toContain('Headingley')
  expect(near).toContain('Headingley')
})

test.each([6, 8, 10, 12, 14])('at zoom %i names do not overlap, even across the edge of a tile', async (zoom) => {
  const london = { lat: 51.51, lng: -0.13 }
  const east = labelsOf((await tileAt(london, zoom, 1)).svg).map((label) => ({ ...label, x: label.x + TILE_PIXELS }))
  const labels = [...new Map([...labelsOf((await tileAt(london, zoom)).svg), ...east].map((label) => [JSON.stringify(label), label])).values()]
  const halfWidth = ({ name, size }) => name.replace(/&.*?;/g, '&').length * size * 0.3
  const overlaps = labels.flatMap((one, index) => labels.slice(index + 1)
    .filter((other) => Math.abs(one.x - other.x) < halfWidth(one) + halfWidth(other) && Math.abs(one.y - other.y) < (one.size + other.size) / 2)
    .map((other) => `${one.name} and ${other.name}`))
  expect(labels.length).toBeGreaterThan(3)
  expect(overlaps).toEqual([])
})

test.each(['3/3/2', '14/8000/5000', '7/128/41', '7/62/128', '7/-1/41', '7/6.5/41', '7/1e1/41', 'z/x/y', '7/62/99999999999999999999'])('there is no tile %s', async (address) => {
  const { body, headers } = await server.guest.get(`/map/tiles/${address}`).expect(404)
  expect(body.code).toBe('not_found')
  expect(headers['cache-control']).toBe('no-store')
})
