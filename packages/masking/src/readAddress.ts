import { COMPASS_POINTS, FLOOR_WORDS, LEADING_TYPES, NUMBER_WORDS, spellingsOf, TRAILING_ADJECTIVES, typeSpelt, UNIT_WORDS, type NameType } from './vocabulary/addressWords'
import { isEveryday } from './vocabulary/everydayWords'
import { readWords, type Word } from './words'

/** A street, building or house name. */
export interface Name {
  /** Spellings of the name less its type, without spaces: "stmarys" and "saintmarys". */
  cores: string[]
  type?: NameType
  /** Written with "The" in front. */
  definite: boolean
  /** Made of words that listings use anyway. */
  everyday: boolean
  /** Also the name of the town or area, which is public. */
  isPlace: boolean
}

/** The private parts of an address. */
export interface Address {
  names: Name[]
  /** Door and flat numbers, such as "47", "62a", "2/1" and "b". */
  numbers: string[]
  /** The words of the town and area. */
  places: Set<string>
}

interface Phrase { words: string[], numbered: boolean }

const MOST_NAMES = 8
const MOST_SPELLINGS = 24
const POSTCODE = /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}\b/gi
const ORDINAL = /^\d+(st|nd|rd|th)$/

/** Puts back together what `readWords` splits: "62a", "1f2", "104/106". */
const readTerms = (line: string): string[] => readWords(line).reduce<string[]>((terms, word: Word, index, words) => {
  const previous = words[index - 1]
  const ranged = word.digits && words[index + 2]?.link !== 'glued' && /^\d/.test(terms.at(-1) ?? '') && /^ ?[-–—/.&] ?$/.test(word.gap)
  const glued = word.link === 'glued' && (word.digits ? previous?.text.length === 1 : !previous?.digits || word.text.length <= 2)
  terms.push(ranged || glued ? `${terms.pop()}${ranged ? '/' : ''}${word.text}` : word.text)
  return terms
}, [])

const isNumber = (term: string, previous: string | undefined): boolean =>
  /\d/.test(term) ? !ORDINAL.test(term) : term.length === 1 && UNIT_WORDS.has(previous)

/** A name ends at its type, unless more of it follows, as in "Park Hill Road North". */
const endsName = (terms: string[], index: number, length: number): boolean => {
  const rest = terms.slice(index + 1, index + 3)
  const kind = typeSpelt(terms[index])?.kind
  const carriesOn = TRAILING_ADJECTIVES.has(rest[0]) || (typeSpelt(rest[0]) && rest[0] !== 'st')
  return length > 1 && kind !== undefined && !carriesOn && (kind !== 'place' || !rest.some(typeSpelt))
}

/** Splits an address into numbers and phrases. Commas help, but many people leave them out. */
const readPhrases = (addressFull: string, areas: string[]): { phrases: Phrase[], numbers: string[] } => {
  const phrases: Phrase[] = []
  const numbers: string[] = []
  let open: Phrase | undefined
  let numbered = false
  for (const terms of addressFull.replace(POSTCODE, ',').split(/[,;\n()]/).map(readTerms)) {
    open = undefined
    // A line that is the area's name stays whole though it holds a type, and so does a town named for a saint: "Bury St Edmunds".
    const isWhole = areas.includes(terms.join('')) || (phrases.length > 0 && !terms.some((term) => /\d/.test(term)) && terms.slice(1, -1).includes('st'))
    terms.forEach((term, index) => {
      if (isNumber(term, terms[index - 1])) {
        numbers.push(term)
        numbered = !UNIT_WORDS.has(terms[index - 1]) || index < terms.length - 1
        open = undefined
      } else if (!((UNIT_WORDS.has(term) || NUMBER_WORDS.has(term)) && isNumber(terms[index + 1] ?? '', term))) {
        if (!open) {
          open = { words: [], numbered }
          phrases.push(open)
          numbered = false
        }
        open.words.push(term)
        open = !isWhole && endsName(terms, index, open.words.length) ? undefined : open
      }
    })
  }
  return { phrases: phrases.filter(({ words }) => !words.every((word) => FLOOR_WORDS.has(word) || ORDINAL.test(word) || COMPASS_POINTS.has(word))), numbers }
}

const kindOf = ({ words }: Phrase): NameType['kind'] | undefined =>
  LEADING_TYPES.has(words[0]) ? 'street' : words.length > 1 ? typeSpelt(words.at(-1))?.kind : undefined

/** An address runs from the private to the public: what follows the street, and the last line, name the district and town. */
const splitAtStreet = (phrases: Phrase[], areas: string[]): { own: Phrase[], towns: Phrase[] } => {
  let pastStreet = false
  const own = phrases.filter((phrase, index) => {
    const kind = kindOf(phrase)
    const isArea = areas.includes(phrase.words.join(''))
    const isTown = isArea || pastStreet || (index === phrases.length - 1 && kind !== 'building')
    const isOwn = index === 0 || phrase.numbered || (kind === 'street' && !isArea) || !isTown
    pastStreet ||= isOwn && (kind ? kind !== 'building' && (index > 0 || phrase.numbered || kind === 'street') : phrase.numbered)
    return isOwn
  })
  return { own, towns: phrases.filter((phrase) => !own.includes(phrase)) }
}

const toName = (words: string[], places: Set<string>): Name => {
  const definite = words.length > 1 && words[0] === 'the'
  const named = words.slice(definite ? 1 : 0)
  const type = named.length > 1 ? typeSpelt(named.at(-1)) : undefined
  const core = type ? named.slice(0, -1) : named
  const spellings = (word: string): string[] => LEADING_TYPES.has(word) ? typeSpelt(word)?.spellings ?? [] : spellingsOf(word)
  const cores = core.reduce((starts, word) => starts.flatMap((start) => spellings(word).map((spelling) => start + spelling)).slice(0, MOST_SPELLINGS), [''])
  return {
    cores: [...new Set([core.join(''), ...cores])].filter(Boolean),
    type,
    definite,
    everyday: core.every(isEveryday),
    isPlace: places.has(core.join('')) || core.every((word) => places.has(word)),
  }
}

/** Picks out what is private in an address, however it is punctuated. */
export const readAddress = (addressFull: string, approxArea: string): Address => {
  const areaWords = approxArea.split(',').map(readTerms)
  const areas = areaWords.map((words) => words.join(''))
  const { phrases, numbers } = readPhrases(addressFull, areas)
  const { own, towns } = splitAtStreet(phrases, areas)
  const places = new Set([...areaWords.flat(), ...towns.flatMap(({ words }) => words)])
  const names = own.flatMap(({ words }) => {
    // With no comma and no type, "12 Kingsway Leeds" runs on into its town.
    const end = words.findLastIndex((word) => !places.has(word) || typeSpelt(word)) + 1
    return end > 0 && end < words.length ? [words, words.slice(0, end)] : [words]
  })
  return { names: names.slice(0, MOST_NAMES).map((words) => toName(words, places)), numbers, places }
}
