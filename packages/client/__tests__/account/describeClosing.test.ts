import fc from 'fast-check'
import { confirms, describeClosing } from '../../src/account/describeClosing'

const NONE = { alerts: 0, savedHomes: 0, liveListings: 0, otherListings: 0, blocks: 0, devices: 1, conversations: 0, reports: 0 }

test('the word confirms in any letter case and with any spaces round it', () => {
  const spaces = fc.string({ unit: fc.constantFrom(' ', '\u00a0', '\n', '\t'), maxLength: 3 })
  fc.assert(fc.property(spaces, fc.mixedCase(fc.constant('delete')), spaces, (...parts) => confirms(parts.join(''))), { seed: 12 })
})

test.each(['', 'DELET', 'DELETED', 'DE LETE', 'do not delete'])('"%s" does not confirm', (typed) => {
  expect(confirms(typed)).toBe(false)
})

test('it gives the user\'s own numbers, and leaves out what they have none of', () => {
  const { goes, stays } = describeClosing({ ...NONE, alerts: 1, savedHomes: 1_200, liveListings: 2 })
  expect(goes).toEqual(['Your name and email address', '1 alert', '1,200 saved homes', '2 live listings, with their addresses, text and photos', 'Your sign-in on this device'])
  expect(stays.join()).not.toContain('Former user')
  expect(describeClosing({ ...NONE, conversations: 3 }).stays[0]).toMatch(/^Your messages in 3 conversations stay/)
})

test('with no numbers, it names everything', () => {
  expect(Object.values(describeClosing()).flat().join()).toMatch(/alerts, saved homes and blocks.*homes you have listed.*Former user.*90 days/)
})
