import type { listingRoutes } from '@latchkey/contract/routes/listingRoutes'
import { photoIn } from '@/middlewares/photoUpload'
import type { Controller } from '@/routes/controller'
import { listAddressHolders, listOwnListings } from '@/services/listings/desk'
import { createListing, deleteDraft, editListing, previewListing } from '@/services/listings/listings'
import { locate } from '@/services/listings/location'
import { storeUpload } from '@/services/photos/photos'

export const listingController: Controller<typeof listingRoutes> = {
  'POST /photos': ({ caller, request, response }) => storeUpload(caller.user._id, photoIn(request, response)),
  'POST /listings': ({ caller, body }) => createListing(caller.user, body),
  'POST /listings/locate': ({ body }) => locate(body.postcode, body.pin),
  'POST /listings/preview': ({ caller, body: { id, ...fields } }) => previewListing(caller.user, fields, id),
  'PATCH /listings/:id': ({ caller, params, body }) => editListing(caller.user, params.id, body),
  'DELETE /listings/:id': ({ caller, params }) => deleteDraft(caller.user, params.id),
  'GET /listings/:id/contacts': ({ caller, params, query }) => listAddressHolders(caller.user, params.id, query),
  'GET /me/listings': ({ caller, query }) => listOwnListings(caller.user, query),
}
