import * as z from 'zod'
import { LISTING_STATUSES, NATIONS } from '../choices'
import { idSchema, pageQuerySchema, pointSchema, timeSchema } from './common'
import { postcodeSchema } from './listingInput'
import { listingSchema } from './listingViews'
import { placeSchema } from './places'
import { personSchema } from './users'

export const ownListingsQuerySchema = pageQuerySchema.extend({ status: z.enum(LISTING_STATUSES).optional() })
export type OwnListingsQuery = z.output<typeof ownListingsQuerySchema>

export const ownListingSchema = listingSchema.extend({ enquiryCount: z.int() })
export type OwnListing = z.output<typeof ownListingSchema>

/** Someone who was given a home's address. */
export const addressHolderSchema = z.object({ conversationId: idSchema, person: personSchema, since: timeSchema })
export type AddressHolder = z.output<typeof addressHolderSchema>

export const locateSchema = z.object({ postcode: postcodeSchema, pin: pointSchema.optional() })

export const locationSchema = z.object({
  postcode: z.string(),
  point: pointSchema,
  exact: z.boolean().describe('False where only the district is known.'),
  nation: z.enum(NATIONS),
  nations: z.array(z.enum(NATIONS)).describe('Every nation that a home with this postcode could be in.'),
  nearby: z.array(placeSchema).describe('Places that the pin could be moved to.'),
  approxArea: z.string().describe('What renters are told, for the pin if there is one.'),
})
export type PostcodeLocation = z.output<typeof locationSchema>
