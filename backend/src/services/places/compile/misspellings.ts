// The bundled neighbourhoods include other places' names, misspelt. Official, counted and familiar places are never doubted.
import { milesBetween } from '@latchkey/contract/rules/geometry'
import { groupBy } from '@/lists'
import type { SourcePlace } from '../format'
import { usualKeyOf } from '../spelling'
import { withinEdits } from '../typoIndex'

type Doubtable = SourcePlace & { official?: boolean }

interface Keyed { place: Doubtable, order: number, key: string }

const WELL_KNOWN_FAME = 0.3

const isUnconfirmed = ({ official, population, familiar }: Doubtable): boolean => !official && !population && !familiar
const isObscure = (place: Doubtable): boolean => isUnconfirmed(place) && place.fame === 0

/** An obscure place that is one letter from the name of a neighbour, or any from that of a familiar one. */
const misspellsNeighbour = ({ place, order, key }: Keyed, alike: Keyed[] = []): boolean =>
  isUnconfirmed(place) && key.length >= 6 && alike.some((other) => Math.abs(other.place.lat - place.lat) < 0.03
    && (other.place.familiar || (isObscure(place) && (other.order < order || !isObscure(other.place)))) && withinEdits(key, other.key, 1) && milesBetween(place, other.place) < 1.5)

/** A suburb whose name is that of a better-known one in the same town, less a letter: Arley for Armley. */
const misspellsSuburb = ({ place, key }: Keyed, wellKnown: Keyed[] = []): boolean =>
  isUnconfirmed(place) && wellKnown.some((other) =>
    other.key.length === key.length + 1 && other.key[0] === key[0] && (other.place.fame ?? 0) > (place.fame ?? 0) && withinEdits(key, other.key, 1))

export const withoutMisspellings = <Place extends Doubtable>(places: Place[]): Place[] => {
  const keyed = places.map((place, order) => ({ place, order, key: usualKeyOf(place.name) }))
  const byStart = groupBy(keyed, ({ key }) => key.slice(0, 3))
  const byTown = groupBy(keyed.filter(({ place }) => place.town && (place.fame ?? 0) > WELL_KNOWN_FAME), ({ place }) => place.town)
  return keyed
    .filter((each) => !misspellsNeighbour(each, byStart.get(each.key.slice(0, 3))) && !misspellsSuburb(each, byTown.get(each.place.town)))
    .map(({ place }) => place)
}
