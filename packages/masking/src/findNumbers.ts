import { numberSpellings } from './numberSpellings'
import { NUMBER_WORDS, UNIT_WORDS } from './vocabulary/addressWords'
import { AFTER_A_LABEL, CALLING, CALLING_FILLERS, COUNTS_NOTHING, MEASURES, MONTHS, NOT_A_DOOR, NUMBERED_THINGS, QUANTIFYING, THE_HOME_ITSELF, TRANSPORT_AFTER } from './vocabulary/cues'
import { wordSet } from './vocabulary/wordSet'
import { leadUp, wordAfter, wordBefore, type Run, type Word } from './words'

/** A place in the text that reads as one of the home's numbers, whatever it means there. */
export interface NumberSighting extends Run {
  text: string
  /** Its size, however it is spelt. */
  value: number
}

const LINKS_TO_A_NAME = wordSet('the on at in of')
const LINKS_TWO_DOORS = wordSet('and to')
const LINKS_A_RANGE = wordSet('and or to x by')
const LISTING_ROUTES = wordSet('and or x night')
const SUBDIVISIONS = wordSet('a b c')
const LATEST_HOUR = 24

/** Keeps "2/1" and "2.1" apart from "21", while "2 1" is read as it. */
const separator = (previous: Word | undefined, word: Word): string =>
  !previous?.digits || !word.digits || word.link === 'space' ? '' : /^ ?[-–—/&] ?$/.test(word.gap) ? '/' : '.'

/** 38a is next door to 38, or inside it. In "38A l d e r", the letter starts the street's name. */
const isSubdivided = (words: Word[], { to, value }: NumberSighting): boolean =>
  value > LATEST_HOUR && words[to]?.link === 'glued' && SUBDIVISIONS.has(words[to].text) && words[to + 1]?.text.length !== 1

/** Makes a reader for the home's numbers, which takes the longest spelling at each place. */
export const numberReader = (numbers: string[]): ((words: Word[]) => NumberSighting[]) => {
  const spellings = new Map(numbers.flatMap((number) => numberSpellings(number).map((spelling) => [spelling, parseInt(/^\d/.test(spelling) ? spelling : number)] as const)))
  const starts = new Set([...spellings.keys()].flatMap((spelling) => [...spelling].map((_letter, index) => spelling.slice(0, index + 1))))
  return (words) => {
    const sightings: NumberSighting[] = []
    for (let from = 0; from < words.length; from++) {
      let longest: NumberSighting | undefined
      let text = ''
      for (let at = from, word = words[at]; word && (at === from || (starts.has(text) && word.link !== 'stop')); word = words[++at]) {
        text += (at > from ? separator(words[at - 1], word) : '') + word.text
        const value = spellings.get(text)
        longest = value === undefined ? longest : { from, to: at + 1, text, value }
      }
      if (longest) {
        longest.to += isSubdivided(words, longest) ? 1 : 0
        sightings.push(longest)
        from = longest.to - 1
      }
    }
    return sightings
  }
}

/** The words that a name could start at, if it follows this number. */
export const namesAfter = (words: Word[], { to, text }: NumberSighting): number[] =>
  LINKS_TO_A_NAME.has(words[to]?.text) && (words[to]?.text === 'the' || /\d/.test(text)) ? [to, to + 1] : [to]

/** Part of a price, a decimal, a date, a time or a code such as "LS6". */
const startsInsideSomething = (words: Word[], from: number): boolean => {
  const word = words[from]
  const previous = words[from - 1]
  return /[£$€]$/.test(word?.gap ?? '') || (word?.link === 'glued'
    ? !NUMBER_WORDS.has(previous?.text) && !UNIT_WORDS.has(previous?.text) && (previous?.text.length ?? 0) <= 2
    : previous?.digits === true && /^[.,:/+-]$/.test(word?.gap ?? ''))
}

const isAmount = (words: Word[], { from, to }: Run): boolean => {
  const next = words[to]
  return startsInsideSomething(words, from) || (next !== undefined && (
    next.link === 'glued' || /^ ?[%+°]/.test(next.gap) || (next.digits && /^[.,:/–-]$/.test(next.gap)) || MEASURES.has(wordAfter(words, to)?.text)))
}

