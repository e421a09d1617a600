// Words that say nothing of which place is meant.

const HOMES = '(flats?|houses?|homes?|rooms?|studios?|apartments?|bungalows?|property|properties|accommodation|rentals?|lettings)'
const SORT_OF_HOME = '((\\d|one|two|three|four|five) ?bed(room)?s?|student|cheap|furnished)'
const TO_RENT = '(to rent|to let|for rent)'
const WANTED = `(${SORT_OF_HOME} )*(${HOMES}|${SORT_OF_HOME})( ${TO_RENT})?|${TO_RENT}`
const CENTRE = '(city |town )?cent(re|er)'

const BEFORE_A_NAME = new RegExp(`^((\\w+ ){0,3}(${HOMES}|rent|to let) (in|near|around)|${WANTED}|near|in|around|${CENTRE} of|central|(london |royal )?borough of|city of) `)
const AFTER_A_NAME = new RegExp(`( (uk|u k|gb|united kingdom|(great )?britain|${CENTRE}|city|town|village|area|borough|${SORT_OF_HOME}|${HOMES}|${TO_RENT}))+$`)
const STATION = / ((train|railway|rail) station|stn|(tube|underground|overground|dlr|metro|subway)( station| stop)?)$/
const NO_NAME = new RegExp(`^(${WANTED}|(${SORT_OF_HOME} )+rents?|((${WANTED}) )?(near|around|close to) (me|here))$`)

/** "Two bed flat" says what is wanted, and not where. One word alone may still start a name. */
export const isAllFiller = (words: string[]): boolean => words.length !== 1 && (words.length === 0 || NO_NAME.test(words.join(' ')))

export const withoutFiller = (words: string[]): string[] =>
  words.join(' ').replace(BEFORE_A_NAME, '').replace(AFTER_A_NAME, '').replace(STATION, ' station').split(' ')
