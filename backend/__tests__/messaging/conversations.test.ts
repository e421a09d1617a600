import { jest } from '@jest/globals'
import { emailKeyOf } from '@/database/secret'
import { messagingJobs } from '@/jobs/messagingJobs'
import { Mail } from '@/models/Mail'
import { SignInCode } from '@/models/SignInCode'
import { User } from '@/models/User'
import { insertHome } from '../support/records'
import { setClock, useServer } from '../support/server'
import { eventually } from '../support/waiting'
import { bodiesSeenBy, enquire, say, strangers, talking, unreadOf } from './pairs'

const server = useServer({ LATCHKEY_MESSAGES_PER_MINUTE: '12' })
afterEach(() => jest.useRealTimers())

const everyPage = async (user, path) => {
  const pages = [(await user.get(path).expect(200)).body]
  while (pages.at(-1).nextCursor) {
    pages.push((await user.get(`${path}&cursor=${pages.at(-1).nextCursor}`).expect(200)).body)
  }
  return pages.map(({ items }) => items)
}

describe('messages', () => {
  test('a clientId sent many times at once is one message, and belongs to its sender alone', async () => {
    const { landlord, renter, id } = await talking(server)
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => say(renter, id, 'Once', 'same').expect(200)))
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1)
    await say(landlord, id, 'Mine', 'same').expect(200)
    expect(await bodiesSeenBy(landlord, id)).toEqual(['Is it free?', 'Once', 'Mine'])
    expect([await unreadOf(landlord, id), await unreadOf(renter, id)]).toEqual([2, 1])
  })

  test('order holds when the clock stands still or runs backwards, by cursor and by `after`', async () => {
    const { landlord, renter, id } = await talking(server)
    setClock(Date.now() - 60_000)
    const sent = []
    for (const body of 'abcde') {
      sent.push((await say(renter, id, body).expect(200)).body)
    }
    const bodies = async (query) => (await everyPage(landlord, `/conversations/${id}/messages?limit=2${query}`)).map((page) => page.map(({ body }) => body).join())
    expect(await bodies('')).toEqual(['e,d', 'c,b', 'a,Is it free?'])
    expect(await bodies(`&after=${sent[0].id}`)).toEqual(['c,b', 'e,d'])
    expect(await bodies(`&after=${sent[4].id}`)).toEqual([''])
    await landlord.get(`/conversations/${id}/messages?after=${id}`).expect(400)
  })

  test('past the limit a new message is refused, but a replay is still acknowledged', async () => {
    const { renter, id } = await talking(server)
    await say(renter, id, 'First', 'first').expect(200)
    const replies = await Promise.all(Array.from({ length: 14 }, () => say(renter, id, 'More')))
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(11)
    expect(replies.find(({ status }) => status === 429).body.message).toMatch(/12 messages a minute/)
    await say(renter, id, 'First', 'first').expect(200)
  })

  test('a body is 1 to 2,000 characters, and nobody else can read or write', async () => {
    const { renter, id } = await talking(server)
    await say(renter, id, ' \n ').expect(400)
    await say(renter, id, 'x'.repeat(2001)).expect(400)
    await say(renter, id, '€'.repeat(2000)).expect(200)
    const stranger = await server.signIn()
    const path = `/conversations/${id}`
    await Promise.all([stranger.get(path), stranger.get(`${path}/messages`), stranger.post(`${path}/read`), say(stranger, id, 'Hello')].map((call) => call.expect(404)))
    expect((await stranger.get(path)).body.message).toContain('sign in with the address that it was sent to')
  })
})

test('the inbox merges both parts that one person plays, latest first, and narrows to a listing', async () => {
  const { landlord, renter, listingId, id: first } = await talking(server)
  const second = (await enquire(landlord, await insertHome(renter.id))).body.id
  const third = (await enquire(renter, await insertHome(landlord.id))).body.id
  await say(renter, first, 'Again').expect(200)
  const ids = async (query) => (await everyPage(landlord, `/conversations?limit=1${query}`)).flat().map(({ id }) => id)
  expect(await ids('')).toEqual([first, third, second])
  expect(await ids(`&listingId=${listingId}`)).toEqual([first])
  await landlord.get('/me/unread').expect(200, { total: 3 })
})

test('reading up to a message leaves later ones unread, and never counts backwards', async () => {
  const { landlord, renter, id } = await talking(server)
  const a = (await say(renter, id, 'a')).body
  await say(landlord, id, 'mine')
  await say(renter, id, 'b')
  const readUpTo = (query) => landlord.post(`/conversations/${id}/read${query}`).expect(204).then(() => unreadOf(landlord, id))
  expect([await readUpTo(`?upTo=${a.id}`), await readUpTo(''), await readUpTo(`?upTo=${a.id}`)]).toEqual([1, 0, 0])
  await landlord.get('/me/unread').expect(200, { total: 0 })
})

