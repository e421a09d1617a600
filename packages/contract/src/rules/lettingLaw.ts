// What the law asks of a listing in each nation. This is product behaviour, not legal advice: update it as the law changes.
import type { Nation } from '../choices'

/** The largest deposit, as a length of rent, for homes whose yearly rent in pence is at least `fromYearlyRent`. */
export interface DepositRule { fromYearlyRent: number, count: number, unit: 'weeks' | 'months' }

export interface NationLaw {
  /** Lowest rent first. With none, there is no cap. */
  deposit: DepositRule[]
  /** With none, the nation has domestic rates, and `material.councilTaxBand` describes those. */
  councilTaxBands: string[]
  /** Whether a listing shows the landlord's registration number. */
  registration: boolean
  /** Postcode areas that reach into this nation across a border, where the landlord may correct our guess. */
  borderAreas: string[]
}

const WELSH_BORDER = ['CH', 'GL', 'HR', 'LD', 'LL', 'NP', 'SY']
const SCOTTISH_BORDER = ['CA', 'DG', 'TD']

export const LETTING_LAW: Record<Nation, NationLaw> = {
  england: {
    deposit: [{ fromYearlyRent: 0, count: 5, unit: 'weeks' }, { fromYearlyRent: 5_000_000, count: 6, unit: 'weeks' }],
    councilTaxBands: [...'ABCDEFGH'],
    registration: false,
    borderAreas: [...WELSH_BORDER, ...SCOTTISH_BORDER],
  },
  scotland: { deposit: [{ fromYearlyRent: 0, count: 2, unit: 'months' }], councilTaxBands: [...'ABCDEFGH'], registration: true, borderAreas: SCOTTISH_BORDER },
  wales: { deposit: [], councilTaxBands: [...'ABCDEFGHI'], registration: false, borderAreas: WELSH_BORDER },
  northernIreland: { deposit: [{ fromYearlyRent: 0, count: 1, unit: 'months' }], councilTaxBands: [], registration: false, borderAreas: [] },
}

/** An EPC is given as its letter alone, since the certificate carries the address. */
export const EPC_RATINGS = [...'ABCDEFG']

const IN_A_YEAR = { weeks: 52, months: 12 }

export interface DepositCap extends DepositRule { pence: number }

/** The most that may be asked, worked out from the unrounded rent and then rounded down to the penny. */
export const depositCap = (nation: Nation, rentPcm: number): DepositCap | undefined => {
  const yearly = rentPcm * IN_A_YEAR.months
  const rule = LETTING_LAW[nation].deposit.filter(({ fromYearlyRent }) => yearly >= fromYearlyRent).at(-1)
  return rule && { ...rule, pence: Math.floor(yearly * rule.count / IN_A_YEAR[rule.unit]) }
}

export const hasDomesticRates = (nation: Nation): boolean => LETTING_LAW[nation].councilTaxBands.length === 0
