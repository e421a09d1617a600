import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import getPort from 'get-port'
import { mongo } from 'mongoose'
import { callerAt } from '../support/callers'
import { runCli, spawnServer } from '../support/processes'
import { eventually } from '../support/waiting'

let env
let server
beforeAll(async () => {
  env = { LATCHKEY_DATA_DIR: await mkdtemp(path.join(tmpdir(), 'latchkey-start-')), LATCHKEY_PORT: '0' }
  server = await spawnServer(env)
}, 180_000)
afterAll(async () => {
  await server.stop()
  await rm(env.LATCHKEY_DATA_DIR, { recursive: true })
})

const read = (name) => readFile(path.join(env.LATCHKEY_DATA_DIR, name), 'utf8')
const oneLine = (words) => ({ code: 1, output: expect.stringMatching(new RegExp(`^.*${words}.*\n$`)) })

/** Writes until the server goes, and gives a check that the last acknowledged write is still there. */
const writeUntilKilled = async (kill) => {
  const user = await server.signIn()
  const acknowledged = []
  const writing = (async () => {
    while ((await user.patch('/me', { displayName: `Name ${acknowledged.length + 1}` }).catch(() => ({}))).status === 200) {
      acknowledged.push(acknowledged.length + 1)
    }
  })()
  await eventually(() => expect(acknowledged.length).toBeGreaterThan(20))
  await kill()
  await writing
  return async () => {
    const { displayName } = (await callerAt(server.url, user.accessToken).get('/me').expect(200)).body
    // The write in flight may or may not have landed.
    expect([`Name ${acknowledged.length}`, `Name ${acknowledged.length + 1}`]).toContain(displayName)
  }
}

test('a bad setting, a taken port and a missing database each get one line', async () => {
  expect(await runCli(['start'], { ...env, LATCHKEY_PORT: 'eighty' })).toEqual(oneLine('LATCHKEY_PORT is wrong'))
  expect(await runCli(['start'], { ...env, LATCHKEY_PORT: new URL(server.url).port })).toEqual(oneLine('Port \\d+ is taken'))
  expect(await runCli(['start'], { ...env, LATCHKEY_DB_URI: `mongodb://user:hunter2@127.0.0.1:${await getPort()}` })).toEqual(oneLine('Cannot use the database (?!.*hunter2)'))
})

test('a second start on the same data folder is refused, and so is a restore', async () => {
  const refusals = await Promise.all([runCli(['start'], env), runCli(['restore', 'any', '--overwrite'], env)])
  expect(refusals).toEqual([oneLine('A server is running on the data folder'), oneLine('A server is running on the data folder')])
  await server.guest.get('/ready').expect(200)
})

test('the private database needs its password, and a command that shares it leaves it running', async () => {
  const stranger = new mongo.MongoClient(`mongodb://127.0.0.1:${JSON.parse(await read('db.json')).port}/?directConnection=true`)
  await expect(stranger.db('latchkey').collection('users').findOne().finally(() => stranger.close())).rejects.toThrow('authentication')
  expect((await runCli(['moderator', 'add', 'team@example.test'], env)).code).toBe(0)
  await server.guest.get('/ready').expect(200)
})

test('killed under writes, the server starts again by itself with every acknowledged write', async () => {
  const check = await writeUntilKilled(() => server.stop('SIGKILL'))
  server = await spawnServer(env)
  await check()
})

test('killed together with its database, it recovers, even if the database\'s port has been taken', async () => {
  const [pid, { port }] = [Number(await read('db/mongod.lock')), JSON.parse(await read('db.json'))]
  const check = await writeUntilKilled(() => Promise.all([server.stop('SIGKILL'), process.kill(pid, 'SIGKILL')]))
  const squatter = createServer((socket) => socket.destroy())
  await eventually(() => new Promise((resolve, reject) => squatter.once('error', reject).listen(port, '127.0.0.1', resolve)))
  server = await spawnServer(env)
  squatter.close()
  await check()
}, 120_000)

test('a private database that is killed alone is started again', async () => {
  const user = await server.signIn({ displayName: 'Before' })
  const pid = await read('db/mongod.lock')
  process.kill(Number(pid), 'SIGKILL')
  await eventually(async () => {
    expect(await read('db/mongod.lock')).not.toBe(pid)
    expect((await user.get('/me').expect(200)).body.displayName).toBe('Before')
  }, 90_000)
}, 120_000)

test('SIGTERM stops the server and its database cleanly', async () => {
  expect(await server.stop('SIGTERM')).toBe(0)
  expect(await read('db/mongod.lock')).toBe('')
})

test('SIGTERM to npm itself reaches the server, and npm waits for it', async () => {
  const port = await getPort()
  // The blanks keep a developer's .env from pointing this at real data.
  const own = { ...env, LATCHKEY_PORT: String(port), LATCHKEY_DEMO: 'false', LATCHKEY_DB_URI: '', LATCHKEY_PUBLIC_URL: '', LATCHKEY_SMTP_URL: '' }
  const npm = spawn('npm', ['start'], { stdio: 'ignore', env: { ...process.env, ...own } })
  const exited = once(npm, 'exit')
  await eventually(() => callerAt(`http://127.0.0.1:${port}`).get('/health').expect(200), 280_000).finally(() => npm.kill('SIGTERM'))
  await exited
  expect(await read('db/mongod.lock')).toBe('')
}, 300_000)
