import type { PlaceKind } from '@latchkey/contract/choices'

export type PlaceIcon = 'town' | 'area' | 'station' | 'postcode'

/** Which of a few icons marks each kind of suggestion. */
export const PLACE_ICONS: Record<PlaceKind, PlaceIcon> = {
  city: 'town',
  town: 'town',
  village: 'area',
  area: 'area',
  borough: 'area',
  county: 'area',
  station: 'station',
  district: 'postcode',
  sector: 'postcode',
  postcode: 'postcode',
}
