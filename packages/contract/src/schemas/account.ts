import * as z from 'zod'
import { idSchema, timeSchema } from './common'

/** One signed-in device. */
export const deviceSchema = z.object({
  id: idSchema,
  /** Such as "Firefox on Windows". */
  name: z.string(),
  /** True for the device that is asking. */
  current: z.boolean(),
  createdAt: timeSchema,
  lastSeenAt: timeSchema,
})

/** How many of each thing closing an account would touch. */
export const closureSchema = z.object({
  alerts: z.int(),
  savedHomes: z.int(),
  liveListings: z.int(),
  /** Drafts, and homes that are let, withdrawn or hidden. */
  otherListings: z.int(),
  /** The user's own blocks. Those against them are deleted too, but counting them would give them away. */
  blocks: z.int(),
  devices: z.int(),
  conversations: z.int(),
  reports: z.int(),
})
export type ClosureCounts = z.output<typeof closureSchema>
