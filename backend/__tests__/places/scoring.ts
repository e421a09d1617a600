import { readFileSync } from 'node:fs'
import { parse } from 'csv-parse/sync'
import { milesBetween, widenBounds } from '@latchkey/contract/rules/geometry'
import { keyOf } from '@/services/places/spelling'

const KM_PER_MILE = 1.609344

export const readCases = (file) => parse<Record<string, string>>(readFileSync(file), { delimiter: '\t', columns: true, quote: false, comment: '#', comment_no_infix: true, relax_column_count: true })

export const median = (values) => values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)]

/** A miss is `lacking` when the search names a place outright and the data has nothing of that name there. */
export const scoreSearches = (cases, find, places) => cases.map((row) => {
  const [first] = find(row.query)
  const isThere = (place) => milesBetween(place, { lat: Number(row.lat), lng: Number(row.lng) }) * KM_PER_MILE <= Number(row.tolerance_km)
  const right = row.lat ? Boolean(first && isThere(first)) : !first
  const lacking = !right && ['city', 'town', 'village', 'area'].includes(row.kind) && !places.some((place) => isThere(place) && keyOf(place.name) === keyOf(row.query))
  return { ...row, first, right, lacking }
})

const size = ({ south, west, north, east }) => Math.max(0, north - south) * Math.max(0, east - west)

export const scoreExtents = (cases, find) => cases.map((row) => {
  const wanted = widenBounds({ south: Number(row.south), west: Number(row.west), north: Number(row.north), east: Number(row.east) })
  const got = find(row.query)[0]?.bounds ?? { south: 0, west: 0, north: 0, east: 0 }
  const shared = size({ south: Math.max(got.south, wanted.south), west: Math.max(got.west, wanted.west), north: Math.min(got.north, wanted.north), east: Math.min(got.east, wanted.east) })
  return { ...row, overlap: shared / (size(got) + size(wanted) - shared) }
})
