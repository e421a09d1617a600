import { findAnyAddress, maskerFor } from '@latchkey/masking/anyAddress'
import type { HomeAddress } from '@latchkey/masking/masker'
import { readAddress } from '@latchkey/masking/readAddress'
import { hideSpans, mergeSpans, type Span } from '@latchkey/masking/spans'
import { readingsFrom, readWords } from '@latchkey/masking/words'

/** A listing may use its street's name in another sense, but between people who know the address it means the street. */
const ownNameFinder = ({ addressFull = '', approxArea = '' }: Partial<HomeAddress> = {}): ((text: string) => Span[]) => {
  const names = readAddress(addressFull, approxArea).names.flatMap(({ cores, everyday, isPlace }) => everyday || isPlace ? [] : cores)
  const longest = Math.max(0, ...names.map(({ length }) => length))
  return (text) => readWords(text).flatMap(({ start }, from, words) => readingsFrom(words, from, longest)
    .filter((reading) => names.includes(reading.text))
    .map(({ to }): Span => ({ start, end: words[to - 1]?.end ?? start, kind: 'address' })))
}

/**
 * Hides a home's address in what people wrote to each other or to us, and anything else shaped like one: the address may
 * since have been corrected, or erased when its owner left, and people mention other homes.
 */
export const maskForModerators = (texts: string[], home: Partial<HomeAddress> | undefined): string[] => {
  const findOwnName = ownNameFinder(home)
  return maskerFor(home).maskTogether(texts).map((text) => hideSpans(text, mergeSpans(text, [...findOwnName(text), ...findAnyAddress(text, !home?.addressFull)])))
}
