import { once } from 'node:events'
import { Types } from 'mongoose'
import { WebSocket, WebSocketServer } from 'ws'
import { Message } from '@/models/Message'
import { User } from '@/models/User'
import { startHeartbeat } from '@/socket/heartbeat'
import { newEmail } from '../support/callers'
import { codeBroughtBy } from '../support/outbox'
import { useServer } from '../support/server'
import { openSocket, socketFor } from '../support/socket'
import { bodiesSeenBy, say, talking } from './pairs'

const server = useServer()

describe('signing in', () => {
  test.each([
    ['a wrong token', ['auth', { token: 'nonsense' }], 'session_ended'],
    ['no token and no cookie', ['auth', {}], 'signed_out'],
    ['another frame first', ['ping'], 'signed_out'],
    ['a frame of no known type', ['hello'], 'bad_input'],
  ])('%s closes the socket', async (_name, frame, reason) => {
    const socket = await openSocket(server.url)
    socket.send(...frame)
    expect(await socket.closed).toEqual({ code: 4401, reason })
    expect(socket.frames).toEqual([])
  })

  test('the website\'s cookie counts only from its own origin', async () => {
    const email = newEmail()
    const code = await codeBroughtBy(server.dataDir, email, () => server.guest.post('/auth/code', { email }))
    const cookie = (await server.guest.post('/auth/verify', { email, code, cookie: true }).set('Origin', server.url)).headers['set-cookie'][0].split(';')[0]
    const [own, foreign] = await Promise.all([server.url, 'https://elsewhere.example'].map((origin) => openSocket(server.url, { origin, headers: { cookie } })))
    own.send('auth')
    foreign.send('auth')
    await own.hear('ready')
    expect(await foreign.closed).toEqual({ code: 4401, reason: 'wrong_origin' })
  })

  test.each([
    ['signing out', (user) => user.post('/auth/sign-out'), /session_ended/],
    ['closing the account', (user) => user.delete('/account').expect(204), /account_closed|session_ended/],
    ['a suspension', (user) => User.updateOne({ _id: user.id }, { status: 'suspended' }), /suspended/],
  ])('%s closes it with 4401, and it cannot come back', async (_name, end, reason) => {
    const user = await server.signIn()
    const socket = await socketFor(server.url, user)
    await end(user)
    expect(await socket.closed).toEqual({ code: 4401, reason: expect.stringMatching(reason) })
    const again = await openSocket(server.url)
    again.send('auth', { token: user.accessToken })
    expect((await again.closed).code).toBe(4401)
  })
})

test('a burst arrives once and in order on every device of both people, and on nobody else\'s', async () => {
  const { landlord, renter, id } = await talking(server)
  const [phone, tablet, desk, stranger] = await Promise.all([renter, renter, landlord, await server.signIn()].map((user) => socketFor(server.url, user)))
  const bodies = Array.from({ length: 15 }, (_, index) => `Message ${index}`)
  const statuses = await Promise.all(bodies.map((body) => phone.say(id, body, body)))
  expect(statuses[0]).toEqual({ clientId: bodies[0], status: 'sent', id: expect.any(String), sentAt: expect.any(String) })
  expect(await tablet.say(id, bodies[0], bodies[0])).toEqual(statuses[0])

  await desk.hear('unread.update', ({ unread, total }) => unread === 16 && total === 16)
  await landlord.post(`/conversations/${id}/read`)
  expect(await desk.hear('unread.update', ({ unread }) => unread === 0)).toEqual({ conversationId: id, unread: 0, total: 0 })
  for (const socket of [phone, tablet, desk]) {
    expect(socket.heard('message.new').filter(({ kind }) => kind === 'text').map(({ body }) => body)).toEqual(bodies)
  }
  expect(stranger.frames).toEqual([{ type: 'ready' }])
  expect(JSON.stringify(desk.frames)).not.toMatch(/audience|Alder/)
})

test('a blocker hears nothing, while the sender is told it was sent', async () => {
  const { landlord, renter, id } = await talking(server)
  await renter.post('/blocks', { userId: landlord.id })
  const [blocker, blocked] = await Promise.all([renter, landlord].map((user) => socketFor(server.url, user)))
  expect((await blocked.say(id, 'Unheard')).status).toBe('sent')
  await blocked.hear('message.new', ({ body }) => body === 'Unheard')
  await renter.delete(`/blocks/${landlord.id}`)
  await say(landlord, id, 'Heard')
  await blocker.hear('unread.update')
  expect(JSON.stringify(blocker.frames)).not.toContain('Unheard')
  expect(blocker.heard('unread.update')).toEqual([{ conversationId: id, unread: 1, total: 1 }])
})

describe('limits', () => {
  test('a faulty frame is named and the socket carries on', async () => {
    const { renter, id } = await talking(server)
    const socket = await socketFor(server.url, renter)
    for (const text of ['{', 'null', '[]', '{"type":"message.send","data":{"clientId":{"$ne":1}}}', '{"type":"auth"}']) {
      socket.raw.send(text)
    }
    expect(await socket.say(id, '')).toMatchObject({ status: 'failed', code: 'bad_input', message: 'data.body: This is required.' })
    expect(await socket.say(renter.id, 'Hello')).toMatchObject({ status: 'failed', code: 'not_found' })
    expect(socket.heard('error')).toHaveLength(5)
    // The longest message fits a frame even when every character is escaped.
    expect((await socket.say(id, `!${'\u0001'.repeat(1999)}`)).status).toBe('sent')
    expect(await bodiesSeenBy(renter, id)).toHaveLength(2)
  })

  test('too large a frame, or too many, closes it', async () => {
    const user = await server.signIn()
    const [large, chatty] = await Promise.all([socketFor(server.url, user), socketFor(server.url, user)])
    large.raw.send('x'.repeat(16 * 1024 + 1))
    Array.from({ length: 601 }, () => chatty.send('ping'))
    expect([(await large.closed).code, (await chatty.closed).code]).toEqual([1009, 4429])
  })

  test('a reader that never reads is dropped, and holds up nobody', async () => {
    const user = await server.signIn()
    const [stuck, reading] = await Promise.all([socketFor(server.url, user), socketFor(server.url, user)])
    stuck.raw.pause()
    // Far larger than real messages, so that a few fill the system's own buffers.
    const message = { conversationId: new Types.ObjectId(), senderId: user.id, audience: [user.id], kind: 'text', body: 'x'.repeat(500_000), sentAt: new Date() }
    for (let index = 0; index < 40; index++) {
      await Message.create({ ...message, clientId: String(index) })
      await reading.hear('message.new', () => true, index)
    }
    stuck.raw.resume()
    expect((await stuck.closed).code).toBe(1006)
    expect(stuck.heard('message.new').length).toBeLessThan(40)
  })

  test('the heartbeat drops a socket that does not answer', async () => {
    const sockets = new WebSocketServer({ host: '127.0.0.1', port: 0 })
    await once(sockets, 'listening')
    const silent = new WebSocket(`ws://127.0.0.1:${sockets.address().port}`, { autoPong: false })
    await once(silent, 'open')
    const stop = startHeartbeat(sockets, 20)
    expect((await once(silent, 'close'))[0]).toBe(1006)
    stop()
    sockets.close()
  })
})
