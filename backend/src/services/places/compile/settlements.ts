// Works out what the sources leave unsaid of each place: what it is part of, how far it reaches and how likely it is to be meant.
import type { PlaceKind } from '@latchkey/contract/choices'
import { milesBetween, type Bounds, type Point } from '@latchkey/contract/rules/geometry'
import { cheapest, groupBy } from '@/lists'
import { isTown } from '../format'
import { reaching } from '../ground'
import type { PostcodeTable } from '../postcodeTable'
import { isCampus, usualKeyOf } from '../spelling'
import { countPostcodes, nearestBuiltUp, postcodesAround, spreadSettlements } from './builtUpAreas'
import type { CouncilMap, Outline } from './councils'
import type { MergedPlace } from './mergePlaces'
import { reachAmong } from './suburbReach'

/** A place that lacks only its label. */
export interface Draft extends Point {
  id: string
  name: string
  otherNames: string[]
  kind: PlaceKind
  bounds: Bounds
  rank: number
  vague?: boolean
  familiar?: boolean
  /** Its population is known. */
  counted?: boolean
  council?: Outline
  town?: Draft
}

type Working = Omit<MergedPlace, 'council'> & { council?: Outline, population: number, counted: boolean, nearby: number, parent?: Working }

const PEOPLE_PER_POSTCODE = 30
const VILLAGE_POPULATION = 300
/** A place this large keeps its standing as a town, even where a city has grown around it. */
const OWN_TOWN_POPULATION = 30_000
/** Only a town this large has parts. What lies in a smaller one is a village. */
const PARENT_POPULATION = 8_000
/** A suburb's count is often that of its whole borough. */
const LARGEST_AREA_POPULATION = 30_000
/** With fewer postcodes than this in the square mile around it, a place is out in the country. */
const URBAN_POSTCODES = 40
const FAMILIAR = { leastRank: 3.7, bonus: 0.15 }

/** Half the side of a square that would hold that many people. */
const milesFor = (population: number): number => 0.25 + Math.sqrt(population) / 190

/** `isPaired` is for a place that has a station of its name, and for a station that has its town's. */
const rankOf = (place: Working, postcodes: number, isPaired: boolean): number => {
  const { kind, counted, population, nearby, parent, fame = 0 } = place
  // Renting is commoner in cities, so a part of one is more often meant than a village of its size.
  const inACity = parent ? Math.min(Math.max(Math.log10(parent.population) - 4.6, 0) / 4, 0.35) : 0
  if (kind === 'station') {
    return 2.2 + Math.log10(1 + nearby) / 2 + inACity + (isPaired ? 0.15 : 0)
  }
  if (kind === 'borough') {
    return 4.4
  }
  const guessed = isTown(place) ? Math.max(population, postcodes * PEOPLE_PER_POSTCODE) : 60 + (kind === 'area' ? nearby / 2 : postcodes) * PEOPLE_PER_POSTCODE
  const bySize = Math.log10(counted ? Math.min(population, kind === 'area' ? LARGEST_AREA_POPULATION : Infinity) : Math.min(guessed, 10_000))
  const byFame = fame > 0 ? Math.min(2.4 + 5 * fame, bySize + 1) : 0
  const rank = Math.max(bySize, (bySize + byFame) / 2) + (counted ? 0.1 : -0.2) + fame / 2 + (isPaired ? 0.15 : 0) - (place.vague ? 0.2 : 0)
  return inACity + (place.familiar ? Math.max(rank, FAMILIAR.leastRank) + FAMILIAR.bonus : rank)
}

/** How far a place reaches, where the postcodes do not show it. */
const guessMiles = (place: Working, rank: number, wellKnown: Point[]): number => {
  if (place.kind === 'station') {
    return 1
  }
  if (isTown(place)) {
    return milesFor(place.population)
  }
  return place.familiar ? reachAmong(place, wellKnown) : Math.min(milesFor(10 ** rank) * 0.7, 1.1)
}

