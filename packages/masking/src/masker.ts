import { findName } from './findNames'
import { findNumbers, namesAfter, numberReader } from './findNumbers'
import { findPositions } from './findPositions'
import { postcodeFinder } from './findPostcode'
import { readAddress } from './readAddress'
import { hideSpans, mergeSpans, type Span, type SpanKind } from './spans'
import { readWords, type Run } from './words'

/** The home whose whereabouts are to be hidden. Parts may be blank or half typed. */
export interface HomeAddress { addressFull: string, postcode: string, approxArea?: string }

export interface Masker {
  /** The stretches that would be hidden, in order and apart. */
  spans: (text: string) => Span[]
  /** The text as a stranger sees it. */
  mask: (text: string) => string
  /** Masks texts that are shown together, so that an address split between neighbours is found too. */
  maskTogether: (texts: string[]) => string[]
}

/** Reads an address once, for masking any number of texts in time linear in their length. */
export const createMasker = ({ addressFull, postcode, approxArea = '' }: HomeAddress): Masker => {
  const { names, numbers, places } = readAddress(addressFull, approxArea)
  const readNumbers = numberReader(numbers)
  const findPostcode = postcodeFinder(postcode)

  const spans = (text: string): Span[] => {
    const words = readWords(text)
    const sightings = readNumbers(words)
    const numbered = new Set(sightings.flatMap((sighting) => namesAfter(words, sighting)))
    const starts = new Set(sightings.map(({ from }) => from))
    const named = names.flatMap((name) => findName({ words, places, isNumbered: (index) => numbered.has(index), startsNumber: (index) => starts.has(index) }, name))
    const toSpan = (kind: SpanKind) => ({ from, to }: Run): Span => {
      const { start = 0, gap = '' } = words[from] ?? {}
      return { start: gap.endsWith('#') && text[start - 1] === '#' ? start - 1 : start, end: words[to - 1]?.end ?? text.length, kind }
    }
    return mergeSpans(text, [
      ...[...named, ...findNumbers(words, sightings, named, numbers)].map(toSpan('address')),
      ...findPostcode(words).map(toSpan('postcode')),
      ...findPositions(text),
    ])
  }

  const maskTogether = (texts: string[]): string[] => {
    const all = spans(texts.join('\n'))
    let offset = 0
    let first = 0
    return texts.map((text) => {
      const own: Span[] = []
      const end = offset + text.length
      for (let span = all[first]; span && span.start < end; span = all[++first]) {
        own.push({ ...span, start: Math.max(span.start - offset, 0), end: Math.min(span.end, end) - offset })
        if (span.end > end) {
          break
        }
      }
      offset = end + 1
      return hideSpans(text, own.filter((span) => span.end > span.start))
    })
  }

  return { spans, mask: (text) => hideSpans(text, spans(text)), maskTogether }
}
