import { mongo, Types } from 'mongoose'
import { callerAt } from '../support/callers'
import { readOutbox } from '../support/outbox'
import { spawnServer } from '../support/processes'
import { freshInstall } from '../support/server'
import { socketFor } from '../support/socket'
import { eventually } from '../support/waiting'
import { startRelay } from './databaseRelay'
import { busyUser, neighbours } from './lives'
import { collectionsHolding } from './traces'

let install, client, db, relay, server

beforeAll(async () => {
  install = await freshInstall({ LATCHKEY_ENQUIRIES_PER_HOUR: '1000', LATCHKEY_ENQUIRIES_PER_DAY: '1000' })
  client = new mongo.MongoClient(install.env.LATCHKEY_DB_URI)
  db = client.db()
  relay = await startRelay(install.env.LATCHKEY_DB_URI)
  server = await spawnServer({ ...install.env, LATCHKEY_DB_URI: relay.uri })
}, 180_000)

afterAll(async () => {
  await server?.stop('SIGKILL')
  relay?.stop()
  await client?.close()
  await install?.remove()
})

const isEmpty = (collection, filter = {}) => eventually(async () => expect(await db.collection(collection).countDocuments(filter)).toBe(0), 60_000)

const dataOf = async (user) => {
  const { about: _about, exportedAt: _at, ...data } = (await callerAt(server.url, user.accessToken).get('/me/export').expect(200)).body
  return data
}

/** Starts one closing after another, each stopped one write later than the last, until one gets to the end. */
const stopAtEveryStep = async () => {
  // So that the closings' writes are the only ones counted.
  await db.collection('jobs').updateMany({}, { $set: { disabled: true } })
  const others = await neighbours(server)
  const stopped = []
  for (let step = 1; ; step++) {
    const mark = `Crash${step}x`
    const user = await busyUser(server, others, mark)
    const data = await dataOf(user)
    await isEmpty('mail')
    const held = relay.holdWrite(step)
    const finished = user.delete('/account').then(() => isEmpty('closures', { _id: new Types.ObjectId(user.id) })).catch(() => undefined)
    const command = await Promise.race([held, finished])
    if (!command) {
      return stopped
    }
    stopped.push({ user, mark, data, command })
  }
}

test('killed at any step, an account is wholly open or wholly closed after the restart, and the erasing finishes', async () => {
  const stopped = await stopAtEveryStep()
  await server.stop('SIGKILL')
  // MongoDB would abort the dead server's transactions by itself, but only after a minute.
  await client.db('admin').command({ killSessions: stopped.map(({ command }) => command.lsid) })
  await db.collection('jobs').updateMany({}, { $unset: { disabled: 1 } })
  server = await spawnServer(install.env)
  await isEmpty('closures')
  await isEmpty('mail')

  const commit = stopped.findIndex(({ command }) => command.commitTransaction)
  const [open, closed] = [stopped.slice(0, commit + 1), stopped.slice(commit + 1)]
  expect(open.length).toBeGreaterThan(5)
  expect(closed.at(-1).command.delete).toBe('closures')

  const confirmations = async ({ email }) => (await readOutbox(server.dataDir, email)).map(({ subject }) => subject.endsWith('account is closed'))
  for (const { user, data } of open) {
    expect(await dataOf(user)).toEqual(data)
    expect(await confirmations(user)).not.toContain(true)
  }
  expect(await collectionsHolding(closed.flatMap(({ user, mark }) => [mark, user.own.photos[0].url]), db)).toEqual([])
  for (const { user } of closed) {
    expect((await callerAt(server.url, user.accessToken).get('/me').expect(401)).body.code).toBe('account_closed')
    expect(await confirmations(user)).toEqual([true])
    expect(await db.collection('messages').countDocuments({ senderId: new Types.ObjectId(user.id), kind: 'system' })).toBe(2)
  }
}, 300_000)

test('closing on one node shuts a socket on another, and that device can neither send nor sign back in', async () => {
  const other = await spawnServer(install.env)
  try {
    const laptop = await busyUser(server, await neighbours(server), 'Elsewhere')
    const phone = await other.signIn({ email: laptop.email })
    const socket = await socketFor(other.url, phone)
    await laptop.delete('/account').expect(204)
    socket.send('message.send', { conversationId: laptop.asRenter.id, body: 'Too late', clientId: 'late' })

    expect((await socket.closed).code).toBe(4401)
    await phone.get('/me').expect(401)
    await other.guest.post('/auth/refresh', { refreshToken: phone.refreshToken }).expect(401)
    await isEmpty('closures')
    expect(await collectionsHolding(['Too late', 'Elsewhere'], db)).toEqual([])
  } finally {
    await other.stop()
  }
}, 180_000)
