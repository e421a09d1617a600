import { jest } from '@jest/globals'
import { createStore } from 'zustand'
import { connect } from '../../src/messaging/connection'
import { createFakeSockets } from '../../src/messaging/fakeSocket'
import { createSendQueue } from '../../src/messaging/sendQueue'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms)

const start = async (options = {}) => {
  const server = createFakeSockets()
  const open = jest.fn(server.open)
  const connection = connect({ open, token: () => 'token', onRefused: async () => undefined, onReady: () => queue.flush(), onFrame: () => undefined, ...options })
  const store = createStore(() => ({ queued: [] }))
  const onVerdict = jest.fn()
  const queue = createSendQueue({ store, canSend: () => true, deliver: connection.send, onVerdict })
  await pass()
  return {
    server,
    open,
    connection,
    queue,
    store,
    onVerdict,
    agree: server.answer,
    write: (body, conversationId = 'one') => {
      queue.add({ conversationId, body, clientId: body })
      return pass()
    },
    bodiesSent: () => server.sent.flatMap(({ data }) => data?.body ?? []),
  }
}

test('A is sent as the line drops, then B: on reconnecting and retrying, B never goes ahead of A', async () => {
  const { server, queue, store, agree, write, bodiesSent } = await start()
  server.answer = () => undefined
  await write('A')
  server.drop()
  await write('B')
  server.answer = agree
  queue.retry('one')
  await pass(2_000)
  expect(bodiesSent()).toEqual(['A', 'A', 'B'])
  expect(store.getState().queued).toEqual([])
})

test('a refusal holds back its own conversation alone, until a retry', async () => {
  const { server, queue, store, agree, write, bodiesSent } = await start()
  server.answer = () => undefined
  await write('A')
  await write('B')
  server.answer = agree
  server.emit({ type: 'message.status', data: { clientId: 'A', status: 'failed', code: 'too_often', message: 'Too many.' } })
  await write('Elsewhere', 'two')
  await pass(60_000)
  expect(store.getState().queued.map(({ body, failure }) => [body, failure])).toEqual([['A', 'Too many.'], ['B', 'Too many.']])
  queue.retry('one')
  await pass()
  expect(bodiesSent()).toEqual(['A', 'Elsewhere', 'A', 'B'])
})

test('a verdict that comes after signing out is dropped', async () => {
  const { server, store, write, onVerdict } = await start()
  server.answer = () => undefined
  await write('A')
  store.setState({ queued: [] })
  server.emit({ type: 'message.status', data: { clientId: 'A', status: 'sent', id: 'id', sentAt: '' } })
  await pass()
  expect(onVerdict).not.toHaveBeenCalled()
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
