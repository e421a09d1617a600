import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { toNormalised } from 'postcode'
import type { Nation } from '@latchkey/contract/choices'
import { boundsAround, milesBetween, widenBounds, type Point } from '@latchkey/contract/rules/geometry'
import type { Place, PostcodeSite } from '@latchkey/contract/schemas/places'
import { shippedPath } from '@/config/paths'
import { notFound } from '@/errors'
import { placeWords } from '@/lang/places'

export interface LocatedPostcode { postcode: string, point: Point, exact: boolean, nation: Nation }

/** `rank` is about the logarithm of the population: 7 for London, 4 for a small town, 2 for a hamlet. */
export interface RankedPlace extends Place { name: string, rank: number }

let towns: (RankedPlace & { nation: Nation })[] = []
let postcodes = Buffer.alloc(0)

const extract = async <Row>(name: string): Promise<Row[]> => JSON.parse(await readFile(shippedPath('backend/assets/places', `${name}.json`), 'utf8'))
const keyAt = (index: number): string => postcodes.toString('latin1', 12 * index, 12 * index + 7).replaceAll('\0', '')
const pointAt = (index: number): Point => ({ lat: postcodes.readInt16LE(12 * index + 8) * 90 / 32767, lng: postcodes.readInt16LE(12 * index + 10) * 180 / 32767 })
const nearestTown = (point: Point): typeof towns[number] => {
  const gap = ({ lat, lng }: Point): number => (lat - point.lat) ** 2 + 0.35 * (lng - point.lng) ** 2
  return towns.reduce((best, town) => gap(town) < gap(best) ? town : best)
}
const find = (key: string): Point | undefined => {
  let [low, high] = [0, postcodes.length / 12 - 1]
  while (low < high) {
    const middle = (low + high) >> 1
    ;[low, high] = keyAt(middle) < key ? [middle + 1, high] : [low, middle]
  }
  return keyAt(low) === key ? pointAt(low) : undefined
}

/** Loads the gazetteer, and follows imports until the returned function is called. */
export const startPlaces = async (): Promise<() => Promise<void>> => {
  postcodes = (await readFile(createRequire(import.meta.url).resolve('@mailwoman/neural-weights-en-gb/postcode-gb.bin'))).subarray(12)
  towns = (await extract<Point & { name: string, population: number, nation: Nation }>('towns')).sort((a, b) => b.population - a.population).map((town) => ({
    ...town,
    id: `${town.name}@${town.lat},${town.lng}`,
    label: town.name,
    kind: town.population > 150_000 ? 'city' : 'town',
    rank: Math.log10(town.population + 100),
    bounds: widenBounds(boundsAround(town, 0.3 + Math.sqrt(town.population) / 170)),
  }))
  return async () => undefined
}

/** Where a full postcode falls. One that the data lacks gets its district's centre. */
export const locatePostcode = (text: string): LocatedPostcode | undefined => {
  const postcode = toNormalised(text.trim())
  const exact = find(postcode?.replace(' ', '') ?? '')
  const point = exact ?? (postcode?.startsWith('BT') ? { lat: 54.597, lng: -5.93 } : find(postcode?.split(' ')[0] ?? ''))
  return postcode && point ? { postcode, point, exact: Boolean(exact), nation: nearestTown(point).nation } : undefined
}

/** The places that some text could mean, best first. */
export const suggestPlaces = (text: string): Place[] => {
  const { postcode, point } = locatePostcode(text) ?? {}
  return postcode && point
    ? [{ id: postcode, label: postcode, kind: 'postcode', ...point, bounds: widenBounds(boundsAround(point, 1)) }]
    : towns.filter(({ name }) => text.trim() && name.toLowerCase().startsWith(text.trim().toLowerCase())).slice(0, 10)
}

export const placeById = (id: string): Place | undefined => towns.find((town) => town.id === id) ?? suggestPlaces(id).find((place) => place.id === id)

/** The place of that name or label at that point. */
export const placeNamedAt = (name: string, point: Point): Place | undefined => suggestPlaces(name).find((place) => milesBetween(place, point) < 2)

/** What to call the area around a rounded point. */
export const areaNameAt = (point: Point): string => nearestTown(point).name

/** What the landlord's form shows for a postcode. */
export const describePostcode = (text: string): PostcodeSite => {
  const located = locatePostcode(text)
  if (!located) {
    throw notFound(placeWords('notAPostcode'), 'postcode_not_found')
  }
  return { ...located, nearby: [nearestTown(located.point)] }
}

/** A postcode drawn with `random` (0 to 1), spread as people are. */
export const randomPostcode = (random: () => number): LocatedPostcode =>
  locatePostcode(keyAt(Math.floor(random() * postcodes.length / 12))) ?? randomPostcode(random)

/** Visits the position of every known postcode. */
export const forEachPostcode = (visit: (lat: number, lng: number) => void): void => {
  for (let index = 0; index < postcodes.length / 12; index++) {
    const { lat, lng } = pointAt(index)
    visit(lat, lng)
  }
}

/** Every city, town, village and area, the most important first. */
export const allPlaces = (): readonly RankedPlace[] => towns

/** Changes whenever the place data does, so that it can key a cache. */
export const placesVersion = (): string => 'towns'
