import { User } from '@/models/User'
import { newEmail } from '../support/callers'

export const newOwner = async (fields = {}) => (await User.create({ email: newEmail('landlord'), ...fields }))._id

export const placeCalled = async (caller, q) => (await caller.get('/places').query({ q }).expect(200)).body.items[0]

/** A search as a query. A place with no id is a bare point. */
export const queryOf = ({ place, filters = {}, ...rest }) =>
  ({ ...place.id ? { placeId: place.id } : { lat: place.lat, lng: place.lng }, filters: JSON.stringify(filters), ...rest })

/** Follows the cursor to the end, calling `between` after each page. */
export const allPages = async (caller, query, between = undefined) => {
  const pages = []
  let cursor
  do {
    const { body } = await caller.get('/listings').query({ ...query, cursor }).expect(200)
    pages.push(body)
    cursor = body.nextCursor
    await between?.(body)
  } while (cursor)
  return pages
}

export const idsOf = (pages) => pages.flatMap((page) => page.items.map((card) => card.id))
