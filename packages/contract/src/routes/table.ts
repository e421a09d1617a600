import { accountRoutes } from './accountRoutes'
import { adminRoutes } from './adminRoutes'
import { alertRoutes } from './alertRoutes'
import { authRoutes } from './authRoutes'
import { homeRoutes } from './homeRoutes'
import { listingRoutes } from './listingRoutes'
import { mapRoutes } from './mapRoutes'
import { messagingRoutes } from './messagingRoutes'
import { placeRoutes } from './placeRoutes'
import { reportRoutes } from './reportRoutes'
import { searchRoutes } from './searchRoutes'
import { shortlistRoutes } from './shortlistRoutes'
import { systemRoutes } from './systemRoutes'

/** Every route under `/api`. It drives validation, access, the OpenAPI document, the clients' types and the test sweeps. */
export const routes = {
  ...systemRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...placeRoutes,
  ...mapRoutes,
  ...searchRoutes,
  ...listingRoutes,
  ...homeRoutes,
  ...shortlistRoutes,
  ...messagingRoutes,
  ...alertRoutes,
  ...reportRoutes,
  ...adminRoutes,
}

export type Routes = typeof routes
export type RouteKey = keyof Routes
