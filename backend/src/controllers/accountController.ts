import { pipeline } from 'node:stream/promises'
import type { accountRoutes } from '@latchkey/contract/routes/accountRoutes'
import { exportFileName } from '@latchkey/contract/rules/exportName'
import type { Controller } from '@/routes/controller'
import { listDevices, signOutDevice } from '@/services/accounts/devices'
import { updateProfile } from '@/services/accounts/profile'
import { selfView } from '@/services/accounts/userViews'
import { closeAccount, countForClosing } from '@/services/closing/closeAccount'
import { exportData } from '@/services/closing/exportData'

/** A download that the user cancels is no fault of ours. */
const unlessCancelled = (error: NodeJS.ErrnoException): void => {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error
  }
}

export const accountController: Controller<typeof accountRoutes> = {
  'GET /me': ({ caller }) => selfView(caller.user),
  'PATCH /me': async ({ caller, body }) => selfView(await updateProfile(caller.user, body)),
  'GET /me/sessions': ({ caller, query }) => listDevices(caller, query),
  'DELETE /me/sessions/:id': ({ caller, params }) => signOutDevice(caller, params.id),
  'GET /me/export': ({ caller, response }) => pipeline(exportData(caller), response.attachment(exportFileName())).catch(unlessCancelled),
  'GET /account/closure': ({ caller }) => countForClosing(caller.user),
  // A browser keeps its dead cookie for one more call, which is how it learns of the closing if this reply is lost.
  'DELETE /account': ({ caller }) => closeAccount(caller.user._id),
}
