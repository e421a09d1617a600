// Web Mercator, as Leaflet and phones' maps both use it. The base map and the grouping of pins measure in its pixels.
import type { Point } from './geometry'

export interface Pixel { x: number, y: number }

export const MAP_ZOOM = {
  /** The whole country. */
  least: 5,
  /** One rounded point's cell is a little larger than a pin, and no street can be told. */
  mostForRenters: 13,
  /** For landlords, placing their own home. */
  most: 14,
} as const

/** Twice the usual size, for a quarter of the requests. A tile's own `z` is therefore one less than the map's zoom. */
export const TILE_PIXELS = 512

/** How many pixels go round the world. */
export const worldPixels = (zoom: number): number => 256 * 2 ** zoom

export const toPixel = ({ lat, lng }: Point, zoom: number): Pixel => ({
  x: (0.5 + lng / 360) * worldPixels(zoom),
  y: (0.5 - Math.asinh(Math.tan(lat * Math.PI / 180)) / (2 * Math.PI)) * worldPixels(zoom),
})

export const fromPixel = ({ x, y }: Pixel, zoom: number): Point => ({
  lat: Math.atan(Math.sinh((0.5 - y / worldPixels(zoom)) * 2 * Math.PI)) * 180 / Math.PI,
  lng: (x / worldPixels(zoom) - 0.5) * 360,
})