/** A well-known suburb with nobody around it has been put at the middle of its park or its docks. */
const isAdrift = (place: MergedPlace, counts: Uint16Array): boolean =>
  place.kind === 'area' && !place.official && !place.population && !place.familiar && (place.fame ?? 0) > 0.3 && postcodesAround(counts, place) < URBAN_POSTCODES

export const describePlaces = (merged: MergedPlace[], postcodes: PostcodeTable, { councilAt, isBeyond }: CouncilMap): Draft[] => {
  const counts = countPostcodes(postcodes)
  const places = merged.map((place) => isAdrift(place, counts) ? { ...place, ...nearestBuiltUp(counts, place) } : place).map((place): Working => ({
    ...place,
    council: councilAt(place, place.council),
    population: place.population ?? (isTown(place) ? PARENT_POPULATION : VILLAGE_POPULATION),
    counted: place.population !== undefined,
    nearby: postcodesAround(counts, place),
  }))
  const byName = groupBy(places, ({ name }) => usualKeyOf(name))
  const named = (name: string): Working[] => byName.get(usualKeyOf(name)) ?? []
  const london = named('London').find(isTown)

  const canHold = (town: Working, place: Working): boolean => isTown(town) && town.population >= Math.max(PARENT_POPULATION, 4 * place.population)

  // First by what the sources say, since a suburb must not compete with its own town for ground.
  for (const place of places.filter(({ kind }) => kind !== 'borough' && kind !== 'city')) {
    const isOwnTown = place.official ? place.kind !== 'area' : place.counted && place.kind !== 'area' && (place.standsAlone || place.population >= OWN_TOWN_POPULATION)
    const claimed = isOwnTown ? [] : named(place.town ?? '').filter((town) => canHold(town, place))
    place.parent = place.council?.county === 'London' ? london : cheapest(claimed, (town) => milesBetween(town, place) / (0.5 + 1.6 * milesFor(town.population)), 1)
  }
  const settlements = places.filter((place) => !place.parent && (isTown(place) || (place.kind === 'village' && (place.counted || place.nearby < URBAN_POSTCODES))))
  const { spreads, holderOf } = spreadSettlements(counts, settlements, (town, point) => isTown(town) && isBeyond(town.council, point))

  const wellKnown = places.filter(({ familiar, counted, name }) => (familiar || counted) && !isCampus(name))
  const drafts = new Map<Working, Draft>()
  for (const place of places) {
    const holder = holderOf(place)
    if (!place.parent && place.kind !== 'borough' && holder && canHold(holder, place) && (!place.counted || place.kind === 'area')) {
      place.parent = holder
    }
    if (!place.official && place.kind !== 'station' && place.kind !== 'borough') {
      place.kind = place.parent ? 'area' : place.kind === 'area' && !place.counted && !place.familiar ? 'village' : place.kind
    }
    const spread = spreads.get(place)
    const partners = place.kind === 'station' ? named(place.name.replace(/ station$/, '')).filter(isTown) : named(`${place.name} station`)
    const isPaired = partners.some((partner) => milesBetween(partner, place) < 2)
    const rank = rankOf(place, spread?.postcodes ?? Math.min(place.nearby, URBAN_POSTCODES), isPaired)
    // Where postcodes are missing, as in Northern Ireland, size is all there is to go by.
    const isMapped = spread && spread.postcodes * PEOPLE_PER_POSTCODE * 10 > place.population
    const bounds = place.bounds ?? (isMapped ? reaching(place, 0.7 * milesFor(place.population), spread.bounds) : reaching(place, guessMiles(place, rank, wellKnown)))
    const { id, name, otherNames, kind, lat, lng, vague, familiar, counted, council } = place
    drafts.set(place, { id, name, otherNames, kind, lat, lng, vague, familiar, counted, council, rank, bounds: reaching(place, 0, bounds) })
  }
  for (const [{ parent }, draft] of drafts) {
    draft.town = parent && drafts.get(parent)
  }
  return [...drafts.values()]
}
