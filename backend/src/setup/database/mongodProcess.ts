import { spawn, type ChildProcess } from 'node:child_process'
import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { mongo } from 'mongoose'
import pRetry, { AbortError } from 'p-retry'
import { OperatorError } from '@/errors'
import { findMongod } from './mongodBinary'

/** How to reach a private database. It is kept in the data folder, readable only by its owner. */
export interface Access { port: number, password: string }

const NAME = 'latchkey'
const AUTHENTICATION_FAILED = 18
const PATIENTLY = { retries: 1_200, factor: 1, minTimeout: 50 }

export const uriOf = ({ port, password }: Access): string => `mongodb://${NAME}:${password}@127.0.0.1:${port}/${NAME}?authSource=admin&directConnection=true`

/** Runs admin commands over a connection of their own. */
export const asAdmin = async <Result>(uri: string, work: (admin: mongo.Db) => Promise<Result>): Promise<Result> => {
  const client = new mongo.MongoClient(uri, { serverSelectionTimeoutMS: 300, minHeartbeatFrequencyMS: 50 })
  try {
    return await work(client.db('admin'))
  } finally {
    await client.close()
  }
}

const untilPrimary = (admin: mongo.Db): Promise<void> => pRetry(async () => {
  if (!(await admin.command({ hello: 1 })).isWritablePrimary) {
    throw new Error('The database is not primary yet.')
  }
}, PATIENTLY)

/** Forms the one-member replica set, or moves it to a new port, and makes its user. Each step is safe to repeat after a crash. */
const configure = async (access: Access): Promise<void> => {
  const config = { _id: NAME, version: 1, members: [{ _id: 0, host: `127.0.0.1:${access.port}` }] }
  try {
    await asAdmin(uriOf(access), async (admin) => {
      const current = (await admin.command({ replSetGetConfig: 1 })).config
      if (current.members[0].host !== config.members[0]?.host) {
        await admin.command({ replSetReconfig: { ...config, version: current.version + 1 }, force: true })
      }
      await untilPrimary(admin)
    })
  } catch (error) {
    if ((error as mongo.MongoError).code !== AUTHENTICATION_FAILED) {
      throw error
    }
    // Until a first user exists, MongoDB lets a local connection make one.
    await asAdmin(`mongodb://127.0.0.1:${access.port}/?directConnection=true`, async (admin) => {
      if (!(await admin.command({ hello: 1 })).setName) {
        await admin.command({ replSetInitiate: config })
      }
      await untilPrimary(admin)
      await admin.command({ createUser: NAME, pwd: access.password, roles: ['root'] })
    })
  }
}

/** Starts a password-protected `mongod` on loopback, with its data under `folder`, and waits until it takes writes. */
export const launchMongod = async (folder: string, access: Access): Promise<ChildProcess> => {
  const [dbPath, keyFile, logFile] = ['db', 'db.key', 'db.log'].map((name) => path.join(folder, name)) as [string, string, string]
  await mkdir(dbPath, { recursive: true })
  await writeFile(keyFile, access.password, { mode: 0o600 })
  const child = spawn(await findMongod(), [
    '--dbpath',
    dbPath,
    '--logpath',
    logFile,
    '--logappend',
    '--quiet',
    '--bind_ip',
    '127.0.0.1',
    '--port',
    String(access.port),
    '--replSet',
    NAME,
    '--keyFile',
    keyFile,
    '--oplogSize',
    '256',
    // A server that is killed leaves its open transactions holding their records for this long.
    '--setParameter',
    'transactionLifetimeLimitSeconds=20',
    // Its log of slow queries would quote users' data.
    '--slowOpSampleRate',
    '0',
    '--slowms',
    '2147483647',
    ...process.platform === 'win32' ? [] : ['--nounixsocket'],
  // Its own process group, so that Ctrl-C does not stop it under requests that are still finishing.
  ], { stdio: 'ignore', detached: true, windowsHide: true })
  child.unref()

  await pRetry(() => child.exitCode === null && child.signalCode === null ? configure(access) : Promise.reject(new AbortError('It stopped.')), { ...PATIENTLY, maxRetryTime: 120_000 })
    .catch((error: Error) => {
      child.kill()
      throw new OperatorError(`The private database did not start. ${error.message} Its log is ${logFile}.`)
    })
  return child
}
