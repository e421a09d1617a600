import { randomUUID } from 'node:crypto'
import supertest from 'supertest'
import { codeBroughtBy } from './outbox'

export const newEmail = (name = 'user') => `${name}-${randomUUID().slice(0, 8)}@example.test`

/** Calls the API as a guest, or with a token. Each method gives a supertest request. */
export const callerAt = (url, accessToken?) => {
  const send = (method) => (path, body?) => {
    const request = supertest(url)[method](`/api${path}`)
    return (accessToken ? request.auth(accessToken, { type: 'bearer' }) : request).send(body)
  }
  return { get: send('get'), post: send('post'), put: send('put'), patch: send('patch'), delete: send('delete') }
}

/** Signs in by emailed code, as a user would, and gives a caller that also holds `id`, `email` and both tokens. */
export const signInAt = async ({ url, dataDir }, { email = newEmail(), displayName = undefined } = {}) => {
  const guest = callerAt(url)
  const code = await codeBroughtBy(dataDir, email, () => guest.post('/auth/code', { email }).expect(204))
  const { accessToken, refreshToken, user } = (await guest.post('/auth/verify', { email, code }).expect(200)).body
  const caller = callerAt(url, accessToken)
  if (displayName) {
    await caller.patch('/me', { displayName }).expect(200)
  }
  return { ...caller, id: user.id, email: user.email, accessToken, refreshToken }
}
