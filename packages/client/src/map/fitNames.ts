import type { Point } from '@latchkey/contract/rules/geometry'
import { boxAround, LETTER_SIZES, nameBox, type Box } from '@latchkey/contract/rules/mapLettering'
import { toPixel, type Pixel } from '@latchkey/contract/rules/mapProjection'
import type { MapName } from '@latchkey/contract/schemas/mapNames'

export interface FittedName extends MapName, Pixel { size: number }

/** Half the width of a pin as it is drawn, at the usual text size and at the largest. */
const PIN_RADIUS = { usual: 17, most: 22 }
const GAP = 2

const nearestFirst = (across: number[], down: number[]): Pixel[] =>
  across.flatMap((x) => down.map((y) => ({ x, y }))).sort((one, other) => Math.hypot(one.x, one.y) - Math.hypot(other.x, other.y))

/** Where a name may move to. A town is wide, so its name can go further and still be on it. */
const SMALL_STEPS = nearestFirst([0], [0, 9, -9, 18, -18, 27, -27])
const LARGE_STEPS = nearestFirst([0, 15, -15, 30, -30], [0, 9, -9, 18, -18, 27, -27, 36, -36])

const overlap = (one: Box, other: Box): boolean => one.minX < other.maxX && other.minX < one.maxX && one.minY < other.maxY && other.minY < one.maxY

/**
 * Moves each name clear of the pins and of more important names. `scale` is the reader's text size, 1 as a rule.
 * A name with no room at that size is tried at the usual one, and then left out.
 */
export const fitNames = (names: MapName[], pins: Point[], zoom: number, scale: number): FittedName[] => {
  const radius = Math.min(PIN_RADIUS.usual * scale, PIN_RADIUS.most)
  const taken = pins.map((pin) => boxAround(toPixel(pin, zoom), radius, radius))
  const isFree = (box: Box): boolean => !taken.some((other) => overlap(box, other))
  return [...names].sort((one, other) => one.order - other.order).flatMap((place) => {
    const { x, y } = toPixel(place, zoom)
    for (const size of new Set([scale, 1].map((times) => LETTER_SIZES[place.lettering] * times))) {
      const at = (['city', 'town'].includes(place.lettering) ? LARGE_STEPS : SMALL_STEPS)
        .map((step) => ({ x: x + step.x, y: y + step.y }))
        .find((middle) => isFree(nameBox(place.name, size, middle, GAP)))
      if (at) {
        taken.push(nameBox(place.name, size, at, GAP))
        return { ...place, ...at, size }
      }
    }
    return []
  })
}
