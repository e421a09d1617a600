import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { Router, type Request } from 'express'
import expressStaticGzip from 'express-static-gzip'
import { shippedPath } from '@/config/paths'
import { withSharePreview } from '@/services/privacy/sharePreview'
import { withFirstResultPhoto } from '@/services/search/firstPhoto'

/** Vite and Metro put a hash in the name of everything under these folders. */
const HASHED = /[\\/](assets|_expo)[\\/]/

/** Serves one built interface: its files, and its page for every other path, since routing happens in the browser. */
const site = (workspace: string, decorate?: (page: string, request: Request) => Promise<string>): Router => {
  const folder = shippedPath(workspace, 'dist')
  return Router()
    .use(expressStaticGzip(folder, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: {
        index: false,
        redirect: false,
        setHeaders: (response, file) => response.setHeader('Cache-Control', HASHED.test(path.sep + path.relative(folder, file)) ? 'public, max-age=31536000, immutable' : 'no-cache'),
      },
    }))
    .get('/{*page}', async (request, response, next) => {
      if (HASHED.test(request.path)) {
        next()
        return
      }
      const page = await readFile(path.join(folder, 'index.html'), 'utf8')
      response.set('Cache-Control', 'no-cache').type('html').send(await decorate?.(page, request) ?? page)
    })
}

/** What the website's page gains from its address alone. It is the same whoever asks. */
const decorateWebsite = (page: string, { path: pagePath, url }: Request): Promise<string> => pagePath === '/search'
  ? withFirstResultPhoto(page, new URLSearchParams(url.slice(pagePath.length)))
  : withSharePreview(page, pagePath)

/** The back office, the phone app's web build and the website. */
export const sites = (): Router => Router()
  .use('/admin', site('admin'))
  .use('/app', site('mobile'))
  .use(site('frontend', decorateWebsite))
