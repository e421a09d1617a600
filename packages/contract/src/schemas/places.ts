import * as z from 'zod'
import { PLACE_KINDS } from '../choices'
import { boundsSchema } from './common'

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
