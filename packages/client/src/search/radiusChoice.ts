import { RADII, type Radius } from '@latchkey/contract/choices'
import { radiusLabel } from '@latchkey/contract/lang/describeSearch'
import { coversLessThanPlace, defaultRadius } from '@latchkey/contract/rules/radius'
import type { Search, SearchPlace } from '@latchkey/contract/rules/search'
import { searchWords } from './words'

export const RADIUS_CHOICES = RADII.map((value) => ({ value, label: radiusLabel(value) }))

/** Warns that a circle leaves out part of the place itself. */
export const radiusHint = (place: SearchPlace | undefined, radius: Radius): string | undefined =>
  place && coversLessThanPlace(place, radius) ? searchWords('coversLess', { place: place.placeLabel }) : undefined

/** The radius to carry to another place: none, unless the renter changed it from the usual one. */
export const pickedRadius = (search: Search | undefined): Radius | undefined =>
  search?.radiusMiles === defaultRadius(search) ? undefined : search?.radiusMiles
