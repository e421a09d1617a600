import numberToWords from 'number-to-words'

const inWords = (digits: string): string => numberToWords.toWords(Number(digits)).replace(/[^a-z]/g, '')

/** A whole number as it is typed or said, without spaces: "118", "onehundredandeighteen", "oneoneeight", "oneeighteen". */
const sayings = (digits: string): string[] => {
  if (digits.length > 4) {
    return [digits]
  }
  const oneByOne = [...digits].map(inWords).join('')
  const inPairs = digits.length > 2 ? [inWords(digits.slice(0, -2)) + inWords(digits.slice(-2))] : []
  const whole = inWords(digits)
  const british = whole.replace(/hundred(?=.)/, 'hundredand')
  return [digits, whole, british, british.replace(/^one(?=hundred)/, ''), whole.replace('forty', 'fourty'), oneByOne, oneByOne.replaceAll('zero', 'oh'), ...inPairs]
}

/** Every spelling of a door or flat number, and of its parts: "62a" is also "62", and "104/106" also "104". */
export const numberSpellings = (number: string): string[] => {
  const parts = number.split('/')
  const each = parts.flatMap((part) => {
    const [, digits, letter = ''] = /^(\d+)([a-z]?)$/.exec(part) ?? []
    return digits ? sayings(digits).flatMap((saying) => [saying, saying + letter]) : [part]
  })
  return [number, parts.join('to'), parts.join('and'), parts.join('.'), ...each]
}
