import { widenBounds, type Point } from '@latchkey/contract/rules/geometry'
import type { Place } from '@latchkey/contract/schemas/places'
import { fileUnder } from '@/lists'
import type { Gazetteer, RoughDistrict } from '../format'
import { centreOf, enclose, reaching, tidyPoint } from '../ground'
import { postcodeId } from '../placeIds'
import { isRetired, pointAt, postcodeAt, SECTOR_KEYS, type PostcodeTable } from '../postcodeTable'

/** A point this many times further out than nine in ten of the others is a PO box at some sorting office. */
const STRAY = 2.5
/** In degrees: nothing this close is a stray. */
const NEAR = 0.005
/** Fewer postcodes than this are a sample of a district, and say less of it than the rough table does. */
const WHOLE_DISTRICT = 50

const withoutStrays = (points: Point[]): Point[] => {
  const centre = centreOf(points)
  const gaps = points.map(({ lat, lng }) => Math.sqrt((lat - centre.lat) ** 2 + ((lng - centre.lng) * 0.6) ** 2))
  const limit = NEAR + STRAY * (Float32Array.from(gaps).sort()[Math.floor(gaps.length * 0.9)] ?? 0)
  return points.filter((_point, at) => (gaps[at] ?? 0) <= limit)
}

/** The runs of rows that each district and sector holds. SW1 holds those of SW1A, SW1E and the rest. */
const findRuns = (table: PostcodeTable): Map<string, [number, number][]> => {
  const runs = new Map<string, [number, number][]>()
  const sectorAt = (row: number): number => Math.floor((table.keys[row] ?? -1) / SECTOR_KEYS)
  for (let from = 0, to = 1; from < table.keys.length; to++) {
    if (sectorAt(to) !== sectorAt(from)) {
      const sector = postcodeAt(table, from).postcode.slice(0, -2)
      const district = sector.slice(0, -2)
      new Set([district.replace(/[A-Z]$/, ''), district, sector]).forEach((label) => fileUnder(runs, label, [from, to]))
      from = to
    }
  }
  return runs
}

const pointsIn = (table: PostcodeTable, runs: [number, number][]): Point[] => {
  const points = []
  for (const [from, to] of runs) {
    for (let row = from; row < to; row++) {
      if (!isRetired(table, row)) {
        points.push(pointAt(table, row))
      }
    }
  }
  return points
}

const area = (label: string, centre: Point, bounds: Place['bounds']): Place =>
  ({ id: postcodeId(label), label, kind: label.includes(' ') ? 'sector' : 'district', ...tidyPoint(centre), bounds: widenBounds(bounds) })

export const compilePostcodeAreas = (table: PostcodeTable, rough: RoughDistrict[]): Pick<Gazetteer, 'postcodeAreas' | 'districtsByStart' | 'roughDistricts'> => {
  const postcodeAreas = new Map(rough.map((each) => [each.district, area(each.district, each, reaching(each, each.miles))]))
  const stillRough = new Set(postcodeAreas.keys())
  for (const [label, runs] of findRuns(table)) {
    const points = withoutStrays(pointsIn(table, runs))
    if (points.length >= (stillRough.has(label) ? WHOLE_DISTRICT : 1)) {
      postcodeAreas.set(label, area(label, centreOf(points), enclose(points)))
      stillRough.delete(label)
    }
  }
  const districtsByStart = new Map<string, Place[]>()
  const { compare } = new Intl.Collator('en', { numeric: true })
  for (const district of [...postcodeAreas.values()].filter(({ kind }) => kind === 'district').sort((a, b) => compare(a.label, b.label))) {
    for (let length = district.label.search(/\d/); length <= district.label.length; length++) {
      fileUnder(districtsByStart, district.label.slice(0, length), district)
    }
  }
  return { postcodeAreas, districtsByStart, roughDistricts: rough.filter(({ district }) => stillRough.has(district)) }
}
