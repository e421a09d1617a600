import { defaultRadius } from '@latchkey/contract/rules/radius'
import type { PopularPlace } from '@latchkey/contract/schemas/search'
import { suggestPlaces } from '@/services/places'
import { countMatches } from './matches'

/** The four capitals and the other cities where most people rent. Nobody's searches are recorded, so this is a fixed list. */
const CITIES = ['London', 'Manchester', 'Birmingham', 'Leeds', 'Glasgow', 'Edinburgh', 'Bristol', 'Liverpool', 'Sheffield', 'Nottingham', 'Cardiff', 'Belfast']

/** Each with the count that searching it gives, most homes first. */
export const popularPlaces = (): PopularPlace[] => CITIES
  .flatMap((name) => suggestPlaces(name).slice(0, 1))
  .map((place) => ({ place, count: countMatches({ origin: place, radius: defaultRadius(place), filters: {} }) }))
  .sort((one, other) => other.count - one.count)
