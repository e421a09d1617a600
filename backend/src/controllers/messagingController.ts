import type { messagingRoutes } from '@latchkey/contract/routes/messagingRoutes'
import type { Controller } from '@/routes/controller'

export const messagingController: Controller<typeof messagingRoutes> = {}
