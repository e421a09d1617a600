import { firstNotBefore } from '@/lists'
import { isTown, type Gazetteer, type NamedPlace } from '../format'
import { keysStarting, LONG_NAME_LETTERS, NAME_COST, UNFINISHED_TYPO_LETTERS, WELL_KNOWN } from '../nameIndex'
import { rowsNear, withinEdits } from '../typoIndex'
import { SLIP, startsWithinSlip, tellingLetters, withinSlips } from './slips'

export interface Match {
  place: NamedPlace
  /** Its position in the gazetteer. */
  position: number
  /** Its rank, less what it cost to read the text as its name. */
  score: number
  /** The text is a whole name of the place, rightly spelt. */
  exact: boolean
  /** The text is only the start of its name. */
  unfinished?: boolean
  /** The text is not how its name is spelt. */
  mistyped?: boolean
  /** The text leaves out the start of its name. */
  laterWord: boolean
}

/** In rank, where 1 is ten times the population. */
const COST = { oneTypo: 1.5, twoTypos: 3.1, unfinishedTypo: 3.3, lesserPlace: 0.7, firstLetter: 0.3 }

/** A few letters are more often the start of a name than all of one, so "Lee" is Leeds but "Southam" is Southam. */
const unfinishedCost = (letters: number): number => Math.min(Math.max(0.5 * letters - 0.4, 1.1), 2.1)

/** Below this rank, a suburb or a village gives way to a town that is as near to what was typed. */
const FAMOUS = 4.6
const LARGE_TOWN = 5
/** Typed in full, the smallest town ranks with a city's suburbs, which would otherwise crowd it out. */
const TOWN_IN_FULL = 4.1

const ONE_TYPO_LETTERS = 3
/** Below this length, too many words are one letter away from some hamlet, so only towns are guessed at. */
const ANY_PLACE_LETTERS = 6
const TWO_TYPOS_LETTERS = 7
/** From this length, few names are one letter from another. */
const ANY_TYPO_LETTERS = 9

const matchAt = ({ places, names }: Gazetteer, row: number, cost: number): Match => {
  const position = names.places[row] ?? 0
  const place = places[position] as NamedPlace
  const nameCost = names.costs[row] ?? 0
  const laterWord = nameCost === NAME_COST.laterWord
  return { place, position, score: place.rank - nameCost - cost, exact: cost === 0 && !laterWord, laterWord }
}

/** The best of some matches, each place once. */
export const bestOf = (matches: Match[], limit: number): Match[] => {
  const seen = new Set<number>()
  return matches.sort((a, b) => b.score - a.score || a.position - b.position).filter(({ position }) => seen.size < limit && !seen.has(position) && seen.add(position))
}

/** Every place that has this very key. */
export const matchWhole = (gazetteer: Gazetteer, key: string): Match[] => {
  const matches = []
  for (let [row] = keysStarting(gazetteer.names, key); gazetteer.names.keys[row] === key; row++) {
    matches.push(matchAt(gazetteer, row, 0))
  }
  return matches
}

/** The best places whose names are this key or start with it. */
export const matchStart = (gazetteer: Gazetteer, key: string, limit: number): Match[] => {
  const { keys, costs, scores } = gazetteer.names
  const [from, to] = keysStarting(gazetteer.names, key)
  const matches = []
  let row = from
  for (; keys[row] === key; row++) {
    const match = matchAt(gazetteer, row, 0)
    matches.push(isTown(match.place) && costs[row] === NAME_COST.own ? { ...match, score: Math.max(match.score, TOWN_IN_FULL) } : match)
  }
  // One letter starts thousands of names, so only the best are kept, with some to spare for a place that has several keys.
  const best: number[] = []
  for (let floor = -Infinity; row < to; row++) {
    const score = scores[row] ?? 0
    if (score > floor) {
      best.splice(firstNotBefore(best.length, (at) => (scores[best[at] ?? 0] ?? 0) >= score), 0, row)
      floor = best.length > 3 * limit ? scores[best.pop() ?? 0] ?? floor : floor
    }
  }
  return bestOf([...matches, ...best.map((each) => ({ ...matchAt(gazetteer, each, unfinishedCost(key.length)), unfinished: true }))], limit)
}

