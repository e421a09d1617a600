/** Pounds, with commas or spaces only between thousands, then up to two decimals. */
const AMOUNT = /^(?:£|gbp)? ?(\d{1,9}|\d{1,3}(?:[, ]\d{3}){1,2})(?:\.(\d{0,2}))? ?(?:£|gbp|pounds?|pcm|pm|p\/m|(?:a|per|\/) ?month)?$/i

/** Reads "£1,300", "1300.00" or "1 300 pcm" as pence. Anything that could mean two amounts, such as "1.300" or "13,00", gives nothing. */
export const parseMoney = (typed: string): number | undefined => {
  const [, pounds, pence = ''] = AMOUNT.exec(typed.normalize('NFKC').replace(/\s+/g, ' ').trim()) ?? []
  return pounds === undefined ? undefined : Number(pounds.replace(/\D/g, '') + pence.padEnd(2, '0'))
}
