import type * as z from 'zod'
import { milesBetween, withinBounds, type Point } from '@latchkey/contract/rules/geometry'
import { inArea, matchesFilters, searchArea, type SearchArea } from '@latchkey/contract/rules/matching'
import { defaultRadius } from '@latchkey/contract/rules/radius'
import type { Place } from '@latchkey/contract/schemas/places'
import type { Pin, ReadMatchQuery, searchPageSchema, SearchQuery } from '@latchkey/contract/schemas/search'
import type { StoredUser } from '@/models/User'
import { isLive, type Home } from '@/services/listings/homes'
import { cardView } from '@/services/privacy/views'
import { savedAmong } from '@/services/shortlist/shortlist'
import { refreshSearch } from '.'
import { entryOf, readPage } from './readHomes'
import { alternativesTo, countMatches, inOneShape, pinsOf, type Criteria } from './matches'
import { firstAfter, fromCursor, toCursor, type Position } from './order'
import { resolveOrigin } from './origin'

/** A page whose homes keep changing under it is then sent without those homes. */
const MOST_TRIES = 3

const settle = (query: ReadMatchQuery): Criteria & { place?: Place } => {
  const { origin, place } = resolveOrigin(query)
  return { origin, place, radius: query.radius ?? defaultRadius(origin), filters: inOneShape(query.filters ?? {}), within: query.within }
}

const pointOf = ({ listing }: Home): Point => ({ lat: listing.approxLat, lng: listing.approxLng })

/** Whether the database still agrees that this home belongs at this position in these results. */
const stillFits = (home: Home, position: Position, area: SearchArea, { filters, within }: Criteria): boolean => {
  const [entry, point] = [entryOf(home.listing), pointOf(home)]
  return isLive(home)
    && entry.rentPcm === position.rentPcm
    && entry.publishedMs === position.publishedMs
    && matchesFilters(entry, filters)
    && inArea(point, area)
    && (!within || withinBounds(point, within))
}

/** A page of results. The index picks the homes, and each is then read from the database and checked. */
export const findHomes = async (viewer: StoredUser | undefined, query: SearchQuery): Promise<z.input<typeof searchPageSchema>> => {
  const { sort, cursor, limit } = query
  const { place, ...criteria } = settle(query)
  const after = cursor === undefined ? undefined : fromCursor(sort, cursor)
  if (limit === 0) {
    return { items: [], nextCursor: null, count: countMatches(criteria), place }
  }
  const area = searchArea(criteria.origin, criteria.radius)
  for (let tries = 1; ; tries++) {
    const picker = firstAfter(sort, after, limit + 1)
    const count = countMatches(criteria, picker)
    if (count === 0) {
      return { items: [], nextCursor: null, count, place, alternatives: alternativesTo(criteria) }
    }
    const page = picker.kept.slice(0, limit)
    const listingIds = page.map(({ id }) => id)
    const [homes, saved] = await Promise.all([readPage(listingIds), savedAmong(viewer, listingIds)])
    const items = page.flatMap((position) => {
      const home = homes.get(position.id)
      return home && stillFits(home, position, area, criteria)
        ? { ...cardView(home, { saved: saved.has(position.id) }), distanceMiles: Math.round(milesBetween(criteria.origin, pointOf(home)) * 100) / 100 }
        : []
    })
    if (items.length === page.length || tries === MOST_TRIES) {
      const last = page.at(-1)
      return { items, nextCursor: last && picker.kept.length > limit ? toCursor(sort, last) : null, count, place }
    }
    await refreshSearch({ listingIds })
  }
}

export const findPins = (query: ReadMatchQuery): { items: Pin[], count: number } => {
  const items = pinsOf(settle(query))
  return { items, count: items.reduce((count, pin) => count + pin.count, 0) }
}
