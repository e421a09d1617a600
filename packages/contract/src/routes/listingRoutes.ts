import { pageOf, pageQuerySchema } from '../schemas/common'
import { addressHolderSchema, locateSchema, locationSchema, ownListingSchema, ownListingsQuerySchema } from '../schemas/listingDesk'
import { listingEditSchema, listingPreviewSchema, newListingSchema } from '../schemas/listingInput'
import { listingOrWithheldSchema, listingSchema, photoSchema } from '../schemas/listingViews'
import type { RouteTable } from './spec'

export const listingRoutes = {
  'POST /photos': { summary: 'Uploads a photo, to attach to a listing', access: 'member', upload: 'photo', reply: photoSchema },
  'POST /listings': { summary: 'Lists a home, as a draft or live', access: 'member', body: newListingSchema, reply: listingSchema },
  'POST /listings/locate': { summary: 'Where a postcode is, which is posted so that it stays out of URLs', access: 'member', body: locateSchema, reply: locationSchema },
  'POST /listings/preview': { summary: 'An unsaved listing as a stranger would see it', access: 'member', body: listingPreviewSchema, reply: listingOrWithheldSchema },
  'PATCH /listings/:id': { summary: 'Edits your listing, or changes its status', access: 'member', body: listingEditSchema, reply: listingSchema },
  'DELETE /listings/:id': { summary: 'Deletes your draft', access: 'member' },
  'GET /listings/:id/contacts': { summary: 'Who has your listing\'s address, and since when', access: 'member', query: pageQuerySchema, reply: pageOf(addressHolderSchema) },
  'GET /me/listings': { summary: 'Your listings, newest first', access: 'member', query: ownListingsQuerySchema, reply: pageOf(ownListingSchema) },
} as const satisfies RouteTable
