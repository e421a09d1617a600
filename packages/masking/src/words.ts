/** What lies between a word and the one before it, from tightest to loosest. */
export type Link = 'glued' | 'joined' | 'space' | 'pause' | 'stop'

/** A run of letters or of digits, in lower case and without accents or apostrophes. */
export interface Word {
  text: string
  start: number
  end: number
  digits: boolean
  capital: boolean
  link: Link
  /** The characters just before it. */
  gap: string
}

/** Words `from` up to but not including `to`. */
export interface Run { from: number, to: number }

/** Several words run together, up to but not including `to`. */
export interface Reading { text: string, to: number }

const UNSEEN = /[\p{M}\p{Cf}]/gu
const APOSTROPHES = new Set('\'’‘`´ʼ')
// Cyrillic and Greek letters that pass for Latin ones.
const LOOKALIKES = 'аеорсухіѕАВЕКМНОРСТХοΑΒΕΗΙΚΜΝΟΡΤ'
const LATIN = 'aeopcyxisABEKMHOPCTXoABEHIKMNOPT'

const plain = (character: string): string =>
  character < '\u0080' ? character : LATIN[LOOKALIKES.indexOf(character)] ?? character.normalize('NFKD').replace(UNSEEN, '')

const linkOf = (gap: string): Link => {
  if (gap === '') {
    return 'glued'
  }
  if (gap.trim() === '') {
    return /[\n\r]/.test(gap) ? 'stop' : 'space'
  }
  if (/[\n\r!?;|•]|\.\s/.test(gap)) {
    return 'stop'
  }
  return /[\s,:()]/.test(gap) ? 'pause' : 'joined'
}

/** Splits text into words, also where letters meet digits and at the humps of "AlderRoad". */
export const readWords = (text: string): Word[] => {
  const words: Word[] = []
  let open: Word | undefined
  let gap = ''
  let afterLower = false
  let end = 0
  // A space in a link is written %20. Its stand-in is as long, which keeps every offset.
  for (const character of text.replaceAll('%20', '___')) {
    const start = end
    end += character.length
    if (open && !open.digits && APOSTROPHES.has(character)) {
      continue
    }
    for (const unit of plain(character)) {
      const digits = unit >= '0' && unit <= '9'
      const lower = unit.toLowerCase()
      if (!digits && lower === unit.toUpperCase()) {
        gap += unit
        open = undefined
        continue
      }
      const capital = lower !== unit
      if (!open || open.digits !== digits || (capital && afterLower)) {
        open = { text: '', start, end, digits, capital, link: words.length > 0 ? linkOf(gap) : 'stop', gap }
        words.push(open)
        gap = ''
      }
      open.text += lower
      afterLower = !digits && !capital
    }
    if (open) {
      open.end = end
    }
  }
  return words
}

/** The word at an index, if it carries on the phrase before it with no punctuation between. */
export const wordAfter = (words: Word[], index: number): Word | undefined => {
  const word = words[index]
  return word && word.link !== 'pause' && word.link !== 'stop' ? word : undefined
}

/** The word before an index, if no punctuation comes between them. */
export const wordBefore = (words: Word[], index: number): Word | undefined => wordAfter(words, index) && words[index - 1]

/** The few words before an index in the same sentence, nearest first. */
export const leadUp = (words: Word[], index: number, count: number): string[] => {
  const found: string[] = []
  for (let at = index; found.length < count && at > 0 && words[at]?.link !== 'stop'; at--) {
    found.push(words[at - 1]?.text ?? '')
  }
  return found
}

/** Each way of reading on from an index with the gaps left out, shortest first, up to a length. */
export const readingsFrom = (words: Word[], from: number, longest: number): Reading[] => {
  const readings = []
  let text = ''
  for (let word = words[from]; word && text.length + word.text.length <= longest; word = words[from + readings.length]) {
    text += word.text
    readings.push({ text, to: from + readings.length + 1 })
  }
  return readings
}
