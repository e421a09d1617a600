// Reads the extracts that ship in backend/assets/places. Its README says where each comes from.
import { readFileSync } from 'node:fs'
import path from 'node:path'
import type { Point } from '@latchkey/contract/rules/geometry'
import { shippedPath } from '@/config/paths'
import type { Council, Layer, RoughDistrict, SourcePlace } from '../format'
import { NO_POSTCODES } from '../postcodeTable'
import { usualKeyOf } from '../spelling'

export const EXTRACTS_FOLDER = shippedPath('backend/assets/places')

export interface CommonKnowledge {
  /** A name that is listed twice is two cities. */
  cities: string[]
  /** Everyday regions, each as the councils, counties and earlier regions that make it up. */
  regions: Record<string, string[]>
  /** What else councils, counties, regions and nations are called. */
  regionNames: Record<string, string[]>
}

export interface Extracts {
  layer: Layer
  /** Our own tables of well-known neighbourhoods, universities and the stations off the main railway. */
  localKnowledge: Layer
  councils: Council[]
  roughDistricts: RoughDistrict[]
  abroad: string[]
  knowledge: CommonKnowledge
}

interface Town extends Point { name: string, council?: string, population: number, isArea?: boolean, otherNames: string[] }

const TOWN_POPULATION = 4_000

const read = <Content>(name: string): Content => JSON.parse(readFileSync(path.join(EXTRACTS_FOLDER, `${name}.json`), 'utf8'))

const readTowns = (cityNames: string[]): SourcePlace[] => {
  const cities = cityNames.map(usualKeyOf)
  return read<Town[]>('towns').sort((a, b) => Number(a.isArea ?? 0) - Number(b.isArea ?? 0) || b.population - a.population).map(({ isArea, population, ...town }) => {
    // Of several with a city's name, the largest comes first and takes it.
    const city = cities.indexOf(usualKeyOf(town.name))
    const settlement = population >= TOWN_POPULATION ? 'town' : 'village'
    if (city >= 0) {
      cities.splice(city, 1)
    }
    return { ...town, population: population || undefined, kind: city >= 0 ? 'city' : isArea ? 'area' : settlement }
  })
}

const readTable = (name: string, facts: Pick<SourcePlace, 'kind' | 'familiar'>): SourcePlace[] =>
  read<Omit<SourcePlace, 'kind'>[]>(name).map((row) => ({ ...row, ...facts }))

export const readExtracts = (): Extracts => {
  const knowledge = read<CommonKnowledge>('common-knowledge')
  const familiar = ['neighbourhoods', 'universities'].flatMap((name) => readTable(name, { kind: 'area', familiar: true }))
  return {
    layer: { places: [...readTowns(knowledge.cities), ...readTable('stations', { kind: 'station' })], postcodes: NO_POSTCODES },
    localKnowledge: { places: [...familiar, ...readTable('metro-stations', { kind: 'station' })], postcodes: NO_POSTCODES },
    councils: read('councils'),
    roughDistricts: read('bt-districts'),
    abroad: read('abroad'),
    knowledge,
  }
}
