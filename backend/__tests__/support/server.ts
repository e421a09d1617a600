import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { Writable } from 'node:stream'
import { jest } from '@jest/globals'
import { mongo } from 'mongoose'
import winston from 'winston'
import { applySettings, listeningUrl } from '@/config/settings'
import { logger } from '@/logger'
import { startServer } from '@/server'
import { shardCollections } from '@/setup/database/sharding'
import { callerAt, signInAt } from './callers'
import { readOutbox } from './outbox'
import { ROOMY_LIMITS } from './processes'

/** Settings for an empty database and data folder, and a way to remove both. */
export const freshInstall = async (given = {}) => {
  const env = {
    ...ROOMY_LIMITS,
    LATCHKEY_PORT: '0',
    LATCHKEY_DATA_DIR: await mkdtemp(path.join(tmpdir(), 'latchkey-data-')),
    LATCHKEY_DB_URI: process.env.TEST_DB_URI.replace(/^([^/]+\/\/[^/]+)\/?[^?]*/, `$1/test-${randomUUID().slice(0, 8)}`),
    ...given,
  }
  const remove = async () => {
    const client = new mongo.MongoClient(env.LATCHKEY_DB_URI)
    await client.db().dropDatabase().finally(() => client.close())
    await rm(env.LATCHKEY_DATA_DIR, { recursive: true, force: true })
  }
  return { env, remove }
}

/**
 * Runs the whole server in this process for one test file, on a database of its own.
 * `given` is extra settings, or a function that gives them. Jobs run only if asked for, so tests call `job.run()` themselves.
 */
export const useServer = (given = {}, { schedule = false } = {}) => {
  const server = {
    url: '',
    dataDir: '',
    env: {},
    /** Every line logged so far. */
    logs: [],
    guest: callerAt(''),
    signIn: (who?) => signInAt(server, who),
    outbox: (to?) => readOutbox(server.dataDir, to),
  }
  const { write } = process.stdout
  let running
  let install

  beforeAll(async () => {
    install = await freshInstall(typeof given === 'function' ? await given() : given)
    applySettings(install.env)
    const stream = new Writable({ write: (line, _encoding, done) => done(void server.logs.push(String(line))) })
    logger.clear().add(new winston.transports.Stream({ stream })).add(new winston.transports.Console({ level: 'error' })).level = 'http'
    // Not a Jest mock, since a test that restores its own mocks would undo it.
    process.stdout.write = (chunk, ...rest) => String(chunk).startsWith('Mail to ') || write.call(process.stdout, chunk, ...rest)
    running = await startServer({ schedule })
    if (process.env.TEST_SHARDED) {
      await shardCollections()
    }
    Object.assign(server, { url: listeningUrl(), dataDir: install.env.LATCHKEY_DATA_DIR, env: install.env, guest: callerAt(listeningUrl()) })
  }, 180_000)

  afterAll(async () => {
    await running?.stop()
    await install?.remove()
    process.stdout.write = write
  })
  return server
}

/** Moves `Date` alone, so that timers and the database's connections carry on as normal. Undo it with `jest.useRealTimers()`. */
export const setClock = (now) => jest.useFakeTimers({
  now: new Date(now),
  doNotFake: ['hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'setInterval', 'clearInterval', 'setTimeout', 'clearTimeout'],
})
