import { jest } from '@jest/globals'
import supertest from 'supertest'
import { settings } from '@/config/settings'
import { emailKeyOf, keyedHash } from '@/database/secret'
import { SignInCode } from '@/models/SignInCode'
import { User } from '@/models/User'
import { callerAt, newEmail } from '../support/callers'
import { codeBroughtBy } from '../support/outbox'
import { setClock, useServer } from '../support/server'

const server = useServer()
afterEach(() => jest.useRealTimers())

const ask = (email) => codeBroughtBy(server.dataDir, email, () => server.guest.post('/auth/code', { email }).expect(204))
const verify = (email, code, more = {}) => server.guest.post('/auth/verify', { email, code, ...more })
const otherThan = (code) => code === '111111' ? '222222' : '111111'
const later = (seconds) => setClock(Date.now() + seconds * 1000)
const statuses = (replies) => replies.map((reply) => reply.status).sort()

describe('codes', () => {
  test('a code makes an account with no name, and is stored only as a hash', async () => {
    const email = newEmail()
    const code = await ask(email)
    expect(JSON.stringify(await SignInCode.find().lean())).not.toMatch(new RegExp(`"${code}"|${email}`))
    const { body } = await verify(email, code).expect(200)
    expect(body.user).toMatchObject({ email, displayName: null, status: 'active', moderator: false })
    await callerAt(server.url, body.accessToken).get('/me').expect(200, body.user)
  })

  test('leading zeros are kept, and spaces from a paste are dropped', async () => {
    const email = newEmail()
    await ask(email)
    await SignInCode.updateOne({ _id: emailKeyOf(email) }, { codeHash: keyedHash('code', `${email}\n004217`) })
    await verify(email, 4217).expect(400)
    await verify(email, ' 004 217 ').expect(200)
  })

  test('letter case and spaces in an email make no second account or counter', async () => {
    const code = await ask(' Sam@Example.com ')
    await server.guest.post('/auth/code', { email: 'SAM@example.com' }).expect(429)
    await verify('sam@example.com', code).expect(200)
    expect(await User.countDocuments({ email: /^sam@/i })).toBe(1)
  })

  test('a code lasts ten minutes', async () => {
    const [early, late] = [newEmail(), newEmail()]
    const codes = [await ask(early), await ask(late)]
    later(9 * 60)
    await verify(early, codes[0]).expect(200)
    later(61)
    await verify(late, codes[1]).expect(401)
  })

  test('a resend waits 60 seconds, replaces the code and keeps the count of wrong tries', async () => {
    const email = newEmail()
    const first = await ask(email)
    const tooSoon = await server.guest.post('/auth/code', { email }).expect(429)
    expect(tooSoon.body.retryAfterSeconds).toBeGreaterThan(30)
    expect(tooSoon.headers['retry-after']).toBe(String(tooSoon.body.retryAfterSeconds))
    for (let tries = 0; tries < 4; tries++) {
      await verify(email, otherThan(first)).expect(401)
    }
    later(61)
    const second = await ask(email)
    await verify(email, first === second ? otherThan(second) : first).expect(401)
    await verify(email, second).expect(429)
  })

  test('five wrong codes lock sign-in for 15 minutes, and leave sessions alone', async () => {
    const user = await server.signIn()
    const code = await ask(user.email)
    for (let tries = 0; tries < 4; tries++) {
      expect((await verify(user.email, otherThan(code)).expect(401)).body.code).toBe('wrong_code')
    }
    expect((await verify(user.email, otherThan(code)).expect(401)).body).toMatchObject({ code: 'locked', message: expect.stringContaining('15 minutes') })
    await user.get('/me').expect(200)
    later(14 * 60)
    expect((await verify(user.email, code).expect(429)).body.retryAfterSeconds).toBeLessThanOrEqual(60)
    await server.guest.post('/auth/code', { email: user.email }).expect(429)
    later(61)
    await verify(user.email, await ask(user.email)).expect(200)
  })

  test('the right code twice at once works once', async () => {
    const email = newEmail()
    const code = await ask(email)
    expect(statuses(await Promise.all([verify(email, code), verify(email, code)]))).toEqual([200, 401])
  })

  test('of ten wrong codes at once, five are judged', async () => {
    const email = newEmail()
    const code = await ask(email)
    expect(statuses(await Promise.all(Array.from({ length: 10 }, () => verify(email, otherThan(code))))))
      .toEqual([401, 401, 401, 401, 401, 429, 429, 429, 429, 429])
  })

  test('of five requests for a code at once, one is sent', async () => {
    const email = newEmail()
    expect(statuses(await Promise.all(Array.from({ length: 5 }, () => server.guest.post('/auth/code', { email }))))).toEqual([204, 429, 429, 429, 429])
  })

  test('existingOnly leaves an unknown email with no account', async () => {
    const email = newEmail()
    expect((await verify(email, await ask(email), { existingOnly: true }).expect(404)).body.code).toBe('no_account')
    expect(await User.exists({ email })).toBeNull()
  })

  test('one network address gets only so many codes', async () => {
    const limit = jest.replaceProperty(settings, 'CODES_PER_HOUR_PER_ADDRESS', 1)
    await server.guest.post('/auth/code', { email: newEmail() })
    const { body } = await server.guest.post('/auth/code', { email: newEmail() }).expect(429)
    limit.restore()
    expect(body.message).toContain('sign-in codes an hour')
  })
})

