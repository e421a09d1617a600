import { firstNotBefore } from '@/lists'
import { keysOf, shortNamesOf, soundAlikes, turnedNamesOf, wordsOf } from './spelling'
import { buildTypoIndex, type TypoIndex } from './typoIndex'

/** Every key by which a place can be found, sorted. */
export interface NameIndex {
  keys: string[]
  /** The position of each key's place. */
  places: Uint32Array
  /** What finding it by that key costs the place in rank, and the rank that is left. */
  costs: Float32Array
  scores: Float32Array
  typos: TypoIndex
}

interface Indexable { name: string, otherNames: string[], rank: number, kind: string }

/** In rank, where 1 is ten times the population. */
export const NAME_COST = { own: 0, short: 0.5, other: 0.75, soundAlike: 1, bareCounty: 1.3, laterWord: 2 }

/** Only a place of this rank is offered for two typos in a short name, or for a typo in an unfinished one. */
export const WELL_KNOWN = 3.9

/** The length from which an unfinished name may hold a typo. */
export const UNFINISHED_TYPO_LETTERS = 6

/** The length from which two typos still leave little doubt of any place. */
export const LONG_NAME_LETTERS = 10

const MINOR_WORD = /^(on|upon|in|under|by|next|super|cum|le|and|with|the|of|y|station|road|street|lane)$/

const laterWordsOf = (name: string): string[] =>
  wordsOf(name).flatMap((word, at, words) => at === 0 || MINOR_WORD.test(word) ? [] : words.slice(at).join(' '))

/** "Waterloo" starts Waterlooville, and is not another name for it. */
const isCutShort = (other: string, name: string): boolean => name.startsWith(other) && /^\p{L}{3}/u.test(name.slice(other.length))

const costsByKey = ({ name, otherNames, kind }: Indexable): Map<string, number> => {
  const own = keysOf(name)
  // A town that goes by its last word, as Hull does, does not go by its first.
  const spoken = otherNames.includes(name.split(' ').slice(2).join(' ')) && name.includes(' upon ') ? [] : shortNamesOf(name)
  const short = [...spoken, ...turnedNamesOf(name), ...kind === 'station' ? [name, ...spoken].map((each) => each.replace(/ station$/, '')) : []]
  const ways: [string[], number][] = [
    [laterWordsOf(name).flatMap(keysOf), NAME_COST.laterWord],
    [keysOf(/^County (.+)/.exec(name)?.[1] ?? ''), NAME_COST.bareCounty],
    [own.flatMap(soundAlikes), NAME_COST.soundAlike],
    [otherNames.filter((other) => !isCutShort(other, name)).flatMap(keysOf), NAME_COST.other],
    [short.flatMap(keysOf), NAME_COST.short],
    [own, NAME_COST.own],
  ]
  // The cheapest way to a key comes last, and so is the one kept.
  return new Map(ways.flatMap(([keys, cost]) => keys.map((key) => [key, cost] as const)))
}

export const buildNameIndex = (places: Indexable[]): NameIndex => {
  const rows = places
    .flatMap((place, position) => [...costsByKey(place)].map(([key, cost]) => ({ key, cost, position, rank: place.rank })))
    .sort((a, b) => a.key < b.key ? -1 : Number(a.key > b.key))
  const filings = rows.flatMap(({ key, cost, rank }, row) => cost === NAME_COST.laterWord ? [] : [
    { key, row, edits: rank >= WELL_KNOWN || key.length >= LONG_NAME_LETTERS ? 2 : 1 },
    ...rank >= WELL_KNOWN ? [{ key: key.slice(0, UNFINISHED_TYPO_LETTERS), row, edits: 1 }] : [],
  ])
  return {
    keys: rows.map(({ key }) => key),
    places: Uint32Array.from(rows, ({ position }) => position),
    costs: Float32Array.from(rows, ({ cost }) => cost),
    scores: Float32Array.from(rows, ({ rank, cost }) => rank - cost),
    typos: buildTypoIndex(filings),
  }
}

/** The rows, from and before, whose keys start with some letters. */
export const keysStarting = ({ keys }: NameIndex, start: string): [number, number] => {
  const end = `${start}\uFFFF`
  return [firstNotBefore(keys.length, (row) => (keys[row] ?? '') < start), firstNotBefore(keys.length, (row) => (keys[row] ?? '') < end)]
}
