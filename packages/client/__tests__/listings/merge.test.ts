import fc from 'fast-check'
import { typedListingOf } from '../../src/listings/form'
import { catchUp, clashesOf, settle } from '../../src/listings/merge'

const SEEDED = { seed: 52, numRuns: 300 }
const FIELDS = ['title', 'description', 'rentPcm', 'petsAllowed', 'features']

const form = (fields) => ({ ...typedListingOf(), ...fields })
const forms = fc.record({
  title: fc.constantFrom('One', 'Two', 'Three'),
  description: fc.constantFrom('', 'A b', 'A\nb'),
  rentPcm: fc.constantFrom('£900', '£950', 'soon'),
  petsAllowed: fc.boolean(),
  features: fc.shuffledSubarray(['Garden', 'Lift', 'Balcony']),
}).map(form)
const same = (one, other) => JSON.stringify(one) === JSON.stringify(other)

test('a change on one side is kept, and a field is asked about only if both changed it differently', () => {
  fc.assert(fc.property(forms, forms, forms, (base, typed, saved) => {
    const edit = catchUp({ base, typed }, saved)
    const clashing = FIELDS.filter((field) => !same(base[field], typed[field]) && !same(base[field], saved[field]) && !same(typed[field], saved[field]))
    expect(clashesOf(edit, saved).map(({ part }) => part).sort()).toEqual(clashing.sort())
    for (const field of FIELDS) {
      expect(edit.typed[field]).toEqual(same(base[field], typed[field]) ? saved[field] : typed[field])
    }
    expect(catchUp(edit, saved)).toEqual(edit)
    for (const [side, chosen] of Object.entries({ typed, saved })) {
      const settled = settle(edit, saved, Object.fromEntries(clashing.map((field) => [field, side])))
      expect(settled.typed).toEqual({ ...edit.typed, ...Object.fromEntries(clashing.map((field) => [field, chosen[field]])) })
      expect(clashesOf(settled, saved)).toEqual([])
    }
  }), SEEDED)
})

test('a list keeps what either side added, and loses what either removed', () => {
  fc.assert(fc.property(forms, forms, forms, (base, typed, saved) => {
    const { features } = settle(catchUp({ base, typed }, saved), saved, {}).typed
    const wanted = ['Balcony', 'Garden', 'Lift'].filter((tag) => [typed, saved][base.features.includes(tag) ? 'every' : 'some']((side) => side.features.includes(tag)))
    expect(features.toSorted()).toEqual(wanted)
  }), SEEDED)
})

test('a save whose reply was lost does not clash with itself', () => {
  const question = { text: 'Pets?', kind: 'yesno', options: '', required: false }
  const typed = form({ title: 'Flat ', rentPcm: '1350', postcode: 'ls62qt', pin: { lat: 53.821, lng: -1.578 }, questions: [question] })
  const saved = form({ title: 'Flat', rentPcm: '£1,350', postcode: 'LS6 2QT', pin: { lat: 53.82, lng: -1.58 }, questions: [{ ...question, id: 'a' }] })
  expect(clashesOf(catchUp({ base: form({}), typed }, saved), saved)).toEqual([])
})

test('a pin is never joined to a postcode that it was not placed for', () => {
  const base = form({ postcode: 'LS6 2QT', pin: { lat: 53.82, lng: -1.58 } })
  const saved = { ...base, postcode: 'M1 1AE', pin: { lat: 53.48, lng: -2.23 } }
  const edit = catchUp({ base, typed: { ...base, pin: { lat: 53.84, lng: -1.6 } } }, saved)
  expect(edit.typed.postcode).toBe('LS6 2QT')
  expect(clashesOf(edit, saved)).toMatchObject([{ part: 'place' }])
})
