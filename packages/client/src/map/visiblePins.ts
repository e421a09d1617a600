import { useMemo } from 'react'
import { withinBounds, type Bounds } from '@latchkey/contract/rules/geometry'
import type { Pin } from '@latchkey/contract/schemas/search'
import { groupPins, type PinGroup } from './groupPins'

export const METRES_A_MILE = 1609.344

export interface MapView { zoom: number, bounds: Bounds }

/** The pins to draw in a view. However many homes match, these are no more than fit on the screen. */
export const useVisiblePins = (pins: Pin[], { zoom, bounds }: MapView): PinGroup[] => {
  const wholeZoom = Math.floor(zoom)
  const groups = useMemo(() => groupPins(pins, wholeZoom), [pins, wholeZoom])
  return groups.filter((group) => withinBounds(group, bounds))
}

/** Whether a pin stands for the chosen homes, which after a zoom may be split or joined to others. */
export const isChosen = ({ bounds }: PinGroup, chosen: PinGroup | undefined): boolean => chosen !== undefined
  && bounds.south <= chosen.bounds.north && bounds.north >= chosen.bounds.south && bounds.west <= chosen.bounds.east && bounds.east >= chosen.bounds.west
