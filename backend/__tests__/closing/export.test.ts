import { once } from 'node:events'
import { get } from 'node:http'
import { Types } from 'mongoose'
import { Message } from '@/models/Message'
import { useServer } from '../support/server'
import { busyUser, enquire, neighbours, say } from './lives'

const server = useServer()

const fillThread = (conversation, count, body = (n) => `Message ${n}`) => Message.collection.insertMany(Array.from({ length: count }, (_, n) => ({
  conversationId: new Types.ObjectId(conversation.id),
  senderId: new Types.ObjectId(conversation.landlordId),
  audience: [conversation.landlordId, conversation.renterId].map((id) => new Types.ObjectId(id)),
  kind: 'text',
  body: body(n),
  clientId: `filler-${n}`,
  sentAt: new Date(Date.now() + 1_000 + n),
})))

test('it is one indented file with all that is theirs, and nothing that is not', async () => {
  const others = await neighbours(server)
  const user = await busyUser(server, others)
  await say(others.renter, user.asLandlord, 'Sent across the block.')
  const { text, body, headers } = await user.get('/me/export').expect(200).expect('Content-Type', /^application\/json/)

  expect(headers['content-disposition']).toMatch(/^attachment; filename=latchkey-data-\d{4}-\d\d-\d\d\.json$/)
  expect(text).toBe(`${JSON.stringify(body, null, 2)}\n`)
  expect(body).toMatchObject({
    profile: { id: user.id, email: user.email, displayName: 'Maya Quillfeather' },
    devices: [{ current: true }],
    shortlist: [{ home: { id: others.home.id } }],
    alerts: [{ name: 'Quillfeather search' }],
    blocks: [{ blockedId: others.renter.id, displayName: 'Rory Renter' }],
    reports: [{ details: 'The rent looks wrong.' }],
    listings: [{ status: 'live', addressFull: '12 Quillfeatherton Road, Leeds', postcode: 'LS6 1AN' }, { status: 'draft' }],
    conversations: [{ role: 'renter', otherParty: { displayName: 'Lena Landlord' } }, { role: 'landlord' }],
  })
  expect(body.messages.filter(({ conversationId }) => conversationId === user.asRenter.id)).toMatchObject([
    { answers: [{ value: 'At Quillfeather Ltd' }], moveIn: '2031-07-19' },
    { body: 'Nobody but Quillfeather ever sees this.' },
  ])
  expect(body.messages).toHaveLength(4)
  for (const secret of [others.landlord.email, others.renter.email, 'Birch Lane', 'Sent across the block', 'emailKey', 'audience', 'subjectKey']) {
    expect(text).not.toContain(secret)
  }
})

test('a long history comes whole and in order, whatever its text holds', async () => {
  const { renter, home } = await neighbours(server)
  const body = (n) => `${n} "quoted" \\ \n ]}, 🏠 \u2028`
  await fillThread(await enquire(renter, home), 1_001, body)
  const { messages } = (await renter.get('/me/export').expect(200)).body
  expect(messages.slice(1).map((message) => message.body)).toEqual(Array.from({ length: 1_001 }, (_, n) => body(n)))
})

test('a download that the closing overtakes breaks off, and does not pass for whole', async () => {
  const { renter, home } = await neighbours(server)
  // More than the sockets' buffers hold, so the server is still writing while nothing is read.
  await fillThread(await enquire(renter, home), 12_000, () => 'x'.repeat(2_000))
  const [download] = await once(get(`${server.url}/api/me/export`, { headers: { authorization: `Bearer ${renter.accessToken}` } }), 'response')
  await renter.delete('/account').expect(204)
  await expect(download.toArray()).rejects.toThrow('aborted')
})
