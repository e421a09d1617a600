// How names are compared. A key is a name's letters alone, so case, accents, spacing and punctuation never matter.

/** The words of some text, in plain lower case. */
export const wordsOf = (text: string): string[] =>
  text.normalize('NFKD').toLowerCase().replace(/[\p{M}'’‘`ʼ]/gu, '').replace(/[&+]/g, ' and ').match(/[\p{L}\p{N}]+/gu) ?? []

export const keyOf = (text: string): string => wordsOf(text).join('')

/** Words that people swap freely. The first is the usual one, and a blank means that it can be left out. */
const INTERCHANGEABLE = [['st', 'saint'], ['on', 'upon'], ['and', '', 'n'], ['', 'the'], ['county', 'co'], ['great', 'gt'], ['road', 'rd'], ['street', 'st'], ['university', 'uni']]

const swapsFor = (word: string): string[] => INTERCHANGEABLE.find((set) => set.includes(word)) ?? [word]

/** The same for every way of writing one name. */
export const usualKeyOf = (name: string): string => wordsOf(name).map((word) => swapsFor(word)[0]).join('')

/** The key of every way of writing a name. */
export const keysOf = (name: string): string[] =>
  wordsOf(name).reduce((keys, word) => keys.flatMap((key) => swapsFor(word).map((swap) => key + swap)), ['']).filter(Boolean)

const ALIKE_ENDINGS = ['borough', 'brough', 'burgh', 'boro']

/** Other spellings that sound the same but are too many edits away to pass as typos. */
export const soundAlikes = (key: string): string[] => {
  const ending = ALIKE_ENDINGS.find((alike) => key.endsWith(alike) && key !== alike)
  return ending ? ALIKE_ENDINGS.map((alike) => key.slice(0, -ending.length) + alike) : []
}

const DROPPED_IN_SPEECH = [
  /[ -](on|upon|in|under|by|next|super|cum|le)[ -].+$/i,
  /^(Royal|City of|Isles? of) /,
  / (Spa|Garden City|Regis|Magna)$/,
  /\s*\(.*\)/,
  /^London (?!Road|Bridge|Fields)(?=.+ station$)/,
]

/** What people call a place for short: Stoke, Leamington, Tunbridge Wells. */
export const shortNamesOf = (name: string): string[] =>
  DROPPED_IN_SPEECH.reduce((names, dropped) => [...new Set([...names, ...names.map((each) => each.replace(dropped, ''))])], [name]).slice(1)

export const isCampus = (name: string): boolean => /\bUniversity\b|\b(College|School) (of|London)\b| (College|Campus)$/.test(name)

/** A university is named either way round. */
export const turnedNamesOf = (name: string): string[] =>
  [name.replace(/^University of (.+)/, '$1 University'), name.replace(/(.+) University$/, 'University of $1')].filter((turned) => turned !== name)

/** A name as it is shown. */
export const tidyName = (name: string): string => name.replace(/\b(Saint|St\.?)\s+/g, 'St ').replace(/\s+/g, ' ').trim()