/** "the number 47 bus", "buses no. 47 and 56" */
const isRoute = (words: Word[], from: number, to: number): boolean => {
  const after = words.slice(to, to + 6).find((word) => !word.digits && !LISTING_ROUTES.has(word.text))
  const [previous, earlier] = leadUp(words, from, 2)
  return (after !== undefined && TRANSPORT_AFTER.has(wordAfter([after], 0)?.text)) || NOT_A_DOOR.has(previous) || ((previous === 'the' || previous === 'is') && NOT_A_DOOR.has(earlier))
}

/** Where the words that introduce a number start: "flat no. 14". */
const startOfLabel = (words: Word[], from: number): number => {
  const isLabel = (index: number, labels: typeof UNIT_WORDS): boolean => labels.has(words[index - 1]?.text) && /^[ .:#-]{0,3}$/.test(words[index]?.gap ?? '')
  const start = isLabel(from, NUMBER_WORDS) || (words[from - 1]?.text === 'n' && words[from]?.gap.trim() === '°') ? from - 1 : from
  const isFlatInitial = words[start]?.link === 'glued' && words[start - 1]?.text === 'f' && words[start - 1]?.link !== 'glued'
  return isFlatInitial || (isLabel(start, UNIT_WORDS) && (words[start]?.link !== 'stop' || words[start - 1]?.text.endsWith('pt'))) ? start - 1 : start
}

/** As `startOfLabel`, but "1 bed flat 5 Station Road" keeps its "flat". */
const startOfDoor = (words: Word[], from: number): number => {
  const start = startOfLabel(words, from)
  return start < from && wordBefore(words, start)?.text.startsWith('bed') ? start + 1 : start
}

/** "47 on the gate", "the door with 47 on it" */
const isDisplayed = (words: Word[], { from, to }: Run): boolean => words.slice(to, to + 3).some((word) => word.text === 'on')
  && [...leadUp(words, from, 4), ...words.slice(to + 1, to + 6).map(({ text }) => text)].some((word) => NUMBERED_THINGS.has(word))

/** Whether a number is one of a run or a range: "6, 12, 18" or "from 24 to 47". */
const isAmongNumbers = (words: Word[], { from, to }: Run): boolean => [[from - 1, from - 2], [to, to + 1]].some(([near = 0, far = 0]) =>
  words[near]?.digits === true || (LINKS_A_RANGE.has(words[near]?.text) && words[far]?.digits === true))

/**
 * The number used as the home's name: "the keys to 47". There is no end to the ways of saying so, and one too large for an hour
 * is seldom there by chance, so it counts unless something makes it a quantity. A small one needs to be introduced.
 */
const standsForHome = (words: Word[], sighting: NumberSighting): boolean => {
  const lead = leadUp(words, sighting.from, 3)
  if ((lead[0] === 'is' || lead[0] === 'are') && THE_HOME_ITSELF.has(lead[1] === 'one' ? lead[2] : lead[1])) {
    return lead[0] === 'is' || sighting.value >= 10
  }
  if (words[sighting.from]?.gap.endsWith('(') && (UNIT_WORDS.has(lead[0]) || lead.includes('number'))) {
    return true
  }
  const isInASentence = lead.length > 0 || wordAfter(words, sighting.to) !== undefined
  const isQuantity = lead.some((word) => QUANTIFYING.has(word)) || MONTHS.has(lead[0]) || lead[0] === 'is' || isAmongNumbers(words, sighting)
  return sighting.value > LATEST_HOUR && isInASentence && (lead[0] === 'at' || words[sighting.from]?.gap.includes('@') === true || !isQuantity)
}

/** Whether the words around a number say that it is the one on the door. */
const readsAsDoor = (words: Word[], sighting: NumberSighting, isWholeNumber: boolean): boolean => {
  const { from, to, text, value } = sighting
  const start = startOfLabel(words, from)
  // In "rhif 27 am 2 o'r gloch", the number is too large for an hour.
  const isNoTime = start < from && value > LATEST_HOUR && wordAfter(words, to)?.text === 'am'
  if ((isAmount(words, sighting) && !isNoTime) || (!UNIT_WORDS.has(words[start]?.text) && isRoute(words, start, to))) {
    return false
  }
  const next = wordAfter(words, to)
  // "We had 47 repainted."
  const endsOnAVerb = next?.text.endsWith('ed') && !wordAfter(words, to + 1)
  const standsAlone = !next || AFTER_A_LABEL.has(next.text) || COUNTS_NOTHING.has(next.text) || (value > LATEST_HOUR && endsOnAVerb === true)
  const label = start < from ? words[from - 1]?.text : undefined
  if (/^[a-z]$/.test(text)) {
    return label !== undefined && (standsAlone || words[from]?.capital === true)
  }
  const lead = leadUp(words, from, 4)
  const isLong = /^\d../.test(text) || value >= 10
  if (label === 'no' && !words[from]?.gap.includes('.')) {
    return text !== 'one' && (standsAlone || isLong)
  }
  if (NUMBER_WORDS.has(label) || label === 'n' || words[from]?.gap.endsWith('#')) {
    return !(text === '1' || text === 'one') || (standsAlone && next?.text !== 'for')
  }
  if (label !== undefined || NUMBERED_THINGS.has(wordBefore(words, from)?.text) || (isWholeNumber && /^\d+[a-z]\d*$|^\d\d+\/\d/.test(text))) {
    return standsAlone || isLong
  }
  if (isLong && (lead.length === 0 ? next?.text === 'is' : !next && NUMBERED_THINGS.has(lead[0]))) {
    return true
  }
  const cue = lead.findIndex((word) => !CALLING_FILLERS.has(word))
  const isCalled = CALLING.has(lead[cue]) || (lead[0] === 'for' && isLong && lead.some(CALLING.has, CALLING))
    || (lead[0] === 'is' && (NUMBER_WORDS.has(lead[1]) || NUMBERED_THINGS.has(lead[1]) || UNIT_WORDS.has(lead[1])) && !NOT_A_DOOR.has(lead[2]))
  const couldBeTime = lead[0] === 'at' && value <= 12 && lead[cue] === 'come'
  return text !== 'one' && standsAlone && (isDisplayed(words, sighting) || (isCalled && !couldBeTime) || standsForHome(words, sighting))
}

/** A neighbour's number beside the street's name places the home as well as its own does. */
const numbersBefore = (words: Word[], names: Run[]): Run[] => names.flatMap(({ from }) => {
  const at = words[from - 1]?.text.length === 1 && words[from - 1]?.link === 'glued' ? from - 2 : from - 1
  const word = wordAfter(words, from) ? words[at] : undefined
  const isDoor = (index: number): boolean => words[index]?.digits === true && words[index].text.length <= 3 && !startsInsideSomething(words, index)
  const other = LINKS_TWO_DOORS.has(wordBefore(words, at)?.text) ? at - 2 : /^[-–/]$/.test(word?.gap ?? '') ? at - 1 : at
  const first = [other, at].find(isDoor)
  return word?.digits && first !== undefined ? [{ from: startOfDoor(words, first), to: from }] : []
})

/** The numbers that give the home away: those beside one of its names, and those that the text calls its number. */
export const findNumbers = (words: Word[], sightings: NumberSighting[], names: Run[], numbers: string[]): Run[] => {
  const found = numbersBefore(words, names)
  const starts = new Set([...names, ...found].map(({ from }) => from))
  const ends = new Set(names.map(({ to }) => to))
  // From the right, so that "Flat 2, 35 Rowan Street" is followed back from its name.
  for (const [index, sighting] of sightings.toReversed().entries()) {
    const from = startOfDoor(words, sighting.from)
    const next = wordAfter(words, sighting.to)
    const isNumeral = sighting.text.length > 1 || words[sighting.from]?.digits === true || from < sighting.from
    const followsAnother = sightings[sightings.length - index - 2]?.to === sighting.from
    const leads = namesAfter(words, sighting).some((at) => starts.has(at)) && (followsAnother || from < sighting.from || !startsInsideSomething(words, sighting.from))
    const trails = ends.has(from) && !isAmount(words, sighting) && (!next || AFTER_A_LABEL.has(next.text))
    if ((isNumeral && (leads || trails)) || readsAsDoor(words, sighting, numbers.includes(sighting.text))) {
      found.push({ from, to: sighting.to })
      starts.add(from)
    }
  }
  return found
}
