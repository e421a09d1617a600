import type { listingRoutes } from '@latchkey/contract/routes/listingRoutes'
import type { Controller } from '@/routes/controller'

export const listingController: Controller<typeof listingRoutes> = {}
