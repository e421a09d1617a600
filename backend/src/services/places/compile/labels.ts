import { nationLabel } from '@latchkey/contract/lang/labels'
import { milesBetween, withinBounds } from '@latchkey/contract/rules/geometry'
import type { Place } from '@latchkey/contract/schemas/places'
import type { NamedPlace } from '../format'
import { milesAcrossHalf } from '../ground'
import { cheapest, groupBy } from '../lists'
import { usualKeyOf } from '../spelling'
import type { Draft } from './settlements'

/** The nearest larger thing that tells a reader where a place is. Northern Ireland's counties are known too roughly to be named. */
const whereabouts = ({ name, town, council }: Draft): string | undefined =>
  [town?.name, council?.nation === 'northernIreland' ? undefined : council?.county, council && nationLabel(council.nation)]
    .find((larger) => larger && larger !== name && usualKeyOf(`${larger} station`) !== usualKeyOf(name))

const plainLabel = (place: Draft, namesakes: Draft[]): string => {
  const needsNoIntroduction = place.kind === 'city' && !namesakes.some((other) => other !== place && (other.kind === 'city' || other.kind === 'town'))
  const larger = needsNoIntroduction ? undefined : whereabouts(place)
  // A station's brackets only tell it from a namesake, which the label does anyway.
  const name = place.kind === 'station' ? place.name.replace(/ \(.*\)/, '') : place.name
  const saysSoItself = place.kind === 'borough' ? name.includes(larger ?? '') : place.kind === 'station' && place.town?.kind === 'city' && name.startsWith(`${place.town.name} `)
  return larger && !saysSoItself ? `${name}, ${larger}` : name
}

/** Labels that tell namesakes apart: by town or county, and then by postcode district. Of two that are still alike, the lesser gets none. */
export const labelPlaces = (places: Draft[], districts: Place[]): Map<Draft, string> => {
  const namesakes = groupBy(places, ({ name }) => usualKeyOf(name))
  const districtOf = (place: Draft): Place | undefined =>
    cheapest(districts.filter(({ bounds }) => withinBounds(place, bounds)), (district) => milesBetween(district, place))
  const labels = new Map<Draft, string>()
  for (const [plain, alike] of groupBy(places, (place) => plainLabel(place, namesakes.get(usualKeyOf(place.name)) ?? []))) {
    const taken = new Set<string>()
    for (const [order, place] of alike.toSorted((a, b) => b.rank - a.rank).entries()) {
      const district = order > 0 ? districtOf(place) : undefined
      const label = district ? `${plain} ${district.label}` : plain
      if (!taken.has(label)) {
        taken.add(label)
        labels.set(place, label)
      }
    }
  }
  return labels
}

/** A name like these could be taken for a home's street. */
const STREET_LIKE = / (Street|Road|Lane|Row|Avenue|Close|Square|Terrace|Place|Way|Drive|Crescent|Gardens|Estate|Farm)$/
/** Nobody says that they live in a landmark, or in what any town has. */
const LANDMARK_LIKE = /(^| )(Wharf|Point|Corner|Palace|Cathedral|Docks?|Waterfront|District|Centre|Bank|(Science|Business|Retail|Industrial) Park)$/
/** Above what being in the thick of a city gives alone. */
const FAMOUS_RANK = 4.2

/** What homes around a place are said to be in, if it is fit to name them. */
export const areaOf = (place: Draft): NamedPlace['area'] => {
  const { name, kind, rank, bounds, council } = place
  if (!council || kind === 'station' || kind === 'borough' || ((STREET_LIKE.test(name) || LANDMARK_LIKE.test(name)) && rank < FAMOUS_RANK)) {
    return undefined
  }
  const miles = kind === 'city' || kind === 'town' ? milesAcrossHalf(bounds) : 0.07 * 1.75 ** rank
  return { name: kind === 'city' ? name : `${name}, ${whereabouts(place)}`, miles }
}
