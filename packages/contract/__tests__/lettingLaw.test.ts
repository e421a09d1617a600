import fc from 'fast-check'
import { NATIONS } from '../src/choices'
import { depositCap } from '../src/rules/lettingLaw'
import { faultsOf } from '../src/rules/listingRules'

const SEEDED = { seed: 52, numRuns: 500 }
const rents = fc.integer({ min: 100, max: 25_000_000 })

test.each([
  ['england', 100_000, 115_384],
  ['england', 416_666, 480_768],
  ['england', 416_667, 576_923],
  ['scotland', 100_000, 200_000],
  ['northernIreland', 100_000, 100_000],
  ['wales', 100_000, undefined],
])('in %s a rent of %d pence allows a deposit of %s', (nation, rent, cap) => expect(depositCap(nation, rent)?.pence).toBe(cap))

test('England\'s cap is the last penny within five weeks of unrounded rent, or six from £50,000 a year', () => {
  fc.assert(fc.property(rents, (rent) => {
    const yearly = BigInt(rent) * 12n
    const allowed = yearly * (yearly < 5_000_000n ? 5n : 6n)
    const cap = BigInt(depositCap('england', rent).pence)
    return cap * 52n <= allowed && (cap + 1n) * 52n > allowed
  }), SEEDED)
})

test('a deposit at the cap passes, and a penny more is refused wherever there is a cap', () => {
  fc.assert(fc.property(fc.constantFrom(...NATIONS), rents, (nation, rentPcm) => {
    const cap = depositCap(nation, rentPcm)?.pence ?? 100_000_000
    const faults = (deposit) => Object.keys(faultsOf({ status: 'draft', photos: [], nation, rentPcm, deposit }))
    expect(faults(cap)).toEqual([])
    expect(faults(cap + 1)).toEqual(nation === 'wales' ? [] : ['deposit'])
  }), SEEDED)
})
