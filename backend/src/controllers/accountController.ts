import type { accountRoutes } from '@latchkey/contract/routes/accountRoutes'
import type { Controller } from '@/routes/controller'
import { updateProfile } from '@/services/accounts/profile'
import { selfView } from '@/services/accounts/userViews'

export const accountController: Controller<typeof accountRoutes> = {
  'GET /me': ({ caller }) => selfView(caller.user),
  'PATCH /me': async ({ caller, body }) => selfView(await updateProfile(caller.user, body)),
}
