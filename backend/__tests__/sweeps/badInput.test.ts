import pLimit from 'p-limit'
import { routes } from '@latchkey/contract/routes/table'
import { useServer } from '../support/server'
import { badBodies, badQueries } from './mutations'
import { requestsFor, ROUTE_KEYS, send } from './requests'
import { takeSnapshot } from './snapshot'
import { buildWorld, settled } from './world'

const server = useServer()
let world
let snapshot

beforeAll(async () => {
  world = await buildWorld(server)
  snapshot = await takeSnapshot(server.env.LATCHKEY_DB_URI)
}, 300_000)

afterAll(() => snapshot?.close())

const attempt = async (caller, request) => {
  const reply = await send(caller, request)
  if (request.method !== 'GET' && reply.status < 400) {
    await settled()
    await snapshot.restore()
  }
  return reply
}

/** A request that the route accepts, and a way to make it again with something changed. */
const acceptedRequest = async (key) => {
  for (const name of ['stranger', 'contact', 'owner', 'moderator']) {
    for (const request of await requestsFor(key, world)) {
      if ((await attempt(world.people[name], request)).status < 300) {
        return { request, sendWith: (change) => attempt(world.people[name], { ...request, ...change }) }
      }
    }
  }
  throw new Error(`Nobody can call ${key}. Give it an example in requests.ts.`)
}

const namesCause = ({ status, text }, [name = 'body']) => {
  const { message, fields = {} } = status === 400 ? JSON.parse(text) : {}
  return Boolean(message) && Object.keys(fields).some((path) => path.split('.')[0] === name)
}

const takesInput = (key) => key.includes(':') || ['body', 'query', 'upload'].some((part) => routes[key][part])

test.each(ROUTE_KEYS.filter(takesInput))('%s refuses bad input, naming the cause', async (key) => {
  const { body, query, upload } = routes[key]
  const { request, sendWith } = await acceptedRequest(key)
  const faults = []
  const check = async (what, change, isRight) => {
    const reply = await sendWith(change)
    if (!isRight(reply)) {
      faults.push(`${what} gave ${reply.status} ${reply.text.slice(0, 120)}`)
    }
  }

  const inputs = [...body ? badBodies(body, request.body) : [], ...query ? badQueries(query, request.query) : []]
  const judge = ({ change, why, field, mayPass }) => check(`${field.join('.')}: ${why}`, change, (reply) => mayPass ? reply.status < 500 : namesCause(reply, field))
  // Those that may write go one at a time, so that each meets the same world.
  const mayWrite = ({ mayPass }) => mayPass && request.method !== 'GET'
  await pLimit(8).map(inputs.filter((input) => !mayWrite(input)), judge)
  await pLimit(1).map(inputs.filter(mayWrite), judge)
  for (const name of Object.keys(request.params)) {
    for (const value of ['nonsense', '-1', '\0', '9'.repeat(2_000)]) {
      await check(`the parameter ${name} as ${value.slice(0, 10)}`, { params: { ...request.params, [name]: value } }, ({ status }) => status === 404 || status === 400)
    }
    await check(`an unknown ${name}`, { params: { ...request.params, [name]: 'f'.repeat(24) } }, ({ status }) => status < 500)
  }
  if (body) {
    await check('no body', { body: undefined }, (reply) => namesCause(reply, []))
    await check('broken JSON', { body: '{"a":' }, (reply) => namesCause(reply, []))
    await check('deep nesting', { body: `${'['.repeat(50_000)}${']'.repeat(50_000)}` }, (reply) => namesCause(reply, []))
    await check('an oversized body', { body: { filler: 'x'.repeat(300_000) } }, ({ status, text }) => status === 413 && text.includes('256'))
  }
  if (upload) {
    await check('no file', { upload: undefined }, (reply) => namesCause(reply, [upload]))
    await check('another field', { upload: { ...request.upload, field: 'other' } }, (reply) => namesCause(reply, [upload]))
    await check('a file that is no picture', { upload: { field: upload, bytes: Buffer.from('plain text') } }, (reply) => namesCause(reply, [upload]))
  }
  expect(faults).toEqual([])
}, 180_000)
