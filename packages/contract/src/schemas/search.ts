import * as z from 'zod'
import { PROPERTY_TYPES, RADII, SORTS } from '../choices'
import { messages } from '../lang/messages'
import { LIMITS } from '../limits'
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
})
  .refine(({ minRent = 0, maxRent = Infinity }) => minRent <= maxRent, { path: ['minRent'], error: messages('minRentAboveMax') })
  .refine(({ minBeds = 0, maxBeds = Infinity }) => minBeds <= maxBeds, { path: ['minBeds'], error: messages('minBedsAboveMax') })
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

export const searchQuerySchema = z.object({
  placeId: placeIdSchema.optional(),
  q: z.string().max(LIMITS.placeQuery).optional(),
  lat: queryNumber(pointSchema.shape.lat).optional(),
  lng: queryNumber(pointSchema.shape.lng).optional(),
  radius: queryNumber(radiusSchema).optional(),
  filters: filtersAsJson.optional(),
  sort: z.enum(SORTS).default('newest'),
  cursor: cursorSchema.optional(),
  limit: queryNumber(z.int().min(0).max(LIMITS.maxPageSize)).default(LIMITS.pageSize),
})
export type SearchQuery = z.output<typeof searchQuerySchema>

export const searchPageSchema = pageOf(cardSchema).extend({ count: z.int(), place: placeSchema.optional() })
export type SearchPage = z.output<typeof searchPageSchema>
