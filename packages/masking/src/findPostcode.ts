import { parse } from 'postcode'
import { undisguise } from './likeness'
import { wordSet } from './vocabulary/wordSet'
import { leadUp, readingsFrom, wordAfter, type Run, type Word } from './words'

const SPOKEN = new Map([
  ...'zero one two three four five six seven eight nine'.split(' ').map((word, digit) => [word, String(digit)] as const),
  ...`alpha alfa bravo charlie delta echo foxtrot golf hotel india juliet juliett kilo lima mike november oscar papa quebec romeo sierra tango
    uniform victor whiskey whisky xray yankee zulu`.split(/\s+/).map((word) => [word, word.charAt(0)] as const),
  ...'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty'.split(' ').map((word, index) => [word, String(10 + index)] as const),
  ['oh', '0'],
  ['dash', ''],
  ['space', ''],
  ['dot', ''],
])

/** Second halves that are also ordinals, times or units. */
const ORDINARY_ENDINGS = /^(1st|2nd|3rd|\dth|\d(am|pm|ft|hr|yr|wk|bd|br|sq|gb|mb|kw|pw|pp))$/
const POSTCODE_CUES = wordSet('postcode code ends ending satnav nav')
const SAT_NAV_CUES = wordSet('satnav nav satnavs')
const LONGEST_POSTCODE = 7

/** Makes a finder for the home's postcode, for its second half alone, and for its neighbours' postcodes. */
export const postcodeFinder = (postcode: string): ((words: Word[]) => Run[]) => {
  const own = parse(postcode.replace(/[^a-z\d]/gi, ''))
  if (!own.valid) {
    return () => []
  }
  const outward = own.outcode.toLowerCase()
  const inward = own.incode.toLowerCase()
  const whole = undisguise(outward + inward)

  return (written) => {
    const words = written.map((word) => ({ ...word, text: SPOKEN.get(word.text) ?? word.text }))
    const isPostcode = (text: string, { from, to }: Run): boolean => {
      const isCued = (cues: typeof POSTCODE_CUES): boolean => leadUp(written, from, 6).some(cues.has, cues)
      const isOneWord = written.slice(from + 1, to).every((word) => word.link === 'glued')
      if (text === inward) {
        const isPart = written[from]?.link === 'glued' || written[to]?.link === 'glued'
        return isCued(POSTCODE_CUES) || (!isPart && !ORDINARY_ENDINGS.test(text) && (isOneWord || written[to - 1]?.capital === true))
      }
      if (text === outward + inward.slice(0, 2)) {
        return written[to - 1]?.link === 'glued' && written[to - 1]?.capital === true
      }
      if (text.length === whole.length && /\d/.test(text) && undisguise(text) === whole) {
        return true
      }
      const isWellFormed = /^[a-z]{1,2}\d[a-z\d]?\d[a-z]{2}$/.test(text) && written[to - 1]?.link === 'glued' && !ORDINARY_ENDINGS.test(text.slice(-3))
      return isWellFormed && (text.slice(0, -2) === outward + inward.charAt(0) || isCued(SAT_NAV_CUES))
    }
    return words.flatMap((word, from) => {
      const runs = word.text === '' ? [] : readingsFrom(words.slice(from, from + 2 * LONGEST_POSTCODE), 0, LONGEST_POSTCODE)
        .filter(({ text, to }) => text.length >= 3 && words[from + to - 1]?.text !== '' && isPostcode(text, { from, to: from + to }))
        .map(({ to }) => ({ from, to: from + to }))
      // "leedsls62qtflat": the postcode's first and last letters are lost in longer words.
      const glued = word.digits && wordAfter(written, from) ? written.slice(from - 1, from + 4).map(({ text }) => text) : []
      const length = [3, 4, 5].find((count) => glued.length > 0 && written[from]?.link === 'glued' && glued.slice(0, count).join('').includes(outward + inward))
      return length && runs.length === 0 ? [{ from: from - 1, to: Math.min(from - 1 + length, words.length) }] : runs
    })
  }
}
