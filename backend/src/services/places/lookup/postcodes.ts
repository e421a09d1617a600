import { boundsAround, widenBounds, type Point } from '@latchkey/contract/rules/geometry'
import type { Nation } from '@latchkey/contract/choices'
import type { Place } from '@latchkey/contract/schemas/places'
import { placeWords } from '@/lang/places'
import type { Gazetteer } from '../format'
import { tidyPoint } from '../ground'
import { postcodeId } from '../placeIds'
import { isRetired, postcodeAt, rowsStarting, type PostcodeRow } from '../postcodeTable'

export interface LocatedPostcode { postcode: string, point: Point, exact: boolean, nation: Nation }

/** A district, and as much of the inward code as has been typed. */
interface Reading { district: Place, inward: string }

const asLetters = (text: string): string => text.replaceAll('0', 'O').replaceAll('1', 'I')
const asDigits = (text: string): string => text.replaceAll('O', '0').replace(/[IL]/g, '1')

/** As typed, and then with O and 0, or I and 1, put right for an area of two letters or of one. */
const outwardSpellings = (text: string): string[] =>
  [text, ...[2, 1].map((letters) => asLetters(text.slice(0, letters)) + asDigits(text.slice(letters)))]

/** Every way to read one or two words as a known district and the start of an inward code. A space settles where one ends. */
const readingsOf = ({ postcodeAreas }: Gazetteer, words: string[]): Reading[] => {
  const text = words.join('').toUpperCase()
  if (text.length > 7 || !/\d/.test(text)) {
    return []
  }
  const readAt = (length: number): Reading[] => {
    const inward = asDigits(text.slice(length, length + 1)) + asLetters(text.slice(length + 1))
    const district = /^(\d[A-Z]{0,2})?$/.test(inward) && outwardSpellings(text.slice(0, length)).map((label) => postcodeAreas.get(label)).find(Boolean)
    return district && length <= text.length ? [{ district, inward }] : []
  }
  const asSpaced = words.length > 1 ? readAt(words[0]?.length ?? 0) : []
  return asSpaced.length > 0 ? asSpaced : [4, 3, 2].flatMap(readAt)
}

const postcodePlace = (row: PostcodeRow): Place =>
  ({ id: postcodeId(row.postcode), label: row.postcode, kind: 'postcode', ...tidyPoint(row), bounds: widenBounds(boundsAround(row, 1)) })

const postcodesStarting = ({ postcodes }: Gazetteer, start: string, limit: number): PostcodeRow[] => {
  const found = []
  const [from, to] = rowsStarting(postcodes, start)
  for (let row = from; row < to && found.length < limit; row++) {
    // A retired postcode is found by whoever types all of it, but never offered.
    if (/[A-Z]{2}$/.test(start) || !isRetired(postcodes, row)) {
      found.push(postcodeAt(postcodes, row))
    }
  }
  return found
}

const placesFor = (gazetteer: Gazetteer, { district, inward }: Reading, limit: number): Place[] => {
  if (!inward) {
    return gazetteer.districtsByStart.get(district.label)?.slice(0, limit) ?? []
  }
  const start = `${district.label} ${inward}`
  const sector = gazetteer.postcodeAreas.get(start)
  return [...sector ? [sector] : [], ...postcodesStarting(gazetteer, start, limit).map(postcodePlace)]
}

const standIn = ({ district, inward }: Reading): Place =>
  ({ ...district, note: placeWords(district.label.startsWith('BT') ? 'districtOnly' : 'unknownPostcode', { typed: `${district.label} ${inward}`, district: district.label }) })

/** Postcodes, sectors and districts for some words. What the data lacks gets its district, with a note that says so. */
export const suggestPostcodes = (gazetteer: Gazetteer, words: string[], limit: number): Place[] => {
  const readings = readingsOf(gazetteer, words)
  const found = readings.flatMap((reading) => placesFor(gazetteer, reading, limit)).slice(0, limit)
  return found.length > 0 ? found : readings.slice(0, 1).map(standIn)
}

const nationOfDistrict = (gazetteer: Gazetteer, { label }: Place): Nation => {
  const parts = gazetteer.districtsByStart.get(label) ?? []
  const rows = parts.slice(0, 2).flatMap((part) => [...'0123456789'].flatMap((sector) => postcodesStarting(gazetteer, `${part.label} ${sector}`, 1)))
  return label.startsWith('BT') ? 'northernIreland' : rows[0]?.nation ?? 'england'
}

/** Where a full postcode falls. One that the data lacks gets its district's centre, since new homes get new postcodes. */
export const locate = (gazetteer: Gazetteer, words: string[]): LocatedPostcode | undefined => {
  const reading = readingsOf(gazetteer, [words.join('')]).find(({ inward }) => inward.length === 3)
  if (!reading) {
    return undefined
  }
  const postcode = `${reading.district.label} ${reading.inward}`
  const [row] = postcodesStarting(gazetteer, postcode, 1)
  return { postcode, point: tidyPoint(row ?? reading.district), exact: Boolean(row), nation: row?.nation ?? nationOfDistrict(gazetteer, reading.district) }
}