/** The longer the name and the better known the place, the further from it the text can be and still leave no doubt. */
const isPlausible = (typed: string, key: string, place: NamedPlace): boolean => {
  const letters = tellingLetters(typed, key)
  const isWellKnown = letters >= TWO_TYPOS_LETTERS && place.rank >= WELL_KNOWN
  const assurances = [
    typed[0] === key[0] && (isWellKnown || letters >= ANY_TYPO_LETTERS),
    isTown(place) && isWellKnown && (place.rank >= LARGE_TOWN || letters >= ANY_TYPO_LETTERS),
    letters >= LONG_NAME_LETTERS && isWellKnown,
  ]
  return withinSlips(typed, key, SLIP.likely * (1 + assurances.filter(Boolean).length))
}

/** An English word is taken as it stands, unless it is one letter from a town ("Leads") or a city spelt by ear ("Bristle"). */
const couldBeMistypedAsWord = (typed: string, key: string, place: NamedPlace): boolean =>
  isTown(place) && (withinEdits(typed, key, 1) || (place.kind === 'city' && withinSlips(typed, key, 2 * SLIP.likely)))

const typoCost = (typed: string, key: string, place: NamedPlace, nameCost: number): number | undefined => {
  const wellKnown = place.rank >= WELL_KNOWN
  if ((typed.length < ANY_PLACE_LETTERS || (typed[0] !== key[0] && typed.length < TWO_TYPOS_LETTERS)) && !wellKnown && !isTown(place)) {
    return undefined
  }
  if (withinEdits(typed, key, 1)) {
    if (isTown(place)) {
      return COST.oneTypo
    }
    return isPlausible(typed, key, place) ? COST.oneTypo + (place.rank >= FAMOUS ? 0 : COST.lesserPlace) : undefined
  }
  if (typed[0] !== key[0] || nameCost === NAME_COST.other) {
    return undefined
  }
  if (typed.length >= (wellKnown ? TWO_TYPOS_LETTERS : LONG_NAME_LETTERS) && withinEdits(typed, key, 2)) {
    return isPlausible(typed, key, place) ? COST.twoTypos : undefined
  }
  const mayBeUnfinished = wellKnown && typed.length >= UNFINISHED_TYPO_LETTERS && withinEdits(typed, key, 1, true)
  return mayBeUnfinished && (place.rank >= LARGE_TOWN || startsWithinSlip(typed, key)) ? COST.unfinishedTypo : undefined
}

/** The places, of some rank or more, whose names are a typo or two away from this key. */
export const matchTypos = (gazetteer: Gazetteer, typed: string, leastRank: number = -Infinity): Match[] => {
  const { names, places } = gazetteer
  const isWord = gazetteer.ordinaryWords.has(typed)
  // Places are in order of rank, so their positions rule most out without a look at any.
  const tooMinor = firstNotBefore(places.length, (position) => (places[position]?.rank ?? 0) >= leastRank)
  const matches = []
  for (const row of typed.length < ONE_TYPO_LETTERS ? [] : rowsNear(names.typos, typed, typed.length < TWO_TYPOS_LETTERS ? 1 : 2)) {
    const position = names.places[row] ?? 0
    if (position >= tooMinor) {
      continue
    }
    const key = names.keys[row] ?? ''
    const place = places[position] as NamedPlace
    const nameCost = names.costs[row] ?? 0
    const cost = typoCost(typed, key, place, nameCost)
    if (cost && (!isWord || (nameCost === NAME_COST.own && couldBeMistypedAsWord(typed, key, place)))) {
      matches.push({ ...matchAt(gazetteer, row, cost + (typed[0] === key[0] ? 0 : COST.firstLetter)), mistyped: true })
    }
  }
  return matches
}
