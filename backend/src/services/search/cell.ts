import { FURNISHINGS, PROPERTY_TYPES, type Furnishing, type PropertyType } from '@latchkey/contract/choices'
import type { Point } from '@latchkey/contract/rules/geometry'
import { matchesFilters, type HomeFacts } from '@latchkey/contract/rules/matching'
import type { Filters } from '@latchkey/contract/schemas/search'

/** What the index keeps of a live home, besides where it is. */
export interface Entry extends HomeFacts { id: string, publishedMs: number }

/** Called for each match, with the fields that order it. */
export type Visit = (id: string, rentPcm: number, publishedMs: number) => void

/** A home is three numbers in a row: its rent, when it was published, and its other facts packed into bits. */
const ROW = 3
const PETS = 1
const STUDENTS = 2
const FURNISHING_SHIFT = 2
const TYPE_SHIFT = 6
const BEDROOMS_SHIFT = 10
const CHOICE_MASK = 15

const pack = (home: HomeFacts): number =>
  (home.petsAllowed ? PETS : 0)
  | (home.studentsSuitable ? STUDENTS : 0)
  | FURNISHINGS.indexOf(home.furnished) << FURNISHING_SHIFT
  | PROPERTY_TYPES.indexOf(home.propertyType) << TYPE_SHIFT
  | home.bedrooms << BEDROOMS_SHIFT

// One object is filled for every candidate, so that a search of 50,000 homes allocates nothing.
const candidate: HomeFacts = { rentPcm: 0, bedrooms: 0, propertyType: 'flat', furnished: 'part', petsAllowed: false, studentsSuitable: false }

const unpack = (rentPcm: number, bits: number): HomeFacts => {
  candidate.rentPcm = rentPcm
  candidate.petsAllowed = (bits & PETS) !== 0
  candidate.studentsSuitable = (bits & STUDENTS) !== 0
  candidate.furnished = FURNISHINGS[bits >> FURNISHING_SHIFT & CHOICE_MASK] as Furnishing
  candidate.propertyType = PROPERTY_TYPES[bits >> TYPE_SHIFT & CHOICE_MASK] as PropertyType
  candidate.bedrooms = bits >> BEDROOMS_SHIFT
  return candidate
}

/** The live homes that share one rounded point, side by side in memory and in no order. */
export class Cell implements Point {
  /** No home here is cheaper, dearer or newer than these. A removal leaves them as they were, which is still true. */
  leastRent = Infinity
  mostRent = -Infinity
  newestMs = -Infinity
  private readonly ids: string[] = []
  private readonly rows: number[] = []

  constructor(readonly lat: number, readonly lng: number) {}

  get size(): number {
    return this.ids.length
  }

  add(entry: Entry): void {
    this.leastRent = Math.min(this.leastRent, entry.rentPcm)
    this.mostRent = Math.max(this.mostRent, entry.rentPcm)
    this.newestMs = Math.max(this.newestMs, entry.publishedMs)
    this.ids.push(entry.id)
    this.rows.push(entry.rentPcm, entry.publishedMs, pack(entry))
  }

  remove(id: string): void {
    const at = this.ids.indexOf(id)
    this.ids.splice(at, 1)
    this.rows.splice(at * ROW, ROW)
  }

  /** Counts the homes that pass the filters. */
  match(filters: Filters, visit?: Visit): number {
    const { ids, rows } = this
    let count = 0
    for (let at = 0; at < ids.length; at++) {
      const rentPcm = rows[at * ROW] as number
      if (matchesFilters(unpack(rentPcm, rows[at * ROW + 2] as number), filters)) {
        count++
        visit?.(ids[at] as string, rentPcm, rows[at * ROW + 1] as number)
      }
    }
    return count
  }
}
