import type { Response } from 'express'
import type { alertRoutes } from '@latchkey/contract/routes/alertRoutes'
import type { Controller } from '@/routes/controller'
import { changeAlert, createAlert, deleteAlert, listAlerts } from '@/services/alerts/savedSearches'
import { unsubscribe, unsubscribePage, type WebPage } from '@/services/alerts/unsubscribe'

const show = (response: Response, { status, html }: WebPage): void => void response.status(status).type('html').send(html)

export const alertController: Controller<typeof alertRoutes> = {
  'GET /alerts': ({ caller }) => listAlerts(caller.user),
  'POST /alerts': ({ caller, body }) => createAlert(caller.user, body),
  'PATCH /alerts/:id': ({ caller, params, body }) => changeAlert(caller.user, params.id, body),
  'DELETE /alerts/:id': ({ caller, params }) => deleteAlert(caller.user, params.id),
  'GET /alerts/:id/unsubscribe': async ({ params, query, response }) => show(response, await unsubscribePage(params.id, query.token)),
  'POST /alerts/:id/unsubscribe': async ({ params, query, response }) => show(response, await unsubscribe(params.id, query.token)),
}
