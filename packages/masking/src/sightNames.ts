// Where a text spells one of the home's names, whatever it means there.
import { isClipped, isSlipFor, undisguise } from './likeness'
import type { Name } from './readAddress'
import { typeSpelt, type NameType } from './vocabulary/addressWords'
import { isEveryday } from './vocabulary/everydayWords'
import { readingsFrom, type Reading, type Run, type Word } from './words'

/** A text, with what is known of it before names are looked for. */
export interface Scene {
  words: Word[]
  /** Whether one of the home's own numbers comes just before this word. */
  isNumbered: (index: number) => boolean
  /** Whether one of them starts at this word. */
  startsNumber: (index: number) => boolean
  places: Set<string>
}

/** A place in the text that reads like a name's core, and perhaps its type. */
export interface Sighting extends Run { exact: boolean, typeAt?: number }

const MOST_EXTRA_LETTERS = 2

const isSame = (typed: string, meant: string): boolean =>
  typed === meant || typed === `${meant}s` || `${typed}s` === meant || (typed.length === meant.length && /\d/.test(typed) && /[a-z]/.test(typed) && undisguise(typed) === undisguise(meant))

/** Where the type ends, if it starts at this index. */
const endOfType = (words: Word[], index: number, { spellings }: NameType): number | undefined => {
  const [full = ''] = spellings
  const readings = readingsFrom(words, index, full.length + MOST_EXTRA_LETTERS)
  const [first] = readings
  const spelt = readings.findLast(({ text }) => spellings.includes(text) || undisguise(text) === undisguise(full))
  return (spelt ?? (first && !isEveryday(first.text) && !typeSpelt(first.text) && isSlipFor(first.text, full, full.length === 4 ? 1 : 0) ? first : undefined))?.to
}

/** The name with no spaces and no humps, perhaps inside a longer word: "#alderroadleeds". */
export const isRunTogether = (text: string, { cores, type, everyday }: Name): boolean => !isEveryday(text) && cores.some((core) => {
  const at = core.length < 3 ? -1 : text.indexOf(core)
  const rest = text.slice(at + core.length)
  return at >= 0 && (type
    ? type.spellings.some((spelling) => spelling.length > 3 ? rest.startsWith(spelling) : rest === spelling && (at === 0 || !everyday))
    : !everyday && core.length >= 7 && text.length > core.length + 1)
})

/** The name with its type stuck to its last word: "apple treeroad", or with a slip, "beachwoodavenue". */
const isStuckToType = (text: string, { cores, type }: Name, isOneWord: boolean): boolean => type !== undefined && cores.some((core) =>
  text.startsWith(core)
    ? type.spellings.includes(text.slice(core.length))
    : isOneWord && text.length >= 8 && text[0] === core[0] && isSlipFor(text, `${core}${type.spellings[0]}`))

const sightingsAt = ({ words, isNumbered }: Scene, from: number, name: Name, readings: Reading[]): Sighting[] => {
  const numbered = isNumbered(from)
  const sightings: Sighting[] = []
  for (const { text, to } of readings) {
    const length = to - from
    const exact = name.cores.some((core) => isSame(text, core))
    const isUnusual = numbered || !isEveryday(text)
    // A slip is looked for in a few words at most, and they must start as the name does. "Back on Burley" is no slip for Back Burley.
    const isSlip = !exact && isUnusual && length <= 4 && !words[from]?.digits && !(length > 2 && words[from + 1]?.text === 'on')
      && name.cores.some((core) => (length === 1 || text[0] === core[0]) && (isSlipFor(text, core, numbered ? 1 : 0) || (length === 1 && name.type !== undefined && isClipped(text, core))))
    const end = (exact || isSlip) && name.type && endOfType(words, to, name.type)
    if (end) {
      sightings.push({ from, to: end, exact, typeAt: to })
    } else if (isUnusual && sightings.every(({ typeAt }) => typeAt === undefined) && isStuckToType(text, name, length === 1)) {
      sightings.push({ from, to, exact: true, typeAt: from })
    } else if (exact || isSlip) {
      sightings.push({ from, to, exact })
    }
  }
  return sightings
}

/** Each way of reading a name that starts at one word. It looks at a bounded number of the words that follow. */
export const sightName = (scene: Scene, from: number, name: Name): Sighting[] => {
  const longest = Math.max(...name.cores.map((core) => core.length)) + (name.type?.spellings[0]?.length ?? 0) + MOST_EXTRA_LETTERS
  const readings = readingsFrom(scene.words, from, longest)
  // In "62agreat western", the word starts with the door number's letter.
  const lessALetter = scene.words[from]?.link === 'glued' && scene.isNumbered(from) ? readings.map(({ text, to }) => ({ text: text.slice(1), to })) : []
  const sightings = [...sightingsAt(scene, from, name, readings), ...sightingsAt(scene, from, name, lessALetter)]
  // An exact reading wins over a slip that takes in the next word too.
  return sightings.filter(({ exact, typeAt }) => exact || typeAt !== undefined || !sightings.some((other) => other.exact))
}
