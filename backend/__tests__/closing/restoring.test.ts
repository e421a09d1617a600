import path from 'node:path'
import { mongo } from 'mongoose'
import { callerAt } from '../support/callers'
import { runCli, spawnServer } from '../support/processes'
import { freshInstall } from '../support/server'
import { eventually } from '../support/waiting'
import { busyUser, neighbours } from './lives'
import { collectionsHolding } from './traces'

let install, client, db, others, leaver

const backup = (name) => path.join(install.env.LATCHKEY_DATA_DIR, name)
const restore = (name) => runCli(['restore', backup(name), '--overwrite'], install.env)
const tracesLeft = () => collectionsHolding(['Quillfeather', 'LS6 1AN'], db)

beforeAll(async () => {
  install = await freshInstall()
  client = new mongo.MongoClient(install.env.LATCHKEY_DB_URI)
  db = client.db()
  const server = await spawnServer(install.env)
  others = await neighbours(server)
  expect((await runCli(['backup', backup('before-joining')], install.env)).code).toBe(0)
  leaver = await busyUser(server, others, 'Quillfeather', 'instant')
  expect((await runCli(['backup', backup('before-closing')], install.env)).code).toBe(0)
  await leaver.delete('/account').expect(204)
  await eventually(async () => expect(await db.collection('closures').countDocuments()).toBe(0))
  await server.stop()
}, 180_000)
afterAll(() => client.close().then(() => install.remove()))

test('an account that closed after the backup was taken is closed and erased again, with no mail', async () => {
  expect(await restore('before-closing')).toEqual({ code: 0, output: expect.stringContaining('Accounts closed again: 1.') })
  expect(await tracesLeft()).toEqual([])
  expect(await db.collection('savedSearches').countDocuments()).toBe(0)

  const server = await spawnServer(install.env)
  const [own, conversation] = await Promise.all([
    callerAt(server.url, leaver.accessToken).get('/me'),
    callerAt(server.url, others.renter.accessToken).get(`/conversations/${leaver.asLandlord.id}`),
  ])
  await server.stop()
  expect(own.body.code).toBe('account_closed')
  expect(conversation.body).toMatchObject({ status: 'closed', otherParty: { displayName: 'Former user' } })
  expect(server.output()).not.toContain(leaver.email)
})

test('the closing is remembered through a backup from before the account existed', async () => {
  expect((await restore('before-joining')).code).toBe(0)
  expect((await restore('before-closing')).code).toBe(0)
  expect(await tracesLeft()).toEqual([])
})

test('and through a restore that failed after emptying the database', async () => {
  await db.command({ collMod: 'users', validator: { never: { $exists: true } } })
  expect((await restore('before-closing')).code).toBe(1)
  expect(await db.collection('users').countDocuments()).toBe(0)
  await db.command({ collMod: 'users', validator: {} })
  expect((await restore('before-closing')).code).toBe(0)
  expect(await tracesLeft()).toEqual([])
})
