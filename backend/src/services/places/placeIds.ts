import type { Point } from '@latchkey/contract/rules/geometry'
import { wordsOf } from './spelling'

/** An id says what a place is called and about where it is, so it can still be found after the data under it has changed. */
export const namedPlaceId = (name: string, { lat, lng }: Point): string => `${wordsOf(name).join('-')}_${lat.toFixed(2)}_${lng.toFixed(2)}`

export const readNamedPlaceId = (id: string): { name: string, point: Point } | undefined => {
  const [, name, lat, lng] = /^([^_]+)_(\d+\.\d\d)_(-?\d\.\d\d)$/.exec(id) ?? []
  return name ? { name, point: { lat: Number(lat), lng: Number(lng) } } : undefined
}

/** For a postcode, a sector or a district. */
export const postcodeId = (label: string): string => label.replace(' ', '-')