describe('sessions', () => {
  const refresh = (refreshToken) => server.guest.post('/auth/refresh', { refreshToken })

  test('an access token expires, and a refresh replaces it', async () => {
    const user = await server.signIn()
    await user.get('/me').expect(200)
    later(16 * 60)
    expect((await user.get('/me').expect(401)).body.code).toBe('token_expired')
    const { body } = await refresh(user.refreshToken).expect(200)
    expect(body.refreshToken).not.toBe(user.refreshToken)
    await callerAt(server.url, body.accessToken).get('/me').expect(200)
  })

  test('a refresh can be retried, but a token two turns old ends the session', async () => {
    const user = await server.signIn()
    const [first, retry] = await Promise.all([refresh(user.refreshToken).expect(200), refresh(user.refreshToken).expect(200)])
    expect(retry.body.refreshToken).toBe(first.body.refreshToken)
    const next = await refresh(first.body.refreshToken).expect(200)
    await refresh(user.refreshToken).expect(401)
    await refresh(next.body.refreshToken).expect(401)
  })

  test('signing out ends both tokens at once, and no other session', async () => {
    const phone = await server.signIn()
    const laptop = await server.signIn({ email: phone.email })
    await phone.post('/auth/sign-out').expect(204)
    await phone.get('/me').expect(401)
    await refresh(phone.refreshToken).expect(401)
    await laptop.get('/me').expect(200)
  })

  test('one kind of token cannot pass for another', async () => {
    const user = await server.signIn()
    await callerAt(server.url, user.refreshToken).get('/me').expect(401)
    await refresh(user.accessToken).expect(401)
  })

  test('a cookie session shows scripts no token, and takes writes only from our own pages', async () => {
    const email = newEmail()
    const code = await ask(email)
    await verify(email, code, { cookie: true }).set('Origin', 'https://elsewhere.example').expect(403)
    const reply = await verify(email, code, { cookie: true }).set('Origin', server.url).expect(200)
    expect(Object.keys(reply.body)).toEqual(['user'])
    const [cookie] = reply.headers['set-cookie']
    expect(cookie).toMatch(/HttpOnly; SameSite=Lax/)

    const rename = () => supertest(server.url).patch('/api/me').set('Cookie', cookie).send({ displayName: 'Sam' })
    await rename().expect(403)
    await rename().set('Origin', 'https://elsewhere.example').expect(403)
    await rename().set('Origin', server.url).expect(200)
  })
})
