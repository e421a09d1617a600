import fc from 'fast-check'
import { formatMoney } from '@latchkey/contract/lang/format'
import { parseMoney } from '../../src/listings/money'

const SEEDED = { seed: 52, numRuns: 500 }

test.each([
  ['£1,300', 130_000],
  ['1300.00', 130_000],
  [' £ 1 300 ', 130_000],
  ['1300 pcm', 130_000],
  ['£1,300 per month', 130_000],
  ['1153.84', 115_384],
  ['19.9', 1_990],
  ['1300.', 130_000],
  ['0', 0],
  ['１３００', 130_000],
  ['1\u202f300', 130_000],
])('%s is %d pence', (typed, pence) => expect(parseMoney(typed)).toBe(pence))

test.each(['', '£', '1.300', '13,00', '1,30', '1.300,00', '-5', '1e3', '€1300', '300 pw', '1300-1400', 'about 900'])(
  '"%s" is not read as an amount',
  (typed) => expect(parseMoney(typed)).toBeUndefined(),
)

test('every amount reads back to the penny, however it is written', () => {
  fc.assert(fc.property(fc.nat(100_000_000), (pence) => {
    for (const typed of [formatMoney(pence), (pence / 100).toFixed(2), String(pence / 100), formatMoney(pence).replaceAll(',', ' ')]) {
      expect(parseMoney(typed)).toBe(pence)
    }
  }), SEEDED)
})

test('whatever is typed gives whole pence or nothing', () => {
  fc.assert(fc.property(fc.string({ unit: fc.constantFrom(...'0123456789£,. -e') }), (typed) => Number.isSafeInteger(parseMoney(typed) ?? 0)), SEEDED)
})
