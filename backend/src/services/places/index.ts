// The gazetteer in force, and everything that the rest of the product asks of it. All of it answers from memory.
import pLimit from 'p-limit'
import pRetry from 'p-retry'
import type { Point } from '@latchkey/contract/rules/geometry'
import type { Place, PostcodeSite } from '@latchkey/contract/schemas/places'
import { watchChanges } from '@/database/watchChanges'
import { notFound } from '@/errors'
import { placeWords } from '@/lang/places'
import { logger } from '@/logger'
import { PlaceLayer } from '@/models/PlaceLayer'
import { openEdition, type Edition } from './cache'
import { toPlace, type Gazetteer, type NamedPlace } from './format'
import { milesAcrossHalf } from './ground'
import { findById, findByNameAt } from './lookup/identify'
import { nameArea, placesNear } from './lookup/nearby'
import { locate, type LocatedPostcode } from './lookup/postcodes'
import { drawPostcode } from './lookup/randomPostcode'
import { suggest } from './lookup/suggest'
import { forEachPoint } from './postcodeTable'
import { wordsOf } from './spelling'
import { LayersChanged, storedImports } from './storedLayers'

export type { LocatedPostcode }
export type RankedPlace = NamedPlace

const NEARBY = { places: 12, leastMiles: 1.5, mostMiles: 7 }

let edition: Edition | undefined

const inForce = (): Edition => {
  if (!edition) {
    throw new Error('Call startPlaces() first.')
  }
  return edition
}

const gazetteer = (): Gazetteer => inForce().gazetteer

const oneAtATime = pLimit(1)

const refresh = (): Promise<void> => oneAtATime(() => pRetry(async () => {
  edition = await openEdition(await storedImports(), edition?.version) ?? edition
}, { retries: 3, shouldRetry: (error) => error instanceof LayersChanged }))

/** Loads the gazetteer, and follows imports until the returned function is called. */
export const startPlaces = async (): Promise<() => Promise<void>> => {
  const stop = await watchChanges({ collections: [PlaceLayer.collection.name], onChange: refresh, onGap: refresh })
  await refresh().catch(async (error: unknown) => {
    await stop()
    throw error
  })
  if (gazetteer().postcodes.keys.length === 0) {
    logger.warn('no postcodes are known, so homes in Great Britain cannot be listed: run latchkey places import')
  }
  return stop
}

/** Changes whenever the place data does. Cache what is made from that data in `cachePath('places', placesVersion())`, and it goes when the data does. */
export const placesVersion = (): string => inForce().version

/** The places that some text could mean, best first. */
export const suggestPlaces = (text: string): Place[] => suggest(gazetteer(), text)

export const placeById = (id: string): Place | undefined => findById(gazetteer(), id)

/** The place of that name or label at about that point. */
export const placeNamedAt = (name: string, point: Point): Place | undefined => findByNameAt(gazetteer(), name, point)

/** What to call the area around a rounded point: "Headingley, Leeds". */
export const areaNameAt = (point: Point): string => nameArea(gazetteer(), point)

/** Where a full postcode falls. It is not `exact` when only its district is known. */
export const locatePostcode = (text: string): LocatedPostcode | undefined => locate(gazetteer(), wordsOf(text))

/** What the landlord's form shows for a postcode. */
export const describePostcode = (text: string): PostcodeSite => {
  const located = locatePostcode(text)
  if (!located) {
    throw notFound(placeWords('notAPostcode'), 'postcode_not_found')
  }
  const district = located.exact ? undefined : suggestPlaces(located.postcode)[0]
  const miles = Math.min(Math.max(district ? milesAcrossHalf(district.bounds) : 0, NEARBY.leastMiles), NEARBY.mostMiles)
  return { ...located, nearby: placesNear(gazetteer(), located.point, miles, NEARBY.places).map(toPlace) }
}

/** A postcode drawn with `random` (0 to 1), spread as people are. */
export const randomPostcode = (random: () => number): LocatedPostcode => drawPostcode(gazetteer(), random)

/** Visits the position of every postcode in use. */
export const forEachPostcode = (visit: (lat: number, lng: number) => void): void => forEachPoint(gazetteer().postcodes, visit)

/** Every named place, the most important first. */
export const allPlaces = (): readonly NamedPlace[] => gazetteer().places
