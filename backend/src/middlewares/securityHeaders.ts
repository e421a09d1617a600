import type { RequestHandler } from 'express'
import helmet from 'helmet'
import { publicUrl, servesHttps } from '@/config/settings'

/** Pages may load from, and talk to, this server alone. */
export const securityHeaders = (): RequestHandler => helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ['\'self\''],
      // MUI and React Native for Web both write their styles into the page.
      styleSrc: ['\'self\'', '\'unsafe-inline\''],
      imgSrc: ['\'self\'', 'data:', 'blob:'],
      connectSrc: ['\'self\'', publicUrl().replace(/^http/, 'ws')],
      objectSrc: ['\'none\''],
      baseUri: ['\'none\''],
      formAction: ['\'self\''],
      frameAncestors: ['\'none\''],
    },
  },
  strictTransportSecurity: servesHttps(),
  referrerPolicy: { policy: 'same-origin' },
})
