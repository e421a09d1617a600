// The gazetteer's own format. Each reader turns its source into a Layer, and nothing past that knows where a place came from.
import type { Nation, PlaceKind } from '@latchkey/contract/choices'
import type { Bounds, Point } from '@latchkey/contract/rules/geometry'
import type { Place } from '@latchkey/contract/schemas/places'
import type { NameIndex } from './nameIndex'
import type { PostcodeTable } from './postcodeTable'

/** What one source knows of a place. The compiler works out whatever is missing. */
export interface SourcePlace extends Point {
  /** The source's own id, by which a later import of it replaces this one. */
  ref?: string
  name: string
  otherNames?: string[]
  kind: PlaceKind
  population?: number
  /** How much is written about it, from 0 to 1. */
  fame?: number
  bounds?: Bounds
  /** The town that it is part of. */
  town?: string
  council?: string
  /** The point is the middle of a parish, where perhaps nobody lives. */
  vague?: boolean
  /** People who live around it know it by this name. The other sources hold many names that only maps use. */
  familiar?: boolean
}

export interface Layer {
  places: SourcePlace[]
  postcodes: PostcodeTable
  /** An official layer overrides what earlier ones say. Any other only fills their gaps. */
  official?: boolean
}

export interface Council { name: string, county: string, nation: Nation, rings: number[][][] }

/** A postcode district for which no single postcodes are bundled. */
export interface RoughDistrict extends Point { district: string, miles: number, population: number }

export interface NamedPlace extends Place {
  /** The label without its town or county. */
  name: string
  /** About the logarithm of the population: 7 for London, 4 for a small town, 2 for a hamlet. */
  rank: number
  /** The positions in `places` of the town, council, counties and nation that hold it. */
  within: number[]
  /** What a home near it is said to be in, and how far off that holds. Absent if it makes a poor name for an area. */
  area?: { name: string, miles: number }
}

export interface Gazetteer {
  /** Highest rank first. */
  places: NamedPlace[]
  names: NameIndex
  postcodes: PostcodeTable
  /** Districts and sectors, by label. */
  postcodeAreas: Map<string, Place>
  /** The districts that start with some characters, best first. */
  districtsByStart: Map<string, Place[]>
  roughDistricts: RoughDistrict[]
  /** The keys of countries and large places elsewhere. */
  abroad: Set<string>
  /** English words, which are more often meant as they stand than as a place's name mistyped. */
  ordinaryWords: Set<string>
}

export const isTown = ({ kind }: { kind: PlaceKind }): boolean => kind === 'city' || kind === 'town'

/** A place as the rest of the product sees it. */
export const toPlace = ({ id, label, kind, lat, lng, bounds }: Place): Place => ({ id, label, kind, lat, lng, bounds })
