import { callerAt } from '../support/callers'
import { spawnServer } from '../support/processes'
import { insertHome } from '../support/records'
import { useServer } from '../support/server'
import { socketFor } from '../support/socket'
import { enquire, strangers, talking } from './pairs'

const here = useServer({ LATCHKEY_ENQUIRIES_PER_HOUR: '4' })
let there
beforeAll(async () => there = await spawnServer(here.env), 180_000)
afterAll(() => there.stop())

test('messages written on two nodes at once reach both, once and in one order', async () => {
  const { landlord, renter, id } = await talking(here)
  const sockets = await Promise.all([socketFor(here.url, renter), socketFor(there.url, landlord)])
  await Promise.all(sockets.flatMap((socket, node) => [0, 1, 2, 3, 4, 5].map((index) => socket.say(id, `${node}.${index}`))))
  const stored = (await renter.get(`/conversations/${id}/messages`)).body.items.filter(({ kind }) => kind === 'text').reverse()
  expect(stored.map(({ body }) => body).filter((body) => body.startsWith('1.'))).toEqual(['1.0', '1.1', '1.2', '1.3', '1.4', '1.5'])
  for (const socket of sockets) {
    await socket.hear('message.new', (message) => message.id === stored[11].id)
    expect(socket.heard('message.new').filter(({ kind }) => kind === 'text')).toEqual(stored)
  }
  await sockets[1].hear('unread.update', ({ total }) => total === 7)
})

test('the enquiry limit is shared', async () => {
  const { landlord, renter } = await strangers(here)
  const homes = await Promise.all(Array.from({ length: 10 }, () => insertHome(landlord.id)))
  const replies = await Promise.all(homes.map((id, index) => enquire(index % 2 ? renter : callerAt(there.url, renter.accessToken), id)))
  expect(replies.map(({ status }) => status).sort()).toEqual([...Array(4).fill(200), ...Array(6).fill(429)])
})

test('closing an account on one node closes its socket on the other', async () => {
  const user = await here.signIn()
  const socket = await socketFor(there.url, user)
  await user.delete('/account').expect(204)
  expect((await socket.closed).code).toBe(4401)
})

test('a node that stops tells its sockets to reconnect, and is not held up by one that never answers', async () => {
  const user = await here.signIn()
  const [polite, stuck] = await Promise.all([socketFor(there.url, user), socketFor(there.url, user)])
  stuck.raw.pause()
  expect(await there.stop()).toBe(0)
  expect((await polite.closed).code).toBe(1012)
  stuck.close()
})
