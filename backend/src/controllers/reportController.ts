import type { reportRoutes } from '@latchkey/contract/routes/reportRoutes'
import type { Controller } from '@/routes/controller'

export const reportController: Controller<typeof reportRoutes> = {}
