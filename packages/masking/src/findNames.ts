import { isClipped, isSlipFor, undisguise } from './likeness'
import type { Name } from './readAddress'
import { typeSpelt, type NameType } from './vocabulary/addressWords'
import { AFTER_A_LABEL, COMPOUND_ENDS, DESCRIBING, ENDS_OF_A_STREET, HEADING_FOR, LANDMARKS, LOCATING, NAMING, PARTS_OF_A_PLOT, PRAISING, STREET_NOUNS } from './vocabulary/cues'
import { isEveryday } from './vocabulary/everydayWords'
import { leadUp, readingsFrom, wordAfter, wordBefore, type Reading, type Run, type Word } from './words'

/** A text, with what is known of it before names are looked for. */
export interface Scene {
  words: Word[]
  /** Whether one of the home's own numbers comes just before this word. */
  isNumbered: (index: number) => boolean
  places: Set<string>
}

/** A place in the text that reads like a name's core, and perhaps its type. */
interface Sighting extends Run { exact: boolean, typeAt?: number }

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
const isRunTogether = (text: string, { cores, type, everyday }: Name): boolean => !isEveryday(text) && cores.some((core) => {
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
    // A slip is looked for in a few words at most, and they must start as the name does.
    const isSlip = !exact && isUnusual && length <= 4 && !words[from]?.digits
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

/** "near Hyde Park Road", for a home on Park Road. */
const endsAnotherName = ({ words, places }: Scene, from: number): boolean => {
  const before = wordBefore(words, from)
  const earlier = before && wordBefore(words, from - 1)
  return before !== undefined && before.capital && before.text.length > 2 && !isEveryday(before.text) && !/(ing|ful|ous|ed|ar)$/.test(before.text)
    && (earlier ? (!earlier.capital || earlier.link === 'stop') && isEveryday(earlier.text) : false) && !(places.has(before.text) && !places.has(words[from]?.text ?? ''))
}

/** Whether everyday words that spell the name are being used as a name. */
const readsAsName = (scene: Scene, { from, to }: Run, name: Name): boolean => {
  const { words } = scene
  const [previous, earlier] = leadUp(words, from, 2)
  const next = wordAfter(words, to)
  const capital = words[from]?.capital === true
  if (words.slice(from + 1, to).some((word) => !wordAfter([word], 0) && word.text.length > 1 && word.gap !== '\n') || endsAnotherName(scene, from)) {
    return false
  }
  if (NAMING.has(previous) || NAMING.has(earlier) || LOCATING.has(previous === 'the' ? earlier : previous)) {
    return true
  }
  if (next && COMPOUND_ENDS.has(next.text) && next.capital === words[to - 1]?.capital) {
    return false
  }
  const last = words[to - 1]
  if ((capital && (last?.capital || words[from]?.link !== 'stop')) || !isEveryday(last?.text ?? '')) {
    return true
  }
  if (name.definite || previous === 'the' || DESCRIBING.has(previous) || DESCRIBING.has(earlier)) {
    return name.definite && previous === 'the'
  }
  // A "sea view" or a "river walk" is more often a thing than a name, which a "mill lane" is not.
  return STREET_NOUNS.has(last?.text) || (!PRAISING.has(previous) && (!next || AFTER_A_LABEL.has(next.text)))
}

/** The name without its type: "47 Alder", or "the quiet end of Alder". */
const isShortForm = (scene: Scene, { from, to, exact }: Sighting, name: Name): boolean => {
  const { words } = scene
  const next = wordAfter(words, to)
  const [previous, earlier] = leadUp(words, from, 2)
  const standsAlone = !next || AFTER_A_LABEL.has(next.text)
  if (scene.isNumbered(from) && wordAfter(words, from)) {
    const hasWrongType = typeSpelt(next?.text)?.kind === 'street'
    if (!exact) {
      return standsAlone && !name.everyday
    }
    return standsAlone || hasWrongType || (!name.everyday && (words[from]?.capital === true || !isEveryday(next.text)))
  }
  if (!exact || name.isPlace || (next && (typeSpelt(next.text) || LANDMARKS.has(next.text)))) {
    return false
  }
  const named = NAMING.has(previous) || (previous === 'is' && (NAMING.has(earlier) || typeSpelt(earlier)?.kind === 'street'))
  if (name.everyday || !words[from]?.capital) {
    return standsAlone && (named || (previous === 'on' && (!name.everyday || words[from]?.capital === true)))
  }
  if ((next?.capital && !standsAlone && !scene.places.has(next.text)) || HEADING_FOR.has(previous) || endsAnotherName(scene, from)) {
    return named
  }
  if (named || (LOCATING.has(previous) && previous !== 'in') || (previous === 'of' && ENDS_OF_A_STREET.has(earlier))) {
    return true
  }
  // Many streets are named after towns, which a listing may well mention.
  const isCalledAStreet = standsAlone && words.slice(to, to + 7).some((word) => STREET_NOUNS.has(word.text))
  return name.type?.kind === 'building' || isCalledAStreet || (!next && !wordAfter(words, from))
}

/** A name that has no type, such as "Greenacres" or "The Close". */
const isWholeName = (scene: Scene, sighting: Sighting, name: Name): boolean => {
  const { words } = scene
  const { from, to, exact } = sighting
  const [previous, earlier] = leadUp(words, from, 2)
  const capital = words[from]?.capital === true
  if (scene.isNumbered(from) && (previous === 'the' || !name.everyday || isShortForm(scene, sighting, name))) {
    return true
  }
  if (!name.everyday) {
    const isPlural = to - from > 1 && words[to - 1]?.text.endsWith('s') && !name.cores[0]?.endsWith('s')
    const described = !capital && (isPlural || (name.definite && previous !== 'the'))
    return !name.isPlace && !described && (exact ? to - from === 1 || words[from + 1]?.link !== 'stop' || capital : capital || (name.cores[0] ?? '').length >= 8)
  }
  if (!exact || to - from > 1) {
    return exact && readsAsName(scene, sighting, name)
  }
  const next = wordAfter(words, to)
  if (name.definite && previous === 'the') {
    if (capital) {
      return !next?.capital || !(typeSpelt(next.text) || LANDMARKS.has(next.text))
    }
    return NAMING.has(earlier) || ((earlier === 'on' || earlier === 'at') && !PARTS_OF_A_PLOT.has(words[from]?.text) && (!next || AFTER_A_LABEL.has(next.text)))
  }
  return capital && (NAMING.has(previous) || previous === 'at' || previous === 'on')
}

const givesAway = (scene: Scene, sighting: Sighting, name: Name): boolean => {
  if (!name.type) {
    return isWholeName(scene, sighting, name)
  }
  if (sighting.typeAt === undefined) {
    return isShortForm(scene, sighting, name)
  }
  if (!sighting.exact && !scene.isNumbered(sighting.from) && DESCRIBING.has(wordBefore(scene.words, sighting.from)?.text)) {
    return false
  }
  const punctuated = !wordAfter(scene.words, sighting.typeAt) && sighting.typeAt > sighting.from
  const plainlyAName = !name.everyday && !(punctuated && (name.isPlace || !sighting.exact || wordAfter(scene.words, sighting.to)?.capital === false))
  return scene.isNumbered(sighting.from) || plainlyAName || readsAsName(scene, sighting, name)
}

/** Where a text uses one of the home's names. Each word is looked at with a bounded number of its neighbours. */
export const findName = (scene: Scene, name: Name): Run[] => {
  const longest = Math.max(...name.cores.map((core) => core.length)) + (name.type?.spellings[0]?.length ?? 0) + MOST_EXTRA_LETTERS
  return scene.words.flatMap((word, from) => {
    const readings = readingsFrom(scene.words, from, longest)
    // In "62agreat western", the word starts with the door number's letter.
    const lessALetter = word.link === 'glued' && scene.isNumbered(from) ? readings.map(({ text, to }) => ({ text: text.slice(1), to })) : []
    const sightings = [readings, lessALetter].flatMap((each) => sightingsAt(scene, from, name, each))
    // An exact reading wins over a slip that takes in the next word too.
    const best = sightings.filter(({ exact, typeAt }) => exact || typeAt !== undefined || !sightings.some((other) => other.exact))
    const found: Run[] = isRunTogether(word.text, name) ? [{ from, to: from + 1 }] : best.filter((sighting) => givesAway(scene, sighting, name))
    return found.map(({ to }) => ({ from: name.definite && wordBefore(scene.words, from)?.text === 'the' ? from - 1 : from, to }))
  })
}
