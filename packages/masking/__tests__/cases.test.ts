import { createMasker } from '../src/masker'
import { MARKER } from '../src/spans'
import blindCases from './cases/blindCases.json'
import firstCases from './cases/firstCases.json'
import { HARDER_CASES } from './cases/harderCases'
import { LANDLORD_CASES } from './cases/landlordCases'
import laterCases from './cases/laterCases.json'
import { MORE_CASES } from './cases/moreCases'

test.each([...firstCases, ...laterCases, ...blindCases])('masks what it must, and no more: $text', (home) => {
  const masked = createMasker(home).mask(home.text)
  expect(home.mustHide.filter((secret) => masked.includes(secret))).toEqual([])
  expect(home.mustKeep.filter((innocent) => !masked.includes(innocent))).toEqual([])
})

describe.each([...MORE_CASES, ...HARDER_CASES, ...LANDLORD_CASES])('at %s', (addressFull, postcode, approxArea, texts) => {
  const { mask } = createMasker({ addressFull, postcode, approxArea })
  test.each(texts)('%s', (text) => {
    expect(mask(text.replace(/[«»]/g, ''))).toBe(text.replace(/«[^»]*»/g, MARKER))
  })
})

describe('texts that are shown together', () => {
  const { maskTogether } = createMasker({ addressFull: '12 Park Road, Sheffield', postcode: 'S10 1TG' })

  test.each([
    [['Garden', '12', 'Park Road', 'Shed'], ['Garden', MARKER, MARKER, 'Shed']],
    [['Park', 'Road', ''], [MARKER, MARKER, '']],
    [['', 'In S10', '1TG is the rest'], ['', `In ${MARKER}`, `${MARKER} is the rest`]],
  ])('cannot spell the address between them: %j', (texts, expected) => {
    expect(maskTogether(texts)).toEqual(expected)
  })

  test('keep a run of numbers whole, since a gap in it would give the door number away', () => {
    expect(maskTogether(['6', '12', '18'])).toEqual(['6', '12', '18'])
  })
})
