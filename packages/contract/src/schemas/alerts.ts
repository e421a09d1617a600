import * as z from 'zod'
import { FREQUENCIES, PLACE_KINDS, SORTS } from '../choices'
import { LIMITS } from '../limits'
import { boundsSchema, idSchema, line, pointSchema, timeSchema } from './common'
import { placeIdSchema } from './places'
import { filtersSchema, radiusSchema } from './search'

export const alertNameSchema = line(1, LIMITS.alertName)

const fields = {
  name: alertNameSchema,
  placeId: placeIdSchema.optional(),
  placeLabel: line(1, LIMITS.placeQuery),
  ...pointSchema.shape,
  radiusMiles: radiusSchema,
  filters: filtersSchema,
  sort: z.enum(SORTS),
  frequency: z.enum(FREQUENCIES),
  active: z.boolean(),
}

export const newAlertSchema = z.object({
  ...fields,
  filters: fields.filters.default({}),
  sort: fields.sort.default('newest'),
  active: fields.active.default(true),
})
export type NewAlert = z.output<typeof newAlertSchema>

export const alertChangesSchema = z.object(fields).partial()
export type AlertChanges = z.output<typeof alertChangesSchema>

export const alertSchema = z.object({
  ...fields,
  id: idSchema,
  userId: idSchema,
  placeLabel: z.string(),
  kind: z.enum(PLACE_KINDS).optional(),
  bounds: boundsSchema.optional(),
  lastSentAt: timeSchema.nullable(),
  createdAt: timeSchema,
})
export type Alert = z.output<typeof alertSchema>
