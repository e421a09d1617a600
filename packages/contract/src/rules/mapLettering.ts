// The server chooses the names that fit at a zoom, and a browser fits them round its pins. Both measure them here.
import type { MapName } from '../schemas/mapNames'
import type { Pixel } from './mapProjection'

export interface Box { minX: number, minY: number, maxX: number, maxY: number }

/** In pixels, at the usual text size. */
export const LETTER_SIZES: Record<MapName['lettering'], number> = { city: 16, town: 13, area: 12, station: 11 }

/** The reader's own typeface draws the words, so a letter's width is a generous guess, as a share of its size. */
const LETTER_WIDTH = 0.62

export const boxAround = ({ x, y }: Pixel, across: number, up: number): Box => ({ minX: x - across, maxX: x + across, minY: y - up, maxY: y + up })

/** The room that a name takes, with `gap` on every side. One letter more allows for a station's mark or wide capitals. */
export const nameBox = (name: string, size: number, middle: Pixel, gap: number): Box =>
  boxAround(middle, (name.length + 1) * size * LETTER_WIDTH / 2 + gap, size / 2 + gap)
