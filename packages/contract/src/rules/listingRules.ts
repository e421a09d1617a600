// Rules that span a listing's fields. The form and the server both judge by them.
import type { ListingStatus, Nation } from '../choices'
import { formatMoney } from '../lang/format'
import { nationLabel } from '../lang/labels'
import { listingFaults } from '../lang/listingFaults'
import type { FieldErrors } from '../schemas/checkInput'
import type { Material } from '../schemas/listingViews'
import { milesBetween, type Point } from './geometry'
import { depositCap, hasDomesticRates, LETTING_LAW } from './lettingLaw'

/** How far a landlord may move the pin from the postcode. */
export const PIN_MILES = 10

export const OWNER_STATUSES = ['draft', 'live', 'let', 'withdrawn'] as const
export type OwnerStatus = typeof OWNER_STATUSES[number]

/** Where an owner can take a listing from each status. Nothing returns to draft, and only a moderator ends a hiding. */
export const NEXT_STATUSES: Record<ListingStatus, OwnerStatus[]> = {
  draft: ['live'],
  live: ['let', 'withdrawn'],
  let: ['live', 'withdrawn'],
  withdrawn: ['live', 'let'],
  hidden: [],
}

/** The nation's cap on this rent in a sentence, if it has one. */
export const describeDepositCap = (nation: Nation, rentPcm: number): string | undefined => {
  const cap = depositCap(nation, rentPcm)
  return cap && listingFaults('depositCap', { nation: nationLabel(nation), length: listingFaults(cap.unit, { count: cap.count }), cap: formatMoney(cap.pence) })
}

const bandFault = (nation: Nation, band: string): string | undefined => {
  if (hasDomesticRates(nation)) {
    return /^[A-Z]$/.test(band) ? listingFaults('rates', { nation: nationLabel(nation) }) : undefined
  }
  const bands = LETTING_LAW[nation].councilTaxBands
  return bands.includes(band) ? undefined : listingFaults('band', { nation: nationLabel(nation), first: String(bands[0]), last: String(bands.at(-1)) })
}

export const pinFault = (postcodePoint: Point, pin: Point): string | undefined =>
  milesBetween(postcodePoint, pin) > PIN_MILES ? listingFaults('pinTooFar', { miles: PIN_MILES }) : undefined

export interface ListingTerms { status: ListingStatus, nation?: Nation, rentPcm?: number, deposit?: number, material?: Material, photos: unknown[] }

/** What stops a listing being saved, by field. A rule whose facts are not known yet is passed over. */
export const faultsOf = ({ status, nation, rentPcm, deposit, material, photos }: ListingTerms): FieldErrors => {
  const overCap = nation && rentPcm && deposit && deposit > (depositCap(nation, rentPcm)?.pence ?? Infinity)
  const faults = {
    'deposit': overCap ? describeDepositCap(nation, rentPcm) : undefined,
    'material.councilTaxBand': nation && material?.councilTaxBand ? bandFault(nation, material.councilTaxBand) : undefined,
    'photos': status === 'live' && photos.length === 0 ? listingFaults('needsPhoto') : undefined,
  }
  return Object.fromEntries(Object.entries(faults).filter((fault): fault is [string, string] => fault[1] !== undefined))
}
