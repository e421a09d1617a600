// How likely it is that someone meant one name and typed another. "Peckam" and "Canton" are each one letter from a place,
// but only the first is a slip that people make.

/** A slip of the finger or the ear, and any other change of a letter. */
export const SLIP = { likely: 1, unlikely: 2 }

const KEYBOARD = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm']
const SOUND_ALIKE = ['aeiouy', 'ckq', 'csz', 'gj', 'fv', 'dt', 'uw']
/** These can be added to a name without changing how it is said. */
const QUIET = 'aeiouyh'

const keysAround = (row: number, at: number): string =>
  [KEYBOARD[row - 1]?.slice(at, at + 2), KEYBOARD[row]?.slice(Math.max(at - 1, 0), at + 2), KEYBOARD[row + 1]?.slice(Math.max(at - 1, 0), at + 1)].join('')

/** The letters that get typed for each letter, itself included. */
const MISTAKEN_FOR = new Map(KEYBOARD.flatMap((letters, row) => [...letters].map((letter, at) =>
  [letter, keysAround(row, at) + SOUND_ALIKE.filter((alike) => alike.includes(letter)).join('')])))

const isMistakenFor = (typed: string, meant: string): boolean => MISTAKEN_FOR.get(meant)?.includes(typed) ?? false

const costOf = (isLikely: boolean): number => isLikely ? SLIP.likely : SLIP.unlikely

const isLikelyExtra = (typed: string, at: number): boolean =>
  QUIET.includes(typed.charAt(at)) || [at - 1, at + 1].some((beside) => isMistakenFor(typed.charAt(at), typed.charAt(beside)))

/** Whether slips that add up to no more than `allowance` turn `key` into `typed`. Dropping a letter and swapping two are always likely. */
export const withinSlips = (typed: string, key: string, allowance: number, typedAt: number = 0, keyAt: number = 0): boolean => {
  if (Math.abs((key.length - keyAt) - (typed.length - typedAt)) > allowance) {
    return false
  }
  let [t, k] = [typedAt, keyAt]
  while (t < typed.length && typed[t] === key[k]) {
    t++
    k++
  }
  return t === typed.length || (allowance > 0 && (
    withinSlips(typed, key, allowance - SLIP.likely, t, k + 1)
    || withinSlips(typed, key, allowance - costOf(isLikelyExtra(typed, t)), t + 1, k)
    || withinSlips(typed, key, allowance - costOf(isMistakenFor(typed.charAt(t), key.charAt(k))), t + 1, k + 1)
    || (typed[t] === key[k + 1] && typed[t + 1] === key[k] && withinSlips(typed, key, allowance - SLIP.likely, t + 2, k + 2))))
}

/** Whether one likely slip turns the start of `key` into `typed`. */
export const startsWithinSlip = (typed: string, key: string): boolean =>
  [-1, 0, 1].some((more) => withinSlips(typed, key.slice(0, typed.length + more), SLIP.likely))

const COMMON_ENDING = /(street|road|lane|park|green|hill|bridge|cross|common|square|town|village|quarter|university)?(station)?$/

/** The letters that tell a name from others. "Baker Street" has five, so it is no nearer to Blake Street than Baker is to Blake. */
export const tellingLetters = (typed: string, key: string): number => {
  const ending = COMMON_ENDING.exec(typed)?.[0] ?? ''
  return typed.length - (key.endsWith(ending) ? ending.length : 0)
}
