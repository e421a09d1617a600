import { readFileSync } from 'node:fs'
import { parse } from 'csv-parse/sync'
import { milesBetween } from '@latchkey/contract/rules/geometry'
import { keyOf } from '@/services/places/spelling'

const KM_PER_MILE = 1.609344

export const readCases = (file) => parse<Record<string, string>>(readFileSync(file), { delimiter: '\t', columns: true, quote: false, comment: '#', comment_no_infix: true, relax_column_count: true })

/** A miss is `lacking` when the search names a place outright and the data has nothing of that name there. */
export const scoreSearches = (cases, find, places) => cases.map((row) => {
  const [first] = find(row.query)
  const isThere = (place) => milesBetween(place, { lat: Number(row.lat), lng: Number(row.lng) }) * KM_PER_MILE <= Number(row.tolerance_km)
  const right = row.lat ? Boolean(first && isThere(first)) : !first
  const lacking = !right && ['city', 'town', 'village', 'area'].includes(row.kind) && !places.some((place) => isThere(place) && keyOf(place.name) === keyOf(row.query))
  return { ...row, first, right, lacking }
})
