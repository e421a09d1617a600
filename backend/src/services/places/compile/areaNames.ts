// Chooses the places that homes can be said to be in.
import { milesBetween } from '@latchkey/contract/rules/geometry'
import { groupBy } from '@/lists'
import { isTown, type NamedPlace } from '../format'
import { milesAcrossHalf } from '../ground'
import { isCampus } from '../spelling'
import { whereabouts } from './labels'
import type { Draft } from './settlements'

/** A name like these could be taken for a home's street. */
const STREET_LIKE = / (Street|Road|Lane|Row|Avenue|Close|Square|Terrace|Place|Way|Walk|Drive|Crescent|Gardens|Estate)$/
/** Nobody says that they live in a landmark, or in what any town has. */
const LANDMARK_LIKE = /(^| )(Wharf|Point|Corner|Palace|Cathedral|Docks?|Waterfront|District|Centre|Bank|Farm|(Science|Business|Retail|Industrial) Park)$/

/** A name that nobody vouches for is not used this close to one that people know. */
const OVERSHADOWED_MILES = 0.75
const FAMILIAR_REACH_MILES = 0.8
/** A suburb's rank can be that of its whole ward or borough. */
const LARGEST_SUBURB_RANK = 4.7

const isFit = ({ name, kind, council, counted, familiar }: Draft): boolean => {
  if (!council || kind === 'station' || isCampus(name)) {
    return false
  }
  return kind === 'borough' ? Boolean(familiar) : counted || !(STREET_LIKE.test(name) || (LANDMARK_LIKE.test(name) && !familiar))
}

const reachOf = (place: Draft): number => {
  if (isTown(place)) {
    return milesAcrossHalf(place.bounds)
  }
  const byRank = 0.07 * 1.75 ** Math.min(place.rank, place.town ? LARGEST_SUBURB_RANK : Infinity)
  return Math.max(byRank, place.familiar ? FAMILIAR_REACH_MILES : 0)
}

/** What homes around each place are said to be in, for those that are fit to name them. */
export const nameAreas = (places: Draft[]): Map<Draft, NamedPlace['area']> => {
  const fit = places.filter(isFit)
  const known = groupBy(fit.filter(({ familiar, kind }) => familiar || kind === 'city'), ({ council }) => council?.county)
  const isOvershadowed = (place: Draft): boolean => !place.familiar && !place.counted && !isTown(place)
    && (known.get(place.council?.county) ?? []).some((other) => milesBetween(place, other) < OVERSHADOWED_MILES)
  return new Map(fit.filter((place) => !isOvershadowed(place)).map((place) =>
    [place, { name: place.kind === 'city' ? place.name : `${place.name}, ${whereabouts(place)}`, miles: reachOf(place) }]))
}
