// For text that may hold the address of some other home than the one at hand.
import { createMasker, type HomeAddress, type Masker } from './masker'
import { hideSpans, mergeSpans, type Span } from './spans'
import { typeSpelt } from './vocabulary/addressWords'
import { wordSet } from './vocabulary/wordSet'
import { readWords, wordAfter, wordBefore, type Word } from './words'

const POSTCODE = /\b[a-z]{1,2}\d[a-z\d]?[\s-]{0,2}\d[a-z]{2}\b/gi
const LONGEST_NAME = 4
const LONGEST_DOOR_NUMBER = 4
const ONLY_STREETS = wordSet('road rd avenue ave crescent cres terrace gardens gdns mews square parade drive boulevard')
const STREETS_OR_SURNAMES = wordSet('lane ln street grove close')

/** Money is left alone, since it is the evidence of a scam. */
const isMoney = (words: Word[], index: number): boolean =>
  [index, index - 1, index - 2].some((at) => words[at]?.gap.endsWith('£') && words.slice(at + 1, index + 1).every(({ gap }) => gap === ',' || gap === '.'))

const isDoorNumber = (words: Word[], index: number): boolean => {
  const word = words[index]
  return word !== undefined && word.digits && word.text.length <= LONGEST_DOOR_NUMBER && !isMoney(words, index)
}

/** Where the name that ends at a word such as "Road" begins: at its door number, or else at its first capital. */
const startOfName = (words: Word[], end: number, anyCase: boolean): Word | undefined => {
  let first: Word | undefined
  for (let at = end; end - at < LONGEST_NAME; at -= 1) {
    const word = wordBefore(words, at)
    if (at < end && isDoorNumber(words, at - 1)) {
      return words[at - 1]
    }
    if (!word) {
      break
    }
    if ((word.capital && words[end]?.capital && (at === end || first === words[at])) || (anyCase && at === end)) {
      first = word
    }
  }
  return first
}

/** Whatever has the shape of some address. `wary` takes in bare numbers and streets in lower case too. */
export const findAnyAddress = (text: string, wary: boolean): Span[] => {
  const words = readWords(text)
  const spans = [...text.matchAll(POSTCODE)].map(({ index, 0: found }): Span => ({ start: index, end: index + found.length, kind: 'postcode' }))
  words.forEach((word, index) => {
    const type = typeSpelt(word.text)
    const first = type ? startOfName(words, index, wary && type.kind === 'street') : wary && isDoorNumber(words, index) && word
    if (first) {
      spans.push({ start: first.start, end: word.end, kind: 'address' })
    }
  })
  return mergeSpans(text, spans)
}

/** A masker for a home that may be unknown, or whose address has been erased. */
export const maskerFor = ({ addressFull = '', postcode = '', approxArea }: Partial<HomeAddress> = {}): Masker => createMasker({ addressFull, postcode, approxArea })

/** Streets with no door number. "Sarah Lane" is a person, but "Mill Lane Lettings" is named after a street. */
const findNamesakes = (name: string): Span[] => readWords(name).flatMap((word, index, words): Span[] => {
  const isStreet = ONLY_STREETS.has(word.text) || (STREETS_OR_SURNAMES.has(word.text) && wordAfter(words, index + 1))
  const first = isStreet && startOfName(words, index, true)
  return first ? [{ start: first.start, end: word.end, kind: 'address' }] : []
})

/** Whatever in a person's or a firm's name has the shape of an address, or gives away this home. */
export const findInName = (name: string, home?: Partial<HomeAddress>): Span[] =>
  mergeSpans(name, [...maskerFor(home).spans(name), ...findNamesakes(name), .../\d/.test(name) ? findAnyAddress(name, false) : []])

export const maskName = (name: string, home?: Partial<HomeAddress>): string => hideSpans(name, findInName(name, home))
