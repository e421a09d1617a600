import { Router } from 'express'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import { DAY } from '@/database/rateLimit'
import { notFound } from '@/errors'
import { readDemoPicture } from '@/services/demoPictures/cache'
import { readPhoto } from '@/services/photos/photoFiles'

/** Serves stored photos to anyone who has the URL, mail clients included. */
export const photoRouter = (): Router => Router().get('/:name', async (request, response) => {
  response.locals.route = 'GET /photos/:name'
  const url = `/photos/${request.params.name}`
  const size = request.query.size === 'card' ? 'card' : 'gallery'
  const bytes = await readDemoPicture(request.params.name, size) ?? await readPhoto(size === 'card' ? cardPhotoUrl(url) : url)
  if (!bytes) {
    throw notFound()
  }
  response.type('jpeg').set({
    // A photo never changes, but an erased one should leave caches soon.
    'Cache-Control': `public, max-age=${DAY}, immutable`,
    'ETag': '"1"',
    'Cross-Origin-Resource-Policy': 'cross-origin',
  }).send(bytes)
})
