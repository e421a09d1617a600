// Reads "Clifton York", "Headingley LS6" and "Newport, Isle of Wight" as a name and where it is.
import { withinBounds, type Bounds } from '@latchkey/contract/rules/geometry'
import type { Gazetteer } from '../format'
import { milesOutside } from '../ground'
import { matchStart, matchTypos, matchWhole, type Match } from './matchNames'

/** One thing that a qualifier could mean. */
interface Holder { bounds: Bounds, cost: number, named?: Match }

/** Nobody says where a place is by naming a hamlet. */
const HOLDER_RANK = 3.6

/** In rank. A place just outside still counts, since people say "Bromley, Kent". */
const COST = { unfinished: 0.5, typo: 0.7, onlyInBounds: 1, outside: 1.8, eachMile: 0.08, reversed: 0.6 }
/** Being where the text says is worth this much, so that a right reading beats a typo in the whole. */
const BONUS = 1
/** "Warwick University" is not the University station of the next city. */
const FURTHEST_MILES = { inOrder: 25, reversed: 2 }
const QUALIFIER_WORDS = 5
const NAME_WORDS = 6

const asHolders = (matches: Match[], cost: number): Holder[] =>
  matches.filter(({ place }) => place.rank >= HOLDER_RANK && place.kind !== 'station').map((named) => ({ bounds: named.place.bounds, cost, named }))

const holdersNamed = (gazetteer: Gazetteer, key: string, isLast: boolean): Holder[] => {
  const district = gazetteer.postcodeAreas.get(key.toUpperCase())
  if (district) {
    return [{ bounds: district.bounds, cost: 0 }]
  }
  const exact = asHolders(matchWhole(gazetteer, key).filter((match) => match.exact), 0)
  if (exact.length > 0 || !isLast || gazetteer.abroad.has(key)) {
    return exact
  }
  const unfinished = asHolders(matchStart(gazetteer, key, 20), COST.unfinished)
  return unfinished.length > 0 ? unfinished : asHolders(matchTypos(gazetteer, key), COST.typo)
}

/** Reads words as one qualifier after another, the longest first. Nothing if any word is left over. */
const readQualifiers = (gazetteer: Gazetteer, words: string[], mayBeUnfinished: boolean): Holder[][] | undefined => {
  for (let length = Math.min(words.length, QUALIFIER_WORDS); length > 0; length--) {
    const holders = holdersNamed(gazetteer, words.slice(0, length).join(''), mayBeUnfinished && length === words.length)
    if (holders.length > 0) {
      const rest = length === words.length ? [] : readQualifiers(gazetteer, words.slice(length), mayBeUnfinished)
      return rest && [holders, ...rest]
    }
  }
  return undefined
}

const costOfBeingIn = ({ place, position, exact }: Match, { bounds, cost, named }: Holder, reversed: boolean): number => {
  if (named && (named.position === position || place.within.includes(named.position))) {
    return cost
  }
  // A guessed qualifier must be plainly right, and a city is not in one of its own suburbs.
  if (cost > 0 || (named && named.place.kind !== 'county' && named.place.rank < place.rank - 0.5)) {
    return Infinity
  }
  if (withinBounds(place, bounds)) {
    return named ? COST.onlyInBounds : 0
  }
  const miles = exact ? milesOutside(place, bounds) : Infinity
  return miles > (reversed && named ? FURTHEST_MILES.reversed : FURTHEST_MILES.inOrder) ? Infinity : COST.outside + miles * COST.eachMile
}

const isPlainlyInside = ({ score, place }: Match): boolean => score > place.rank - BONUS / 2

const matchWithin = (gazetteer: Gazetteer, name: string[], where: string[], reversed: boolean): Match[] => {
  const qualifiers = name.length <= NAME_WORDS && readQualifiers(gazetteer, where, !reversed)
  if (!qualifiers) {
    return []
  }
  const key = name.join('')
  const placed = (matches: Match[]): Match[] => matches.flatMap((match) => {
    // "Camden Town station" is not Camden's "Town station", as in Kentish Town.
    if (reversed && match.laterWord) {
      return []
    }
    const cost = qualifiers.reduce((total, holders) => total + Math.min(...holders.map((holder) => costOfBeingIn(match, holder, reversed))), reversed ? COST.reversed : 0)
    return cost === Infinity ? [] : { ...match, score: match.score + BONUS - 2 * cost }
  })
  const whole = placed(matchWhole(gazetteer, key))
  const isSure = qualifiers.every((holders) => holders[0]?.cost === 0) && !whole.some(isPlainlyInside)
  return isSure && key.length > 3 ? [...whole, ...placed([...matchStart(gazetteer, key, 40), ...reversed ? [] : matchTypos(gazetteer, key)])] : whole
}

/** The places that some words name, if part of them says where the place is. With a comma, `nameWords` is how many come before it. */
export const matchQualified = (gazetteer: Gazetteer, words: string[], nameWords?: number): Match[] => {
  const splits = nameWords ? [nameWords] : words.map((_word, at) => at).slice(1, NAME_WORDS + 1)
  const inOrder = splits.flatMap((at) => matchWithin(gazetteer, words.slice(0, at), words.slice(at), false))
  return inOrder.some(isPlainlyInside) ? inOrder : [...inOrder, ...splits.flatMap((at) => matchWithin(gazetteer, words.slice(at), words.slice(0, at), true))]
}
