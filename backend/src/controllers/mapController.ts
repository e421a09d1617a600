import type { mapRoutes } from '@latchkey/contract/routes/mapRoutes'
import type { Controller } from '@/routes/controller'

export const mapController: Controller<typeof mapRoutes> = {}
