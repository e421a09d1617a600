// What the Leaflet maps and the phone's own maps both take.
import type { Point } from '@latchkey/contract/rules/geometry'
import type { SearchArea } from '@latchkey/contract/rules/matching'
import type { Pin } from '@latchkey/contract/schemas/search'
import type { PinGroup } from './groupPins'

export interface ResultsMapProps {
  /** The map opens on this, and outlines it. */
  area: SearchArea
  pins: Pin[]
  chosen?: PinGroup
  onChoose: (group: PinGroup) => void
}

export interface AreaMapProps {
  /** The home's rounded point. */
  centre: Point
  areaName: string
  height?: number
}

export const AREA_MAP_HEIGHT = 240
