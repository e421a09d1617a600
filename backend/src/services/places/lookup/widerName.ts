// Finds a known place in the name of an unknown one, where no comma says which words are which.
import type { Gazetteer, NamedPlace } from '../format'
import { keyOf } from '../spelling'
import { matchWhole } from './matchNames'

/** Smaller places share their names with too many ordinary words. */
const LEAST_RANK = 4.2
/** Only a place this large is meant by an ordinary word at the end: "Oxford Road Reading", but not "Oxford Street". */
const LEAST_RANK_OF_A_WORD = 5

/** After a name, only these mark a part of it. "Oxford Street" and "Birmingham Alabama" are elsewhere. */
const PART_OF_A_PLACE = /^((north|south|east|west)(side)?|end|central|common|broadway|station|uni|university|college|campus|general|royal|hospital|infirmary|airport|docks?|marina|quays?|harbour|seafront)$/

/** The words that name the wider place in "Earlsdon Coventry", "North Leeds" or "Clapham Common". */
export const widerName = (gazetteer: Gazetteer, words: string[]): string[] | undefined => {
  const names = (fits: (place: NamedPlace) => boolean) => (run: string[]): boolean =>
    matchWhole(gazetteer, run.join('')).some(({ exact, place }) => exact && place.rank >= LEAST_RANK && fits(place))
  const isPlainlyATown = ({ kind, name, rank }: NamedPlace): boolean =>
    kind === 'city' || (kind === 'town' && (rank >= LEAST_RANK_OF_A_WORD || !gazetteer.ordinaryWords.has(keyOf(name))))
  const cuts = words.map((_word, at) => at).slice(1)
  const endings = cuts.filter((at) => !gazetteer.abroad.has(words.slice(0, at).join(''))).map((at) => words.slice(at))
  const starts = cuts.filter((at) => words.slice(-at).every((word) => PART_OF_A_PLACE.test(word))).map((at) => words.slice(0, -at))
  return starts.find(names(() => true)) ?? endings.find(names(isPlainlyATown))
}
