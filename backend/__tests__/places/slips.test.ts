import fc from 'fast-check'
import { SLIP, tellingLetters, withinSlips } from '@/services/places/lookup/slips'
import { withinEdits } from '@/services/places/typoIndex'

const costOf = (typed, key) => [0, 1, 2, 3, 4].find((allowance) => withinSlips(typed, key, allowance))

test.each([
  ['peckam', 'peckham', 1],
  ['wimbeldon', 'wimbledon', 1],
  ['jesmund', 'jesmond', 1],
  ['brixtob', 'brixton', 1],
  ['sollihull', 'solihull', 1],
  ['canton', 'cannon', 2],
  ['mordor', 'mordon', 2],
  ['kemptown', 'kempston', 3],
])('typing %s for %s costs %d', (typed, key, cost) => expect(costOf(typed, key)).toBe(cost))

test('an ending that two names share does not tell them apart', () => {
  expect(tellingLetters('bakerstreet', 'blakestreet')).toBe(5)
  expect(tellingLetters('bakerstreetstation', 'blakestreetstation')).toBe(5)
  expect(tellingLetters('bakerstret', 'bakerstreet')).toBe(10)
})

test('every edit costs at least a likely slip and at most an unlikely one', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aetnm'), minLength: 1, maxLength: 5 })
  fc.assert(fc.property(text, text, fc.nat(2), (typed, key, edits) => withinEdits(typed, key, edits)
    ? withinSlips(typed, key, edits * SLIP.unlikely)
    : !withinSlips(typed, key, edits * SLIP.likely)), { seed: 5, numRuns: 3_000 })
})
