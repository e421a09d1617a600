import { randomUUID } from 'node:crypto'
import { WebSocket } from 'ws'
import { createStore } from 'zustand'
import { connect } from '@latchkey/client/messaging/connection'
import { createSendQueue } from '@latchkey/client/messaging/sendQueue'

/** The app's own socket and send queue, left to recover by themselves. `heard` is what came live, and `refused` what failed. */
export const startChatter = (url, user) => {
  const store = createStore(() => ({ queued: [] }))
  const chatter = { heard: [], refused: [], turnedAway: 0 }
  const queue = createSendQueue({
    store,
    canSend: () => true,
    deliver: (message) => connection.send(message),
    onVerdict: (_message, status) => status.status === 'failed' && chatter.refused.push(status),
  })
  const connection = connect({
    open: () => new WebSocket(`${url.replace('http', 'ws')}/ws`).on('error', () => undefined),
    token: () => user.accessToken,
    onRefused: async () => chatter.turnedAway++,
    onReady: queue.flush,
    onFrame: ({ type, data }) => type === 'message.new' && data.senderId !== user.id && chatter.heard.push(data.body),
  })
  return Object.assign(chatter, {
    say: (conversationId, body) => queue.add({ conversationId, body, clientId: randomUUID() }),
    waiting: () => store.getState().queued.length,
    isReady: connection.isReady,
    stop: connection.stop,
  })
}
