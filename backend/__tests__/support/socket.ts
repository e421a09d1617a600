import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { WebSocket } from 'ws'
import { eventually } from './waiting'

/** Opens a socket without signing in. `frames` keeps all that it hears, and `closed` gives `{ code, reason }`. */
export const openSocket = async (url, options = {}) => {
  const raw = new WebSocket(`${url.replace(/^http/, 'ws')}/ws`, options)
  const frames = []
  raw.on('message', (data) => frames.push(JSON.parse(String(data))))
  const closed = new Promise((resolve) => raw.on('close', (code, reason) => resolve({ code, reason: String(reason) })))
  await once(raw, 'open')
  raw.on('error', () => undefined)

  const send = (type, data?) => raw.send(JSON.stringify({ type, data }))
  /** The data of every frame of one type so far. */
  const heard = (type) => frames.filter((frame) => frame.type === type).map((frame) => frame.data ?? {})
  /** Waits for a frame of one type, past or future, and gives its data. */
  const hear = (type, matches = (_data) => true, skip = 0) => eventually(() => {
    const data = heard(type).slice(skip).find(matches)
    if (!data) {
      throw new Error(`No such ${type} among ${JSON.stringify(frames)}.`)
    }
    return data
  })
  /** Sends a message and gives its status. */
  const say = (conversationId, body, clientId = randomUUID()) => {
    const before = heard('message.status').length
    send('message.send', { conversationId, body, clientId })
    return hear('message.status', (status) => status.clientId === clientId, before)
  }
  return { raw, frames, closed, send, heard, hear, say, close: () => raw.terminate() }
}

/** Opens a socket signed in as a caller from `signIn`, and waits until it is ready. */
export const socketFor = async (url, { accessToken }, options = {}) => {
  const socket = await openSocket(url, options)
  socket.send('auth', { token: accessToken })
  await socket.hear('ready')
  return socket
}
