import { setTimeout as sleep } from 'node:timers/promises'
import fc from 'fast-check'
import { WebSocket } from 'ws'
import { createStore } from 'zustand'
import { connect } from '@latchkey/client/messaging/connection'
import { createSendQueue } from '@latchkey/client/messaging/sendQueue'
import { withLatestPage, withMessages, withOlderPage } from '@latchkey/client/messaging/thread'
import { useServer } from '../support/server'
import { eventually } from '../support/waiting'
import { bodiesSeenBy, talking, unreadOf } from './pairs'

const server = useServer({ LATCHKEY_MESSAGES_PER_MINUTE: '100000' })

/** A phone running the real client's socket, queue and thread, on a network that fails as it is told to. */
const device = (user, id, name) => {
  let written = 0
  let line
  let caughtUp = Promise.resolve()
  const mishaps = []
  const page = async (query = '') => (await user.get(`/conversations/${id}/messages?limit=3${query}`).expect(200)).body

  const open = () => {
    const raw = line = new WebSocket(`${server.url.replace('http', 'ws')}/ws`).on('error', () => undefined)
    let deaf = false
    const socket = {
      close: () => raw.terminate(),
      send: (text) => {
        const mishap = text.includes('message.send') && mishaps.shift()
        if (mishap === 'lost') {
          return raw.terminate()
        }
        deaf ||= mishap === 'unacknowledged'
        raw.send(text, () => mishap === 'cut' && raw.terminate())
        if (mishap === 'doubled') {
          raw.send(text)
        }
      },
    }
    raw.on('open', () => socket.onopen?.())
    raw.on('message', (data) => deaf ? String(data).includes('message.status') && raw.terminate() : socket.onmessage?.({ data }))
    raw.on('close', (code) => socket.onclose?.({ code, reason: '' }))
    return socket
  }

  const boot = (queued = []) => {
    const store = createStore(() => ({ queued }))
    const backoff = () => 1
    const connection = connect({
      open,
      backoff,
      token: () => user.accessToken,
      onRefused: async () => undefined,
      onReady: () => {
        queue.flush()
        caughtUp = caughtUp.then(() => page()).then((latest) => phone.thread = withLatestPage(phone.thread, latest))
      },
      onFrame: ({ type, data }) => {
        if (type === 'message.new') {
          phone.thread = withMessages(phone.thread, [data])
        }
      },
    })
    const queue = createSendQueue({ store, backoff, canSend: connection.isReady, deliver: connection.send, onVerdict: () => undefined })
    return { connection, queue, store }
  }

  const phone = {
    user,
    thread: { messages: [], olderCursor: null, completeTo: '' },
    app: boot(),
    write: (mishap) => {
      mishaps.push(mishap)
      const body = `${name}${written++}`
      phone.app.queue.add({ conversationId: id, body, clientId: body })
      return body
    },
    drop: () => line.terminate(),
    stop: () => phone.app.connection.stop(),
    kill: () => {
      phone.stop()
      phone.app = boot(phone.app.store.getState().queued)
    },
    drained: () => eventually(() => expect(phone.app.store.getState().queued).toEqual([])),
    /** What the user sees on scrolling to the top. */
    shown: async () => {
      await caughtUp
      for (let cursor = phone.thread.olderCursor; cursor; cursor = phone.thread.olderCursor) {
        const older = await page(`&cursor=${cursor}`)
        phone.thread = withOlderPage(phone.thread, cursor, older)
      }
      return phone.thread.messages.map(({ body }) => body)
    },
  }
  return phone
}

const who = fc.integer({ min: 0, max: 2 })
const step = fc.oneof(
  { weight: 8, arbitrary: fc.record({ act: fc.constant('write'), who, mishap: fc.constantFrom('none', 'lost', 'cut', 'unacknowledged', 'doubled') }) },
  { weight: 4, arbitrary: fc.record({ act: fc.constantFrom('drop', 'kill', 'pause'), who }) },
  { weight: 2, arbitrary: fc.record({ act: fc.constantFrom('block', 'read'), who }) },
)

test('whatever the network does, each message arrives once and in order, or never if blocked, and unread counts are exact', () => fc.assert(
  fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 24 }), async (steps) => {
    const { landlord, renter, id } = await talking(server, { body: 'enquiry' })
    const devices = [device(renter, id, 'a'), device(renter, id, 'b'), device(landlord, id, 'c')]
    const sees = new Map([[renter, ['enquiry']], [landlord, ['enquiry']]])
    const unread = new Map([[renter, 0], [landlord, 1]])
    const otherThan = (user) => user === renter ? landlord : renter
    const settle = () => Promise.all(devices.map((phone) => phone.drained()))
    let blocker

    try {
      for (const { act, who, mishap } of steps) {
        const phone = devices[who]
        const { user } = phone
        if (act === 'write' && blocker !== user) {
          const body = phone.write(mishap)
          sees.get(user).push(body)
          if (!blocker) {
            sees.get(otherThan(user)).push(body)
            unread.set(otherThan(user), unread.get(otherThan(user)) + 1)
          }
        } else if (act === 'block') {
          await settle()
          await (blocker ? blocker.delete(`/blocks/${otherThan(blocker).id}`) : user.post('/blocks', { userId: otherThan(user).id }))
          blocker = blocker ? undefined : user
        } else if (act === 'read') {
          await settle()
          await user.post(`/conversations/${id}/read`).expect(204)
          unread.set(user, 0)
        } else if (act === 'drop' || act === 'kill') {
          phone[act]()
        } else {
          await sleep(20)
        }
      }
      await settle()

      const byDevice = (bodies) => [...'eabc'].map((name) => bodies.filter((body) => body[0] === name))
      for (const phone of devices) {
        const seen = await bodiesSeenBy(phone.user, id)
        expect(byDevice(seen)).toEqual(byDevice(sees.get(phone.user)))
        expect(await unreadOf(phone.user, id)).toBe(unread.get(phone.user))
        await eventually(async () => expect(await phone.shown()).toEqual(seen))
      }
    } finally {
      devices.forEach((phone) => phone.stop())
    }
  }),
  { seed: 20270106, numRuns: 12, endOnFailure: true },
), 180_000)
