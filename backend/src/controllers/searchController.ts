import type { searchRoutes } from '@latchkey/contract/routes/searchRoutes'
import type { Controller } from '@/routes/controller'

export const searchController: Controller<typeof searchRoutes> = {}
