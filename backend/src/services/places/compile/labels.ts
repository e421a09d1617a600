import { nationLabel } from '@latchkey/contract/lang/labels'
import { milesBetween, withinBounds } from '@latchkey/contract/rules/geometry'
import type { Place } from '@latchkey/contract/schemas/places'
import { cheapest, groupBy } from '@/lists'
import { isCampus, usualKeyOf } from '../spelling'
import type { Draft } from './settlements'

/** The nearest larger thing that tells a reader where a place is. Northern Ireland's counties are known too roughly to be named. */
export const whereabouts = ({ name, town, council }: Draft): string | undefined =>
  [town?.name, council?.nation === 'northernIreland' ? undefined : council?.county, council && nationLabel(council.nation)]
    .find((larger) => larger && larger !== name && usualKeyOf(`${larger} station`) !== usualKeyOf(name))

const plainLabel = (place: Draft, namesakes: Draft[]): string => {
  const needsNoIntroduction = place.kind === 'city' && !namesakes.some((other) => other !== place && (other.kind === 'city' || other.kind === 'town'))
  const larger = needsNoIntroduction ? undefined : whereabouts(place)
  // A station's brackets only tell it from a namesake, which the label does anyway.
  const name = place.kind === 'station' ? place.name.replace(/ \(.*\)/, '') : place.name
  const saysSoItself = place.kind === 'borough' || isCampus(name) ? name.includes(larger ?? '') : place.kind === 'station' && place.town?.kind === 'city' && name.startsWith(`${place.town.name} `)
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
