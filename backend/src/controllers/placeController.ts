import type { placeRoutes } from '@latchkey/contract/routes/placeRoutes'
import type { Controller } from '@/routes/controller'

export const placeController: Controller<typeof placeRoutes> = {}