test('a block is silent: the blocker gets nothing, even after unblocking', async () => {
  const { landlord, renter, id } = await talking(server)
  await renter.post('/blocks', { userId: landlord.id })
  const before = (await renter.get('/conversations')).body
  const hidden = (await say(landlord, id, 'Unheard').expect(200)).body
  await renter.get('/conversations').expect(200, before)
  expect(before.items[0].blockedByMe).toBe(true)
  expect((await landlord.get(`/conversations/${id}`)).body).toMatchObject({ blockedByMe: false, status: 'open', lastMessage: { id: hidden.id } })
  expect((await say(renter, id, 'Refused').expect(403)).body.code).toBe('blocked_by_you')

  await renter.delete(`/blocks/${landlord.id}`).expect(204)
  await say(landlord, id, 'Unheard', hidden.clientId).expect(200)
  await say(landlord, id, 'Heard').expect(200)
  expect(await bodiesSeenBy(renter, id)).toEqual(['Is it free?', 'Heard'])
  expect(await bodiesSeenBy(landlord, id)).toEqual(['Is it free?', 'Unheard', 'Heard'])
  expect(await unreadOf(renter, id)).toBe(1)
})

test('a conversation has ended the moment the other account closes, before any job runs', async () => {
  const { landlord, renter, id } = await talking(server, { moveIn: '2027-04-01', householdSize: 3 })
  await User.updateOne({ _id: renter.id }, { status: 'closed' })
  const inbox = await landlord.get('/conversations').expect(200)
  expect(inbox.body.items).toMatchObject([{ status: 'closed', otherParty: { displayName: 'Former user' } }])
  expect((await say(landlord, id, 'Hello?').expect(409)).body.code).toBe('conversation_ended')
  const [thread] = await Promise.all([1, 2, 3].map(() => landlord.get(`/conversations/${id}/messages`).expect(200)))
  expect(thread.body.items.map(({ kind }) => kind)).toEqual(['system', 'enquiry'])
  expect(inbox.text + thread.text).not.toMatch(/2027-04-01|householdSize|Ravi/)
})

describe('email', () => {
  const noticesTo = async (user) => {
    await eventually(async () => expect(await Mail.countDocuments({ emailKey: emailKeyOf(user.email) })).toBe(0))
    return (await server.outbox(user.email)).filter(({ subject }) => !/^\d{6} /.test(subject))
  }
  const runJobAfter = async (minutes) => {
    setClock(Date.now() + minutes * 60_000)
    await Promise.all([messagingJobs[0].run(), messagingJobs[0].run()])
    jest.useRealTimers()
    await Mail.updateMany({ attempts: 0 }, { dueAt: new Date(0) })
  }

  test('an enquiry emails the landlord once, with no address, name or message', async () => {
    const { landlord, id } = await talking(server, { body: 'Secret words' })
    await runJobAfter(16)
    const mails = await noticesTo(landlord)
    expect(mails.map(({ subject }) => subject)).toEqual(['New enquiry about the 2-bed house in Headingley, Leeds'])
    expect(mails[0].text).toContain(`${server.url}/messages/${id}`)
    expect(mails[0].text + mails[0].html).not.toMatch(/Alder|LS6|Secret|Ravi/)
  })

  test('15 minutes unread emails once, and again only after reading', async () => {
    const { landlord, renter, id } = await talking(server)
    const countAfter = (minutes) => runJobAfter(minutes).then(async () => (await noticesTo(renter)).length)
    await say(landlord, id, 'Read in time')
    await renter.post(`/conversations/${id}/read`)
    expect(await countAfter(16)).toBe(0)
    await say(landlord, id, 'One')
    expect([await countAfter(13), await countAfter(16)]).toEqual([0, 1])
    await say(landlord, id, 'Two')
    expect(await countAfter(60)).toBe(1)
    await renter.post(`/conversations/${id}/read`)
    await say(landlord, id, 'Three')
    expect(await countAfter(16)).toBe(2)
  })

  test('nothing goes to someone who turned them off, or has blocked the sender', async () => {
    const { landlord, renter, listingId } = await strangers(server)
    await landlord.patch('/me', { emailMessages: false })
    const { id } = (await enquire(renter, listingId)).body
    await say(landlord, id, 'Before the block')
    await renter.post('/blocks', { userId: landlord.id })
    await runJobAfter(16)
    expect([...await noticesTo(landlord), ...await noticesTo(renter)]).toEqual([])
  })
})

test('a push token belongs to one account, is replaced on its device, and goes at sign-out', async () => {
  const [phone, other] = await Promise.all([server.signIn(), server.signIn()])
  await SignInCode.deleteMany()
  const tablet = await server.signIn({ email: phone.email })
  const tokensOf = async ({ id }) => (await User.findById(id).lean()).pushTokens.sort()
  for (const [device, token] of [[phone, 'old'], [phone, 'new'], [phone, 'new'], [tablet, 'tablet']]) {
    await device.put('/me/push-token', { token }).expect(204)
  }
  expect(await tokensOf(phone)).toEqual(['new', 'tablet'])
  await other.put('/me/push-token', { token: 'new' }).expect(204)
  await tablet.post('/auth/sign-out').expect(204)
  await phone.post('/auth/sign-out').expect(204)
  expect([await tokensOf(phone), await tokensOf(other)]).toEqual([[], ['new']])
})

test('of accounts that register one push token at the same instant, one keeps it', async () => {
  const users = await Promise.all([1, 2, 3, 4].map(() => server.signIn()))
  for (const token of ['first', 'second', 'third']) {
    await Promise.all(users.map((user) => user.put('/me/push-token', { token }).expect(204)))
    expect(await User.countDocuments({ pushTokens: token })).toBe(1)
  }
  const { queryPlanner } = await User.collection.find({ pushTokens: 'first' }).explain()
  expect(JSON.stringify(queryPlanner.winningPlan)).toContain('onePushTokenOwner')
})
