import * as z from 'zod'
import { NATIONS, PLACE_KINDS } from '../choices'
import { LIMITS } from '../limits'
import { boundsSchema, pointSchema } from './common'

export const placeIdSchema = z.string().min(1).max(200)

export const placeSchema = z.object({
  id: z.string(),
  label: z.string(),
  kind: z.enum(PLACE_KINDS),
  lat: z.number(),
  lng: z.number(),
  bounds: boundsSchema,
  /** Says so when this stands in for what was typed, as a district does for an unknown postcode. */
  note: z.string().optional(),
})
export type Place = z.output<typeof placeSchema>

export const placeQuerySchema = z.object({ q: z.string().max(LIMITS.placeQuery) })

export const placesSchema = z.object({ items: z.array(placeSchema) })

export const postcodeSiteSchema = z.object({
  postcode: z.string(),
  point: pointSchema,
  /** False when only the district is known, so the landlord should place the pin. */
  exact: z.boolean(),
  nation: z.enum(NATIONS),
  /** Places that the pin could be moved to. */
  nearby: z.array(placeSchema),
})
export type PostcodeSite = z.output<typeof postcodeSiteSchema>
