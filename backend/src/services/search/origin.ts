import { messages } from '@latchkey/contract/lang/messages'
import type { Origin } from '@latchkey/contract/rules/matching'
import type { Place } from '@latchkey/contract/schemas/places'
import { badInput, notFound } from '@/errors'
import { searchWords } from '@/lang/search'
import { placeById, placeNamedAt, suggestPlaces } from '@/services/places'

export interface Whereabouts { placeId?: string, q?: string, lat?: number, lng?: number }

/** `place` is absent for a bare point. */
export interface Resolved { origin: Origin, place?: Place }

/** Where a search is centred: its `placeId`; else its point, as the place called `q` if there is one there; else the best place for `q`. */
export const resolveOrigin = ({ placeId, q = '', lat, lng }: Whereabouts): Resolved => {
  const name = q.trim()
  const known = placeId === undefined ? undefined : placeById(placeId)
  if (known) {
    return { origin: known, place: known }
  }
  if (lat !== undefined && lng !== undefined) {
    const place = name ? placeNamedAt(name, { lat, lng }) : undefined
    return { origin: place ? { ...place, lat, lng } : { lat, lng }, place }
  }
  if (lat !== undefined || lng !== undefined) {
    throw badInput({ [lat === undefined ? 'lat' : 'lng']: searchWords('needsBoth') })
  }
  if (!name && placeId === undefined) {
    throw badInput({ q: searchWords('needsPlace') })
  }
  const [best] = name ? suggestPlaces(name) : []
  if (!best) {
    throw notFound(messages('placeNotFound'), 'place_not_found')
  }
  return { origin: best, place: best }
}
