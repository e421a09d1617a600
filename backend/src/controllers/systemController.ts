import type { systemRoutes } from '@latchkey/contract/routes/systemRoutes'
import type { Controller } from '@/routes/controller'
import { publicUrl, settings } from '@/config/settings'
import { database } from '@/database/connection'
import { describeApi } from '@/routes/openApi'

let apiDocument: Record<string, unknown> | undefined

export const systemController: Controller<typeof systemRoutes> = {
  'GET /health': () => ({ ok: true }),
  'GET /ready': async () => {
    await database().command({ ping: 1 })
    return { ok: true }
  },
  'GET /site': () => ({ publicUrl: publicUrl(), operator: settings.OPERATOR, demo: settings.DEMO, mailToOutbox: !settings.SMTP_URL, maxPhotoBytes: settings.MAX_PHOTO_BYTES }),
  'GET /openapi.json': () => apiDocument ??= describeApi(),
}
