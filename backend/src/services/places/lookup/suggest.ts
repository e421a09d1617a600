import type { Place } from '@latchkey/contract/schemas/places'
import { placeWords } from '@/lang/places'
import { toPlace, type Gazetteer } from '../format'
import { milesAcrossHalf } from '../ground'
import { keyOf, wordsOf } from '../spelling'
import { isAllFiller, withoutFiller } from './filler'
import { bestOf, matchStart, matchTypos, matchWhole, type Match } from './matchNames'
import { locate, suggestPostcodes } from './postcodes'
import { matchQualified } from './qualifiers'
import { widerName } from './widerName'

const LIMIT = 10
/** More than any name and its qualifiers have. */
const MOST_WORDS = 12
const MOST_WORDS_WITHOUT_COMMAS = 8
const PART_BREAK = /[,(]/

/** The rank that a place needs to be offered for the name of somewhere abroad: as its own name, or as the start of it. */
const DESPITE_ABROAD = { exact: 3.3, unfinished: 4.3 }
/** Beside a rightly spelt name, only a place of this rank is offered as a typo. */
const DESPITE_EXACT = 5.3

const matchText = (gazetteer: Gazetteer, words: string[], nameWords?: number): Match[] => {
  const key = words.join('')
  const qualified = nameWords ? matchQualified(gazetteer, words, nameWords) : []
  if (qualified.length > 0) {
    return bestOf(qualified, LIMIT)
  }
  const direct = matchStart(gazetteer, key, LIMIT)
  if (gazetteer.abroad.has(key)) {
    return direct.filter(({ place, exact, score }) => exact ? score >= DESPITE_ABROAD.exact : place.rank >= DESPITE_ABROAD.unfinished && keyOf(place.name).startsWith(key))
  }
  const exact = direct.filter((match) => match.exact)
  const typos = direct.length === LIMIT || nameWords || gazetteer.abroad.has(words.at(-1) ?? '') ? [] : matchTypos(gazetteer, key, exact.length > 0 ? DESPITE_EXACT : undefined)
  if (exact.length > 0) {
    const below = Math.min(...exact.map(({ score }) => score)) - 0.01
    return bestOf([...direct, ...(key.length > 4 ? typos : []).map((match) => ({ ...match, score: Math.min(match.score, below) }))], LIMIT)
  }
  // What has been typed so far is more likely right than wrong, unless it starts nothing of note.
  const doubt = Math.max(0, (direct[0]?.score ?? 0) - 1.5)
  return bestOf([...direct, ...typos.map((match) => ({ ...match, score: match.score - doubt })), ...direct.length > 0 || words.length > MOST_WORDS_WITHOUT_COMMAS ? [] : matchQualified(gazetteer, words)], LIMIT)
}

/** A full postcode in an address says more than the rest of it. */
const postcodeAmong = (gazetteer: Gazetteer, words: string[]): Place[] => {
  const located = words.length > 1
    && words.map((word, at) => /\d/.test(word) && (locate(gazetteer, words.slice(at, at + 2)) ?? locate(gazetteer, [word]))).findLast(Boolean)
  return located ? suggestPostcodes(gazetteer, wordsOf(located.postcode), LIMIT) : []
}

/** Puts a district that stands before or after a name ahead of it, unless the name is the narrower of the two. */
const withDistrict = (gazetteer: Gazetteer, words: string[], named: Place[]): Place[] => {
  const district = words.length > 1 && [words[0], words.at(-1)].map((word = '') => gazetteer.postcodeAreas.get(word.toUpperCase())).find(Boolean)
  const [first] = named
  return district && (!first || milesAcrossHalf(first.bounds) > 1.5 * milesAcrossHalf(district.bounds)) ? [district, ...named] : named
}

const matchParts = (gazetteer: Gazetteer, [first = [], ...others]: string[][]): Match[] => {
  const plain = withoutFiller(first)
  // "Camden Town" and "Central London" are names as they stand.
  const whole = first.join('')
  const name = plain.length < first.length && (gazetteer.abroad.has(whole) || matchStart(gazetteer, whole, 1).length > 0) ? first : plain
  const where = withoutFiller(['', ...others.flat()]).slice(1)
  const matches = matchText(gazetteer, [...name, ...where], where.length > 0 ? name.length : undefined)
  // A name that has a word after it is finished, so "Kemp Town" is not Kempston. Only cities are clipped in speech.
  const isFinished = !whole.endsWith(name.join(''))
  return matches.filter(({ place, unfinished }) => !isFinished || !unfinished || (place.kind === 'city' && keyOf(place.name).startsWith(name.join(''))))
}

/** The first is what searching without choosing takes, so it says when it is a correction. */
const namedPlaces = (gazetteer: Gazetteer, text: string, parts: string[][]): Place[] => matchParts(gazetteer, parts).map(({ place, mistyped }, order) =>
  ({ ...toPlace(place), ...mistyped && order === 0 && { note: placeWords('corrected', { typed: text.trim(), place: place.label }) } }))

/** For a street, or somewhere too small to be known, given with a place that is. */
const widerPlace = (gazetteer: Gazetteer, text: string, parts: string[][]): Place[] => {
  const [name = [], ...rest] = parts
  if (gazetteer.abroad.has(name.join(''))) {
    return []
  }
  const known = rest.findIndex((part) => matchWhole(gazetteer, part.join('')).some(({ exact }) => exact))
  const inName = widerName(gazetteer, withoutFiller(name))
  const [wider] = [...inName ? matchParts(gazetteer, [inName, ...rest]) : [], ...known < 0 ? [] : matchParts(gazetteer, rest.slice(known))]
  return wider ? [{ ...toPlace(wider.place), note: placeWords('unknownName', { typed: text.split(PART_BREAK)[0]?.trim() ?? '', wider: wider.place.label }) }] : []
}

/** The places that some text could mean, best first. */
export const suggest = (gazetteer: Gazetteer, text: string): Place[] => {
  const parts = text.split(PART_BREAK).map(wordsOf).filter((words) => words.length > 0)
  const words = parts.flat()
  if (isAllFiller(words)) {
    return []
  }
  const plain = withoutFiller(words)
  const postcodes = [...suggestPostcodes(gazetteer, plain, LIMIT), ...postcodeAmong(gazetteer, plain)]
  if (postcodes.length > 0 || plain.length > MOST_WORDS) {
    return postcodes.filter((place, at) => postcodes.findIndex(({ id }) => id === place.id) === at)
  }
  const found = [...withDistrict(gazetteer, plain, namedPlaces(gazetteer, text, parts)), ...gazetteer.districtsByStart.get(words.join('').toUpperCase()) ?? []]
  return found.length > 0 ? found.slice(0, LIMIT) : widerPlace(gazetteer, text, parts)
}
