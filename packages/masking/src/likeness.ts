import { distance } from 'fastest-levenshtein'

const DISGUISES: Record<string, string> = { 0: 'o', 1: 'l', 3: 'e', 4: 'a', 5: 's', 7: 't', i: 'l' }

/** Gives one form to characters that are typed for each other, as in "A1der R0ad". */
export const undisguise = (text: string): string => text.replace(/[013457i]/g, (character) => DISGUISES[character] ?? character)

const MOST_SLIPS = 4

const sorted = (text: string): string => [...text].sort().join('')
const undoubled = (text: string): string => text.replace(/(.)\1/g, '$1')
const consonants = (text: string): string => text.charAt(0) + text.slice(1).replace(/[aeiou]/g, '')

const isContraction = (typed: string, meant: string): boolean => {
  const matched = [...meant].reduce((count, letter) => count + (letter === typed[count] ? 1 : 0), 0)
  return typed === consonants(typed) && typed[0] === meant[0] && matched === typed.length
}

/** "Vic" for Victoria, or "Mkt" for Market. */
export const isClipped = (typed: string, meant: string): boolean =>
  typed.length >= 3 && typed.length <= 5 && ((meant.length >= 7 && meant.startsWith(typed)) || isContraction(typed, meant))

/** Whether `typed` could be a slip for `meant`. Longer words are allowed more, and so is one with `slack`. */
export const isSlipFor = (typed: string, meant: string, slack: number = 0): boolean => {
  if (Math.abs(typed.length - meant.length) > MOST_SLIPS) {
    return false
  }
  const slips = distance(typed, meant)
  if (slips <= slack + (meant.length >= 9 ? 2 : meant.length >= 5 ? 1 : 0)) {
    return slips * 2 < meant.length
  }
  return slips <= MOST_SLIPS && typed.length >= 3 && typed[0] === meant[0]
    && (typed === consonants(meant) || undoubled(typed) === undoubled(meant) || (slips === 2 && sorted(typed) === sorted(meant)))
}
