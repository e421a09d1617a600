import type { adminRoutes } from '@latchkey/contract/routes/adminRoutes'
import type { Controller } from '@/routes/controller'

export const adminController: Controller<typeof adminRoutes> = {}
