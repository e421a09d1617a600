import type { alertRoutes } from '@latchkey/contract/routes/alertRoutes'
import type { Controller } from '@/routes/controller'

export const alertController: Controller<typeof alertRoutes> = {}
