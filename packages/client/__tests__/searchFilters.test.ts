import fc from 'fast-check'
import { draftOf, readDraft } from '../src/search/filterDraft'

const read = (typed) => readDraft({ ...draftOf({}), ...typed })

test.each([['950', 95_000], [' £1,200 ', 120_000], ['1 200.50', 120_050], ['1.2K', 120_000], ['900 pcm', 90_000], ['900.', 90_000], ['0', 0], ['20,000', 2_000_000], ['£', undefined]])(
  'a rent typed as "%s" is read',
  (maxRent, pence) => {
    expect(read({ maxRent })).toEqual({ filters: { maxRent: pence }, faults: {} })
  },
)

test.each([['cheap', /in pounds/], ['-5', /in pounds/], ['12,50', /in pounds/], ['1e3', /in pounds/], ['20001', /£20,000 or less/]])('a rent typed as "%s" is explained', (maxRent, fault) => {
  expect(read({ maxRent })).toEqual({ faults: { maxRent: expect.stringMatching(fault) } })
})

test('a range the wrong way round gives no filters', () => {
  expect(read({ minRent: '2,000', maxRent: '1,000' })).toEqual({ faults: { minRent: 'The minimum rent is higher than the maximum.' } })
  expect(read({ minBeds: 3, maxBeds: 2 })).toEqual({ faults: { minBeds: 'The minimum bedrooms is higher than the maximum.' } })
})

test('any rent survives a trip through the form', () => {
  fc.assert(fc.property(fc.integer({ min: 1, max: 2_000_000 }), (minRent) => {
    expect(readDraft(draftOf({ minRent })).filters).toEqual({ minRent })
  }), { seed: 1 })
})
