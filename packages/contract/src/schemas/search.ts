import * as z from 'zod'
import { PROPERTY_TYPES, RADII, SORTS } from '../choices'
import { LIMITS } from '../limits'
import { FILTER_GROUPS, rangeFaults } from '../rules/filters'
import { cursorSchema, pageOf, pointSchema, queryNumber } from './common'
import { cardSchema } from './listingViews'
import { placeIdSchema, placeSchema } from './places'

const rent = z.int().min(0).max(LIMITS.filterRent).optional()
const beds = z.int().min(0).max(LIMITS.filterBeds).optional()

export const filtersSchema = z.object({
  minRent: rent,
  maxRent: rent,
  minBeds: beds,
  maxBeds: beds,
  types: z.array(z.enum(PROPERTY_TYPES)).max(PROPERTY_TYPES.length).optional(),
  furnished: z.boolean().optional(),
  pets: z.boolean().optional(),
  students: z.boolean().optional(),
}).superRefine((filters, context) => {
  for (const [field, message] of Object.entries(rangeFaults(filters))) {
    context.addIssue({ code: 'custom', path: [field], message })
  }
})
export type Filters = z.output<typeof filtersSchema>

export const radiusSchema = z.literal(RADII)

const filtersAsJson = z.string().max(1_000).transform((json, context): unknown => {
  try {
    return JSON.parse(json)
  } catch {
    context.addIssue({ code: 'custom', message: 'This must be JSON.' })
    return z.NEVER
  }
}).pipe(filtersSchema)

const degrees = queryNumber(z.number())
const boundsAsList = z.string().max(200).transform((list): unknown => list.split(','))
  .pipe(z.tuple([degrees, degrees, degrees, degrees], 'This must be south,west,north,east.'))
  .transform(([south, west, north, east]) => ({ south, west, north, east }))

/** Which homes match. The place is `placeId`; else the point, with `q` as its name; else the best place for `q`. */
export const matchQuerySchema = z.object({
  placeId: placeIdSchema.optional(),
  q: z.string().max(LIMITS.placeQuery).optional(),
  lat: queryNumber(pointSchema.shape.lat).optional(),
  lng: queryNumber(pointSchema.shape.lng).optional(),
  radius: queryNumber(radiusSchema).optional(),
  filters: filtersAsJson.optional(),
  within: boundsAsList.optional(),
})
export type ReadMatchQuery = z.output<typeof matchQuerySchema>

export const searchQuerySchema = matchQuerySchema.extend({
  sort: z.enum(SORTS).default('newest'),
  cursor: cursorSchema.optional(),
  limit: queryNumber(z.int().min(0).max(LIMITS.maxPageSize)).default(LIMITS.pageSize),
})
export type SearchQuery = z.output<typeof searchQuerySchema>

/** One change to a search that found nothing, and how many homes it would then find. */
export const alternativeSchema = z.union([z.object({ radius: radiusSchema, count: z.int() }), z.object({ without: z.enum(FILTER_GROUPS), count: z.int() })])
export type Alternative = z.output<typeof alternativeSchema>

export const searchPageSchema = pageOf(cardSchema).extend({
  count: z.int(),
  place: placeSchema.optional(),
  alternatives: z.array(alternativeSchema).optional(),
})
export type SearchPage = z.output<typeof searchPageSchema>

/** The matches that share one rounded point. */
export const pinSchema = z.object({ lat: z.number(), lng: z.number(), count: z.number() })
export type Pin = z.output<typeof pinSchema>

export const pinsSchema = z.object({ items: z.array(pinSchema), count: z.int() })

export const popularPlaceSchema = z.object({ place: placeSchema, count: z.int() })
export type PopularPlace = z.output<typeof popularPlaceSchema>
