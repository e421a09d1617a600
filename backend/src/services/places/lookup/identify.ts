// Finds again a place that was suggested before.
import type { Point } from '@latchkey/contract/rules/geometry'
import type { Place } from '@latchkey/contract/schemas/places'
import { toPlace, type Gazetteer } from '../format'
import { milesOutside } from '../ground'
import { readNamedPlaceId } from '../placeIds'
import { keyOf, wordsOf } from '../spelling'
import { matchWhole } from './matchNames'
import { DRIFT_MILES, namedAt } from './nearby'
import { suggestPostcodes } from './postcodes'
import { suggest } from './suggest'

export const findById = (gazetteer: Gazetteer, id: string): Place | undefined => {
  const named = readNamedPlaceId(id)
  if (!named) {
    return suggestPostcodes(gazetteer, wordsOf(id), 1).find((place) => place.id === id)
  }
  const place = matchWhole(gazetteer, keyOf(named.name)).find((match) => match.place.id === id)?.place ?? namedAt(gazetteer, named.name, named.point)
  return place && { ...toPlace(place), id }
}

export const findByNameAt = (gazetteer: Gazetteer, name: string, point: Point): Place | undefined => {
  const suggested = suggest(gazetteer, name)
  const isThere = ({ bounds }: Place): boolean => milesOutside(point, bounds) <= DRIFT_MILES
  const named = namedAt(gazetteer, name.split(',')[0] ?? '', point)
  // A lesser suggestion is another name that starts alike: York at Leeds is not Yorkshire.
  return suggested.find((place) => place.label === name && isThere(place)) ?? (named ? toPlace(named) : suggested.slice(0, 1).find(isThere))
}
