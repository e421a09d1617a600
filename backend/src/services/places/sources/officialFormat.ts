// What the readers of official files have in common.
import type { Nation } from '@latchkey/contract/choices'
import type { PlaceSource } from '@/models/PlaceLayer'
import type { SourcePlace } from '../format'
import { postcodeKey, type PostcodeRow } from '../postcodeTable'

export interface ImportChoices {
  /** Northern Ireland's postcodes need a licence of their own for commercial use. */
  northernIreland?: boolean
}

export interface OfficialFormat<Column extends string = string> {
  source: PlaceSource
  title: string
  /** What a header may call each column that is read, in lower case without punctuation. */
  headings: Record<Column, RegExp>
  /** For a download that comes without a header: the header that it would have, and how to know one of its rows. */
  headless?: { header: string[], isRow: (row: string[]) => boolean }
  /** Gives nothing for a row that is sound but of no use, and throws BadCell for one that is not sound. */
  read: (cell: (column: Column) => string, choices: ImportChoices) => PostcodeRow | SourcePlace | undefined
}

export class BadCell extends Error {
  constructor(value: string, wanted: string) {
    super(value ? `has ${JSON.stringify(value.slice(0, 40))} where ${wanted} should be` : `lacks ${wanted}`)
  }
}

/** As "LS6 1AN", however it was padded. */
export const asPostcode = (text: string): string => {
  const compact = text.replace(/\s/g, '').toUpperCase()
  return `${compact.slice(0, -3)} ${compact.slice(-3)}`
}

export const isPostcode = (text: string): boolean => postcodeKey(asPostcode(text)) !== undefined

export const readPostcode = (text: string): string => {
  if (!isPostcode(text)) {
    throw new BadCell(text, 'a postcode')
  }
  return asPostcode(text)
}

/** A spreadsheet may have written it with a decimal comma. */
export const readNumber = (text: string, wanted: string): number => {
  const value = text ? Number(text.replace(',', '.').replace('−', '-')) : NaN
  if (!Number.isFinite(value)) {
    throw new BadCell(text, wanted)
  }
  return value
}

/** The ONS's country codes. The last two are the Channel Islands and the Isle of Man, which are not in the UK. */
const NATION_CODES = new Map<string, Nation | undefined>([
  ['E92000001', 'england'],
  ['S92000003', 'scotland'],
  ['W92000004', 'wales'],
  ['N92000002', 'northernIreland'],
  ['L93000001', undefined],
  ['M83000003', undefined],
])

export const readNation = (text: string): Nation | undefined => {
  if (!NATION_CODES.has(text.toUpperCase())) {
    throw new BadCell(text, 'a country code')
  }
  return NATION_CODES.get(text.toUpperCase())
}
