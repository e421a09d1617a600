import { jest } from '@jest/globals'
import { connect } from '../../src/messaging/connection'
import { createFakeSockets } from '../../src/messaging/fakeSocket'
import { createSendQueue } from '../../src/messaging/sendQueue'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms)

const newShelf = () => {
  const shelf = { items: [], read: async () => shelf.items, write: async (items) => void (shelf.items = items) }
  return shelf
}

const start = async (options = {}, shelf = newShelf()) => {
  const server = createFakeSockets()
  const open = jest.fn(server.open)
  const connection = connect({ open, token: () => 'token', onRefused: async () => undefined, onReady: () => queue.flush(), onFrame: () => undefined, ...options })
  const queue = createSendQueue({ shelf, deliver: connection.send, onVerdict: () => undefined })
  await pass()
  return {
    server,
    open,
    connection,
    queue,
    agree: server.answer,
    write: (body, conversationId = 'one') => queue.add({ conversationId, body, clientId: body }).then(() => pass()),
    bodiesSent: () => server.sent.flatMap(({ data }) => data?.body ?? []),
  }
}

test('A is sent as the line drops, then B: on reconnecting and retrying, B never goes ahead of A', async () => {
  const { server, queue, agree, write, bodiesSent } = await start()
  server.answer = () => undefined
  await write('A')
  server.drop()
  await write('B')
  server.answer = agree
  queue.retry('one')
  await pass(2_000)
  expect(bodiesSent()).toEqual(['A', 'A', 'B'])
  expect(queue.store.getState()).toEqual([])
})

test('a refusal holds back its own conversation alone, until a retry', async () => {
  const { server, queue, agree, write, bodiesSent } = await start()
  server.answer = () => undefined
  await write('A')
  await write('B')
  server.answer = agree
  server.emit({ type: 'message.status', data: { clientId: 'A', status: 'failed', code: 'too_often', message: 'Too many.' } })
  await write('Elsewhere', 'two')
  await pass(60_000)
  expect(queue.store.getState().map(({ body, failure }) => [body, failure])).toEqual([['A', 'Too many.'], ['B', 'Too many.']])
  queue.retry('one')
  await pass()
  expect(bodiesSent()).toEqual(['A', 'Elsewhere', 'A', 'B'])
})

test('two tabs keep each other\'s messages, and the next start sends them', async () => {
  const shelf = newShelf()
  const tabs = [await start({}, shelf), await start({}, shelf)]
  for (const [index, { connection, queue, write }] of tabs.entries()) {
    connection.stop()
    await write(`Tab ${index}`)
    queue.stop()
  }
  expect((await start({}, shelf)).bodiesSent()).toEqual(['Tab 0', 'Tab 1'])
  expect(shelf.items).toEqual([])
})

test('a line that goes silent is redialled less and less often, and at once on waking', async () => {
  const { server, open, connection, agree } = await start()
  server.answer = () => undefined
  await pass(40_000)
  expect(connection.isReady()).toBe(false)
  await pass(10 * 60_000)
  expect(open.mock.calls.length).toBeLessThan(40)
  server.drop()
  server.answer = agree
  connection.wake()
  await pass()
  expect(connection.isReady()).toBe(true)
})

test('a refused token is renewed before the next try, and a stopped connection stays shut', async () => {
  let token = 'old'
  const { server, open, connection } = await start({ token: () => token, onRefused: async () => token = 'new' })
  server.drop(4401, 'token_expired')
  await pass(1_000)
  expect(server.sent.map(({ data }) => data.token)).toEqual(['old', 'new'])
  server.drop(4401, 'session_ended')
  connection.stop()
  await pass(60_000)
  expect(open).toHaveBeenCalledTimes(2)
})
