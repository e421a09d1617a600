import type { HomeAddress } from '@latchkey/masking/masker'
import { hideSpans, MARKER, mergeSpans, type Span } from '@latchkey/masking/spans'
import { LOCATING } from '@latchkey/masking/vocabulary/cues'
import { isEveryday } from '@latchkey/masking/vocabulary/everydayWords'
import { wordSet } from '@latchkey/masking/vocabulary/wordSet'
import { readWords, wordBefore, type Word } from '@latchkey/masking/words'
import { englishWords } from '@/lang/englishWords'
import { maskForModerators } from '@/services/moderation/masking'

const COMMONEST = englishWords(10)
const COMMON = englishWords(20)

/** What reports are made of and those bands lack. Words are read without their apostrophes. */
const REPORT_WORDS = wordSet(`i im ive id ill hes shes theyre youre weve thats theres dont doesnt didnt isnt wasnt arent werent cant couldnt wont wouldnt
  shouldnt hasnt havent hadnt scam scams scammer scammers scammed fraudster fraudulent dodgy conned ghosted upfront online email emails emailed
  texted messaged app website photo photos listing paypal whatsapp crypto bitcoin iban passport racist sexist abusive harassing harassed tenancy`)

/** A word could be a name unless it is common, and neither its capital nor its place after "on" or "at" says otherwise. */
const couldBeName = (text: string, word: Word, before: Word | undefined): boolean => {
  if (word.digits || REPORT_WORDS.has(word.text) || text.startsWith(MARKER, word.start - 1)) {
    return false
  }
  const titled = word.capital && /\p{Ll}/u.test(text.slice(word.start, word.end))
  if (COMMONEST.has(word.text) || isEveryday(word.text)) {
    return titled && word.link !== 'stop'
  }
  return titled || LOCATING.has(before?.text) || !COMMON.has(word.text)
}

const hideEveryName = (text: string): string => hideSpans(text, mergeSpans(text, readWords(text).flatMap((word, index, words): Span[] =>
  couldBeName(text, word, wordBefore(words, index)) ? [{ start: word.start, end: word.end, kind: 'address' }] : [])))

/** A report's details as moderators read them. Once closing has erased the address, any name could be its street's, so all are hidden. */
export const maskReport = (details: string, home: Partial<HomeAddress> | undefined): string => {
  const [masked = ''] = maskForModerators([details], home)
  return home?.addressFull ? masked : hideEveryName(masked)
}
