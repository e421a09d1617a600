import { milesBetween, withinBounds } from '@latchkey/contract/rules/geometry'
import { cheapest, fileUnder } from '@/lists'
import type { Layer, SourcePlace } from '../format'
import { namedPlaceId } from '../placeIds'
import { shortNamesOf, tidyName, usualKeyOf } from '../spelling'
import { withoutMisspellings } from './misspellings'

/** All that the sources know of one place. */
export interface MergedPlace extends SourcePlace {
  /** From the first source that had it, so that no import changes it. */
  id: string
  otherNames: string[]
  /** An official source has said what and where it is. */
  official?: boolean
  /** Some source counts it as a settlement of its own, and not as part of another. */
  standsAlone?: boolean
}

const SAME_STATION_MILES = 0.6
const SAME_PLACE_MILES = 2.2
const NAMESAKE_DISTRICT_MILES = 20

/** How far apart two sources can put one place. The larger it is, the less they agree on where its middle is. */
const leeway = (known: SourcePlace, other: SourcePlace, official: boolean): number => {
  if (known.kind === 'station' || other.kind === 'station') {
    return known.kind === other.kind ? SAME_STATION_MILES : 0
  }
  if (other.familiar && known.kind === 'borough') {
    return 0
  }
  if (other.kind === 'borough' && (known.kind === 'city' || known.kind === 'town')) {
    return NAMESAKE_DISTRICT_MILES
  }
  if (other.kind === 'borough' || official) {
    return other.bounds && withinBounds(known, other.bounds) ? Infinity : SAME_PLACE_MILES
  }
  return SAME_PLACE_MILES + Math.sqrt(known.population ?? 0) / 100 + (other.vague ? 1 : 0)
}

const punctuationIn = (name: string): number => name.replace(/[^'’-]/g, '').length

const fillGaps = (known: MergedPlace, other: SourcePlace): void => {
  if (other.kind === 'borough') {
    return
  }
  if (usualKeyOf(other.name) === usualKeyOf(known.name) && punctuationIn(other.name) > punctuationIn(known.name)) {
    known.name = other.name
  }
  known.population ??= other.population
  known.town ??= other.town
  known.council ??= other.council
  known.fame = Math.max(known.fame ?? 0, other.fame ?? 0)
  known.standsAlone ||= other.kind === 'village' && other.fame !== undefined
}

const override = (known: MergedPlace, other: SourcePlace): void => {
  const { name, kind, lat, lng, bounds, town, council = known.council } = other
  known.otherNames.push(known.name)
  Object.assign(known, { name, kind, lat, lng, bounds, town, council, official: true, vague: false })
}

/** The sources put a neighbourhood at the middle of its ward or its park, and our own table where its shops are. */
const vouchFor = (known: MergedPlace, { name, kind, lat, lng, town = known.town }: SourcePlace): void => {
  known.otherNames.push(known.name)
  Object.assign(known, { name, kind, lat, lng, town, familiar: true, vague: false })
}

const matchingKeys = ({ name, otherNames = [] }: SourcePlace): Set<string> => new Set([name, ...shortNamesOf(name), ...otherNames].map(usualKeyOf))

const LARGEST_FIRST = ['city', 'town', 'village', 'area', 'station']

const asShown = (place: SourcePlace): SourcePlace => {
  // A comma in a source's name only says where the place is, which is the label's job.
  const name = place.kind === 'borough' ? place.name : place.name.replace(/,.*/, '')
  return { ...place, name: tidyName(place.kind === 'station' ? `${name.replace(/( Rail(way)?)? Station$/i, '')} station` : name) }
}

/** One list from all the layers, in which no place is there twice. */
export const mergePlaces = (layers: Layer[]): MergedPlace[] => {
  const merged: MergedPlace[] = []
  const byKey = new Map<string, MergedPlace[]>()
  for (const { places, official = false } of layers) {
    // A city must claim its entry before a hamlet of the same name can.
    const inOrder = official ? places.toSorted((a, b) => LARGEST_FIRST.indexOf(a.kind) - LARGEST_FIRST.indexOf(b.kind)) : places
    for (const place of inOrder.map(asShown)) {
      const keys = matchingKeys(place)
      const ownKey = usualKeyOf(place.name)
      // Two places that only share a short name, such as Sutton-on-Sea and Sutton-le-Marsh, are not one.
      // Nor is a familiar name merely another's, though GeoNames calls Kensal Green "Kensal Rise" too.
      const namesakes = [...keys].flatMap((key) => byKey.get(key)?.filter(({ name }) => (key === ownKey && !place.familiar) || key === usualKeyOf(name)) ?? [])
      const known = cheapest(namesakes, (each) => (milesBetween(each, place) + 0.01) / leeway(each, place, official), 1)
      if (!known) {
        const added = { ...place, id: namedPlaceId(place.name, place), otherNames: [...place.otherNames ?? []], official }
        merged.push(added)
        keys.forEach((key) => fileUnder(byKey, key, added))
        continue
      }
      known.otherNames.push(place.name, ...place.otherNames ?? [])
      if (official && !known.official) {
        override(known, place)
      } else if (place.familiar) {
        vouchFor(known, place)
      } else if (!official) {
        fillGaps(known, place)
      }
    }
  }
  return withoutMisspellings(merged)
}
