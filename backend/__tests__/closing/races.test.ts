import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { request } from 'node:http'
import { jest } from '@jest/globals'
import { Block } from '@/models/Block'
import { Message } from '@/models/Message'
import { SignInCode } from '@/models/SignInCode'
import { User } from '@/models/User'
import { leedsAlert } from '../support/alerts'
import { codeBroughtBy } from '../support/outbox'
import { homeFields, picture, publishHome, sendPhoto } from '../support/publishing'
import { useServer } from '../support/server'
import { enquire, neighbours } from './lives'
import { closeAndErase, collectionsHolding, erasingDone } from './traces'

const server = useServer()

/** Sends a request's headers, which get it past the sign-in check, and gives a function that sends the rest. */
const begin = async (user, method, path, body, type = 'application/json') => {
  const call = request(`${server.url}/api${path}`, { method, headers: { 'authorization': `Bearer ${user.accessToken}`, 'content-type': type } })
  const reply = once(call, 'response')
  call.flushHeaders()
  await user.get('/me').expect(200)
  return async () => {
    call.end(type === 'application/json' ? JSON.stringify(body) : body)
    return [path, (await reply)[0].resume().statusCode]
  }
}

test('writes that were let in before the closing, and arrive after the erasing, leave nothing', async () => {
  const { landlord, renter: user, home } = await neighbours(server)
  const conversation = await enquire(user, home)
  const form = new FormData()
  form.append('photo', new Blob([await picture().jpeg().toBuffer()]), 'room.jpeg')
  const upload = new Response(form)
  const finishers = [
    await begin(user, 'PATCH', '/me', { displayName: 'Latecomer' }),
    await begin(user, 'PUT', '/me/push-token', { token: 'Latecomer' }),
    await begin(user, 'POST', '/alerts', leedsAlert({ name: 'Latecomer' })),
    await begin(user, 'POST', '/listings', homeFields({ title: 'Latecomer', status: 'draft', photos: [] })),
    await begin(user, 'POST', '/conversations', { listingId: (await publishHome(landlord)).id, body: 'Latecomer', clientId: 'a', displayName: 'Latecomer' }),
    await begin(user, 'POST', `/conversations/${conversation.id}/messages`, { body: 'Latecomer', clientId: 'b' }),
    await begin(user, 'POST', '/reports', { targetType: 'listing', targetId: home.id, reason: 'other', details: 'Latecomer' }),
    await begin(user, 'POST', '/blocks', { userId: landlord.id }),
    await begin(user, 'POST', '/photos', Buffer.from(await upload.arrayBuffer()), upload.headers.get('content-type')),
  ]
  await closeAndErase(user)

  const replies = await Promise.all(finishers.map((finish) => finish()))
  expect(replies.filter(([, status]) => status !== 401)).toEqual([])
  expect(await collectionsHolding(['Latecomer'])).toEqual([])
  expect(await collectionsHolding([user.id])).toEqual(['conversations', 'messages', 'rateCounters', 'users'])
})

test.each([0, 4, 8, 12])('a closing among parallel writes, by them and to them, leaves nothing and sends nothing (place %i)', async (place) => {
  const { landlord, renter, home } = await neighbours(server)
  const user = await server.signIn({ displayName: 'Racer' })
  const [own, conversation, photo] = [await publishHome(user, { title: 'Terrace' }), await enquire(user, home), await picture().jpeg().toBuffer()]
  const send = (caller) => caller.post(`/conversations/${conversation.id}/messages`, { body: 'Hello', clientId: randomUUID() })
  const calls = [
    user.put(`/shortlist/${home.id}`),
    user.post('/alerts', leedsAlert({ name: 'Racer' })),
    sendPhoto(user, photo),
    user.patch(`/listings/${own.id}`, { description: 'Racer' }),
    renter.post('/conversations', { listingId: own.id, body: 'Hello', clientId: 'a' }),
    renter.post('/reports', { targetType: 'conversation', targetId: conversation.id, reason: 'other' }),
    landlord.post('/reports', { targetType: 'conversation', targetId: conversation.id, reason: 'other' }),
    renter.post('/blocks', { userId: user.id }),
    send(user),
    send(landlord),
    user.put('/me/push-token', { token: 'Racer' }),
    server.guest.post('/auth/refresh', { refreshToken: user.refreshToken }),
  ]
  const replies = await Promise.all(calls.toSpliced(place, 0, user.delete('/account').expect(204)))
  await erasingDone()

  expect(replies.filter(({ status }) => status >= 500)).toEqual([])
  expect(await collectionsHolding(['Racer', user.email])).toEqual([])
  expect(await collectionsHolding([user.id])).toEqual(['conversations', 'listings', 'messages', 'rateCounters', 'users'])
  expect(await Block.countDocuments({ blockerId: renter.id })).toBe(0)
  expect((await Message.findOne({ conversationId: conversation.id }).sort({ sentAt: -1 }).lean()).kind).toBe('system')
  expect((await server.outbox(user.email)).map(({ subject }) => subject)).toEqual(['Your Latchkey account is closed'])
})

test('a sign-in whose code was accepted just before the closing fails, and starts no new account', async () => {
  const user = await server.signIn()
  const code = await codeBroughtBy(server.dataDir, user.email, () => server.guest.post('/auth/code', { email: user.email }).expect(204))
  const judge = SignInCode.findOneAndUpdate.bind(SignInCode)
  jest.spyOn(SignInCode, 'findOneAndUpdate').mockImplementationOnce((...query) => ({
    lean: async () => {
      const verdict = await judge(...query).lean()
      await closeAndErase(user)
      return verdict
    },
  }))
  expect((await server.guest.post('/auth/verify', { email: user.email, code }).expect(401)).body.code).toBe('account_closed')
  expect(await User.exists({ email: user.email })).toBeNull()
})
