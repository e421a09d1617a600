// The signed-in user's socket and send queue.
import { focusManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import type { Message } from '@latchkey/contract/schemas/messaging'
import type { MessageStatus, Outgoing, ServerFrame } from '@latchkey/contract/schemas/socket'
import { SOCKET_PATH } from '@latchkey/contract/socket'
import { api } from '../api/api'
import { toApiError } from '../api/ApiError'
import { serverUrl } from '../api/serverUrl'
import { createDeviceStore } from '../device/deviceStore'
import { isOnline, onConnectionChange } from '../device/online'
import { platform } from '../platform'
import { checkSession } from '../session/checkSession'
import { currentUser, useUser } from '../session/session'
import { accessToken } from '../session/tokens'
import { catchUp, KEYS, noteMessage, noteUnread, poll, refresh } from './cache'
import { connect, type Connection, type SocketLike } from './connection'
import { createSendQueue, type Queued } from './sendQueue'

const POLL_EVERY_MS = 10_000

let connection: Connection | undefined

export const useQueued = createDeviceStore<{ queued: Queued[] }>('messages', { queued: [] }, { keepOnExpiry: true })

/** Some networks let no socket through. */
const deliverByHttp = ({ conversationId, body, clientId }: Outgoing): Promise<MessageStatus> =>
  api('POST /conversations/:id/messages', { params: { id: conversationId }, body: { body, clientId } }).then(
    ({ id, sentAt }) => ({ status: 'sent', clientId, id, sentAt }),
    (error: unknown) => {
      const { status, code, message } = toApiError(error)
      return status < 400 || status === 401 || status >= 500 ? Promise.reject(error) : { status: 'failed', clientId, code, message }
    },
  )

export const sendQueue = createSendQueue({
  store: useQueued,
  canSend: () => isOnline() && currentUser()?.status === 'active',
  deliver: (message) => connection?.isReady() ? connection.send(message) : deliverByHttp(message),
  onVerdict: ({ conversationId, body, clientId }, status) => {
    const senderId = currentUser()?.id
    if (status.status === 'sent' && senderId) {
      noteMessage({ id: status.id, sentAt: status.sentAt, conversationId, senderId, kind: 'text', body, answers: [], clientId })
    } else {
      // It may have ended, or been blocked from another device.
      refresh(KEYS.conversation, conversationId)
    }
  },
})

interface LiveOptions {
  /** Hears what the other person writes. It must keep its identity between renders. */
  onIncoming?: (message: Message) => void
  open?: () => SocketLike
}

const openWebSocket = (): SocketLike => new WebSocket(serverUrl(SOCKET_PATH).replace(/^http/, 'ws')) as SocketLike

const goLive = (userId: string, open: () => SocketLike, onIncoming: LiveOptions['onIncoming']): (() => void) => {
  const onFrame = (frame: ServerFrame): void => {
    if (currentUser()?.id !== userId) {
      return
    }
    if (frame.type === 'unread.update') {
      noteUnread(frame.data.total)
    } else if (frame.type === 'message.new') {
      noteMessage(frame.data)
      if (frame.data.senderId !== userId && frame.data.kind !== 'system') {
        onIncoming?.(frame.data)
      }
    }
  }
  const line = connection = connect({
    open,
    // The app's web build must never fall back on the website's cookie.
    token: () => platform.vault ? accessToken() ?? '' : undefined,
    // Any call renews an expired token, and this one also acts on an ended, closed or suspended account.
    onRefused: checkSession,
    onReady: () => {
      sendQueue.flush()
      catchUp()
    },
    onFrame,
  })
  const wakeIf = (back: boolean): void => {
    if (back) {
      line.wake()
      sendQueue.flush()
    }
  }
  const polling = setInterval(() => {
    if (!line.isReady() && isOnline() && focusManager.isFocused()) {
      poll()
    }
  }, POLL_EVERY_MS)
  const stops = [line.stop, () => clearInterval(polling), onConnectionChange(wakeIf), focusManager.subscribe(wakeIf)]
  sendQueue.flush()
  return () => stops.forEach((stop) => stop())
}

/** Draws nothing, and keeps messages flowing while someone is signed in. Each shell has one. */
export const LiveMessages = ({ open = openWebSocket, onIncoming }: LiveOptions): null => {
  const user = useUser()
  const userId = user?.status === 'active' ? user.id : undefined
  useEffect(() => userId ? goLive(userId, open, onIncoming) : undefined, [userId, open, onIncoming])
  return null
}
