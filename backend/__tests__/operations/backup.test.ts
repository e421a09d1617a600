import { readFile, stat, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { gzipSync } from 'node:zlib'
import { mongo } from 'mongoose'
import supertest from 'supertest'
import { callerAt } from '../support/callers'
import { runCli, spawnServer } from '../support/processes'
import { publishHome } from '../support/publishing'
import { freshInstall } from '../support/server'

let source, target, file, renter, home, photo

const inDatabase = async ({ env }, work) => {
  const client = new mongo.MongoClient(env.LATCHKEY_DB_URI)
  return work(client.db()).finally(() => client.close())
}

/** Every record as its exact bytes, by collection. */
const contents = (install) => inDatabase(install, async (db) => Object.fromEntries((await Promise.all((await db.collections()).map(async (collection) =>
  [collection.collectionName, (await collection.find({}, { raw: true }).toArray()).map((bytes) => Buffer.from(bytes).toString('base64')).sort()]))).filter(([, records]) => records.length > 0)))

beforeAll(async () => {
  [source, target] = await Promise.all([freshInstall(), freshInstall()])
  file = path.join(source.env.LATCHKEY_DATA_DIR, 'backup.gz')
  const server = await spawnServer(source.env)
  home = await publishHome(await server.signIn())
  photo = (await supertest(server.url).get(home.photos[0].url).expect(200)).body
  renter = await server.signIn()
  await renter.post('/conversations', { listingId: home.id, body: 'Is it\tfree? 🏠', answers: [], clientId: 'first' }).expect(200)

  expect((await runCli(['backup', `${file}.running`], source.env)).code).toBe(0)
  expect(await runCli(['restore', `${file}.running`, '--overwrite'], source.env)).toEqual({ code: 1, output: expect.stringContaining('A server is running') })
  await server.stop()
  expect((await runCli(['backup', file], source.env)).code).toBe(0)
}, 180_000)
afterAll(() => Promise.all([source.remove(), target.remove()]))

test('a backup is private to its owner, and never replaces a file', async () => {
  expect((await stat(file)).mode & 0o777).toBe(0o600)
  expect(await runCli(['backup', file], source.env)).toEqual({ code: 1, output: expect.stringContaining('exists already') })
})

test('a restore gives back every record and photo, and sessions carry on', async () => {
  expect((await runCli(['restore', file], target.env)).code).toBe(0)
  expect(await contents(target)).toEqual(await contents(source))
  const server = await spawnServer(target.env)
  const [seen, served, found] = await Promise.all([
    callerAt(server.url, renter.accessToken).get(`/listings/${home.id}`),
    supertest(server.url).get(home.photos[0].url),
    server.guest.get('/listings?q=Leeds&radius=5'),
  ])
  await server.stop()
  expect([seen.body.addressFull, served.body, found.body.count]).toEqual([home.addressFull, photo, 1])
})

test('data is not overwritten unasked, nor by a file that is cut off, wrong, missing or too new', async () => {
  const before = await contents(target)
  const bytes = await readFile(file)
  await writeFile(`${file}.cut`, bytes.subarray(0, bytes.length - 30))
  await writeFile(`${file}.text`, 'Not a backup')
  await writeFile(`${file}.newer`, gzipSync('{"format":"latchkey-backup-1","migrations":["999-later"]}\n{"records":0}\n'))
  const tries = [[[file], '--overwrite'], ...[['cut', 'not a whole backup'], ['text', 'not a whole backup'], ['absent', 'ENOENT'], ['newer', 'newer release']].map(([ending, cause]) => [[`${file}.${ending}`, '--overwrite'], cause])]
  for (const [words, cause] of tries) {
    expect(await runCli(['restore', ...words], target.env)).toEqual({ code: 1, output: expect.stringContaining(cause) })
  }
  expect(await contents(target)).toEqual(before)
})

test('no server starts on a restore that was cut short, and restoring again mends it', async () => {
  await inDatabase(target, (db) => db.collection('restoring').insertOne({}))
  expect(await runCli(['start'], target.env)).toEqual({ code: 1, output: expect.stringContaining('did not finish') })
  expect((await runCli(['restore', file, '--overwrite'], target.env)).code).toBe(0)
  expect(await contents(target)).toEqual(await contents(source))
})
