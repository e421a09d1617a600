import type { Routes } from '@latchkey/contract/routes/table'
import { accountController } from '@/controllers/accountController'
import { adminController } from '@/controllers/adminController'
import { alertController } from '@/controllers/alertController'
import { authController } from '@/controllers/authController'
import { homeController } from '@/controllers/homeController'
import { listingController } from '@/controllers/listingController'
import { mapController } from '@/controllers/mapController'
import { messagingController } from '@/controllers/messagingController'
import { placeController } from '@/controllers/placeController'
import { reportController } from '@/controllers/reportController'
import { searchController } from '@/controllers/searchController'
import { shortlistController } from '@/controllers/shortlistController'
import { systemController } from '@/controllers/systemController'
import type { Controller } from './controller'

/** A route with no handler here does not compile. */
export const controllers: Controller<Routes> = {
  ...accountController,
  ...adminController,
  ...alertController,
  ...authController,
  ...homeController,
  ...listingController,
  ...mapController,
  ...messagingController,
  ...placeController,
  ...reportController,
  ...searchController,
  ...shortlistController,
  ...systemController,
}
