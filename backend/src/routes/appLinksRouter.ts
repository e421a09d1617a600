import { Router } from 'express'
import { APP_LINK_PATHS } from '@latchkey/contract/product'
import { settings } from '@/config/settings'

/** The two files by which iOS and Android learn that this site's links may open the app. */
export const appLinksRouter = (): Router => {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_FINGERPRINT } = settings
  const forApple = APPLE_TEAM_ID ? [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: APP_LINK_PATHS.map((path) => ({ '/': `${path}*` })) }] : []
  const forAndroid = ANDROID_FINGERPRINT
    ? [{ relation: ['delegate_permission/common.handle_all_urls'], target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: [ANDROID_FINGERPRINT] } }]
    : []
  return Router()
    .get('/apple-app-site-association', (_request, response) => void response.json({ applinks: { details: forApple } }))
    .get('/assetlinks.json', (_request, response) => void response.json(forAndroid))
}
